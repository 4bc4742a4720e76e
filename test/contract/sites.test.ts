import { domainToASCII } from 'node:url';
import { expect } from 'vitest';

import { addSite } from '../../dev/panel/sites/state';
import { statPath } from '../../src/panel/files/listing';
import { findConfigFile, findRewriteFiles } from '../../src/panel/sites/configFiles';
import { addLogin, createSite } from '../../src/panel/sites/create';
import { addDomains, addressOf, domainSetting, listDomains } from '../../src/panel/sites/domains';
import { listPhpVersions, readPhpVersion } from '../../src/panel/sites/php';
import { phpSetting } from '../../src/panel/sites/phpSetting';
import { refuseBusyPorts } from '../../src/panel/sites/ports';
import { listProxiedSites, listProxies, phpVersionBefore } from '../../src/panel/sites/proxies';
import { planRemoval } from '../../src/panel/sites/removalPlan';
import { deleteSite } from '../../src/panel/sites/remove';
import { listSites } from '../../src/panel/sites/search';
import { documentsSetting, expirySetting, noteSetting, statusSetting } from '../../src/panel/sites/settings';
import { listAllSites, readSite } from '../../src/panel/sites/sites';
import { readSystemFile } from '../../src/panel/system/systemFile';
import { deletion } from '../../src/state/files/deletions';
import { proxyAddition, proxyRemoval } from '../../src/state/sites/routingChanges';
import { contract } from '../support/contract';
import { watchedJob } from '../support/panel';
import { listedSite, login, set, SHOP, siteForm, withSite } from '../support/sites';

const DONE = { verified: true };
const wholeSite = { target: '3999', path: '/', sentHost: '' };
const refused = (work, message = /./) =>
  expect(work).rejects.toMatchObject({ code: 'invalid', message: expect.stringMatching(message) });

const addProxy = async (panel, site, typed) =>
  proxyAddition(await readSite(panel, site), typed).run(panel, watchedJob());
const removeProxy = (panel, site, proxy, version) =>
  proxyRemoval(site, proxy, version).run(panel, watchedJob());

