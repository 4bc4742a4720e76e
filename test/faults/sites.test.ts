import { expect, test } from 'vitest';

import { addNodeProject, programsOf } from '../../dev/panel/sites/nodeProjects';
import { domainsOf, proxiesOfSite, redirectsOfSite, siteNamed } from '../../dev/panel/sites/state';
import { configPath, readSetting, servedPath } from '../../dev/panel/sites/vhost';
import { testPasswords } from '../../dev/testLogins';
import { loginAddition, nodeCommand, siteCreation, siteDeletion } from '../../src/state/sites/changes';
import {
  documentsEdit,
  expiryEdit,
  passwordEdit,
  phpEdit,
  phpLimitsEdit,
  servedFolderEdit,
  siteNoteEdit,
  wwwEdit,
} from '../../src/state/sites/edits';
import {
  domainChange,
  domainsAddition,
  proxyAddition,
  proxyRemoval,
  redirectChange,
} from '../../src/state/sites/routingChanges';
import * as settings from '../../src/state/sites/settingChanges';
import { findConfigFile, findRewriteFiles } from '../../src/panel/sites/configFiles';
import { readNewSite } from '../../src/panel/sites/create';
import { listDomains } from '../../src/panel/sites/domains';
import { listPhpVersions, readPhpVersion } from '../../src/panel/sites/php';
import { listHiddenProjects } from '../../src/panel/sites/projects';
import { listProxiedSites, listProxies } from '../../src/panel/sites/proxies';
import { controlNodeProject, listNodeProjects } from '../../src/panel/sites/nodeProjects';
import { readPhpLimits } from '../../src/panel/sites/phpLimits';
import { listRedirects } from '../../src/panel/sites/redirects';
import { planRemoval } from '../../src/panel/sites/removalPlan';
import { listSites } from '../../src/panel/sites/search';
import { readVhost } from '../../src/panel/sites/vhost';
import { wwwPairOf } from '../../src/panel/sites/www';
import { readDocuments } from '../../src/panel/sites/settings';
import { listAllSites, readSite } from '../../src/panel/sites/sites';
import { editsSurviveFaults, readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { clientFor, watchedJob } from '../support/panel';
import { listedSite, login, SHOP, siteForm, typedRedirect } from '../support/sites';
import { standInForTest } from '../support/standInForTest';

const API = 'api.example.test';
const shop = (machine) => siteNamed(machine, SHOP);
const isBound = (machine, domain) => domainsOf(machine).all.some(({ name }) => name === domain);
const hasRow = (table) => (machine) => machine.rows(table).some(({ name }) => name === 'late');
const isLocked = ({ disk }) => disk.readText(configPath(SHOP)).includes('auth_basic_user_file');
const hasMemory = ({ disk }) => disk.readText('/www/server/php/83/etc/php.ini').includes('512M');
const visitor = { username: 'client', password: testPasswords.site };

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
    async (site, panel) => siteDeletion(site, (await planRemoval(panel, site)).dependants),
    (machine) => !shop(machine),
  ),
  write(
    'SiteStop',
    (site) => settings.statusChange(site, 'stopped'),
    (machine) => shop(machine)?.status === '0',
  ),
  write(
    'SiteStart',
    (site) => settings.statusChange(site, 'running'),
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
    (site) => domainChange({ site, domain: { name: `m.${SHOP}`, port: 80 } }, false),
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
  write(
    'sites.write_configs',
    (site) => settings.servedFolderChange(site, '/assets'),
    (machine) => servedPath(machine, SHOP).endsWith('/assets'),
  ),
  write(
    'CreateRedirect',
    async (site, panel) => redirectChange(await typedRedirect(panel, site, '/old', '/new'), true),
    (machine) => redirectsOfSite(machine, SHOP).length === 1,
  ),
  write(
    'DeleteRedirect',
    async (site, panel) => {
      const subject = await typedRedirect(panel, site, '/old', '/new');
      await redirectChange(subject, true).run(panel, watchedJob());
      return redirectChange(subject, false);
    },
    (machine) => redirectsOfSite(machine, SHOP).length === 0,
  ),
  write('SetHasPwd', (site) => settings.passwordChange(site, visitor), isLocked),
  write(
    'CloseHasPwd',
    async (site, panel) => {
      await settings.passwordChange(site, visitor).run(panel, watchedJob());
      return settings.passwordRemoval(site);
    },
    (machine) => !isLocked(machine),
  ),
  write(
    'SetPHPConf',
    () => settings.phpLimitsChange('83', { uploadMB: 50, memoryMB: 512, seconds: 60 }),
    hasMemory,
  ),
  ...(['start', 'restart', 'stop'] as const).map((command) => ({
    name: `${command} a Node project`,
    call: `${command}_project`,
    async change({ standIn: { machine }, panel }) {
      addNodeProject(machine, 'worker', 3100);
      if (command === 'start') await controlNodeProject(panel, 'worker', 'stop', watchedJob());
      return nodeCommand({ ...siteNamed(machine, 'worker'), label: 'worker' }, command);
    },
    tookEffect({ machine }) {
      const { pid, log } = programsOf(machine).get('worker');
      return command === 'stop' ? !pid : log.split('Listening').length > 2;
    },
  })),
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
  edit(
    'SetHasPwd',
    (site, panel) => passwordEdit(site, panel.edition),
    visitor,
    { ...visitor, username: 'theirs' },
    ({ disk }) => disk.readText(`/www/server/pass/${SHOP}.pass`)?.startsWith('client:') ?? false,
  ),
  edit('setPs', siteNoteEdit, { note: 'New' }, { note: 'Theirs' }, hasColumn('ps', 'New')),
  edit('SetPHPConf', () => phpLimitsEdit('83'), { memoryMB: '512' }, { uploadMB: '20' }, hasMemory),
  edit(
    'sites.write_configs',
    servedFolderEdit,
    { folder: '/assets' },
    { folder: '/uploads' },
    hasSetting('root', `/www/wwwroot/${SHOP}/assets`),
  ),
  edit(
    'CreateRedirect',
    async (site, panel) => wwwEdit(site, wwwPairOf(site, await listDomains(panel, site))),
    { choice: 'bare' },
    { choice: 'www' },
    (machine) => redirectsOfSite(machine, SHOP)[0]?.tourl === `https://${SHOP}`,
  ),
]);

