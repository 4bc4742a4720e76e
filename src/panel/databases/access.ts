import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { optionalText } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { refuseNamesake, type Database } from './list';
import { readPassword } from './password';
import { accessRule, hostsIn, hostsToSend } from './rules';

const accessReply = z
  .object({
    msg: z.union([
      z.string().transform((permission) => ({ permission, ssl: '' })),
      z.object({ permission: z.string(), ssl: optionalText }),
    ]),
  })
  .transform(({ msg }) => ({ hosts: hostsIn(msg.permission), needsSsl: msg.ssl !== '' }));

/** From MySQL itself: the list goes on showing the hosts that were given at creation. */
const accessOf = (panel: Panel, username: string) =>
  panel.read('/database?action=GetDatabaseAccess', { name: username }, accessReply);

export async function readAccess(panel: Panel, database: Database) {
  const access = await accessOf(panel, database.username);
  await refuseNamesake(panel, database, database.username);
  return access;
}

export async function setAccess(panel: Panel, database: Database, typed: string) {
  const { username } = database;
  const access = parseOrThrow(accessRule, typed);
  const [before, password] = await Promise.all([readAccess(panel, database), readPassword(panel, database)]);
  // Each host is made anew with the stored password, unescaped. A row synced from MySQL has none.
  if (!/^[^'\\]+$/.test(password)) throw new PanelError('invalid', msg('databases.access.needsPassword'));

  const isBaota = panel.edition.family === 'baota';
  // aaPanel makes the user anew, and without its need for SSL unless that is named again.
  const needsSsl = !isBaota && before.needsSsl;
  const inOrder = (hosts: string[]) => [...hosts].sort().join();

  return writeAndVerify({
    send: () =>
      panel.write('/database?action=SetDatabaseAccess', {
        name: username,
        // Commas would make one useless host on BaoTa.
        access: hostsToSend(access, isBaota ? '\n' : ','),
        ...(needsSsl && { ssl: 'REQUIRE SSL' }),
      }),
    readBack: async () => inOrder((await accessOf(panel, username)).hosts) === inOrder(hostsIn(access)),
  });
}
