import { gunzipSync, gzipSync } from 'node:zlib';

import { JobError } from '../helper/job';
import type { Machine } from '../machine/machine';
import type { Contents } from './state';

const TRAILER = '-- Dump completed';
const tools = {
  mysqldump: /^-- (MySQL|MariaDB) dump/m,
  phpMyAdmin: /^-- phpMyAdmin/m,
  Adminer: /^-- Adminer/m,
};

/** A tiny dump. Whatever is not a plain .sql is gzip, whichever name it has. */
export function writeDump(
  machine: Machine,
  path: string,
  { tables, triggers, rows }: Contents,
  mtime?: number,
) {
  const sql = [
    '-- MariaDB dump 10.19',
    '-- Server version 10.11.6-MariaDB',
    ...tables.map((table) => `CREATE TABLE \`${table}\` (id int);`),
    ...triggers.map((trigger) => `CREATE TRIGGER \`${trigger}\``),
    `-- Rows: ${rows}`,
    `${TRAILER}\n`,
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

export type Dump = ReturnType<typeof readDump>;

function unzipped(bytes: Buffer) {
  try {
    return gunzipSync(bytes);
  } catch {
    throw new JobError('fileDamaged');
  }
}

/** Goes by patterns, which is enough for a demo: the helper's reader is tested against real servers. */
export function readDump(machine: Machine, path: string) {
  const bytes = machine.disk.read(path);
  if (!bytes) throw new JobError('notFound', { path });
  const format = bytes[0] === 0x1f ? 'gzip' : 'sql';
  const sql = (format === 'gzip' ? unzipped(bytes) : bytes).toString();
  if (!sql.trim()) throw new JobError('fileEmpty');
  if (!/^\s*(--|\/\*|#|(ALTER|CREATE|DELETE|DROP|INSERT|SET|UPDATE|USE)\b)/i.test(sql))
    throw new JobError('notSql', { line: 1 });

  const all = (pattern: RegExp) => [...new Set([...sql.matchAll(pattern)].map(([, found = '']) => found))];
  const databases = all(/^USE `?(\w+)/gm);
  if (databases.length > 1) throw new JobError('severalDatabases', { names: databases });
  const tool = Object.entries(tools).find(([, header]) => header.test(sql))?.[0] ?? null;
  return {
    sql,
    format,
    tool,
    databases,
    serverVersion: all(/^-- Server version:?\s+(\S+)/gm)[0] ?? null,
    tables: all(/^CREATE TABLE `?(\w+)/gm),
    usedTables: all(/^(?:ALTER TABLE|DELETE FROM|INSERT INTO|UPDATE) `?(\w+)/gm),
    triggers: all(/\bTRIGGER `(\w+)/g),
    views: all(/\bVIEW `(\w+)/g),
    routines: all(/\b(?:FUNCTION|PROCEDURE) `(\w+)/g),
    definers: all(/DEFINER=(`\w+`@`[^`]+`)/g).map((definer) => definer.replaceAll('`', '')),
    newCollations: all(/(utf8mb4_0900_\w+)/g),
    rows: all(/^-- Rows: (.*)/gm)[0] ?? 'imported',
    isComplete: tool !== 'mysqldump' || sql.includes(TRAILER),
  };
}
