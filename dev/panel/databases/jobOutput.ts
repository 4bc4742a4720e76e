import type { Machine } from '../machine/machine';
import { afterImport, readDump, writeDump } from './dumps';
import { databaseNamed } from './state';

export interface JobArguments {
  mode: string;
  name: string;
  file: string;
  safety: string;
}

/** Yields the lines that db-job.sh was recorded to print in this situation, and returns its exit code. */
export function* jobOutput(machine: Machine, { mode, name, file, safety }: JobArguments, isLocked: boolean) {
  if (mode === 'restore') yield 'step=lock';
  if (mode === 'restore' && isLocked) return 1;

  yield 'step=check';
  const dump = readDump(machine, file);
  if (!dump && file.endsWith('.gz')) {
    yield `gzip: ${file}: ${machine.disk.exists(file) ? 'unexpected end of file' : 'No such file or directory'}`;
  }
  const { lines = 0, tables = [], isComplete = false, switches = 0 } = dump ?? {};
  yield `lines=${lines} tables=${tables.length} completed=${Number(isComplete)} switches=${switches}`;
  if (!dump || lines === 0 || switches > 0) return 1;

  yield 'step=connect';
  if (!machine.services.mysqld.running || databaseNamed(machine, name)?.oddity === 'socket-elsewhere') {
    yield "ERROR 2002 (HY000): Can't connect to local server through socket '/tmp/mysql.sock' (2)";
    return 1;
  }
  const database = databaseNamed(machine, name);
  if (!database || database.sid !== 0 || database.oddity === 'missing-in-mysql') {
    yield `ERROR 1049 (42000): Unknown database '${name}'`;
    return 1;
  }
  const before = database.contents;
  yield `live_tables=${before.tables.length}`;
  if (mode !== 'restore') return 0;

  if (safety) yield 'step=safety';
  if (safety && database.oddity === 'unreadable-table') {
    yield `mysqldump: Got error: 29: "File './${name}/${before.tables[0]}.MYD' not found (Errcode: 2 "No such file or directory")" when using LOCK TABLES`;
    return 1;
  }
  if (safety) writeDump(machine, safety, before);

  yield 'step=keep-triggers';
  const kept = dump.triggers.length > 0 || file.includes(`/pilotlight/${name}/`) ? [] : before.triggers;

  database.contents = { ...before, triggers: [], rows: 'half imported' };
  yield 'step=import';
  const failsMidway = database.oddity === 'import-fails';
  if (failsMidway) yield "ERROR 1062 (23000) at line 34: Duplicate entry '7' for key 'PRIMARY'";
  else database.contents = afterImport(before, dump);

  yield 'step=put-triggers';
  const fitting = database.oddity === 'trigger-does-not-fit' ? kept.slice(1) : kept;
  const losesTrigger = fitting.length < kept.length;
  if (losesTrigger) yield "ERROR 1054 (42S22) at line 44: Unknown column 'y' in 'NEW'";
  database.contents.triggers = [...database.contents.triggers, ...fitting];
  yield* fitting.map((trigger) => `trigger=${trigger}`);
  return Number(failsMidway) + 2 * Number(losesTrigger);
}
