import { expect, test } from 'vitest';

import { domainsOf, proxiesOfSite, siteNamed } from '../../dev/panel/sites/state';
import { readSetting } from '../../dev/panel/sites/vhost';
import { loginAddition, siteCreation, siteDeletion } from '../../src/state/sites/changes';
import { documentsEdit, expiryEdit, phpEdit, siteNoteEdit } from '../../src/state/sites/edits';
import {
  domainRemoval,
  domainsAddition,
  proxyAddition,
  proxyRemoval,
} from '../../src/state/sites/routingChanges';
import * as settings from '../../src/state/sites/settingChanges';
import { findConfigFile, findRewriteFiles } from '../../src/panel/sites/configFiles';
import { readNewSite } from '../../src/panel/sites/create';
import { listDomains } from '../../src/panel/sites/domains';
import { listPhpVersions, readPhpVersion } from '../../src/panel/sites/php';
import { listHiddenProjects } from '../../src/panel/sites/projects';
import { listProxies } from '../../src/panel/sites/proxies';
import { planRemoval } from '../../src/panel/sites/remove';
import { readDocuments } from '../../src/panel/sites/settings';
import { listAllSites, listSites, readSite } from '../../src/panel/sites/sites';
import { editsSurviveFaults, readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { createMemoryServices } from '../support/memoryServices';
import { clientFor, watchedJob } from '../support/panel';
import { listedSite, login, SHOP, siteForm } from '../support/sites';
import { standInForTest } from '../support/standInForTest';

const API = 'api.example.test';
const shop = (machine) => siteNamed(machine, SHOP);
const isBound = (machine, domain) => domainsOf(machine).all.some(({ name }) => name === domain);
const hasRow = (table) => (machine) => machine.rows(table).some(({ name }) => name === 'late');

const write = (call, changeOf, tookEffect, siteName = SHOP) => ({
  name: `${call} for a site`,
  call,
  change: async ({ panel }) => changeOf(await listedSite(panel, siteName), panel),
  tookEffect: ({ machine }) => tookEffect(machine),
});

writesSurviveFaults([
  write(
    'AddSite',
    () => siteCreation(siteForm('new.test')),
    (machine) => isBound(machine, 'new.test'),
  ),
  write('AddDatabase', (site) => loginAddition(site, 'database', login('late')), hasRow('databases')),
  write('AddUser', (site) => loginAddition(site, 'ftp', login('late')), hasRow('ftps')),
  write(
    'DeleteSite',
    (site) => siteDeletion(site, { files: site.path, database: 'shop_db', ftp: 'shop_ftp' }),
    (machine) => !shop(machine),
  ),
  write('SiteStop', settings.siteStop, (machine) => shop(machine)?.status === '0'),
  write(
    'SiteStart',
    settings.siteStart,
    (machine) => siteNamed(machine, 'old.example.test')?.status === '1',
    'old.example.test',
  ),
  write(
    'AddDomain',
    (site) => domainsAddition(site, 'new.test'),
    (machine) => isBound(machine, 'new.test'),
  ),
  write(
    'DelDomain',
    (site) => domainRemoval(site, { name: `m.${SHOP}`, port: 80 }),
    (machine) => !isBound(machine, `m.${SHOP}`),
  ),
  write(
    'CreateProxy',
    (site) => proxyAddition(site, { target: '3000', path: '/', sentHost: '' }),
    (machine) => proxiesOfSite(machine, SHOP).length === 1,
  ),
  write(
    'RemoveProxy',
    async (site, panel) => proxyRemoval(site, (await listProxies(panel, site))[0]),
    (machine) => proxiesOfSite(machine, API).length === 0,
    API,
  ),
]);

const edit = (call, editOf, input, meanwhile, tookEffect) => {
  const { change, ...row } = write(call, editOf, tookEffect);
  return { ...row, edit: change, input, meanwhile };
};
const hasSetting = (name, value) => (machine) => readSetting(machine, SHOP, name) === value;
const hasColumn = (name, value) => (machine) => shop(machine)?.[name] === value;

editsSurviveFaults([
  edit('SetPHPVersion', phpEdit, { version: '74' }, { version: '00' }, hasSetting('php', '74')),
  edit('SetIndex', documentsEdit, { listed: ['a.html'] }, { typed: 'b.html' }, hasSetting('index', 'a.html')),
  edit(
    'SetEdate',
    expiryEdit,
    { day: '2020-01-01' },
    { day: '2040-01-01' },
    hasColumn('edate', '2020-01-01'),
  ),
  edit('setPs', siteNoteEdit, { note: 'New' }, { note: 'Theirs' }, hasColumn('ps', 'New')),
]);

const readsOfSite = {
  readSite,
  listDomains,
  readDocuments,
  readPhpVersion,
  listProxies,
  findConfigFile,
  findRewriteFiles,
  planRemoval,
};

readsSurviveFaults({
  listAllSites,
  listHiddenProjects,
  listPhpVersions,
  listSites: (panel) => listSites(panel, '', 1),
  readNewSite: (panel) => readNewSite(panel, SHOP),
  ...Object.fromEntries(
    Object.entries(readsOfSite).map(([name, read]) => [
      name,
      (panel, { machine }) => read(panel, shop(machine)),
    ]),
  ),
});

test('whatever takes a site off the air, or shows its source, is asked about first', async () => {
  const site = await listedSite(clientFor(await standInForTest()));
  const proxyOn = (path) => proxyAddition(site, { target: '3000', path, sentHost: '' });
  const asking = [
    settings.siteStop(site),
    settings.expiryChange(site, '2020-01-01'),
    settings.phpChange(site, '00'),
    domainRemoval(site, { name: SHOP, port: 80 }),
    proxyOn('/'),
  ];
  const silent = [
    settings.expiryChange(site, '2090-01-01'),
    settings.phpChange(site, '82'),
    proxyOn('/api/'),
  ];
  expect([...asking, ...silent].filter(({ confirm }) => confirm)).toEqual(asking);
});
