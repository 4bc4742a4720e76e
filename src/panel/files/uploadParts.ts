import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { bytesDone } from './jobs';
import { nameOf, parentOf } from './paths';

/** BaoTa turns away a request of 16 MB. */
const PART_BYTES = 4 * 1024 * 1024;

export interface LocalFile {
  uri: string;
  sizeBytes: number;
}

export const reportTransfer = (job: Job, doneBytes: number, totalBytes: number | null) =>
  job.step(bytesDone(doneBytes, totalBytes), totalBytes ? doneBytes / totalBytes : undefined);

/** The panel appends each part to a temporary file beside `path`, and renames that when it is whole. */
export async function sendParts(panel: Panel, { uri, sizeBytes }: LocalFile, path: string, job: Job) {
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
    if (!isInStep) throw new PanelError('failed', msg('files.errors.uploadIncomplete'));
  } while (offset < sizeBytes);
}