contract('sites', ({ reads, writes, onStandIn }) => {
  reads('the first page starts the whole list, and Static is the last PHP choice', async (panel) => {
    const [{ rows, total }, all] = await Promise.all([listSites(panel, '', 1), listAllSites(panel)]);
    expect([rows, total]).toEqual([all.slice(0, 20), all.length]);
    expect((await listPhpVersions(panel)).at(-1)).toBe('00');
  });

  writes('a site is made with its domains and database, and gets FTP afterwards', (panel, name) => {
    const domains = `*.${name}.example.test ${name}.example.test`;
    return withSite(panel, name, { domains, database: login(name) }, async ({ site, dropped, links }) => {
      expect({ dropped, links }).toMatchObject({ dropped: [], links: { database: [{ name }], ftp: [] } });
      expect(await addLogin(panel, site, 'ftp', login(name))).toMatchObject(DONE);
      expect((await planRemoval(panel, site)).dependants).toMatchObject({
        files: [{ name: site.path }],
        database: [{ name }],
        ftp: [{ name }],
      });
      expect(await readSystemFile(panel, await findConfigFile(panel, site))).toContain(name);
      const [template] = (await findRewriteFiles(panel, site)).templates;
      expect(await readSystemFile(panel, template.path)).not.toBeNull();
    });
  });

  writes('a site is made around another and deleted, and that one keeps its .user.ini', (panel, name) => {
    const outer = `/www/wwwroot/${name}.example.test`;
    // With this name, its logs have to be kept too.
    const inner = { domains: `${name}.example.test-eu.test`, path: `${outer}/eu` };
    return withSite(panel, name, inner, async ({ site }) => {
      const { made } = await createSite(panel, siteForm(`${name}.example.test`), watchedJob());
      const deleted = await deleteSite(panel, made.site, {}, watchedJob());
      expect(deleted).toMatchObject({ ...DONE, warnings: [] });
      expect(await readSystemFile(panel, `${site.path}/.user.ini`)).toContain(`open_basedir=${site.path}/`);
      await refused(refuseBusyPorts(panel, [80]), /listens on port 80/);
    }).finally(async () => deletion([await statPath(panel, outer)], false).run(panel, watchedJob()));
  });

  writes('each setting is read back', (panel, name) =>
    withSite(panel, name, {}, async ({ site }) => {
      const alias = { name: `www.${site.name}`, port: 80 };
      for (const change of [
        () => addDomains(panel, site, alias.name, watchedJob()),
        () => set(panel, domainSetting, { site, domain: alias }, false),
        () => set(panel, documentsSetting, site, ['home.html', 'index.php']),
        () => set(panel, expirySetting, site, '2090-12-31'),
        () => set(panel, expirySetting, site, null),
        () => set(panel, noteSetting, site, `R&D <b> "it's" 笔记`),
        () => set(panel, statusSetting, site, 'stopped'),
        () => set(panel, statusSetting, site, 'running'),
      ]) {
        expect(await change()).toMatchObject(DONE);
      }
    }),
  );

  writes('a proxy on / turns PHP off, and its removal brings the same version back', (panel, name) =>
    withSite(panel, name, {}, async ({ site }) => {
      const versions = await listPhpVersions(panel);
      const oldest = versions.at(-2)!;
      await set(panel, phpSetting, site, oldest);
      await addProxy(panel, site, wholeSite);
      expect(await readPhpVersion(panel, site)).toBe('00');
      expect(await listProxiedSites(panel)).toContain(site.name);
      const [proxy] = await listProxies(panel, site);
      expect(await removeProxy(panel, site, proxy, phpVersionBefore(proxy, versions))).toMatchObject(DONE);
      expect(await readPhpVersion(panel, site)).toBe(oldest);
    }),
  );

  onStandIn('a proxy on / stays for as long as PHP is not back', async (panel, { faults }) => {
    const site = await listedSite(panel);
    await addProxy(panel, site, wholeSite);
    const [proxy] = await listProxies(panel, site);
    await refused(removeProxy(panel, site, proxy, ''));
    faults.on('SetPHPVersion', 'false-success', { times: 2 });
    await expect(removeProxy(panel, site, proxy, '83')).rejects.toMatchObject({ code: 'no-effect' });
    faults.on('GetSitePHPVersion', 'refuse', { skip: 1 });
    await expect(removeProxy(panel, site, proxy, '83')).rejects.toThrow('The proxy was kept');
    expect(await listProxies(panel, site)).toEqual([proxy]);
  });

  onStandIn('nothing is sent that would break nginx or the site', async (panel, { calls }) => {
    const site = await listedSite(panel);
    await refused(set(panel, phpSetting, site, '8.2'));
    await refused(set(panel, phpSetting, site, '56'), /not installed/);
    await refused(set(panel, documentsSetting, site, ['index.html;index.php']));
    await refused(set(panel, expirySetting, site, '2027-02-30'));
    await refused(addDomains(panel, site, 'app.example.test:3000', watchedJob()), /listens on port 3000/);
    await refused(addDomains(panel, site, 'blog.example.test', watchedJob()), /belongs to the site blog/);
    await refused(addProxy(panel, await listedSite(panel, 'old.example.test'), wholeSite), /Start the site/);
    expect(calls.filter(({ path, action }) => path === '/site' && !/^get/i.test(action))).toEqual([]);
  });

  onStandIn("an unknown target gives nginx's error as plain text", async (panel) => {
    const adding = addProxy(panel, await listedSite(panel), { ...wholeSite, target: 'nosuch.example.test' });
    await expect(adding).rejects.toThrow(/\n\[emerg\] host not found/);
  });

  onStandIn(
    'search takes every word, a URL, another domain or either spelling',
    async (panel, { machine }) => {
      const odd = ['xn--bcher-kva.test', 'пример.test', 'a.test_8084'].map((name) =>
        addSite(machine, { name }),
      );
      const found = async (search) => (await listSites(panel, search, 1)).rows.map(({ label }) => label);
      expect(await found(`https://WWW.${SHOP}/cart`)).toEqual([SHOP]);
      expect(await found('Bücher.test')).toEqual(['bücher.test']);
      expect(await found('%')).toEqual([]);
      addSite(machine, { name: 'smith.test', ps: 'Client: Smith' });
      addSite(machine, { name: domainToASCII('中文商店.test'), ps: 'Client: Jones' });
      expect(await found('client Smith')).toEqual(['smith.test']);
      for (const spelling of ['中文商店', '商店 jones', 'xn--fiq'])
        expect(await found(spelling)).toEqual(['中文商店.test']);
      for (const site of odd) expect(await readSite(panel, site)).toMatchObject({ name: site.name });
    },
  );

  onStandIn('a browser gets https only for a domain in the certificate', async (panel) => {
    const site = await listedSite(panel);
    await addDomains(panel, site, `www.${SHOP} other.example.test:8081`, watchedJob());
    const addresses = (await listDomains(panel, site)).map((domain) => addressOf(site, domain));
    expect([addresses[0], addresses.at(-1)]).toEqual([`https://${SHOP}/`, 'http://other.example.test:8081/']);
  });
});
