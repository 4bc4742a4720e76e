import type { Machine } from '../machine/machine';
import { describeFile, dumpWhole, freePath, type Reference } from './jobs';
import { databasesOf, type StoredDatabase } from './state';

const ALWAYS_KEPT = 5;
const KEEP_MS = 7 * 24 * 3600 * 1000;

interface Params {
  database: Reference & { isRemote?: boolean };
  paths?: string[];
}

const firstReleaseFolder = ({ name }: Reference) => `/www/backup/pilotlight/${name}`;
const folderOf = (database: Reference) => `${firstReleaseFolder(database)}/${database.id}`;

export function takeSafetyCopy(machine: Machine, database: StoredDatabase) {
  const path = freePath(
    machine,
    'yyyyMMdd_HHmmss',
    (stamp) => `${folderOf(database)}/${database.name}_${stamp}.sql.gz`,
  );
  dumpWhole(machine, database, path);
  return describeFile(machine, path);
}

/** Removes the copies that have expired, and gives the others their expiry. */
export function pruned<Copy extends { madeAt: number }>(
  machine: Machine,
  copies: Copy[],
  remove: (copy: Copy) => void,
) {
  return copies
    .toReversed()
    .sort((one, other) => other.madeAt - one.madeAt)
    .flatMap((copy, place) => {
      const expiresAt = place < ALWAYS_KEPT ? null : copy.madeAt + KEEP_MS;
      if (!expiresAt || expiresAt > machine.now().toMillis()) return { ...copy, expiresAt };
      remove(copy);
      return [];
    });
}

function listCopies({ database }: Params, machine: Machine) {
  const { disk } = machine;
  const copiesIn = (folder: string) =>
    disk.list(folder).flatMap(({ path }) => (path.endsWith('.sql.gz') ? describeFile(machine, path) : []));
  const isRemote = databasesOf(machine).get(database.id)?.sid ?? database.isRemote;
  return [
    ...pruned(machine, copiesIn(folderOf(database)), ({ path }) => disk.remove(path)),
    ...(isRemote ? [] : copiesIn(firstReleaseFolder(database))).map((copy) => ({ ...copy, expiresAt: null })),
  ];
}

export const safetyCopyJobs = {
  'databases.copies': listCopies,
  'databases.remove_copies'(params: Params, machine: Machine) {
    const going = listCopies(params, machine).filter(({ path }) => params.paths?.includes(path) ?? true);
    for (const { path } of going) machine.disk.remove(path);
    return { removed: going.length };
  },
};
