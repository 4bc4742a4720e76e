import { describe, expect, test } from 'vitest';

import { addRedirect } from '../../dev/panel/sites/redirects';
import { redirectsOfSite, siteNamed } from '../../dev/panel/sites/state';
import { configPath, editVhost, readSetting, writeSetting } from '../../dev/panel/sites/vhost';
import { testPasswords } from '../../dev/testLogins';
import { listDomains } from '../../src/panel/sites/domains';
import { readPhpLimits } from '../../src/panel/sites/phpLimits';
import { listProxies } from '../../src/panel/sites/proxies';
import { listRedirects } from '../../src/panel/sites/redirects';
import { readSite } from '../../src/panel/sites/sites';
import { wwwPairOf } from '../../src/panel/sites/www';
import { applicationCommand } from '../../src/state/applications/changes';
import { vhostQuery } from '../../src/state/sites/queries';
import * as routing from '../../src/state/sites/routingChanges';
import * as settings from '../../src/state/sites/settingChanges';
import { runtimeForTest } from '../support/runtimeForTest';
import { listedSite, SHOP, typedRedirect } from '../support/sites';
import { siteScene } from '../support/siteScene';

const NGINX_CONFIG = '/www/server/nginx/conf/nginx.conf';
const PHP = '/www/server/php/83/etc';
const mobile = { name: `m.${SHOP}`, port: 80 };
const visitor = { username: 'client', password: testPasswords.visitor };
const failed = (text: RegExp | string) => ({ outcome: 'failed', text: expect.stringMatching(text) });

describe('a setting is done only when it is live', () => {
  test('while another site’s config is broken, only a removal is sent, and it is not called done', async () => {
    const { disk, site, run, writes } = await siteScene();
    disk.write(configPath('other.test'), '\nnosuch on;\n');
    const place = `line 2 of ${configPath('other.test')}`;
    for (const change of [settings.statusChange(site, 'stopped'), settings.phpChange(site, '82')]) {
      expect(await run(change)).toMatchObject(failed(place));
    }
    const removal = await run(routing.domainChange({ site, domain: mobile }, false));
    expect(removal).toMatchObject({ outcome: 'accepted', text: expect.stringContaining(place) });
    expect(writes()).toEqual(['DelDomain']);
  });

  test('a restart of nginx that the panel only claims gives the config error', async () => {
    const { disk, faults, run } = await siteScene();
    disk.write(configPath('other.test'), 'nosuch on;');
    faults.on('ServiceAdmin', 'false-success');
    const restart = applicationCommand({ id: 'nginx', name: 'nginx' }, 'restart');
    expect(await run(restart)).toMatchObject(failed(`line 1 of ${configPath('other.test')}`));
  });

  test('a change that breaks the config is taken back', async () => {
    const { machine, site, run } = await siteScene();
    await run(settings.statusChange(site, 'stopped'));
    editVhost(machine, SHOP, (text) => `${text}#include more.conf; nosuch on;\n`);
    expect(await run(settings.statusChange(site, 'running'))).toMatchObject(failed(/was reverted.*"nosuch"/));
    expect(siteNamed(machine, SHOP).status).toBe('0');
  });

  test('without a test it is only accepted, and a stopped web server is mentioned', async () => {
    const { machine, faults, site, run } = await siteScene();
    faults.on('webserver.test', 'refuse');
    expect((await run(settings.phpChange(site, '82'))).outcome).toBe('accepted');
    machine.services.nginx.running = false;
    expect((await run(settings.phpChange(site, '74'))).text).toMatch('takes effect when it starts');
  });
});

