import { msg, verbatim } from '../../locales';
import { formatBytes } from '../../utils/sizes';
import { hasCode, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { sendDelete } from './calls';
import { replacing } from './clashes';
import { runFileJob } from './fileJob';
import { entryNamed, findFolder, statPath } from './listing';
import { joinPath, nameOf, parentOf, uniqueWord } from './paths';
import { unquotedRule, uploadedNameRule } from './rules';
import { agreeOrCancel } from './selection';

/** BaoTa turns away a request of 16 MB. */
const PART_BYTES = 4 * 1024 * 1024;

export interface LocalFile {
  uri: string;
  sizeBytes: number;
}

export const reportTransfer = (job: Job, doneBytes: number, totalBytes: number | null) =>
  totalBytes
    ? job.step(
        msg('files.progress.bytes', { done: formatBytes(doneBytes), total: formatBytes(totalBytes) }),
        doneBytes / totalBytes,
      )
    : job.step(verbatim(formatBytes(doneBytes)));

async function sendParts(panel: Panel, { uri, sizeBytes }: LocalFile, path: string, job: Job) {
  let offset = 0;
  do {
    const length = Math.min(PART_BYTES, sizeBytes - offset);
    const reply = await panel.upload(
      '/files?action=upload',
      { f_path: parentOf(path), f_name: nameOf(path), f_size: sizeBytes, f_start: offset },
      { field: 'blob', fileUri: uri, offset, length },
      {
        signal: job.signal,
        onProgress: (sent) => reportTransfer(job, offset + Math.min(sent, length), sizeBytes),
      },
    );
    offset += length;
    // Until the file is whole, the panel answers with how much of it has arrived.
    const isInStep = offset < sizeBytes ? reply === offset : typeof reply !== 'number';
    if (!isInStep) throw new PanelError('failed', msg('files.upload.outOfStep'));
  } while (offset < sizeBytes);
}

const partialOf = (path: string, { sizeBytes }: LocalFile) => `${path}.${sizeBytes}.upload.tmp`;

const discard = (panel: Panel, path: string) => sendDelete(panel, path, 'File').catch(() => undefined);

const uploadNew = (panel: Panel, file: LocalFile, path: string, job: Job) =>
  writeAndVerify({
    send: () =>
      sendParts(panel, file, path, job).catch(async (error: unknown) => {
        if (hasCode(error, 'cancelled')) await discard(panel, partialOf(path, file));
        throw error;
      }),
    readBack: async () => (await statPath(panel, path))?.sizeBytes === file.sizeBytes,
  });

/** The panel would give the file its folder's owner and group and an open mode, and has no call for a group. */
async function uploadOver(panel: Panel, file: LocalFile, path: string, job: Job) {
  const staged = joinPath(parentOf(path), `.pilotlight-${uniqueWord()}`);
  await uploadNew(panel, file, staged, job);
  return runFileJob(panel, ['replace', staged, path]).catch(async (error: unknown) => {
    await discard(panel, staged);
    throw error;
  });
}

/** Makes missing folders, and asks before it replaces a file. */
export async function uploadFile(panel: Panel, file: LocalFile, path: string, job: Job) {
  const name = parseOrThrow(uploadedNameRule, nameOf(path));
  if (path.includes('.user.ini')) parseOrThrow(unquotedRule, path);
  const folder = await findFolder(panel, parentOf(path), name);
  const old = entryNamed(folder, name);
  if (old) {
    if (old.isDir || old.linkTarget !== null)
      throw new PanelError('invalid', msg('files.refused.otherKind', { name, folder: parentOf(path) }));
    await agreeOrCancel(job, replacing([old]));
    return uploadOver(panel, file, path, job);
  }

  // The panel would add to what is left of an earlier upload of this name and size, whatever that held.
  const partial = partialOf(path, file);
  if (entryNamed(folder, nameOf(partial))) await sendDelete(panel, partial, 'File');
  return uploadNew(panel, file, path, job);
}
