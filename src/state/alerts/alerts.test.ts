import { expect, test, vi } from 'vitest';

import { makeHealthy } from '../../../dev/demo/stories';
import { addDatabase } from '../../../dev/panel/databases/state';
import { addSite, sitesOf } from '../../../dev/panel/sites/state';
import { runtimeForTest } from '../../../test/support/runtimeForTest';
import { standInForTest } from '../../../test/support/standInForTest';
import { dismissalRecords } from '../../storage/dismissals';
import { readingRecords } from '../../storage/readings';
import { HOUR_MS } from '../../utils/durations';
import { applicationCommand } from '../applications/changes';
import { searchFleet } from '../servers/fleetSearch';
import { createFleetAlerts, hasAllResults } from './fleetAlerts';
import { findAlerts } from './rules';

const ID = 'server-1';
const titlesOf = (alerts) => alerts.map(({ title }) => title.text);

async function launch(servers, services?) {
  const app = await runtimeForTest(servers, { services });
  const fleet = createFleetAlerts(app);
  const alerts = () => fleet.state.getState()[ID];

  /** A pull to refresh on Overview. */
  async function pull() {
    await app.status.refresh(ID, 'prompted');
    await app.health.checkAll(ID);
    await app.health.checkServices.current(ID);
    return titlesOf(alerts().active);
  }
  return { app, fleet, alerts, pull };
}

async function healthyServer(edition?) {
  const standIn = await standInForTest(edition);
  makeHealthy(standIn.machine);
  return { standIn, machine: standIn.machine, ...(await launch([standIn])) };
}

function skipTime(ms: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms, shouldAdvanceTime: true });
}

test.each(['aapanel-8.10', 'baota-11.7', 'aapanel-6.8'])(
  'one refresh finds each kind of alert on %s, worst first',
  async (edition) => {
    const { standIn, machine, app, alerts } = await healthyServer(edition);
    machine.services['php-fpm-82'].crash();
    machine.profile.disks = [
      { path: '/', sizeGB: 80, usedPct: 93 },
      { path: '/data', sizeGB: 80, usedPct: 20, inodesUsedPct: 100 },
    ];
    sitesOf(machine).all[0].certificate.daysLeft = 6;
    addDatabase(machine, { name: 'new_db' });

    await app.status.refreshAll('automatic');
    expect(standIn.calls.map(({ action }) => action)).toEqual(['GetNetWork']);
    await expect.poll(() => alerts()?.isChecked).toBe(true);
    expect(titlesOf(alerts().active)).toEqual([
      'PHP 8.2 is stopped',
      'Disk / is 93% full',
      'Disk /data has used 100% of its inodes',
      'Certificate expires in 6 days',
      'new_db has no backup',
    ]);
  },
);

test('the slow facts are read again only after some hours, also across a restart', async () => {
  const { standIn, app, pull } = await healthyServer();
  await pull();
  const tableReads = () => standIn.calls.filter(({ action }) => action === 'getData').length;
  const first = tableReads();

  skipTime(HOUR_MS);
  standIn.machine.services.redis.crash();
  const later = await launch([], app.services);
  await later.app.status.refreshAll('prompted');
  await expect.poll(() => titlesOf(later.alerts().active)).toEqual(['Redis is stopped']);
  expect(tableReads()).toBe(first);

  vi.setSystemTime(Date.now() + 4 * HOUR_MS);
  await later.app.status.refreshAll('automatic');
  await expect.poll(tableReads).toBe(2 * first);
});

test('a server that has refused us is not checked', async () => {
  const { standIn, machine, app } = await healthyServer();
  machine.gate.whitelist = [];
  await app.status.refreshAll('automatic');
  await app.health.checkAll(ID);
  expect(standIn.calls).toHaveLength(1);
});

test.each([
  ['Services', ({ params }) => params.path?.endsWith('.pid')],
  ['Backups', ({ params }) => params.table === 'backup'],
])('a failed check says "%s could not be checked", until it works', async (what, call) => {
  const { standIn, fleet, alerts, pull } = await healthyServer();
  standIn.faults.on(call, 'crash-after', { times: Infinity });
  expect(await pull()).toEqual([`${what} could not be checked`]);
  await fleet.dismiss(ID, alerts().active[0]);
  expect(hasAllResults(alerts())).toBe(false);
  standIn.faults.clear();
  expect([await pull(), hasAllResults(alerts())]).toEqual([[], true]);
});

test('a server that goes offline during its checks has them all made when it returns', async () => {
  const { standIn, app, alerts } = await healthyServer();
  await standIn.stop();
  await app.health.checkAll(ID);
  await standIn.start();
  skipTime(20_000);
  await app.status.refresh(ID, 'automatic');
  await expect.poll(() => alerts()?.isChecked).toBe(true);
  expect(alerts().active).toEqual([]);
});

test("yesterday's certificates and backups do not count as checked", async () => {
  const { standIn, app, alerts, pull } = await healthyServer();
  await pull();
  skipTime(24 * HOUR_MS);
  standIn.faults.on(({ params }) => params.table === 'sites', 'hang');
  await app.status.refresh(ID, 'automatic');
  await app.health.checkServices(ID);
  expect(alerts().isChecked).toBe(false);
});

