import { t } from '../../locales';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { verified } from '../client/verified';
import { sendCopy } from './calls';
import { findClashes, replacing } from './clashes';
import { listFolder, looksAlike, namesIn, statPath, totalSize, type FileEntry } from './listing';
import { freeName, joinPath } from './paths';
import { untilOutOfQueue } from './queue';
import { agreeOrCancel, folderOf, inTurn, isSelection, recheck, type Selection } from './selection';

/** Copies into the folder that they come from get new names. */
async function placeCopies(panel: Panel, selection: Selection, folder: string) {
  if (folder !== folderOf(selection)) return selection.map((entry) => ({ entry, name: entry.name }));
  const taken = namesIn(await listFolder(panel, folder));
  return selection.map((entry) => {
    const name = freeName(entry.name, taken);
    taken.add(name);
    return { entry, name };
  });
}

export async function copyEntries(panel: Panel, selection: Selection, folder: string, job: Job) {
  const placings = await placeCopies(panel, selection, folder);
  const [clashes] = await Promise.all([findClashes(panel, placings, folder), recheck(panel, selection)]);
  if (isSelection(clashes)) await agreeOrCancel(job, replacing(clashes));

  const copies = await inTurn(placings, job, ({ entry, name }) => {
    const old = clashes.find((other) => other.name === name) ?? null;
    return copyOne(panel, entry, joinPath(folder, name), old, job);
  });
  return { verified: copies.every((copy) => copy.verified) };
}

/** The panel skips whatever it fails to copy inside a folder, as on a full disk, so the sizes are compared. */
async function copyOne(panel: Panel, { name, path }: FileEntry, to: string, old: FileEntry | null, job: Job) {
  const size = await totalSize(panel, path);
  let isAsBefore = false;
  const result = await verified({
    async send() {
      await sendCopy(panel, path, to);
      // BaoTa queues a large copy.
      if (panel.edition.family === 'baota')
        await untilOutOfQueue(panel, to, job).catch(() => Promise.reject(new PanelError('unknown')));
    },
    async readBack() {
      const [copy, copied] = await Promise.all([statPath(panel, to), totalSize(panel, to)]);
      isAsBefore = looksAlike(copy, old);
      return copy !== null && (copied >= size || copied >= (await totalSize(panel, path)));
    },
    heldBefore: old !== null,
    noEffect: t('files.copy.incomplete', { name }),
  });
  return { verified: result.verified && !isAsBefore };
}
