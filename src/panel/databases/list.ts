import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { noteText, numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { tidy } from '../client/rules';
import { readTablePage, readWholeTable, type Page } from '../client/table';

const databaseRow = z
  .object({
    id: numeric,
    name: text,
    username: optionalText,
    ps: noteText,
    pid: numeric.catch(0),
    sid: numeric.catch(0),
    db_type: numeric.catch(0),
  })
  .transform((row) => ({
    id: row.id,
    name: row.name,
    username: row.username,
    note: row.ps,
    siteId: row.pid || null,
    /** Kept by another MySQL server, to which the panel only connects. */
    isRemote: row.sid !== 0 || row.db_type !== 0,
  }));

export type Database = z.infer<typeof databaseRow>;
export type DatabaseRef = Pick<Database, 'id' | 'name'>;

export async function listDatabases(panel: Panel, page: number, typed = ''): Promise<Page<Database>> {
  const search = tidy(typed);
  // The panel looks for the first word, so a text without one can match nothing.
  if (search && !/[\p{L}\p{N}._-]/u.test(search)) return { rows: [], total: 0, hasMore: false };
  return readTablePage(panel, { table: 'databases', ...(search && { search }) }, databaseRow, page);
}

export const listAllDatabases = (panel: Panel) => readWholeTable(panel, { table: 'databases' }, databaseRow);

/** The panel has no call for one row, and its search also finds longer names and notes. */
export async function rowsNamed<Row extends { name: string }>(
  panel: Panel,
  name: string,
  row: z.ZodType<Row>,
) {
  const rows = await readWholeTable(panel, { table: 'databases', search: name }, row);
  return rows.filter((found) => found.name === name);
}

export async function findDatabase(panel: Panel, { id, name }: DatabaseRef) {
  return (await rowsNamed(panel, name, databaseRow)).find((found) => found.id === id) ?? null;
}

/** A local and a remote database can share a name or a user, and a call that goes by one takes the first row. */
export async function refuseNamesake(panel: Panel, { id, name }: DatabaseRef, username?: string) {
  const others = (await listAllDatabases(panel)).filter((other) => other.id !== id);
  if (others.some((other) => other.name === name))
    throw new PanelError('invalid', msg('databases.shared.name', { name }));
  if (username && others.some((other) => other.username === username))
    throw new PanelError('invalid', msg('databases.shared.user', { username }));
}
