import { z } from 'zod';

import { t } from '../../locales';
import type { Edition } from '../client/edition';
import { hasCode, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { checked } from '../client/rules';
import { verified } from '../client/verified';
import { sendDelete } from './calls';
import { findFolder, listFolder, statPath, type FileEntry } from './listing';
import { freePath } from './naming';
import { nameOf, parentOf, sentPath } from './paths';
import { setPermissions } from './permissions';
import { untilAtRest, untilOutOfQueue } from './queue';
import { archivePathRule, newNameRule, packedNameRule, quotedRule, unquotedRule } from './rules';
import { folderOf, recheck, type Selection } from './selection';

export const archiveFormats = ['zip', 'tar.gz'] as const;
export type ArchiveFormat = (typeof archiveFormats)[number];

/** The panel hands an ending that it does not know to gunzip, and writes the output over a neighbour. */
export const isArchive = ({ name, isDir }: FileEntry) => !isDir && /\.(zip|tar\.gz|tgz)$/.test(name);

export const archiveName = (typed: string, format: ArchiveFormat) =>
  `${typed.replace(/\.(zip|tar\.gz|tgz)$/i, '')}.${format}`;

/** aaPanel's classic call makes www the owner of every file in the folder, and opens each to all. */
export const canUnpackInPlace = ({ family, hasV2 }: Edition) => hasV2 || family === 'baota';

export const ARCHIVE_TRAIL = 'archive';
export const archiveTrail = z.object({
  work: z.enum(['pack', 'unpack', 'unpackInPlace']),
  /** Of the archive that is made, or of the folder that is filled. */
  path: z.string(),
});
export type ArchiveTrail = z.infer<typeof archiveTrail>;

async function isResultThere(panel: Panel, { work, path }: ArchiveTrail) {
  const amount =
    work === 'pack' ? (await statPath(panel, path))?.sizeBytes : (await findFolder(panel, path))?.total;
  return Boolean(amount);
}

async function runArchiver(panel: Panel, trail: ArchiveTrail, job: Job, send: () => Promise<unknown>) {
  await job.leaveTrail(ARCHIVE_TRAIL, trail);
  return verified({
    async send() {
      await send().catch(async (error: unknown) => {
        if (hasCode(error, 'unknown')) await untilAtRest(panel, trail.path, job);
        throw error;
      });
      await untilOutOfQueue(panel, trail.path, job);
    },
    readBack: () => isResultThere(panel, trail),
    heldBefore: trail.work === 'unpackInPlace',
    noEffect: t(trail.work === 'pack' ? 'files.pack.nothing' : 'files.unpack.nothing'),
  });
}

/** The panel gives an archive to www, so inside a site anyone could download it, with the secrets it holds. */
async function makePrivate(panel: Panel, path: string) {
  try {
    const archive = await statPath(panel, path);
    if (archive)
      return await setPermissions(panel, archive, { perms: '600', owner: 'root', isRecursive: false });
  } catch (error) {
    // With the link lost, the job's trail leads back here.
    if (hasCode(error, 'no-access')) throw error;
  }
  throw new PanelError('failed', t('files.pack.stillOpen', { name: nameOf(path) }));
}

/** Sees a job to its end whose link was lost, or that the app was closed on. It never starts the job again. */
export async function followArchiver(panel: Panel, trail: ArchiveTrail, job: Job) {
  await untilAtRest(panel, trail.path, job);
  if (trail.work === 'unpackInPlace' || !(await isResultThere(panel, trail))) throw new PanelError('unknown');
  return trail.work === 'pack' ? makePrivate(panel, trail.path) : { verified: true };
}

export async function pack(
  panel: Panel,
  selection: Selection,
  name: string,
  format: ArchiveFormat,
  job: Job,
) {
  const { edition } = panel;
  const folder = checked(unquotedRule, folderOf(selection));
  for (const entry of selection) checked(packedNameRule, entry.name);
  const [path] = await Promise.all([
    freePath(panel, folder, checked(newNameRule, archiveName(name, format))),
    recheck(panel, selection),
  ]);
  const params = {
    path: sentPath(edition, folder),
    sfile: selection.map((entry) => nameOf(sentPath(edition, entry.path))).join(','),
    dfile: sentPath(edition, path),
    z_type: format,
  };
  await runArchiver(panel, { work: 'pack', path }, job, () =>
    panel.write('/files?action=Zip', params, { pace: 'long' }),
  );
  return makePrivate(panel, path);
}

function unpackCall(panel: Panel, archive: FileEntry, folder: string, password: string) {
  const { edition } = panel;
  if (!isArchive(archive)) throw new PanelError('invalid', t('files.unpack.unknownKind'));
  const params = {
    sfile: sentPath(edition, checked(archivePathRule, archive.path)),
    dfile: sentPath(edition, checked(unquotedRule, folder)),
    password: checked(quotedRule, password),
  };
  return () => panel.write(`${edition.hasV2 ? '/v2' : ''}/files?action=UnZip`, params, { pace: 'long' });
}

/** Into a new folder beside the archive. */
export async function unpack(panel: Panel, archive: FileEntry, name: string, password: string, job: Job) {
  const [path] = await Promise.all([
    freePath(panel, parentOf(archive.path), checked(newNameRule, name)),
    recheck(panel, [archive]),
  ]);
  try {
    return await runArchiver(
      panel,
      { work: 'unpack', path },
      job,
      unpackCall(panel, archive, path, password),
    );
  } catch (error) {
    if (hasCode(error, 'rejected', 'no-effect')) await removeIfEmpty(panel, path).catch(() => undefined);
    throw error;
  }
}

async function removeIfEmpty(panel: Panel, path: string) {
  if ((await findFolder(panel, path))?.total === 0) await sendDelete(panel, path, 'Dir');
}

/** Overwrites what is beside the archive. It is proven only if the folder's listing changes. */
export async function unpackInPlace(panel: Panel, archive: FileEntry, password: string, job: Job) {
  if (!canUnpackInPlace(panel.edition)) throw new PanelError('invalid', t('files.unpack.resetsFolder'));
  const path = parentOf(archive.path);
  const send = unpackCall(panel, archive, path, password);
  const look = async () => JSON.stringify((await listFolder(panel, path)).entries);
  const [before] = await Promise.all([look(), recheck(panel, [archive])]);
  await runArchiver(panel, { work: 'unpackInPlace', path }, job, send);
  return { verified: (await look().catch(() => before)) !== before };
}
