import { z } from 'zod';

import { msg } from '../../locales';
import { isOlderThan } from '../client/edition';
import { PanelError } from '../client/errors';
import { numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { knownSetup } from '../system/setup';
import { rowsNamed, type Database, type DatabaseRef } from './list';
import { databasePasswordRule } from './rules';

const loginRow = z.object({ id: numeric, name: text, username: optionalText, password: optionalText });

export const loginsNamed = (panel: Panel, name: string) => rowsNamed(panel, name, loginRow);

export async function readPassword(panel: Panel, { id, name }: DatabaseRef) {
  const login = (await loginsNamed(panel, name)).find((found) => found.id === id);
  if (!login) throw new PanelError('failed', msg('databases.gone', { name }));
  // BaoTa escapes these two and leaves `&` alone, so a full HTML decoder would alter some passwords.
  const isEscaped = panel.edition.family === 'baota';
  return isEscaped ? login.password.replaceAll('&lt;', '<').replaceAll('&gt;', '>') : login.password;
}

/** Why this panel's password change would go wrong while reporting success; null if it works. */
export async function passwordChangeRefusal(panel: Panel, { name, username, isRemote }: Database) {
  if (panel.edition.family === 'baota' || panel.edition.hasV2) return null;
  if (isRemote) return msg('databases.password.remoteOnOldPanel');
  const version = /\d+\.\d+/.exec((await knownSetup(panel)).mysql?.version ?? '')?.[0] ?? '';
  const isBefore = (release: string) => isOlderThan({ version }, release);
  const [engine, firstWithAlter, firstUnknown] = isBefore('10')
    ? ['MySQL', '5.7', '8.1']
    : ['MariaDB', '10.4', '10.6'];

  if (!isBefore(firstUnknown))
    return msg('databases.password.doesNothing', { engine: `${engine} ${version}` });
  // On these it looks the user's hosts up by the database's name, and can leave them with no password.
  return !isBefore(firstWithAlter) && username !== name ? msg('databases.password.missesHosts') : null;
}

export async function changePassword(panel: Panel, database: Database, typed: string) {
  const password = parseOrThrow(databasePasswordRule, typed);
  const refusal = await passwordChangeRefusal(panel, database);
  if (refusal) throw new PanelError('unsupported', refusal);
  const route = `${panel.edition.hasV2 ? '/v2' : ''}/database?action=ResDatabasePassword`;
  return writeAndVerify({
    send: () => panel.write(route, { id: database.id, name: database.username, password }),
    readBack: async () => (await readPassword(panel, database)) === password,
  });
}
