import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { statPath } from './listing';
import { nameOf, parentOf } from './paths';
import { reportTransfer, resuming, type TransferJob } from './resuming';

/** BaoTa turns away a request of 16 MB. */
const partBytes = { least: 16 * 1024, first: 1024 * 1024, most: 4 * 1024 * 1024 };
/** The panel keeps only whole parts, so this is about what a lost connection costs. */
const PART_MS = 4000;

export interface LocalFile {
  uri: string;
  sizeBytes: number;
}

const withinLimits = (bytes: number) =>
  Math.round(Math.min(partBytes.most, Math.max(partBytes.least, bytes)));

/**
 * The panel appends each part to a temporary file beside `path`, and renames that when it is whole. Until
 * then it answers with how much it has, and ignores a part that does not start there.
 */
export async function sendParts(panel: Panel, file: LocalFile, path: string, job: TransferJob) {
  const { uri: fileUri, sizeBytes: total } = file;
  let offset = 0;
  let nextLength = partBytes.first;
  /** Where each part sent from `offset` ends. One whose reply was lost may have arrived. */
  const possibleEnds = new Set<number>();

  /** Gives how much the panel has afterwards. */
  async function sendPart() {
    const length = Math.min(nextLength, total - offset);
    const startedAt = Date.now();
    possibleEnds.add(offset + length);
    // Stands if this part fails.
    nextLength = withinLimits(length / 4);
    const reply = await panel.upload(
      '/files?action=upload',
      { f_path: parentOf(path), f_name: nameOf(path), f_size: total, f_start: offset },
      { field: 'blob', fileUri, offset, length },
      {
        signal: job.signal,
        onProgress: (sent) => reportTransfer(job, { done: offset + Math.min(sent, length), total }),
      },
    );
    nextLength = withinLimits(length * Math.min(4, PART_MS / Math.max(1, Date.now() - startedAt)));

    if (typeof reply !== 'number') return total;
    // A last part that did arrive has left no temporary file.
    const mayBeWhole = reply === 0 && possibleEnds.has(total);
    return mayBeWhole ? ((await statPath(panel, path))?.sizeBytes ?? 0) : reply;
  }

  async function sendRest() {
    do {
      const received = await sendPart();
      if (!possibleEnds.has(received)) throw new PanelError('failed', msg('files.errors.uploadIncomplete'));
      offset = received;
      possibleEnds.clear();
    } while (offset < total);
  }

  await resuming(panel, job, sendRest, { progress: () => ({ done: offset, total }) });
}
