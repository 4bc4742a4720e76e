import type { z } from 'zod';

import type { Panel } from '../client/panel';
import { parseOrThrow, noteRule } from '../client/rules';
import { sendNote } from '../client/table';
import { writeAndVerify } from '../client/writeAndVerify';
import { findDatabase, refuseNamesake, type Database, type DatabaseRef } from './list';
import { loginsNamed } from './password';
import { hostsToSend, newDatabaseRule } from './rules';

/** aaPanel can take over 10 s to create a database. */
const CREATE_TIMEOUT_MS = 60_000;

export async function createDatabase(panel: Panel, typed: z.input<typeof newDatabaseRule>, siteId?: number) {
  const { name, username, password, access, charset } = parseOrThrow(newDatabaseRule, typed);
  // Without `ps`, the database is made in MySQL and never listed.
  const params = {
    name,
    db_user: username,
    password,
    codeing: charset,
    address: hostsToSend(access),
    ps: '',
  };
  return writeAndVerify({
    send: () =>
      panel.write(
        '/database?action=AddDatabase',
        { ...params, ...(siteId !== undefined && { pid: siteId }) },
        { timeoutMs: CREATE_TIMEOUT_MS },
      ),
    // The password tells the new database from one that already had the name.
    readBack: async () => (await loginsNamed(panel, name)).some((login) => login.password === password),
  });
}

export async function setDatabaseNote(panel: Panel, database: DatabaseRef, typed: string) {
  const note = parseOrThrow(noteRule, typed);
  return writeAndVerify({
    send: () => sendNote(panel, 'databases', database.id, note),
    readBack: async () => (await findDatabase(panel, database))?.note === note,
  });
}

/** With the panel's database recycle bin on, it dumps the database first, inside the request. */
export async function deleteDatabase(
  panel: Panel,
  { id, name, isRemote }: DatabaseRef & Pick<Database, 'isRemote'>,
) {
  // aaPanel's recycle bin, which takes only local databases, goes by name.
  if (panel.edition.family === 'aapanel' && !isRemote) await refuseNamesake(panel, { id, name });
  return writeAndVerify({
    send: () => panel.write('/database?action=DeleteDatabase', { id, name }, { pace: 'long' }),
    readBack: async () => (await findDatabase(panel, { id, name })) === null,
  });
}