describe('Undo', () => {
  async function removedRedirect({ panel, site, run }) {
    const subject = await typedRedirect(panel, site, '/old', '/new');
    await run(routing.redirectChange(subject, true));
    return routing.redirectChange(subject, false);
  }
  const changes = {
    stop: ({ site }) => settings.statusChange(site, 'stopped'),
    'PHP version': ({ site }) => settings.phpChange(site, '00'),
    documents: ({ site }) => settings.documentsChange(site, ['a.html']),
    'served folder': ({ site }) => settings.servedFolderChange(site, 'assets/'),
    expiry: ({ site }) => settings.expiryChange(site, '2090-01-01'),
    'PHP limits': () => settings.phpLimitsChange('83', { uploadMB: 200, memoryMB: 0, seconds: 900 }),
    'removed domain': ({ site }) => routing.domainChange({ site, domain: mobile }, false),
    'removed redirect': removedRedirect,
    www: async ({ panel, site }) =>
      routing.wwwChange({ site, pair: wwwPairOf(site, await listDomains(panel, site)) }, 'bare'),
    proxy: ({ site }) => routing.proxyAddition(site, { target: '3000', path: '/', sentHost: '' }),
  };

  test.each(Object.entries(changes))('of %s works after a restart of the app', async (_name, changeOf) => {
    const scene = await siteScene();
    const { panel, site, app, run } = scene;
    const reads = [readSite, listDomains, listRedirects, listProxies, () => readPhpLimits(panel, '83')];
    const state = async () => [
      await Promise.all(reads.map((read) => read(panel, site))),
      (['root', 'index'] as const).map((name) => readSetting(scene.machine, SHOP, name)),
    ];
    const change = await changeOf(scene);
    const before = await state();
    const { id, outcome } = await run(change);
    expect([outcome, await state()]).not.toEqual(['done', before]);

    const restarted = await runtimeForTest([], { services: app.services });
    expect(await restarted.changes.undo(id)).toMatchObject({ kind: 'done', result: { verified: true } });
    expect(await state()).toEqual(before);
  });

  test('overwrites no later change', async () => {
    const { machine, site, app, run } = await siteScene();
    const { id } = await run(settings.phpChange(site, '82'));
    writeSetting(machine, SHOP, 'php', '74');
    expect(await app.changes.undo(id)).toMatchObject({ kind: 'failed' });
    expect(readSetting(machine, SHOP, 'php')).toBe('74');
  });
});

test.each([
  [SHOP, '/my app', 'Use only letters'],
  [SHOP, '/..', '\\.\\.'],
  [SHOP, '/nosuch', 'There is no folder'],
  [SHOP, '/index.php', 'There is no folder'],
  [SHOP, '/everything', 'system folder'],
  ['old.example.test', '/', 'Start the site first'],
])('%s cannot be served from %s', async (name, folder, reason) => {
  const { disk, panel, site, run } = await siteScene();
  disk.link(`${site.path}/everything`, '/www/wwwroot');
  const before = disk.readText(configPath(name));
  expect(await run(settings.servedFolderChange(await listedSite(panel, name), folder))).toMatchObject(
    failed(reason),
  );
  expect(disk.readText(configPath(name))).toBe(before);
});

