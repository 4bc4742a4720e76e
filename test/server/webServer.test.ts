import { describe, expect, test } from 'vitest';

import { reloadWebServer, testWebServerConfig } from '../../src/panel/webServer/config';
import { watchedJob } from '../support/panel';
import { realServer } from '../support/realServer';
import { startApache, startNginx, startPhp, takenPort } from '../support/webStack';

const REWRITE = '/www/server/panel/vhost/rewrite/shop.test.conf';
const VHOST = '/www/server/panel/vhost/apache/shop.test.conf';

describe('nginx', () => {
  async function start() {
    const server = await realServer();
    const nginx = await startNginx(server);
    await nginx.addSite('shop.test');
    return { ...server, nginx };
  }

  test('serves PHP, and takes a new config on reload', async () => {
    const server = await start();
    const { panel, disk, nginx } = server;
    await startPhp(server);
    disk.write('/www/wwwroot/shop.test/index.php', '<?php echo 6 * 7;');
    expect(await nginx.get('shop.test')).toEqual({ status: 200, body: '42' });

    disk.write(REWRITE, 'return 418;\n');
    expect(await reloadWebServer(panel, watchedJob())).toEqual({ isTested: true, isReloaded: true });
    await expect.poll(() => nginx.get('shop.test')).toMatchObject({ status: 418 });
  });

  test('a fault comes with its file and line, and is not loaded', async () => {
    const { panel, disk } = await start();
    disk.write(REWRITE, '\nproxy_nonsense on;\n');
    const fault = { program: 'nginx', reason: 'unknown directive "proxy_nonsense"', file: REWRITE, line: 2 };
    expect(await testWebServerConfig(panel)).toEqual({ isTested: true, fault });
    await expect(reloadWebServer(panel, watchedJob())).rejects.toMatchObject({ fault });
  });

  test('a config that passes the test and cannot load is a failure', async () => {
    const { panel, disk } = await start();
    disk.write(REWRITE, `listen 127.0.0.1:${await takenPort()};\n`);
    await expect(reloadWebServer(panel, watchedJob())).rejects.toThrow(/could not reload.*already in use/);
  });

  test('a stopped server stays stopped', async () => {
    const { panel, nginx } = await start();
    await nginx.stop();
    expect(await reloadWebServer(panel, watchedJob())).toEqual({ isTested: true, isReloaded: false });
    expect(nginx.pid()).toBe(0);
  });
});

describe('Apache', () => {
  test.each([
    ['\nNonsense on\n', /^Invalid command 'Nonsense'/],
    ['\n<Directory /x>\n', /was not closed/],
  ])('a fault comes with its file and line: %j', async (config, reason) => {
    const server = await realServer();
    await startApache(server);
    server.disk.write(VHOST, config);
    const { fault } = await testWebServerConfig(server.panel);
    expect(fault).toEqual({ program: 'Apache', reason: expect.stringMatching(reason), file: VHOST, line: 2 });
  });

  test('takes a new config on reload', async () => {
    const server = await realServer();
    const apache = await startApache(server);
    server.disk.write(VHOST, 'Redirect gone /\n');
    expect(await reloadWebServer(server.panel, watchedJob())).toMatchObject({ isReloaded: true });
    await expect.poll(() => apache.get('shop.test')).toMatchObject({ status: 410 });
  });
});

test('without nginx or Apache, nothing counts as tested', async () => {
  expect(await testWebServerConfig((await realServer()).panel)).toEqual({ isTested: false, fault: null });
});
