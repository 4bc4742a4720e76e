import { t } from '../../locales';
import { formatBytes } from '../../utils/sizes';
import { hasCode, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { checked } from '../client/rules';
import { verified, type Changed } from '../client/verified';
import { sendDelete } from './calls';
import { entryNamed, findFolder, statPath, type FileEntry } from './listing';
import { nameOf, parentOf } from './paths';
import { unquotedRule, uploadedNameRule } from './rules';

/** BaoTa turns away a request of 16 MB. */
const PART_BYTES = 4 * 1024 * 1024;

export interface LocalFile {
  uri: string;
  sizeBytes: number;
}

export const reportTransfer = (job: Job, doneBytes: number, totalBytes: number | null) =>
  totalBytes
    ? job.step(
        t('files.progress.bytes', { done: formatBytes(doneBytes), total: formatBytes(totalBytes) }),
        doneBytes / totalBytes,
      )
    : job.step(formatBytes(doneBytes));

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
    if (!isInStep) throw new PanelError('failed', t('files.upload.outOfStep'));
  } while (offset < sizeBytes);
}

/** Makes missing folders. The file takes its folder's owner, and overwrites another only if it `replaces`. */
export async function uploadFile(
  panel: Panel,
  file: LocalFile,
  path: string,
  job: Job,
  { replaces = false } = {},
): Promise<Changed & { replaced: FileEntry | null }> {
  const name = checked(uploadedNameRule, nameOf(path));
  if (path.includes('.user.ini')) checked(unquotedRule, path);
  const folder = await findFolder(panel, parentOf(path), name);
  const old = entryNamed(folder, name);
  if (old && (!replaces || old.isDir || old.linkTarget !== null))
    throw new PanelError('invalid', t('files.refused.taken', { name, folder: parentOf(path) }));

  // The panel would add to what is left of an earlier upload of this name and size, whatever that held.
  const partial = `${path}.${file.sizeBytes}.upload.tmp`;
  if (entryNamed(folder, nameOf(partial))) await sendDelete(panel, partial, 'File');

  let looksAsBefore = false;
  const result = await verified({
    send: () =>
      sendParts(panel, file, path, job).catch(async (error: unknown) => {
        if (hasCode(error, 'cancelled')) await sendDelete(panel, partial, 'File').catch(() => undefined);
        throw error;
      }),
    async readBack() {
      const now = await statPath(panel, path);
      looksAsBefore = now?.sizeBytes === old?.sizeBytes && now?.modifiedAt === old?.modifiedAt;
      return now?.sizeBytes === file.sizeBytes;
    },
    heldBefore: old?.sizeBytes === file.sizeBytes,
  });
  return { verified: result.verified && !looksAsBefore, replaced: old };
}