describe('a site password', () => {
  test.each([
    ['baota-11.8', { password: 'P@ssw0rd' }],
    ['baota-11.8', { password: 'ninechars' }],
    ['aapanel-6.8', { password: 'ninechars' }],
    ['aapanel-8.29', { password: 'a1'.repeat(40) }],
    ['aapanel-8.29', { username: 'bo:b' }],
  ] as const)('on %s is never sent with %j', async (edition, fields) => {
    const { site, run, writes } = await siteScene(edition);
    expect(await run(settings.passwordChange(site, { ...visitor, ...fields }))).toMatchObject(
      failed('^Use 3 to'),
    );
    expect(writes()).toEqual([]);
  });

  test('works without the panel’s marker, and is not added beside one written by hand', async () => {
    const { machine, site, run, vhost } = await siteScene();
    editVhost(machine, SHOP, (text) => text.replace(/#error_page.*/, 'auth_basic "Mine";'));
    expect(await run(settings.passwordChange(site, visitor))).toMatchObject(failed('its own auth_basic'));
    editVhost(machine, SHOP, (text) => text.replace('auth_basic "Mine";', ''));
    expect((await run(settings.passwordChange(site, visitor))).outcome).toBe('done');
    expect(vhost()).toContain('auth_basic_user_file');
  });

  test('from the panel is found to block renewal, until it is fixed', async () => {
    const { panel, site, run } = await siteScene();
    await panel.write('/site?action=SetHasPwd', { id: site.id, ...visitor });
    expect(await vhostQuery(site).read(panel)).toMatchObject({ protection: 'on', passwordGap: 'renewal' });
    expect((await run(settings.passwordFix(site))).outcome).toBe('done');
    expect(await vhostQuery(site).read(panel)).toMatchObject({ protection: 'on', passwordGap: null });
  });
});

describe('a redirect', () => {
  async function redirecting(edition?) {
    const scene = await siteScene(edition);
    const add = async (from, to, site = scene.site) =>
      scene.run(routing.redirectChange(await typedRedirect(scene.panel, site, from, to), true));
    return { ...scene, add };
  }
  const fromPanel = (redirectpath, tourl) => ({
    ...{ sitename: SHOP, redirectname: 'theirs', domainorpath: 'path', redirectdomain: [] },
    ...{ redirectpath, tourl, redirecttype: '301', type: 1, holdpath: 0 },
  });

  test('is exact, and is refused if it repeats or closes a loop', async () => {
    const { machine, panel, add } = await redirecting();
    expect((await add('/blog', '/blog-new')).outcome).toBe('done');
    expect((await add('/news', 'https://blog.example.test/news')).outcome).toBe('done');
    addRedirect(machine, fromPanel('/sale', `https://${SHOP}/offers`));

    expect(await add('/blog', '/other')).toMatchObject(failed('already has a redirect'));
    expect(await add('/same', `https://WWW.${SHOP}/same`)).toMatchObject(failed('loop'));
    expect(await add('/blog-new', '/blog')).toMatchObject(failed('loop'));
    expect(await add('/offers', '/sale-2027')).toMatchObject(failed('loop'));
    expect(await add(SHOP, '/shop')).toMatchObject(failed('loop'));
    const blog = await listedSite(panel, 'blog.example.test');
    expect(await add('/news', `${SHOP}/news`, blog)).toMatchObject(failed('loop'));
    expect(redirectsOfSite(machine, SHOP)).toHaveLength(3);
  });

  test('that the panel lists but does not apply is taken back', async () => {
    const { machine, add } = await redirecting();
    editVhost(machine, SHOP, (text) => text.replace('#SSL-END', '#SSL-END\n#include /old/redirect/*.conf;'));
    expect(await add('/old', '/new')).toMatchObject(failed(/reverted.*not in effect/));
    expect(redirectsOfSite(machine, SHOP)).toEqual([]);
  });

  test('needs no marker, and its removal keeps the lines written by hand', async () => {
    const { machine, panel, site, run, add, vhost } = await redirecting();
    editVhost(machine, SHOP, (text) => text.replace('#SSL-END', ''));
    expect((await add('/old', '/new')).outcome).toBe('done');
    editVhost(machine, SHOP, (text) => text.replace('#SSL-END', '#SSL-END\n    add_header X-Mine 1;'));
    const [redirect] = await listRedirects(panel, site);
    expect((await run(routing.redirectChange({ site, redirect }, false))).outcome).toBe('done');
    expect(vhost()).toContain('add_header X-Mine 1;');
    expect(vhost()).not.toContain('/redirect/');
  });
});

describe('PHP limits', () => {
  test('count nginx’s and PHP-FPM’s, which are raised in any unit and never lowered', async () => {
    const { disk, panel, run } = await siteScene();
    disk.write(
      NGINX_CONFIG,
      'http\n{\n  client_max_body_size 1g;\n  server { client_max_body_size 5m; }\n}\n',
    );
    disk.write(`${PHP}/php-fpm.conf`, '[www]\nrequest_terminate_timeout = 2m\n');
    disk.write(
      `${PHP}/php.ini`,
      disk.readText(`${PHP}/php.ini`).replaceAll('50M', '4G').replace('128M', '-1'),
    );
    expect(await readPhpLimits(panel, '83')).toEqual({ uploadMB: 1024, memoryMB: 0, seconds: 60 });

    const setTo = async (uploadMB, seconds) =>
      expect((await run(settings.phpLimitsChange('83', { uploadMB, memoryMB: 0, seconds }))).outcome).toBe(
        'done',
      );
    await setTo(200, 30);
    expect(disk.readText(NGINX_CONFIG)).toContain('client_max_body_size 1g;');
    expect(disk.readText(`${PHP}/php.ini`)).toMatch(/= -1\n.*= 200M\n.*= 200M\n.*= 30\n/);
    await setTo(2000, 600);
    expect(disk.readText(NGINX_CONFIG)).toMatch(/fastcgi_read_timeout 600;[^]*size 2000m;[^]*size 5m;/);
    expect(disk.readText(`${PHP}/php-fpm.conf`)).toContain('= 600\n');
  });

  test('are not saved while a reload would stop PHP-FPM', async () => {
    const { disk, run, writes } = await siteScene();
    disk.write(`${PHP}/php-fpm.conf`, '[www]\nnosuch = 1\n');
    const change = settings.phpLimitsChange('83', { uploadMB: 50, memoryMB: 512, seconds: 60 });
    expect(await run(change)).toMatchObject(failed(`line 2 of ${PHP}/php-fpm.conf`));
    expect(writes()).toEqual([]);
  });
});
