import { gunzipSync, gzipSync } from 'node:zlib';

import type { Machine } from '../machine/machine';
import type { Contents } from './state';

/** A tiny dump. Whatever is not a plain .sql is gzip, whichever name it has. */
export function writeDump(
  machine: Machine,
  path: string,
  { tables, triggers, rows }: Contents,
  mtime?: number,
) {
  const sql = [
    ...tables.map((table) => `CREATE TABLE \`${table}\` (id int);`),
    ...triggers.map((trigger) => `CREATE TRIGGER \`${trigger}\``),
    `-- Rows: ${rows}`,
    '-- Dump completed\n',
  ].join('\n');
  const time = mtime ?? machine.now().toUnixInteger();
  // Grows from day to day, as a live database does.
  const age = machine.now().toUnixInteger() - time;
  const claimedSize = 520 + tables.length ** 2 * Math.round(2_030_000 / (1 + age / 9_000_000));
  machine.disk.write(path, path.endsWith('.sql') ? sql : gzipSync(sql), {
    mode: 0o600,
    mtime: time,
    claimedSize,
  });
}

/** Undefined for a file that is missing or damaged. */
export function readDump(machine: Machine, path: string) {
  const bytes = machine.disk.read(path);
  try {
    return bytes && parseDump((path.endsWith('.sql') ? bytes : gunzipSync(bytes)).toString());
  } catch {
    return undefined;
  }
}

type Dump = ReturnType<typeof parseDump>;

function parseDump(sql: string) {
  const all = (pattern: RegExp) => [...sql.matchAll(pattern)].map(([, found = '']) => found);
  return {
    tables: all(/^CREATE TABLE `?(\w+)/gm),
    triggers: all(/^CREATE TRIGGER `?(\w+)/gm),
    rows: all(/^-- Rows: (.*)/gm)[0] ?? 'imported',
    lines: all(/^(.+)/gm).length,
    switches: all(/^(USE) /gm).length,
    isComplete: sql.includes('-- Dump completed'),
  };
}

/** Tables that the dump lacks stay. Triggers go with the tables that it replaces. */
export const afterImport = (contents: Contents, { tables, triggers, rows }: Dump): Contents => ({
  tables: [...new Set([...contents.tables, ...tables])],
  triggers,
  rows,
});
