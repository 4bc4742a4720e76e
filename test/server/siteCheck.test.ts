import { chmodSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { configPath, rewritePath } from '../../dev/panel/sites/vhost';
import { answerText, checkSite } from '../../src/panel/sites/check';
import { isRoot, realServer } from '../support/realServer';
import { listedSite, SHOP } from '../support/sites';
import { freePort, startApache, startNginx, startPhp } from '../support/webStack';

const ROOT = `/www/wwwroot/${SHOP}`;
const INDEX = `${ROOT}/index.php`;
const CERTIFICATE = join(__dirname, '../../dev/certificates/self-signed');

async function serving(script: string, directives = '') {
  const server = await realServer();
  const [nginx, php] = await Promise.all([startNginx(server), startPhp(server)]);
  await nginx.addSite(SHOP, directives);
  server.disk.write(INDEX, `<?php\n${script}\n`);
  const site = await listedSite(server.panel);
  async function check() {
    const result = await checkSite(server.panel, site);
    return { ...result, text: answerText(result).text };
  }
  return { ...server, nginx, php, check };
}

test('a site answers until PHP or nginx stops', async () => {
  const { nginx, php, check } = await serving('echo "Hello";');
  expect(await check()).toMatchObject({ text: expect.stringMatching(/^Answers 200 · \d+ ms$/), fault: null });
  await php.stop();
  expect(await check()).toMatchObject({ text: 'Down · 502 Bad Gateway', clue: null, pathFault: null });
  await nginx.stop();
  expect(await check()).toMatchObject({ state: 'down', text: 'Down · connection refused' });
});

test('a fatal error is found with its file and line, and only while it happens', async () => {
  const { disk, check } = await serving('\nmissing();');
  expect(await check()).toMatchObject({
    text: 'Down · 500 Internal Server Error',
    clue: { kind: 'php', file: INDEX, line: 3, message: expect.stringMatching(/function missing\(\)$/) },
  });
  disk.write(`${ROOT}/my plugin.php`, '<?php\necho "a" "b";\n');
  disk.write(INDEX, '<?php require "my plugin.php";');
  expect((await check()).clue).toMatchObject({ file: `${ROOT}/my plugin.php`, line: 2 });
  disk.write(INDEX, '<?php http_response_code(500);');
  expect(await check()).toMatchObject({ state: 'down', clue: null });
});

test('a fatal error that PHP shows under status 200 is down, and a quoted one is not', async () => {
  const { disk, check } = await serving('ini_set("display_errors", "1");\nthrow new Exception("a <b>");');
  expect(await check()).toMatchObject({
    text: 'Down · PHP error',
    clue: { file: INDEX, line: 3, message: expect.stringContaining('Uncaught Exception: a') },
  });
  disk.write(INDEX, '<p>Fatal error: Oops in /var/www/a.php on line 3</p><p>How to fix it</p>');
  expect((await check()).state).toBe('up');
});

test('a redirect to https is followed to the page behind it', async () => {
  const port = await freePort();
  const { php, check } = await serving(
    'echo "Hello";',
    `listen 127.0.0.1:${port} ssl;
    ssl_certificate ${CERTIFICATE}.crt;
    ssl_certificate_key ${CERTIFICATE}.key;
    if ($scheme = http) { return 301 https://$host:${port}$request_uri; }`,
  );
  expect((await check()).text).toMatch('Answers 200');
  await php.stop();
  expect((await check()).text).toMatch('Down · 502');
});

test.each([
  ['header("Location: https://other.example.test/");', 'Redirects to other.example.test'],
  ['header("Location: /?again=" . rand());', 'Down · redirect loop'],
  ['header("WWW-Authenticate: Basic", true, 401);', 'Behind a password'],
  ['http_response_code(404);', 'Answers 404 Not Found'],
])('%s gives "%s"', async (script, text) => {
  expect((await (await serving(script)).check()).text).toBe(text);
});

test('a proxy target that is not listening is named', async () => {
  const target = `127.0.0.1:${await freePort()}`;
  const { check } = await serving('', `location ^~ / { proxy_pass http://${target}; }`);
  expect(await check()).toMatchObject({ state: 'down', clue: { kind: 'proxy', target } });
});

test('a config that does not load is reported although the site still answers', async () => {
  const { disk, check } = await serving('echo "Hello";');
  disk.write(rewritePath(SHOP), '\nproxy_nosuch on;\n');
  expect(await check()).toMatchObject({ state: 'up', fault: { file: rewritePath(SHOP), line: 2 } });
});

test('a missing document or folder is named', async () => {
  const { disk, check } = await serving('');
  disk.remove(INDEX);
  expect(await check()).toMatchObject({ state: 'refusing', pathFault: { kind: 'noDocument', path: ROOT } });
  disk.remove(ROOT);
  expect(await check()).toMatchObject({ state: 'down', pathFault: { kind: 'missing', path: ROOT } });
});

test.runIf(isRoot)('the first thing that the web server’s user cannot read is named', async () => {
  const { path, check } = await serving('echo "Hello";');
  chmodSync(path(INDEX), 0o600);
  expect(await check()).toMatchObject({ state: 'down', pathFault: { kind: 'denied', path: INDEX } });
  chmodSync(path(ROOT), 0o700);
  expect(await check()).toMatchObject({ state: 'down', pathFault: { kind: 'denied', path: ROOT } });
});

test('an nginx rule in Apache’s .htaccess is named as the cause', async () => {
  const server = await realServer();
  const { port } = await startApache(server);
  const log = server.path('/www/wwwlogs/error_log');
  server.disk.write(configPath(SHOP), `server { listen ${port}; server_name ${SHOP}; error_log ${log}; }`);
  server.disk.write('/www/wwwroot/.htaccess', 'location / { try_files $uri /index.php; }\n');
  expect(await checkSite(server.panel, await listedSite(server.panel))).toMatchObject({
    state: 'down',
    fault: null,
    clue: { kind: 'rules', file: '/www/wwwroot/.htaccess', message: expect.stringMatching(/'location'/) },
  });
});
