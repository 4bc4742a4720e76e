import { describe, expect, test } from 'vitest';

import { addDatabase } from '../../dev/panel/databases/state';
import { fullEditionNames } from '../../dev/panel/editions';
import { addFtpAccount } from '../../dev/panel/ftp/accounts';
import { addSite } from '../../dev/panel/sites/state';
import { testPasswords } from '../../dev/testLogins';
import { findRewriteFiles } from '../../src/panel/sites/configFiles';
import { createSite, readNewSite } from '../../src/panel/sites/create';
import { listDomains, sendDomains } from '../../src/panel/sites/domains';
import { listPhpVersions, readPhpVersion } from '../../src/panel/sites/php';
import { listHiddenProjects } from '../../src/panel/sites/projects';
import { listProxies } from '../../src/panel/sites/proxies';
import { readDocuments } from '../../src/panel/sites/settings';
import { listSites } from '../../src/panel/sites/search';
import { clientFor, replaying, watchedJob } from '../support/panel';
import { expectRecordedShape, recordings } from '../support/recordings';
import { login, SHOP } from '../support/sites';
import { standInForTest } from '../support/standInForTest';

const recorded = (pattern: string) => recordings('sites', `${pattern}$`);
const answering = (pattern: string) => replaying(recorded(pattern)).panel;
const site = { id: 1, name: 'a.example.test', label: 'a.example.test' };

