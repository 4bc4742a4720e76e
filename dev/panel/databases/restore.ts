import { describe, JobError, requireSpace, type ActedJob } from '../helper/job';
import type { Machine } from '../machine/machine';
import { readDump, type Dump } from './dumps';
import { openDatabase, type Reference } from './jobs';
import { takeSafetyCopy } from './safetyCopies';
import type { StoredDatabase } from './state';

export interface RestoreRequest {
  database: Reference;
  path: string;
  way: 'swap' | 'inPlace' | 'patch';
  import?: { fingerprint: string; keepsOtherTables: boolean };
  skipsSafetyCopy?: boolean;
  acceptsIncomplete?: boolean;
}

const fingerprintOf = ({ disk }: Machine, path: string) => `${disk.size(path)}-${disk.stat(path)?.mtime}`;

const lackedBy = (dump: Dump, { contents }: StoredDatabase) =>
  contents.tables.filter((name) => !dump.tables.includes(name)).sort();

const adaptationsOf = (dump: Dump, { name, username }: StoredDatabase) =>
  [
    ...dump.databases.map((from) => ({ kind: 'database', from, to: name })),
    ...dump.definers.map((from) => ({ kind: 'definer', from, to: `${username}@localhost` })),
    ...dump.newCollations.map((from) => ({ kind: 'collation', from, to: 'utf8mb4_unicode_520_ci' })),
  ].filter(({ from, to }) => from !== to);

function plan({ database: reference, path }: { database: Reference; path?: string }, machine: Machine) {
  const database = openDatabase(machine, reference);
  const way = database.oddity === 'no-scratch' ? 'inPlace' : 'swap';
  if (!path) return { way, replicas: [] };

  const dump = readDump(machine, path);
  const { format, tool, serverVersion, isComplete, tables, views, triggers, routines } = dump;
  return {
    way: tables.length > 0 ? way : 'patch',
    replicas: [],
    file: {
      ...{ format, tool, serverVersion, isComplete, tables },
      fingerprint: fingerprintOf(machine, path),
      sizeBytes: machine.disk.size(path),
      sqlBytes: dump.sql.length,
      sourceName: dump.databases.find((name) => name !== database.name) ?? null,
      statements: dump.sql.split(';').length - 1,
      counts: { views: views.length, triggers: triggers.length, routines: routines.length, events: 0 },
      replacedTables: tables.filter((name) => database.contents.tables.includes(name)),
      otherTables: lackedBy(dump, database),
      adaptations: adaptationsOf(dump, database),
    },
  };
}

/** What the database contains after the file, and the report of that. A patch fails on a table that is not there. */
function outcomeOf(request: RestoreRequest, dump: Dump, database: StoredDatabase) {
  const isPatch = request.way === 'patch';
  const others = lackedBy(dump, database);
  const keeps = isPatch || request.import?.keepsOtherTables;
  const untouched = dump.triggers.length === 0 ? database.contents.triggers : [];
  const droppedTriggers = database.oddity === 'trigger-does-not-fit' ? untouched.slice(0, 1) : [];
  const keptTriggers = untouched.slice(droppedTriggers.length);
  const missing = isPatch && dump.usedTables.find((name) => !others.includes(name));
  const lines = dump.sql.split('\n');
  const line = missing ? lines.findIndex((text) => text.includes(missing)) : -1;
  const reason = `Table '${database.name}.${missing}' doesn't exist`;
  return {
    contents: {
      tables: [...dump.tables, ...(keeps ? others : [])],
      triggers: [...dump.triggers, ...keptTriggers],
      rows: dump.rows,
    },
    report: {
      way: request.way,
      tables: dump.tables.length,
      removedTables: keeps ? [] : others,
      keptTables: keeps && !isPatch ? others : [],
      keptTriggers: isPatch ? [] : keptTriggers,
      droppedTriggers,
      skippedObjects: [],
      adaptations: adaptationsOf(dump, database),
      setAside: null,
      failure: missing
        ? { code: 'statementFailed', data: { line: line + 1, statement: lines[line], reason } }
        : null,
    },
  };
}

/** Changes nothing before its last step has passed, so a kill at any step leaves the old data. */
export async function restoreDatabase(request: RestoreRequest, machine: Machine, job: ActedJob) {
  const { path, way } = request;
  job.lock(`database:${request.database.id}`);
  const database = openDatabase(machine, request.database);
  job.journal(() => undefined);
  await job.step('checking', 500);
  const dump = readDump(machine, path);
  const size = machine.disk.size(path);
  if (request.import && request.import.fingerprint !== fingerprintOf(machine, path))
    throw new JobError('fileChanged');
  if (!dump.isComplete && !request.acceptsIncomplete) throw new JobError('fileIncomplete');
  requireSpace(machine, '/www/server/data', 5 * size);

  if (way !== 'swap') {
    await job.step('saving', 1200);
    job.commit();
  }
  if (way === 'inPlace') await job.step('emptying', 200);
  await job.step('loading', 4000, size);
  if (way === 'swap') {
    job.commit();
    await job.step('swapping', 200);
    await job.step('saving', 1200);
  }

  let safetyCopy = null;
  try {
    if (!request.skipsSafetyCopy) safetyCopy = takeSafetyCopy(machine, database);
  } catch (error) {
    throw new JobError('safetyCopyFailed', { cause: describe(error) });
  }
  const { contents, report } = outcomeOf(request, dump, database);
  database.contents = contents;
  return { ...report, safetyCopy };
}

export const restoreJobs = { 'databases.plan': plan, 'databases.restore': restoreDatabase };
