import { describe, expect, test } from 'vitest';

import { virtualHost } from '../../dev/panel/sites/apache';
import { configPath, editVhost, ruleFolder } from '../../dev/panel/sites/vhost';
import { testPasswords } from '../../dev/testLogins';
import { addDomains } from '../../src/panel/sites/domains';
import { fixSitePassword, removeSitePassword, setSitePassword } from '../../src/panel/sites/password';
import { redirectSetting } from '../../src/panel/sites/redirects';
import { writeSite } from '../../src/panel/sites/sites';
import { vhostQuery } from '../../src/state/sites/queries';
import { proxyAddition } from '../../src/state/sites/routingChanges';
import { watchedJob } from '../support/panel';
import { servedSite, startTarget } from '../support/servedSite';
import { set, SHOP, typedRedirect } from '../support/sites';

const ROOT = `/www/wwwroot/${SHOP}`;
const CHALLENGE = '/.well-known/acme-challenge/a-Z_9';
const DONE = { verified: true };
const login = { username: 'client', password: testPasswords.visitor };
const as = (username: string) => ({ auth: `${username}:${login.password}` });

async function openSite(kind: string, directives = '') {
  const proxies = kind === 'nginx' ? `include ${ruleFolder('proxy', SHOP)}/*.conf;` : '';
  const scene = await servedSite(kind, `${proxies}\n${directives}`);
  const { panel, disk, site } = scene;
  for (const file of ['/index.php', '/a.txt', CHALLENGE]) disk.write(ROOT + file, 'Open');
  return {
    ...scene,
    lock: (username = 'client') => setSitePassword(panel, site, { ...login, username }, watchedJob()),
    gap: async () => (await vhostQuery(site).read(panel)).passwordGap,
    async addProxy(path: string) {
      const proxy = { target: `${await startTarget()}`, path, sentHost: '' };
      expect(await proxyAddition(site, proxy).run(panel, watchedJob())).toMatchObject(DONE);
    },
  };
}

test.each([
  ['nginx', 'location ~ \\.well-known{ allow all; }'],
  ['nginx', 'location ^~ /.well-known/acme-challenge/ { allow all; }'],
  ['nginx', ''],
  ['Apache', ''],
])('on %s with %j, a password covers pages, files and proxies, but not renewal', async (kind, directives) => {
  const { panel, site, lock, gap, addProxy, expectPage } = await openSite(kind, directives);
  await addProxy('/before');
  for (const username of ['first', 'client']) expect(await lock(username)).toEqual(DONE);
  await addProxy('/after');
  await set(panel, redirectSetting, await typedRedirect(panel, site, '/old', '/a.txt'), true);

  const pages = { '/': 'Open', '/a.txt': 'Open', '/before/x': 'Target /', '/after/x': 'Target /' };
  for (const [path, page] of Object.entries(pages)) {
    await expectPage(path, as('client')).toMatch(page);
    for (const visitor of [{}, as('first')]) await expectPage(path, visitor).toBe(401);
  }
  await expectPage('/old').toBe(`https://${SHOP}/a.txt`);
  await expectPage(CHALLENGE).toBe('Open');
  expect(await gap()).toBeNull();

  expect(await removeSitePassword(panel, site, watchedJob())).toEqual(DONE);
  for (const [path, page] of Object.entries(pages)) await expectPage(path).toMatch(page);
});

test('a password that the config lets everyone past is not called done', async () => {
  const { lock } = await openSite('nginx', 'satisfy any; allow all;');
  expect(await lock()).toMatchObject({
    verified: false,
    warnings: [{ text: expect.stringContaining('still opens without it') }],
  });
});

describe('on Apache', () => {
  test('a site that is proxied whole renews, and is never open while its login changes', async () => {
    const { panel, lock, addProxy, visit, expectPage } = await openSite('Apache');
    await lock();
    await addProxy('/');
    await expectPage(CHALLENGE).toBe('Open');
    await expectPage('/.well-known/acme-challenge/other').toBe(404);
    await expectPage('/.well-known/acme-challenge/a/b').toBe(401);

    const { write } = panel;
    const between = [];
    panel.write = (...call) => write(...call).finally(async () => between.push((await visit('/')).status));
    expect(await lock('second')).toEqual(DONE);
    expect(between).toEqual([401]);
    await expectPage('/cart', as('second')).toBe('Target /cart');
  });

  test('an .htaccess cannot lift the password, and keeps its own refusals and login', async () => {
    const { disk, path, lock, expectPage } = await openSite('Apache');
    await lock('admin');
    disk.copy(`/www/server/pass/${SHOP}.pass`, '/www/server/pass/admin');
    const rules = {
      open: 'Require all granted',
      closed: 'Require all denied',
      admin: `AuthUserFile ${path('/www/server/pass/admin')}\nRequire valid-user`,
    };
    for (const [folder, rule] of Object.entries(rules)) {
      disk.write(`${ROOT}/${folder}/.htaccess`, rule);
      disk.write(`${ROOT}/${folder}/a.txt`, folder);
    }
    disk.write(`${ROOT}/.env`, 'Secret');
    await lock();
    await expectPage('/open/a.txt').toBe(401);
    for (const page of ['/closed/a.txt', '/.env']) await expectPage(page, as('client')).toBe(403);
    await expectPage('/admin/a.txt', as('client')).toBe(401);
    await expectPage('/admin/a.txt', as('admin')).toBe('admin');
  });

  test('the panel’s own removal, or its refusal, leaves the config as it was', async () => {
    const { panel, standIn, disk, site, lock } = await openSite('Apache');
    const config = () => disk.readText(configPath(SHOP, 'apache'));
    const before = config();
    standIn.faults.on('SetHasPwd', 'refuse');
    await expect(lock()).rejects.toThrow();
    expect(config()).toBe(before);
    await lock();
    await writeSite(panel, 'CloseHasPwd', { id: site.id });
    expect(config()).toBe(before);
  });

  test('a password from the panel covers a new proxy, and Fix closes what the panel leaves open', async () => {
    const { panel, standIn, site, web, gap, addProxy, reload, expectPage } = await openSite('Apache');
    await writeSite(panel, 'SetHasPwd', { id: site.id, ...login });
    expect(await gap()).toBe('partial');
    await addProxy('/api');
    await expectPage('/api/').toBe(401);

    // As when the login is changed in the panel, and https is then turned on there.
    const [port] = web.otherPorts;
    await writeSite(panel, 'SetHasPwd', { id: site.id, ...login });
    editVhost(standIn.machine, SHOP, (text) => `${text}\n${virtualHost(site, SHOP, port)}`, 'apache');
    await reload();
    await expectPage('/api/').toBe('Target /');
    await expectPage('/', { port }).toBe('Open');
    await expectPage(CHALLENGE).toBe(401);

    expect(await fixSitePassword(panel, site, watchedJob())).toEqual(DONE);
    await expectPage('/api/').toBe(401);
    await expectPage('/', { port }).toBe(401);
    await expectPage('/', { port, ...as('client') }).toBe('Open');
    await expectPage(CHALLENGE).toBe('Open');
    expect(await gap()).toBeNull();
  });

  test('a domain on a new port has the password too', async () => {
    const { panel, site, web, lock, expectPage } = await openSite('Apache');
    const address = { host: 'new.example.test', port: web.otherPorts[0] };
    await lock();
    expect(await addDomains(panel, site, `${address.host}:${address.port}`, watchedJob())).toMatchObject(
      DONE,
    );
    await expectPage('/', address).toBe(401);
    await expectPage('/', { ...address, ...as('client') }).toBe('Open');
  });
});
