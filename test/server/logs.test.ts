import { once } from 'node:events';
import { get } from 'node:http';
import { expect, test } from 'vitest';

import { siteBlockSetting } from '../../src/panel/firewall/siteBlocks';
import { readProxySetup } from '../../src/panel/logs/accessFormat';
import { readLogPage } from '../../src/panel/logs/logs';
import { realServer } from '../support/realServer';
import { set } from '../support/sites';
import { startApache, startNginx } from '../support/webStack';

const VISITOR = '198.51.100.7';

async function visit(port: number, host: string, visitor: string) {
  const headers = { host, 'x-forwarded-for': visitor };
  const [reply] = await once(
    get({ host: '127.0.0.1', port, path: '/page.txt', headers, agent: false }),
    'response',
  );
  return reply.resume().statusCode;
}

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
    await visit(nginx.port, siteName, VISITOR);
    await expect
      .poll(async () => (await readLogPage(panel, { kind: 'siteAccess', siteName })).rows)
      .toMatchObject([{ request: client }]);
    expect((await readProxySetup(panel, siteName)) !== null).toBe(isFromHeader);
  }
});

// The sites' own files name no path, since the app sees a config without the test's folder.
const onNginx = (directives: string, format: string) => async (server) => {
  const { disk, path } = server;
  const { port } = await startNginx(server);
  disk.write(
    '/www/server/nginx/conf/paths.conf',
    `root ${path('/www/wwwroot')}; access_log ${path('/www/wwwlogs/own.log')} own;`,
  );
  disk.write(
    '/www/server/panel/vhost/nginx/cdn.test.conf',
    `log_format own '${format}';
    server
    {
      listen 127.0.0.1:${port};
      server_name cdn.test;
      include paths.conf;
      ${directives}
      location / { allow all; }
    }`,
  );
  return port;
};

const onApache = (directives: string, format: string) => async (server) => {
  const { disk, path } = server;
  const { port } = await startApache(server);
  disk.write('/www/server/apache/conf/paths.conf', `CustomLog ${path('/www/wwwlogs/own.log')} "${format}"`);
  disk.write(
    '/www/server/panel/vhost/apache/cdn.test.conf',
    `LoadModule remoteip_module /usr/lib/apache2/modules/mod_remoteip.so
    <VirtualHost *:${port}>
      Include conf/paths.conf
      ${directives}
      <Location />
        Require all granted
      </Location>
    </VirtualHost>`,
  );
  return port;
};

test.each([
  ["nginx's real_ip", onNginx('set_real_ip_from 127.0.0.1; real_ip_header X-Forwarded-For;', '$remote_addr')],
  ['a header that nginx logs', onNginx('', '$http_x_forwarded_for')],
  ["Apache's mod_remoteip", onApache('RemoteIPHeader X-Forwarded-For', '%a')],
  ['a header that Apache logs', onApache('', '%{X-Forwarded-For}i')],
])('a visitor known by %s is refused, alone and until unblocked', async (_setup, startWebServer) => {
  const server = await realServer();
  const { panel, disk } = server;
  const port = await startWebServer(server);
  disk.write('/www/wwwroot/page.txt', 'page');
  const setup = await readProxySetup(panel, 'cdn.test');
  const config = disk.readText(setup.path);
  const visitors = [VISITOR, '2001:db8::7'];
  const statuses = () => Promise.all([...visitors, `${VISITOR}0`].map((one) => visit(port, 'cdn.test', one)));

  for (const [isBlocked, status] of [
    [true, 403],
    [false, 200],
  ]) {
    for (const address of visitors) await set(panel, siteBlockSetting, { ...setup, address }, isBlocked);
    await expect.poll(statuses, { timeout: 5000 }).toEqual([status, status, 200]);
  }
  expect(disk.readText(setup.path)).toBe(config);
});
