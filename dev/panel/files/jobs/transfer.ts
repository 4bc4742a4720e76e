import { posix } from 'node:path';

import { JobError, requireSpace, type ActedJob } from '../../helper/job';
import { clone } from '../../machine/entries';
import type { Machine } from '../../machine/machine';
import { inTurn, requireEntry, requireFolder, requireFree, rowOf } from './entries';
import { checkPlace, place, requireAgreedLinks } from './placing';

interface Params {
  way: 'copy' | 'move';
  from: string;
  to: string;
  items: { name: string; newName: string }[];
  replace: number[];
  linkTargets: string[];
  skipMissing: boolean;
}

const isWithin = (path: string, folder: string) => `${path}/`.startsWith(`${folder}/`);

export async function transfer(params: Params, machine: Machine, job: ActedJob) {
  const { disk } = machine;
  const [from, to] = [disk.realPath(params.from), disk.realPath(params.to)];
  for (const folder of [from, to]) requireFolder(machine, folder);
  const items = params.items
    .map((item, index) => ({
      ...item,
      index,
      source: posix.join(from, item.name),
      target: posix.join(to, item.newName),
    }))
    .filter(({ source }) => !params.skipMissing || disk.lstat(source));

  const links = items.flatMap(({ name, source, target }) => {
    const entry = requireEntry(machine, source);
    if (from === to) requireFree(machine, target);
    if (isWithin(to, source)) throw new JobError('intoItself', { name });
    if (isWithin(from, target)) throw new JobError('ontoOwnParent', { name });
    return checkPlace(machine, entry, target);
  });
  const taken = items
    .filter(({ target }) => disk.lstat(target))
    .map(({ index, source }) => ({ index, isDir: disk.lstat(source)?.kind === 'folder' }));
  const agreed = taken.every(({ index }) => params.replace.includes(index)) ? items : [];
  if (agreed.length > 0) requireAgreedLinks(links, params.linkTargets);
  if (params.way === 'copy') {
    requireSpace(
      machine,
      to,
      items.reduce((sum, { source }) => sum + disk.size(source), 0),
    );
  }

  const kept: string[] = [];
  const batch = await inTurn(job, agreed, ({ source, target }) => {
    const entry = requireEntry(machine, source);
    const keptHere = place(machine, params.way === 'copy' ? clone(entry) : entry, target);
    if (params.way === 'move' && keptHere.length === 0) disk.remove(source);
    kept.push(...keptHere);
  });
  const done = agreed.slice(0, batch.done);
  const gone = done.filter(({ source }) => !disk.lstat(source)).map(({ index }) => index);
  return { ...batch, taken, gone, kept, entries: done.map(({ target }) => rowOf(machine, target)) };
}