describe.each(fullEditionNames)('replies of %s', (edition) => {
  const from = (pattern: string) => answering(`${edition}/.*${pattern}`);

  test('a row gives its PHP version and certificate', async () => {
    const { rows } = await listSites(from('list.with-(ssl.*|certificate)'), '', 1);
    expect(rows).toMatchObject([{ status: 'running', phpVersion: '82', certificate: { daysLeft: 89 } }]);
    expect(rows[0].certificate?.names).toContain(rows[0].name);
  });

  test('a row gives its expiry, and its note unescaped', async () => {
    const [{ expiry, note }] = (await listSites(from('expiry-(and-)?note'), '', 1)).rows;
    expect(`${expiry} ${note}`).toMatch(/^2030-\d\d-31 .*&.*".*<\w>/);
  });

  test('the settings are read', async () => {
    expect(await listPhpVersions(from('php-versions.\\w+'))).toEqual(['82', '00']);
    expect(await readPhpVersion(from('php.get(.ok)?'), site)).toBe('82');
    expect((await readDocuments(from('index.get(.ok)?'), site)).slice(0, 2)).toEqual([
      'index.php',
      'index.html',
    ]);
    expect((await listDomains(from('domains.(ok|list)'), site))[0].port).toBe(80);
    expect(await listProxies(from('proxy.list'), site)).toMatchObject([
      { name: 'app', path: '/', isOn: true },
    ]);
    expect((await findRewriteFiles(from('rewrite.templates(.ok)?'), site)).templates[0].name).toBe('EduSoho');
  });
});

test('other kinds of project are told from sites', async () => {
  const { rows } = await listSites(answering('baota.*list.all'), '', 1);
  expect(rows.filter(({ projectType }) => projectType)).toMatchObject([
    { projectType: 'html', phpVersion: '00' },
  ]);
  const calls = [
    'v2-all-types-names',
    'other-types-hidden',
    'v2-project-node',
    'v2-project-proxy',
    'v2-project-wp-toolkit',
  ];
  const projects = calls.flatMap((name) => recorded(`list.${name}`));
  expect((await listHiddenProjects(replaying(projects).panel)).map(({ name }) => name)).toEqual([
    'node_app',
    'px.example.test',
  ]);
});

test("under Apache, the rules are the running folder's .htaccess", async () => {
  const [reply] = recorded('6.8.*rewrite.templates');
  Object.assign(reply.response.json, { sitePath: '/www/wwwroot/a/public/' });
  const { path, templates } = await findRewriteFiles(replaying([reply]).panel, site);
  expect([path, templates[0].path]).toEqual([
    '/www/wwwroot/a/public/.htaccess',
    '/www/server/panel/rewrite/apache/EduSoho.conf',
  ]);
});

test("a domain that BaoTa refuses inside a success is a failure, with BaoTa's reason", async () => {
  const panel = answering('baota.*domains.add-duplicate');
  await expect(sendDomains(panel, site, [{ name: 'c.example.test', port: 80 }])).rejects.toThrow('绑定过了');
});

/** A server with what the recorded one had when this call was made. */
async function serverFor({ edition, name }) {
  const standIn = await standInForTest(edition);
  const { machine } = standIn;
  for (const taken of ['a', 'one']) addSite(machine, { name: `${taken}.example.test` });
  for (const taken of ['c_db', 'shop']) addDatabase(machine, { name: taken });
  addFtpAccount(machine, { name: 'shop', password: testPasswords.ftp, path: '/data/shop' });
  machine.services.mysqld.running = !name.endsWith('mysql-down');
  return standIn;
}

function formOf({ request: { form } }) {
  const { domain, domainlist } = JSON.parse(form.webname);
  return {
    domains: [domain, ...domainlist].join(','),
    path: form.path,
    preset: 'none',
    phpVersion: form.version,
    database: login(form.datauser, form.datapassword),
    ftp: login(form.ftp === 'true' ? form.ftp_username : undefined, form.ftp_password),
  };
}

describe.each([
  ['8.10/sites.create.several-domains-with-ports', 'refuses it'],
  ['8.10/sites.create.names-altered', 'refuses it'],
  ['8.10/sites.create.database-name-taken', 'refuses it'],
  ['8.10/sites.create.database-part-fails', 'refuses it'],
  ['8.10/sites.create.long-database-name', 'refuses it'],
  ['8.10/sites.create.port-only-in-domain', 'makes all of it'],
  ['8.10/sites.create.mysql-down', 'finds the database missing'],
  ['11.7/sites.create.bad-extra-domains', 'refuses it'],
  ['11.7/sites.create.database-and-ftp-fail', 'refuses it'],
  ['11.7/sites.create.long-database-name', 'refuses it'],
  ['11.7/sites.create.port-only-in-domain', 'makes all of it'],
  ['11.7/sites.create.database-without-charset', 'makes all of it'],
  ['11.7/sites.create.without-ps', 'makes all of it'],
  ['11.7/sites.create.without-ftp-sql-flags', 'makes all of it'],
  ['11.7/sites.create.same-name-other-port', 'makes all of it'],
  ['11.7/sites.create.leading-zero', 'makes all of it'],
  ['6.8/sites.create.several-domains', 'refuses it'],
  ['6.8/sites.create.names-altered', 'refuses it'],
  ['6.8/sites.create.database-part-fails', 'refuses it'],
  ['6.8/sites.create.port-on-first-domain', 'makes all of it'],
  ['6.8/sites.create.database-without-codeing', 'makes all of it'],
  ['6.8/sites.create.mysql-down', 'finds the database missing'],
])('%s', (name, outcome) => {
  const [creation] = recorded(name);
  const form = formOf(creation);

  test('the stand-in drops the same parts', async () => {
    const flags = (reply) => [reply?.siteStatus, reply?.databaseStatus, reply?.ftpStatus];
    expect(flags(await expectRecordedShape(await serverFor(creation), creation))).toEqual(
      flags(creation.response.json),
    );
  });

  test(`the app ${outcome}`, async () => {
    const standIn = await serverFor(creation);
    const panel = clientFor(standIn);
    if (outcome === 'refuses it') {
      await expect(createSite(panel, form, watchedJob())).rejects.toMatchObject({ code: 'invalid' });
      expect(standIn.calls.map(({ action }) => action)).not.toContain('AddSite');
      return;
    }
    expect(await createSite(panel, form, watchedJob())).toMatchObject({ verified: true });
    const made = await readNewSite(panel, form.domains);
    expect(made).toMatchObject({ site: { path: form.path }, dropped: [] });
    expect(made.links.database).toHaveLength(Number(form.database.isWanted && outcome === 'makes all of it'));
  });
});

test.each(recordings('sites', /\/(?!sites.create|.*wp-toolkit)/))(
  'the stand-in answers like $edition/$name',
  async (call) => {
    const standIn = await standInForTest(call.edition);
    addSite(standIn.machine, { name: 'c.example.test' });
    const { form = {} } = call.request;
    const ofShop = { id: '1', name: SHOP, webname: SHOP, siteName: SHOP, sitename: SHOP };
    const overrides = Object.fromEntries(Object.entries(ofShop).filter(([field]) => field in form));
    const hasCertificate = JSON.stringify(call.response).includes('notAfter');
    const search = form.table === 'sites' ? (hasCertificate ? SHOP : 'wiki') : '1';
    await expectRecordedShape(standIn, call, { ...overrides, search });
  },
);
