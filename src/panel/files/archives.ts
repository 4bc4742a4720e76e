import { z } from 'zod';

import { msg } from '../../locales';
import { hasCode, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { checkWhole, followFileJob, startFileJob } from './fileJob';
import { statPath, type FileEntry } from './listing';
import { freePath } from './naming';
import { isWithin, nameOf, parentOf, sentPath, SITES_FOLDER, uniqueWord } from './paths';
import { setPermissions } from './permissions';
import { untilAtRest, untilOutOfQueue } from './queue';
import { archivePathRule, measuredRule, newNameRule, packedNameRule, unquotedRule } from './rules';
import { folderOf, recheck, type Selection } from './selection';

export const archiveFormats = ['zip', 'tar.gz'] as const;
export type ArchiveFormat = (typeof archiveFormats)[number];

export const isArchive = ({ name, isDir }: FileEntry) => !isDir && /\.(zip|tar\.gz|tgz)$/.test(name);

export const archiveName = (typed: string, format: ArchiveFormat) =>
  `${typed.replace(/\.(zip|tar\.gz|tgz)$/i, '')}.${format}`;

export const ARCHIVE_CHECKPOINT = 'archive';
/** `path` is of the archive that is made, or of the folder that is filled. */
export const archiveCheckpoint = z.discriminatedUnion('work', [
  z.object({ work: z.literal('pack'), path: z.string() }),
  z.object({ work: z.literal('unpack'), path: z.string(), jobId: z.string() }),
]);
export type ArchiveCheckpoint = z.infer<typeof archiveCheckpoint>;

const isPacked = async (panel: Panel, path: string) => Boolean((await statPath(panel, path))?.sizeBytes);

/** The panel gives an archive to www, so inside a site anyone could download it, with the secrets it holds. */
async function makePrivate(panel: Panel, path: string) {
  try {
    const archive = await statPath(panel, path);
    if (archive)
      return await setPermissions(panel, archive, { perms: '600', owner: 'root', isRecursive: false });
  } catch (error) {
    // With the link lost, the job's checkpoint leads back here.
    if (hasCode(error, 'no-access')) throw error;
  }
  throw new PanelError('failed', msg('files.pack.stillOpen', { name: nameOf(path) }));
}

async function finishPack(panel: Panel, path: string) {
  const results = [await makePrivate(panel, path), await checkWhole(panel, path)];
  return { verified: results.every((result) => result.verified) };
}

/** Sees a job to its end whose link was lost, or that the app was closed on. It never starts the job again. */
export async function followArchiver(panel: Panel, checkpoint: ArchiveCheckpoint, job: Job) {
  if (checkpoint.work === 'unpack') return followFileJob(panel, checkpoint.jobId);
  await untilAtRest(panel, checkpoint.path, job);
  if (!(await isPacked(panel, checkpoint.path))) throw new PanelError('unknown');
  return finishPack(panel, checkpoint.path);
}

export async function pack(
  panel: Panel,
  selection: Selection,
  name: string,
  format: ArchiveFormat,
  job: Job,
) {
  const { edition } = panel;
  const folder = parseOrThrow(unquotedRule, folderOf(selection));
  for (const entry of selection) parseOrThrow(packedNameRule.pipe(measuredRule(edition)), entry.name);
  const [path] = await Promise.all([
    freePath(panel, folder, parseOrThrow(newNameRule, archiveName(name, format))),
    recheck(panel, selection),
  ]);
  const params = {
    path: sentPath(edition, folder),
    sfile: selection.map((entry) => nameOf(sentPath(edition, entry.path))).join(','),
    dfile: sentPath(edition, path),
    z_type: format,
  };
  await job.saveCheckpoint(ARCHIVE_CHECKPOINT, { work: 'pack', path } satisfies ArchiveCheckpoint);
  await writeAndVerify({
    async send() {
      await panel.write('/files?action=Zip', params, { pace: 'long' }).catch(async (error: unknown) => {
        if (hasCode(error, 'unknown')) await untilAtRest(panel, path, job);
        throw error;
      });
      await untilOutOfQueue(panel, path, job);
    },
    readBack: () => isPacked(panel, path),
    noEffect: msg('files.pack.nothing'),
  });
  return finishPack(panel, path);
}

/** The panel's own call hides failures, resets the owners of what is there, and hands inner names to a shell. */
async function unpackInto(panel: Panel, archive: FileEntry, path: string, password: string, job: Job) {
  if (!isArchive(archive)) throw new PanelError('invalid', msg('files.unpack.unknownKind'));
  parseOrThrow(archivePathRule, archive.path);
  await recheck(panel, [archive]);

  const jobId = uniqueWord();
  const work = path === parentOf(archive.path) ? 'unpack_over' : 'unpack';
  const owner = isWithin(path, SITES_FOLDER) ? 'www:www' : '';
  await job.saveCheckpoint(ARCHIVE_CHECKPOINT, { work: 'unpack', path, jobId } satisfies ArchiveCheckpoint);
  await startFileJob(panel, jobId, [work, path, archive.path, password, owner]);
  return followFileJob(panel, jobId);
}

/** Into a new folder beside the archive. */
export async function unpack(panel: Panel, archive: FileEntry, name: string, password: string, job: Job) {
  const path = await freePath(panel, parentOf(archive.path), parseOrThrow(newNameRule, name));
  return unpackInto(panel, archive, path, password, job);
}

/** Overwrites what is beside the archive. */
export const unpackInPlace = (panel: Panel, archive: FileEntry, password: string, job: Job) =>
  unpackInto(panel, archive, parentOf(archive.path), password, job);
