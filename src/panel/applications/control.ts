import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { readState, type Application } from './list';

export const commands = ['start', 'stop', 'restart', 'reload'] as const;
export type Command = (typeof commands)[number];

/** A database can take this long to stop or to give up starting. */
const INIT_SCRIPT_MS = 120_000;

// Both values reach a root shell, and an unknown name is answered with success.
const controlRule = z.object({
  name: z.string().regex(/^(nginx|httpd|webserver|mysqld|pure-ftpd|redis|php-fpm-\d+)$/),
  type: z.enum(commands),
});

export async function controlApplication(panel: Panel, { id, name }: Application, command: Command) {
  const params = parseOrThrow(controlRule, { name: id, type: command });
  const wanted = command === 'stop' ? 'stopped' : 'running';

  async function isAsWanted() {
    const state = await readState(panel, id);
    if (state === 'unknown') throw new PanelError('bad-reply');
    return state === wanted;
  }

  return writeAndVerify({
    send: () => panel.write('/system?action=ServiceAdmin', params, { timeoutMs: INIT_SCRIPT_MS }),
    readBack: isAsWanted,
    settlesOn: panel,
    heldBefore: command === 'restart' || command === 'reload',
    noEffect: msg(`applications.not.${wanted}`, { name }),
  });
}
