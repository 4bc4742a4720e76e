import { expect } from 'vitest';

import { addDatabase } from '../../dev/panel/databases/state';
import { addSite } from '../../dev/panel/sites/state';
import { findConfigFile, findRewriteFiles } from '../../src/panel/sites/configFiles';
import { addLogin, createSite, readNewSite } from '../../src/panel/sites/create';
import { addDomains, addressOf, listDomains, removeDomain } from '../../src/panel/sites/domains';
import { listPhpVersions, readPhpVersion, setPhpVersion } from '../../src/panel/sites/php';
import { addProxy, listProxies, phpVersionBefore, removeProxy } from '../../src/panel/sites/proxies';
import { deleteSite, planRemoval } from '../../src/panel/sites/remove';
import { setDocuments, setExpiry, setSiteNote, setStatus } from '../../src/panel/sites/settings';
import { listAllSites, listSites, readSite } from '../../src/panel/sites/sites';
import { readSystemFile } from '../../src/panel/system/systemFile';
import { contract } from '../support/contract';
import { watchedJob } from '../support/panel';
import { listedSite, login, SHOP, siteForm } from '../support/sites';

const DONE = { verified: true };
const wholeSite = { target: '3999', path: '/', sentHost: '' };
const refused = (work, message = /./) =>
  expect(work).rejects.toMatchObject({ code: 'invalid', message: expect.stringMatching(message) });

async function withSite(panel, name, fields, check) {
  const form = siteForm(`${name}.example.test`, fields);
  expect(await createSite(panel, form, watchedJob())).toEqual(DONE);
  const made = await readNewSite(panel, form.domains);
  try {
    await check(made);
  } finally {
    expect(await deleteSite(panel, made.site, (await planRemoval(panel, made.site)).named)).toEqual(DONE);
  }
}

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
      expect(await addLogin(panel, site, 'ftp', login(name))).toEqual(DONE);
      expect((await planRemoval(panel, site)).named).toEqual({ files: site.path, database: name, ftp: name });
      expect(await readSystemFile(panel, await findConfigFile(panel, site))).toContain(name);
      const [template] = (await findRewriteFiles(panel, site)).templates;
      expect(await readSystemFile(panel, template.path)).not.toBeNull();
    });
  });

  writes('each setting is read back', (panel, name) =>
    withSite(panel, name, {}, async ({ site }) => {
      const alias = { name: `www.${site.name}`, port: 80 };
      for (const change of [
        () => addDomains(panel, site, alias.name),
        () => removeDomain(panel, site, alias),
        () => setDocuments(panel, site, ['home.html', 'index.php']),
        () => setExpiry(panel, site, '2090-12-31'),
        () => setExpiry(panel, site, null),
        () => setSiteNote(panel, site, `R&D <b> "it's" 笔记`),
        () => setStatus(panel, site, 'stopped'),
        () => setStatus(panel, site, 'running'),
      ]) {
        expect(await change()).toEqual(DONE);
      }
    }),
  );

  writes('a proxy on / turns PHP off, and its removal brings the same version back', (panel, name) =>
    withSite(panel, name, {}, async ({ site }) => {
      const versions = await listPhpVersions(panel);
      const oldest = versions.at(-2)!;
      await setPhpVersion(panel, site, oldest);
      await addProxy(panel, site, wholeSite);
      expect(await readPhpVersion(panel, site)).toBe('00');
      const [proxy] = await listProxies(panel, site);
      expect(await removeProxy(panel, site, proxy, phpVersionBefore(proxy, versions))).toEqual(DONE);
      expect(await readPhpVersion(panel, site)).toBe(oldest);
    }),
  );

  onStandIn('a proxy on / stays for as long as PHP is not back', async (panel, { faults }) => {
    const site = await listedSite(panel);
    await addProxy(panel, site, wholeSite);
    const [proxy] = await listProxies(panel, site);
    await refused(removeProxy(panel, site, proxy));
    faults.on('SetPHPVersion', 'false-success', { times: 2 });
    await expect(removeProxy(panel, site, proxy, '83')).rejects.toMatchObject({ code: 'no-effect' });
    faults.on('GetSitePHPVersion', 'refuse', { skip: 1 });
    await expect(removeProxy(panel, site, proxy, '83')).rejects.toThrow('The proxy was kept');
    expect(await listProxies(panel, site)).toEqual([proxy]);
  });

  onStandIn('nothing is sent that would break nginx or the site', async (panel, { calls }) => {
    const site = await listedSite(panel);
    await refused(setPhpVersion(panel, site, '8.2'));
    await refused(setPhpVersion(panel, site, '56'), /not installed/);
    await refused(setDocuments(panel, site, ['index.html;index.php']));
    await refused(setExpiry(panel, site, '2027-02-30'));
    await refused(addDomains(panel, site, 'app.example.test:3000'), /listens on port 3000/);
    await refused(addDomains(panel, site, 'new.example.test blog.example.test'), /belongs to the site blog/);
    await refused(addProxy(panel, await listedSite(panel, 'old.example.test'), wholeSite), /Start the site/);
    expect(calls.filter(({ action }) => !/^get/i.test(action))).toEqual([]);
  });

  onStandIn("an unknown target gives nginx's error as plain text", async (panel) => {
    const adding = addProxy(panel, await listedSite(panel), { ...wholeSite, target: 'nosuch.example.test' });
    await expect(adding).rejects.toThrow(/\n\[emerg\] host not found/);
  });

  onStandIn('search takes a URL, another domain or an international name', async (panel, { machine }) => {
    const odd = ['xn--bcher-kva.test', 'пример.test', 'a.test_8084'].map((name) =>
      addSite(machine, { name }),
    );
    const found = async (search) => (await listSites(panel, search, 1)).rows.map(({ label }) => label);
    expect(await found(`https://WWW.${SHOP}/cart`)).toEqual([SHOP]);
    expect(await found('Bücher.test')).toEqual(['bücher.test']);
    expect(await found('%')).toEqual([]);
    for (const site of odd) expect(await readSite(panel, site)).toMatchObject({ name: site.name });
  });

  onStandIn('a browser gets https only for a domain in the certificate', async (panel) => {
    const site = await listedSite(panel);
    await addDomains(panel, site, `www.${SHOP} other.example.test:8081`);
    const addresses = (await listDomains(panel, site)).map((domain) => addressOf(site, domain));
    expect([addresses[0], addresses.at(-1)]).toEqual([`https://${SHOP}/`, 'http://other.example.test:8081/']);
  });

  onStandIn('deleting checks again what was shown, and names what stayed', async (panel, { machine }) => {
    const site = await listedSite(panel);
    addDatabase(machine, { name: 'second_db', pid: site.id });
    addSite(machine, { name: `${SHOP}.cn`, path: `${site.path}/app`, project_type: 'Node' });
    expect(await planRemoval(panel, site)).toMatchObject({
      alsoLinked: ['second_db'],
      losingLogs: [`${SHOP}.cn`],
    });
    await refused(deleteSite(panel, site, { files: site.path }), /shares files/);
    await refused(deleteSite(panel, site, { database: 'second_db' }), /has changed/);

    machine.services.mysqld.running = false;
    await expect(deleteSite(panel, site, { database: 'shop_db' })).rejects.toThrow('the panel left shop_db');
  });
});
