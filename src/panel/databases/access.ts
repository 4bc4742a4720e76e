import { z } from 'zod';

import { optionalText } from '../client/fields';
import type { Panel } from '../client/panel';
import { checked } from '../client/rules';
import { verified } from '../client/verified';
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
export const readAccess = (panel: Panel, username: string) =>
  panel.read('/database?action=GetDatabaseAccess', { name: username }, accessReply);

export async function setAccess(panel: Panel, username: string, typed: string) {
  const access = checked(accessRule, typed);
  const isBaota = panel.edition.family === 'baota';
  // aaPanel makes the user anew, and without its need for SSL unless that is named again.
  const needsSsl = !isBaota && (await readAccess(panel, username)).needsSsl;
  const inOrder = (hosts: string[]) => [...hosts].sort().join();

  return verified({
    send: () =>
      panel.write('/database?action=SetDatabaseAccess', {
        name: username,
        // Commas would make one useless host on BaoTa.
        access: hostsToSend(access, isBaota ? '\n' : ','),
        ...(needsSsl && { ssl: 'REQUIRE SSL' }),
      }),
    readBack: async () => inOrder((await readAccess(panel, username)).hosts) === inOrder(hostsIn(access)),
  });
}
