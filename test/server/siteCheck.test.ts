import { chmodSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { editVhost, rewritePath } from '../../dev/panel/sites/vhost';
import { answerText, checkSite } from '../../src/panel/sites/check';
import { servedFolderSetting } from '../../src/panel/sites/servedFolder';
import { isRoot } from '../support/realServer';
import { servedSite } from '../support/servedSite';
import { SHOP } from '../support/sites';
import { freePort } from '../support/webStack';

const ROOT = `/www/wwwroot/${SHOP}`;
const INDEX = `${ROOT}/index.php`;
const CERTIFICATE = join(__dirname, '../../dev/certificates/self-signed');

async function serving(kind: string, script: string, directives = '') {
  const server = await servedSite(kind, directives);
  server.disk.write(INDEX, `<?php\n${script}\n`);
  async function check() {
    const result = await checkSite(server.panel, server.site);
    return { ...result, text: answerText(result).text };
  }
  return { ...server, check };
}

describe.each([
  ['nginx', '502 Bad Gateway'],
  ['Apache', '503 Service Unavailable'],
])('on %s', (kind, withoutPhp) => {
  test('a site answers until PHP or the web server stops', async () => {
    const { web, php, check } = await serving(kind, 'echo "Hello";');
    expect(await check()).toMatchObject({
      text: expect.stringMatching(/^Answers 200 · \d+ ms$/),
      fault: null,
    });
    await php.stop();
    expect(await check()).toMatchObject({ text: `Down · ${withoutPhp}`, clue: null, pathFault: null });
    await web.stop();
    expect(await check()).toMatchObject({ state: 'down', text: 'Down · connection refused' });
  });

  test('a fatal error is found with its file and line, and only while it happens', async () => {
    const { disk, check } = await serving(kind, '\nmissing();');
    expect(await check()).toMatchObject({
      text: 'Down · 500 Internal Server Error',
      clue: { kind: 'php', file: INDEX, line: 3, message: expect.stringMatching(/function missing\(\)$/) },
    });
    disk.write(`${ROOT}/my 插件.php`, '<?php\necho "a" "b";\n');
    disk.write(INDEX, '<?php require "my 插件.php";');
    expect((await check()).clue).toMatchObject({ file: `${ROOT}/my 插件.php`, line: 2 });
    disk.write(INDEX, '<?php http_response_code(500);');
    expect(await check()).toMatchObject({ state: 'down', clue: null });
  });

  test('a missing document or folder is named', async () => {
    const { disk, check } = await serving(kind, '');
    disk.remove(INDEX);
    expect(await check()).toMatchObject({ state: 'refusing', pathFault: { kind: 'noDocument', path: ROOT } });
    disk.remove(ROOT);
    expect(await check()).toMatchObject({ state: 'down', pathFault: { kind: 'missing', path: ROOT } });
  });

  test.runIf(isRoot)('the first thing that the web server’s user cannot read is named', async () => {
    const { path, check } = await serving(kind, 'echo "Hello";');
    chmodSync(path(INDEX), 0o600);
    expect(await check()).toMatchObject({ state: 'down', pathFault: { kind: 'denied', path: INDEX } });
    chmodSync(path(ROOT), 0o700);
    expect(await check()).toMatchObject({ state: 'down', pathFault: { kind: 'denied', path: ROOT } });
  });
});

test('a fatal error that PHP shows under status 200 is down, and a quoted one is not', async () => {
  const { disk, check } = await serving(
    'nginx',
    'ini_set("display_errors", "1");\nthrow new Exception("a <b>");',
  );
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
    'nginx',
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
  expect((await (await serving('nginx', script)).check()).text).toBe(text);
});

test('a proxy target that is not listening is named', async () => {
  const target = `127.0.0.1:${await freePort()}`;
  const { check } = await serving('nginx', '', `location ^~ / { proxy_pass http://${target}; }`);
  expect(await check()).toMatchObject({ state: 'down', clue: { kind: 'proxy', target } });
});

test('a config that does not load is reported although the site still answers', async () => {
  const { disk, check } = await serving('nginx', 'echo "Hello";');
  disk.write(rewritePath(SHOP), '\nproxy_nosuch on;\n');
  expect(await check()).toMatchObject({ state: 'up', fault: { file: rewritePath(SHOP), line: 2 } });
});

test('on Apache, a bad .htaccess, a closed proxy target and a root that was set by hand are named', async () => {
  const { panel, standIn, disk, site, reload, check } = await serving('Apache', '');
  async function edit(from: RegExp, to: string) {
    editVhost(standIn.machine, SHOP, (text) => text.replace(from, to), 'apache');
    await reload();
  }
  disk.write(`${ROOT}/.htaccess`, 'location / { try_files $uri /index.php; }\n');
  expect(await check()).toMatchObject({
    state: 'down',
    fault: null,
    clue: { kind: 'rules', file: `${ROOT}/.htaccess`, message: expect.stringMatching(/'location'/) },
  });
  disk.remove(`${ROOT}/.htaccess`);

  await edit(/(?<=DocumentRoot ".*)"/, '/web"');
  expect(await check()).toMatchObject({ state: 'down', pathFault: { kind: 'missing', path: `${ROOT}/web` } });
  expect(await servedFolderSetting.read(panel, site)).toBe('/web');

  const target = `127.0.0.1:${await freePort()}`;
  await edit(/#DENY FILES/, `ProxyPass / http://${target}/ retry=0`);
  expect(await check()).toMatchObject({ state: 'down', clue: { kind: 'proxy', target } });
});