const readsOfSite = {
  readSite,
  listDomains,
  readDocuments,
  readPhpVersion,
  listProxies,
  findConfigFile,
  findRewriteFiles,
  listRedirects,
  readVhost,
  planRemoval,
};

readsSurviveFaults({
  listAllSites,
  listHiddenProjects,
  listPhpVersions,
  listNodeProjects,
  listProxiedSites,
  readPhpLimits: (panel) => readPhpLimits(panel, '83'),
  listSites: (panel) => listSites(panel, '', 1),
  readNewSite: (panel) => readNewSite(panel, SHOP),
  ...Object.fromEntries(
    Object.entries(readsOfSite).map(([name, read]) => [
      name,
      (panel, { machine }) => read(panel, shop(machine)),
    ]),
  ),
});

test('whatever takes a site offline, or shows its source, is asked about first', async () => {
  const site = await listedSite(clientFor(await standInForTest()));
  const proxyOn = (path) => proxyAddition(site, { target: '3000', path, sentHost: '' });
  const asking = [
    settings.statusChange(site, 'stopped'),
    settings.passwordRemoval(site),
    settings.expiryChange(site, '2020-01-01'),
    settings.phpChange(site, '00'),
    domainChange({ site, domain: { name: SHOP, port: 80 } }, false),
    proxyOn('/'),
  ];
  const silent = [
    settings.expiryChange(site, '2090-01-01'),
    settings.phpChange(site, '82'),
    proxyOn('/api/'),
  ];
  expect([...asking, ...silent].filter(({ confirm }) => confirm)).toEqual(asking);
});
