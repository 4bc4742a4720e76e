import { expect, test } from 'vitest';

import { addDatabase } from '../../dev/panel/databases/state';
import { addFtpAccount } from '../../dev/panel/ftp/accounts';
import { addSite, domainsOfSite, siteNamed } from '../../dev/panel/sites/state';
import { testPasswords } from '../../dev/testLogins';
import { listAllFtpAccounts } from '../../src/panel/ftp/accounts';
import { planRemoval } from '../../src/panel/sites/removalPlan';
import { overlap } from '../../src/runtime/overlap';
import { ftpCreation, ftpDeletion } from '../../src/state/ftp/changes';
import { siteCreation, siteDeletion } from '../../src/state/sites/changes';
import { domainsAddition } from '../../src/state/sites/routingChanges';
import { phpChange } from '../../src/state/sites/settingChanges';
import * as targets from '../../src/state/targets';
import { listedSite, login, SHOP, siteForm } from '../support/sites';
import { siteScene } from '../support/siteScene';

const namesIn = (rows) => rows.map(({ name }) => name);

test('a new site names each part that it came without', async () => {
  const { machine, faults, run } = await siteScene();
  machine.services.mysqld.running = false;
  machine.services['pure-ftpd'].installed = false;
  faults.on('sites.write_configs', 'refuse');
  const form = siteForm('new.test', { preset: 'laravel', database: login('new_db'), ftp: login('new_ftp') });
  expect((await run(siteCreation(form))).text).toMatch(
    /database new_db.\n.*account new_ftp.\nThe preset was not/,
  );
});

test.each(['aapanel-8.29', 'baota-11.8'] as const)(
  'on %s, of three domains the taken one alone is left out',
  async (edition) => {
    const { machine, site, run } = await siteScene(edition);
    const { text } = await run(domainsAddition(site, 'a.test blog.example.test c.test'));
    expect(text).toMatch(/^Added a.test, c.test\nNot added: blog.example.test.\n.*belongs to the site blog/);
    expect(namesIn(domainsOfSite(machine, site.id)).slice(3)).toEqual(['a.test', 'c.test']);
  },
);

test('domains that the panel refuses halfway are told apart from those it added', async () => {
  const { site, run } = await siteScene();
  const { text } = await run(domainsAddition(site, `a.test m.${SHOP}:8081 c.test`));
  expect(text).toMatch(`Added a.test\nNot added: m.${SHOP}:8081, c.test.\nThe specified domain`);
});

test('a site’s FTP accounts and tasks are named, and go with it', async () => {
  const { machine, panel, site, run } = await siteScene();
  addDatabase(machine, { name: 'second_db', pid: site.id });
  const { dependants, keptDatabases } = await planRemoval(panel, site);
  expect([namesIn(dependants.ftp), dependants.tasks.length > 0, keptDatabases]).toEqual([
    ['shop_ftp', 'shop_photos'],
    true,
    ['second_db'],
  ]);

  machine.services.mysqld.running = false;
  const { outcome, text, details } = await run(siteDeletion(site, dependants));
  expect([outcome, text]).toEqual([
    'done',
    expect.stringMatching(/^Deleted shop.*\nCould not delete the database shop_db/),
  ]);
  expect(details).toHaveLength(3 + dependants.tasks.length);
  expect(namesIn(machine.rows('ftps'))).toEqual(['old_ftp', 'docs_deploy']);
});

test('nothing is deleted that was not shown, or that another site uses', async () => {
  const { machine, panel, site, run, writes } = await siteScene();
  const { files } = (await planRemoval(panel, site)).dependants;
  addSite(machine, { name: 'app', path: `${site.path}/app`, project_type: 'Node' });
  expect((await run(siteDeletion(site, { files }))).text).toMatch('shares files');
  expect((await run(siteDeletion(site, { database: [{ id: 2, name: 'blog_db' }] }))).text).toMatch(
    'has changed',
  );
  expect(writes()).toEqual([]);
});

test('other sites get their logs back after a link that was lost during the deletion', async () => {
  const { standIn, machine, disk, app, site, run } = await siteScene();
  const log = `/www/wwwlogs/${addSite(machine, { name: `${SHOP}.au` }).name}.log`;
  disk.write(log, 'A visit\n');
  standIn.faults.on('sites.return_logs', 'hang');
  const deleting = run(siteDeletion(site, {}));
  await expect.poll(() => standIn.calls.at(-1).action).toBe('sites.return_logs');
  await standIn.stop();
  expect([(await deleting).outcome, disk.exists(log), siteNamed(machine, SHOP)]).toEqual([
    'unknown',
    false,
    undefined,
  ]);

  await standIn.start();
  await app.status.refreshAll('prompted');
  await expect.poll(() => app.activity()[0].outcome).toBe('done');
  expect(disk.readText(log)).toBe('A visit\n');
});

test('a site’s change conflicts with work on what it touches, and not with another site’s', async () => {
  const { panel, site } = await siteScene();
  const conflicts = (change, target) => overlap(change.touches, [target]);
  const setting = phpChange(site, '82');
  const creation = siteCreation(siteForm('new.test', { database: login('new_db') }));
  const { dependants } = await planRemoval(panel, site);
  const deletion = siteDeletion(site, dependants);

  expect([
    conflicts(setting, targets.applicationTarget({ id: 'nginx' })),
    conflicts(setting, targets.pathTarget('/www/server/panel/vhost/nginx')),
    conflicts(creation, targets.databaseTarget({ name: 'new_db' })),
    conflicts(creation, targets.pathTarget('/www/wwwroot/new.test/a')),
    conflicts(deletion, targets.databaseTarget({ name: 'shop_db' })),
    conflicts(deletion, targets.ftpTarget({ username: 'shop_photos' })),
    conflicts(deletion, targets.taskTarget(dependants.tasks[0])),
  ]).not.toContain(false);
  expect(
    overlap(setting.touches, phpChange(await listedSite(panel, 'blog.example.test'), '83').touches),
  ).toBe(false);
});

test.each([
  ['aapanel-8.29', { path: '/www/wwwroot' }, 'all sites'],
  ['aapanel-8.29', { path: '/www/backup' }, 'all sites'],
  ['aapanel-8.29', { path: '/www/backup/database' }, 'all sites'],
  ['baota-11.8', { password: testPasswords.changed }, '8 to 20 letters and digits'],
] as const)(
  'on %s, an FTP account with %j is refused before its folder changes owner',
  async (edition, fields, reason) => {
    const { disk, run } = await siteScene(edition);
    const account = {
      username: 'designer',
      password: testPasswords.ftp,
      path: '/data/private',
      note: '',
      ...fields,
    };
    disk.makeFolder(account.path, { owner: 'root' });
    expect((await run(ftpCreation(account))).text).toMatch(reason);
    expect(disk.stat(account.path).owner).toBe('root');
  },
);

test('BaoTa 11.8’s refusal of a long FTP name is explained', async () => {
  const { machine, panel, run } = await siteScene('baota-11.8');
  addFtpAccount(machine, {
    name: 'www_longcustomername_com',
    password: testPasswords.ftp,
    path: '/data/long',
  });
  const [account] = await listAllFtpAccounts(panel);
  expect((await run(ftpDeletion(account))).text).toMatch('over 20 characters');
});