test('a service that the user stopped is no alert, until it has run again, though no check saw that', async () => {
  const { machine, app, pull } = await healthyServer();
  const redis = { id: 'redis', name: 'Redis', pid: machine.services.redis.pid };
  await pull();
  await app.changes.start(ID, applicationCommand(redis, 'stop'));
  await app.health.markStoppedByUser(ID, redis);
  expect(await pull()).toEqual([]);

  machine.services.redis.running = true;
  machine.services.redis.crash();
  expect(await pull()).toEqual(['Redis is stopped']);
});

test('a dismissed crash stays dismissed after a restart, and the next crash shows though no check came between', async () => {
  const { machine, app, fleet, alerts, pull } = await healthyServer();
  const php = machine.services['php-fpm-82'];
  php.crash();
  await pull();
  await fleet.dismiss(ID, alerts().active[0]);

  const restarted = await launch([], app.services);
  expect(await restarted.pull()).toEqual([]);
  expect(titlesOf(restarted.alerts().dismissed)).toEqual(['PHP 8.2 is stopped']);
  php.running = true;
  php.crash();
  expect(await restarted.pull()).toEqual(['PHP 8.2 is stopped']);
});

test('a disk dismissed at 95%, as 1.0 stored it, returns only when it worsens or fills again', async () => {
  const { machine, app, fleet, alerts, pull } = await healthyServer();
  const at = (usedPct: number) => ((machine.profile.disks[0].usedPct = usedPct), pull());
  await at(95);
  await app.storage.open(dismissalRecords).put(ID, { disk: { '/': '95%' } });
  expect([await at(94), await at(95), await at(96)]).toEqual([[], [], ['Disk / is 96% full']]);

  await fleet.dismiss(ID, alerts().active[0]);
  expect([await at(50), await at(92)]).toEqual([[], ['Disk / is 92% full']]);
  await fleet.dismiss(ID, alerts().active[0]);
  await fleet.restore(ID, alerts().dismissed[0]);
  expect(alerts()).toMatchObject({ active: [{ state: 92 }], dismissed: [] });
});

test('many of one sort are one alert, and a failed backup outranks a missing one', () => {
  const fault = (name, kind, found) => ({ id: 1, name, kind, fault: found, lastUsableAt: 1 });
  const items = [
    ...['a', 'b', 'c', 'd'].map((name) => fault(name, 'database', 'missing')),
    fault('shop.test', 'site', 'overdue'),
    fault('shop_db', 'database', 'failed'),
  ];
  expect(titlesOf(findAlerts([], { backups: { items, checkedAt: 1 } }))).toEqual([
    'The last backup of shop_db failed',
    'The backup of shop.test is overdue',
    '4 databases have no backup',
  ]);
});

test('a certificate goes on ageing while its server cannot be read', () => {
  const items = [{ id: 1, name: 'shop.test', certificate: { endsOn: '2999-01-01', daysLeft: 20 } }];
  const after = (days: number) =>
    titlesOf(findAlerts([], { sites: { items, checkedAt: Date.now() - (24 * days + 1) * HOUR_MS } }));
  expect([after(5), after(6), after(21)]).toEqual([
    [],
    ['Certificate expires in 14 days'],
    ['Certificate has expired'],
  ]);
});

test('a slow read that loses the connection is not sent again at every poll', async () => {
  const { standIn, app, alerts } = await healthyServer();
  const isSiteList = ({ params }) => params.table === 'sites';
  standIn.faults.on(isSiteList, 'drop-before', { times: Infinity });
  await app.status.refresh(ID, 'automatic');
  await expect.poll(() => titlesOf(alerts()?.active ?? [])).toContain('Certificates could not be checked');
  expect(app.connections.statusOf(ID).lastStatus).toBe('online');
  const sent = standIn.calls.filter(isSiteList).length;

  skipTime(20_000);
  await app.status.refresh(ID, 'automatic');
  await app.health.checkServices(ID);
  await app.health.checkServices(ID);
  expect(standIn.calls.filter(isSiteList)).toHaveLength(sent);
});

test('search finds a domain or database by the names last seen, however it is typed', async () => {
  const { standIn, machine, app, pull } = await healthyServer();
  addSite(machine, { name: 'xn--fiq228c.example.test' });
  await pull();
  await standIn.stop();

  const { storage, connections } = await runtimeForTest([], { services: app.services });
  const [sites, databases] = [storage.open(readingRecords.sites), storage.open(readingRecords.databases)];
  await Promise.all([sites.loaded, databases.loaded]);
  const found = (typed) =>
    searchFleet(typed, [connections.serverOf(ID)], sites.state.getState(), databases.state.getState()).map(
      ({ title }) => title,
    );

  expect(found(' WIKI')).toEqual(['wiki.example.test', 'wiki_db']);
  expect(found('https://m.shop.example.test/cart?x=1')).toEqual(['m.shop.example.test']);
  expect(found('ｍ。shop')).toEqual(['m.shop.example.test']);
  expect([found('中文'), found('xn--fiq')]).toEqual([['中文.example.test'], ['中文.example.test']]);
});

test('search finds the site whose wildcard serves a name', () => {
  const sites = { [ID]: { items: [{ label: 'shop.test', domains: ['*.shop.test'] }] } };
  const found = (typed) => searchFleet(typed, [{ id: ID }], sites, {}).map(({ title }) => title);
  expect([found('https://eu.shop.test/'), found('myshop.test')]).toEqual([['*.shop.test'], []]);
});

test('a server deleted during its check leaves nothing stored', async () => {
  const { app } = await healthyServer();
  const checking = app.health.checkAll(ID);
  await app.fleet.remove(ID);
  await checking;
  expect([...app.services.textStore.items.keys()]).toEqual([]);
});
