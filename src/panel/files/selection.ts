import { msg, t, verbatim } from '../../locales';
import { PanelError } from '../client/errors';
import type { Confirmation, Job } from '../client/job';
import type { Panel } from '../client/panel';
import { listFolder, listsExactNames, MOST_ENTRIES, type FileEntry } from './listing';
import { parentOf, sentPath } from './paths';

/** Entries of one folder. */
export type Selection = [FileEntry, ...FileEntry[]];

export const isSelection = (entries: FileEntry[]): entries is Selection => entries.length > 0;
export const folderOf = ([first]: Selection) => parentOf(first.path);

const MOST_NAMED = 5;

/** The one name, or how many there are. */
export const nameOrCount = (items: { name: string }[]) =>
  items.length > 1 ? t('files.items', { count: items.length }) : (items[0]?.name ?? '');

export function someNames(items: { name: string }[]) {
  const names = items.slice(0, MOST_NAMED).map(({ name }) => name);
  const more = items.length - names.length;
  return more > 0 ? t('files.andMore', { names: names.join(', '), more }) : names.join(', ');
}

/** What a folder holds now under these names, in one call unless the folder is too large to list. */
export async function lookUp(panel: Panel, path: string, wanted: { name: string }[]) {
  const first = await listFolder(panel, path, wanted.length === 1 ? wanted[0]?.name : '');
  const listings =
    first.total > MOST_ENTRIES
      ? await Promise.all(wanted.map(({ name }) => listFolder(panel, path, name)))
      : [first];
  const found = new Map(listings.flatMap(({ entries }) => entries).map((entry) => [entry.name, entry]));
  return { found, hasRecycleBin: first.hasRecycleBin };
}

/** An older listing alters names that hold one of these marks, but its search goes by the true names. */
async function alteredNames(panel: Panel, selection: Selection) {
  if (listsExactNames(panel.edition)) return [];
  const hasQuotes = selection.some(({ name }) => /["']/.test(name));
  const marks = ['<', '>', ...(hasQuotes ? ['&quot', '&#x27'] : [])];
  const listings = await Promise.all(marks.map((mark) => listFolder(panel, folderOf(selection), mark)));
  return listings.flatMap(({ entries }) => entries.map(({ name }) => name));
}

/** Throws unless each path still leads to exactly what was listed. The list on screen may be minutes old. */
export async function recheck(panel: Panel, selection: Selection) {
  for (const { path } of selection) sentPath(panel.edition, path);
  const [now, altered] = await Promise.all([
    lookUp(panel, folderOf(selection), selection),
    alteredNames(panel, selection),
  ]);
  for (const { name, isDir, linkTarget, isAmbiguous } of selection) {
    const entry = now.found.get(name);
    if (isAmbiguous || entry?.isAmbiguous || altered.includes(name))
      throw new PanelError('invalid', msg('files.refused.inexact', { name }));
    if (entry?.isDir !== isDir || entry.linkTarget !== linkTarget)
      throw new PanelError('invalid', msg('files.refused.gone', { name }));
  }
  return now;
}

export async function agreeOrCancel(job: Job, confirmation: Confirmation) {
  if (!(await job.confirm(confirmation))) throw new PanelError('cancelled');
}

/** Stops at the first failure, and says how far it got. */
export async function inTurn<Item extends { name: string }, Result>(
  items: Item[],
  job: Job,
  act: (item: Item) => Promise<Result>,
) {
  const total = items.length;
  const results: Result[] = [];
  for (const [done, item] of items.entries()) {
    if (job.signal.aborted) throw new PanelError('cancelled');
    if (total > 1) job.step(verbatim(item.name), done / total);
    try {
      results.push(await act(item));
    } catch (error) {
      if (done === 0 || !(error instanceof PanelError)) throw error;
      const progress = { name: item.name, done, total, reason: error.message };
      throw new PanelError(error.code, msg('files.partly', progress), error.problem);
    }
  }
  return results;
}
