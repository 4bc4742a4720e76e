import { msg } from '../../locales';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { writeAndVerify } from '../client/writeAndVerify';
import { sendCopy } from './calls';
import { findClashes, replacing } from './clashes';
import { runFileJob } from './fileJob';
import { listFolder, looksAlike, namesIn, statPath, totalSize, type FileEntry } from './listing';
import { freeName, joinPath } from './paths';
import { shellSyntax } from './rules';
import { agreeOrCancel, folderOf, inTurn, isSelection, recheck, type Selection } from './selection';

/** BaoTa's limit is 500 MB, but of disk blocks, which can exceed a file's length. */
const MOST_UNQUEUED_BYTES = 400 * 1024 * 1024;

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
    return copyOne(panel, entry, joinPath(folder, name), old);
  });
  return { verified: copies.every((copy) => copy.verified) };
}

async function copyOne(panel: Panel, { name, path, isDir }: FileEntry, to: string, old: FileEntry | null) {
  const copyByJob = () => runFileJob(panel, ['copy', path, to]);
  if (isDir) return copyByJob();
  const size = await totalSize(panel, path);
  // BaoTa hands the paths to a shell, and queues a large copy as a `cp -r` that gives it to root.
  if (panel.edition.family === 'baota' && (size > MOST_UNQUEUED_BYTES || shellSyntax.test(path + to)))
    return copyByJob();

  let isAsBefore = false;
  const result = await writeAndVerify({
    send: () => sendCopy(panel, path, to),
    async readBack() {
      const [copy, copied] = await Promise.all([statPath(panel, to), totalSize(panel, to)]);
      isAsBefore = looksAlike(copy, old);
      return copy !== null && (copied >= size || copied >= (await totalSize(panel, path)));
    },
    heldBefore: old !== null,
    noEffect: msg('files.copy.incomplete', { name }),
  });
  return { verified: result.verified && !isAsBefore };
}
