import { describe, expect, test } from 'vitest';

import { virtualHost } from '../../dev/panel/sites/apache';
import { addSite } from '../../dev/panel/sites/state';
import { configPath, editVhost } from '../../dev/panel/sites/vhost';
import { addDomains, domainSetting } from '../../src/panel/sites/domains';
import { applyPreset } from '../../src/panel/sites/presets';
import { listProxies } from '../../src/panel/sites/proxies';
import { listRedirects, redirectSetting } from '../../src/panel/sites/redirects';
import { servedFolderSetting } from '../../src/panel/sites/servedFolder';
import { proxyAddition, proxyRemoval } from '../../src/state/sites/routingChanges';
import { watchedJob } from '../support/panel';
import { servedSite, startTarget, webServers } from '../support/servedSite';
import { listedSite, set, SHOP, typedRedirect } from '../support/sites';

const ROOT = `/www/wwwroot/${SHOP}`;
const done = async (work) => expect(await work).toMatchObject({ verified: true });

const redirect = async ({ panel, site }, from: string, to: string) =>
  set(panel, redirectSetting, await typedRedirect(panel, site, from, to), true);

const proxy = ({ panel, site }, path: string, target: string) =>
  proxyAddition(site, { target, path, sentHost: '' }).run(panel, watchedJob());

describe.each(Object.keys(webServers))('on %s', (kind) => {
  const script = '<?php echo json_encode($_GET, JSON_UNESCAPED_SLASHES);';
  test.each([
    ['wordpress', '/index.php', '{"page":"2"}'],
    ['laravel', '/public/index.php', '{"page":"2"}'],
    ['thinkphp', '/public/index.php', '{"s":"/orders/7","page":"2"}'],
    ['spa', '/index.html', script],
  ] as const)('the %s preset sends an unknown path to %s', async (preset, page, body) => {
    const { panel, disk, site, expectPage } = await servedSite(kind);
    await applyPreset(panel, site, preset, watchedJob());
    disk.write(ROOT + page, script);
    disk.write(ROOT + page.replace(/index.*/, 'a.txt'), 'File');
    await expectPage('/orders/7?page=2').toBe(body);
    await expectPage('/a.txt').toBe('File');
  });

  test('a redirect matches exactly its path or domain, whatever characters it has', async () => {
    const scene = await servedSite(kind);
    for (const [from, to, asked, answer] of [
      ['/blog', '/blog-new', '/blog?x=1', '/blog-new?x=1'],
      ['/old page (1', '/a b', '/old%20page%20(1', '/a%20b'],
      ['/c++;{v}', '/$web', '/c++;%7Bv%7D', '/%24web'],
      ['/%E6%97%A7', '/新#top', '/%E6%97%A7', '/%E6%96%B0#top'],
    ]) {
      await done(redirect(scene, from, to));
      await scene.expectPage(asked).toBe(`https://${SHOP}${answer}`);
    }
    for (const other of ['/blog-new', '/blog/p']) await scene.expectPage(other).toBe(404);

    await done(redirect(scene, SHOP, 'other.test/新'));
    await scene
      .expectPage('/a%20b?c=%26', { host: `${SHOP}:${scene.web.port}` })
      .toBe('https://other.test/%E6%96%B0/a%20b?c=%26');
  });

  test.each(['/', '/old'])(
    'a redirect from %s that the site itself sends back is taken back',
    async (from) => {
      const scene = await servedSite(kind);
      const { panel, disk, site, web, expectPage } = scene;
      for (const file of ['/index.html', '/old']) disk.write(ROOT + file, 'Page');
      disk.write(`${ROOT}/new.php`, `<?php header("Location: ${from}");`);
      await expect(redirect(scene, from, `http://${SHOP}:${web.port}/new.php`)).rejects.toThrow(
        /was reverted.*made a loop/,
      );
      expect(await listRedirects(panel, site)).toEqual([]);
      await expectPage(from).toBe('Page');
    },
  );
});

describe('on Apache', () => {
  test('every port serves the same folder, proxies and redirects, and a removed one takes no other', async () => {
    const scene = await servedSite('Apache');
    const { panel, standIn, disk, site, web, reload, expectPage } = scene;
    const added = { host: 'new.example.test', port: web.otherPorts[0] };
    const https = { port: web.otherPorts[1] };
    disk.write(`${ROOT}/public/index.html`, 'Public');
    await done(set(panel, servedFolderSetting, site, '/public'));
    await done(proxy(scene, '/api', `127.0.0.1:${await startTarget()}/v1`));
    await done(redirect(scene, '/a', '/new'));

    await done(addDomains(panel, site, `${added.host}:${added.port}`, watchedJob()));
    await expectPage('/', added).toBe('Public');
    await expectPage('/api/users', added).toBe('Target /v1/users');
    await expectPage('/a', added).toBe(`https://${SHOP}/new`);

    // As when https is turned on in the panel.
    const host = virtualHost({ ...site, path: `${ROOT}/public` }, SHOP, https.port);
    editVhost(standIn.machine, SHOP, (text) => `${text}\n${host}`, 'apache');
    await reload();
    await done(redirect(scene, '/b', '/new'));
    await done(set(panel, domainSetting, { site, domain: { name: added.host, port: added.port } }, false));
    await expectPage('/b', https).toBe(`https://${SHOP}/new`);
    expect(disk.readText(configPath(SHOP, 'apache'))).not.toContain(added.host);
  });

  test('the last redirect and proxy of a site with a - in its name can be removed', async () => {
    const name = 'my-shop.test';
    const { panel, standIn, disk, web } = await servedSite('Apache', '', name);
    addSite(standIn.machine, { name });
    await web.addSite(name);
    const site = await listedSite(panel, name);
    const before = disk.readText(configPath(name, 'apache'));

    await done(redirect({ panel, site }, '/a', '/b'));
    await done(proxy({ panel, site }, '/api', `${await startTarget()}`));
    await done(set(panel, redirectSetting, { site, redirect: (await listRedirects(panel, site))[0] }, false));
    await done(proxyRemoval(site, (await listProxies(panel, site))[0]).run(panel, watchedJob()));
    expect(disk.readText(configPath(name, 'apache'))).toBe(before);
  });
});
