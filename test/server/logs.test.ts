import { once } from 'node:events';
import { get } from 'node:http';
import { expect, test } from 'vitest';

import { logsHeaderAsAddress } from '../../src/panel/logs/accessFormat';
import { readLogPage } from '../../src/panel/logs/logs';
import { realServer } from '../support/realServer';
import { startNginx } from '../support/webStack';

const VISITOR = '198.51.100.7';

test('the connecting address is told from the forwarded one in what nginx logs', async () => {
  const server = await realServer();
  const { panel, disk } = server;
  const nginx = await startNginx(server);
  await nginx.addSite('both.test');
  const config = '/www/server/panel/vhost/nginx/both.test.conf';
  disk.write(
    config,
    `log_format both '$remote_addr $http_x_forwarded_for - $remote_user [$time_iso8601] "$request" $status';
    ${disk.readText(config).replace('both.test.log', '$& both')}`,
  );
  await nginx.addSite('cdn.test', 'set_real_ip_from 127.0.0.1; real_ip_header X-Forwarded-For;');

  for (const [siteName, client, isFromHeader] of [
    ['both.test', { address: '127.0.0.1', forwardedFor: VISITOR }, false],
    ['cdn.test', { address: VISITOR }, true],
  ] as const) {
    const headers = { host: siteName, 'x-forwarded-for': VISITOR };
    const [reply] = await once(
      get({ host: '127.0.0.1', port: nginx.port, headers, agent: false }),
      'response',
    );
    reply.resume();
    await expect
      .poll(async () => (await readLogPage(panel, { kind: 'siteAccess', siteName })).rows)
      .toMatchObject([{ request: client }]);
    expect(await logsHeaderAsAddress(panel, siteName)).toBe(isFromHeader);
  }
});
