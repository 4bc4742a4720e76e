import { posix } from 'node:path';

import { JobError, requireSpace, type ActedJob } from '../helper/job';
import type { Machine } from '../machine/machine';
import { writeDump } from './dumps';
import { databasesOf, type StoredDatabase } from './state';

export interface Reference {
  id: number;
  name: string;
}

export function openDatabase(machine: Machine, { id, name }: Reference): StoredDatabase {
  const database = databasesOf(machine).get(id);
  if (database?.name !== name) throw new JobError('databaseGone');
  if (database.sid === 0 && !machine.services.mysqld.running) {
    throw new JobError('mysqlUnreachable', {
      reason: "Can't connect to local server through socket '/tmp/mysql.sock' (2)",
    });
  }
  return database;
}

export function describeFile({ disk }: Machine, path: string) {
  return {
    path,
    fileName: posix.basename(path),
    sizeBytes: disk.size(path),
    madeAt: (disk.stat(path)?.mtime ?? 0) * 1000,
  };
}

/** The helper waits for the next second where this counts on. */
export function freePath(
  machine: Machine,
  format: string,
  pathAt: (stamp: string) => string,
  seconds = 0,
): string {
  const path = pathAt(machine.now().plus({ seconds }).toFormat(format));
  return machine.disk.exists(path) ? freePath(machine, format, pathAt, seconds + 1) : path;
}

export function addRow(machine: Machine, type: 0 | 1, pid: number, filename: string) {
  const file = describeFile(machine, filename);
  const { id } = machine.backups.add({
    type,
    pid,
    name: file.fileName,
    filename,
    addtime: machine.localTime(),
    ps: 'Pilotlight',
  });
  return { ...file, id };
}

export function dumpWhole(machine: Machine, { contents, oddity }: StoredDatabase, path: string) {
  if (oddity === 'unreadable-table')
    throw new JobError('unreadableTables', { names: contents.tables.slice(0, 1) });
  requireSpace(machine, '/www/backup', 4096 + sizeOf({ contents }) / 5);
  writeDump(machine, path, contents);
}

export function takeBackup(machine: Machine, reference: Reference, isScheduled = false) {
  const database = openDatabase(machine, reference);
  const { id, name, contents } = database;
  const ending = `${isScheduled ? '_daily' : ''}_mysql_data.sql.gz`;
  const path = freePath(
    machine,
    'yyyy-MM-dd_HH-mm-ss',
    (stamp) => `/www/backup/database/mysql/${name}/${name}_${stamp}${ending}`,
  );
  dumpWhole(machine, database, path);
  return { ...addRow(machine, 1, id, path), tables: contents.tables.length, omitted: [] };
}

/** Made-up figures that stay the same for a name. */
function figuresOf(table: string) {
  const seed = [...table].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 613, 7);
  const rows = seed ** 2 + 12;
  return { rows, isEstimate: rows >= 10_000, sizeBytes: 16_384 * Math.ceil(rows / 44) };
}

const sizeOf = ({ contents }: Pick<StoredDatabase, 'contents'>) =>
  contents.tables.reduce((sum, table) => sum + figuresOf(table).sizeBytes, 0);

export const databaseJobs = {
  async 'databases.backup'({ database }: { database: Reference }, machine: Machine, job: ActedJob) {
    job.lock(`database:${database.id}`);
    await job.step('dumping', 1600, sizeOf(openDatabase(machine, database)));
    return takeBackup(machine, database);
  },

  'databases.sizes': (_params: object, machine: Machine) =>
    Object.fromEntries(
      databasesOf(machine)
        .all.filter(({ sid }) => sid !== 0 || machine.services.mysqld.running)
        .map((database) => [database.id, sizeOf(database)]),
    ),

  'databases.contents'(params: { database: Reference }, machine: Machine) {
    const { contents, oddity, charset } = openDatabase(machine, params.database);
    return {
      sizeBytes: sizeOf({ contents }),
      tables: contents.tables.map((name, index) => ({
        name,
        engine: 'InnoDB',
        ...figuresOf(name),
        ...(oddity === 'unreadable-table' && index === 0 && { engine: null, rows: null }),
      })),
      counts: { views: 0, triggers: contents.triggers.length, routines: 0, events: 0 },
      charset,
      columnCharsets: contents.tables.length > 0 ? ['utf8mb4'] : [],
      hasFloats: false,
    };
  },

  'databases.schedule'(_params: object, { disk }: Machine) {
    const program = '/root/.pilotlight/helper.py';
    disk.write(program, '', { mode: 0o600 });
    return { python: '/www/server/panel/pyenv/bin/python3', program };
  },
};
