import { spawnSync } from 'node:child_process';
import { expect } from 'vitest';

import { packHelper } from '../../scripts/packHelper.mjs';
import { restoreJob, type RestoreRequest } from '../../src/panel/databases/jobs/restore';
import { reattach } from '../../src/panel/helper';
import { watchedJob } from '../support/panel';
import { python } from '../support/realServer';
import type { ShopServer } from './shopServer';

const program = packHelper(`${__dirname}/../helper/jobs`).text;
let jobs = 0;

/**
 * Runs a restore until `diesAt`, where the power fails: the whole helper is killed, and /run is emptied.
 * The function that it gives is the app's next contact.
 */
export async function killRestore(shop: ShopServer, request: RestoreRequest, diesAt: string) {
  const ticket = { id: `killed${(jobs += 1)}`, sentAt: Date.now() };
  const params = { ...request, path: shop.path(request.path), diesAt };
  const encoded = btoa(JSON.stringify({ job: 'probe.dying_restore', kind: 'write', params }));
  const helper = shop.path(shop.write('/run/pilotlight/helper.py', program));

  const command = 'RELAY_PID=$$ exec "$@"';
  const { signal } = spawnSync('sh', [
    '-c',
    command,
    'sh',
    python,
    '-I',
    '-S',
    helper,
    'run',
    ticket.id,
    encoded,
  ]);
  expect(signal, `The job never reached ${diesAt}`).toBe('SIGKILL');
  await shop.reboot();
  return () => reattach(shop.panel, restoreJob, ticket, watchedJob());
}
