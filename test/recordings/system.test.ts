import { describe, expect, test } from 'vitest';

import { fullEditionNames } from '../../dev/panel/editions';
import { controlApplication } from '../../src/panel/applications/control';
import { readApplicationLog } from '../../src/panel/applications/errorLog';
import { listApplications } from '../../src/panel/applications/list';
import { readMainProcess } from '../../src/panel/applications/mainProcess';
import { listProcesses } from '../../src/panel/processes/processes';
import { serverClock } from '../../src/panel/system/clock';
import { readSetup } from '../../src/panel/system/setup';
import { readSnapshot } from '../../src/panel/system/status';
import { readBootTime } from '../../src/panel/system/uptime';
import { replaying } from '../support/panel';
import { expectRecordedShape, recordedRequest, recordings } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

const GB = 1024 ** 3;
const ofRoute = (stem, edition, route) =>
  recordings(stem, edition).filter((one) => recordedRequest(one).route === route);

test.each([
  [
    'aapanel-8.10/system.network.second-call',
    { panelVersion: '8.10.0', os: 'Debian 12', memUsedMB: 2934, netUpKBs: 0 },
    38,
  ],
  [
    'baota-11.7/system.network.after-3s',
    { panelVersion: '11.7.0', os: 'Debian 12', memUsedMB: 2303, netUpKBs: 0 },
    35.97,
  ],
  [
    'aapanel-6.8/system.network.second',
    { panelVersion: '6.8.37', os: 'Debian 12', memUsedMB: 3487, netUpKBs: 0 },
    38,
  ],
  [
    'aapanel-6.3/system.network.second',
    { panelVersion: '6.3.3', os: '', memUsedMB: 698, netUpKBs: 0.34 },
    33,
  ],
])('%s gives a snapshot, less the loopback traffic where that is listed', async (name, figures, usedPct) => {
  const snapshot = await readSnapshot(replaying(recordings('system', `${name}$`)).panel);
  expect(snapshot).toMatchObject({
    ...figures,
    cpuCores: 4,
    memTotalMB: 24101,
    disks: [{ path: '/', usedPct }],
  });
  expect(snapshot.disks[0].inodesUsedPct).toBeGreaterThan(4);
  expect(snapshot.disks[0].totalBytes / GB).toBeCloseTo(252, 0);
});

describe.each(fullEditionNames)('%s', (edition) => {
  const [config] = ofRoute('system', edition, '/system?action=GetConcifInfo');
  const trueState = (...names) =>
    names.flatMap((name) => recordings('services', `${edition}/services.true-state.${name}$`));

  test('the set-up keeps neither the root password nor the entrance', async () => {
    const { mysql_root, panel } = config.response.json;
    const setup = JSON.stringify(await readSetup(replaying([config]).panel));
    expect(setup).toContain('/www/wwwroot');
    expect(setup).not.toContain(mysql_root);
    expect(setup).not.toContain(panel.admin_path);
  });

  test('the clock has the recorded offset', async () => {
    const clock = await serverClock(replaying([config, ...trueState('redis-stopped')]).panel);
    const hoursAhead = { 'aapanel-8.10': 1, 'baota-11.7': 8, 'aapanel-6.8': -5 }[edition];
    expect(clock.parse('2027-01-07 12:00:00')).toBe(Date.UTC(2027, 0, 7, 12 - hoursAhead));
  });

  test('uptime comes from /proc/uptime', async () => {
    const [uptime] = ofRoute('system', `${edition}/system.uptime`, '/files?action=GetFileBody');
    const { panel, sent } = replaying([uptime]);
    const before = Date.now();
    const bootTime = (await readBootTime(panel))! + parseFloat(uptime.response.json.data) * 1000;
    expect(Math.round(bootTime)).toBeGreaterThanOrEqual(before);
    expect(Math.round(bootTime)).toBeLessThanOrEqual(Date.now());
    expect(sent).toEqual([recordedRequest(uptime)]);
  });

  test('applications are listed, and a stop is sent as recorded', async () => {
    const stop =
      edition === 'aapanel-8.10'
        ? recordings('watchdog', 'nginx-v2')[0]
        : recordings('services', `${edition}/services.stop.nginx$`)[0];
    const [noFile] = trueState('redis-stopped');
    const { panel, sent } = replaying([config, stop, ...trueState('redis-version'), noFile]);
    const applications = await listApplications(panel);
    expect(applications.map(({ id, version }) => `${id} ${version}`)).toEqual([
      'nginx 1.22.1',
      'mysqld 10.11.18',
      'php-fpm-82 8.2',
      'pure-ftpd 1.0.50',
      'redis 7.0.15',
    ]);
    await expect(controlApplication(panel, applications[0], 'stop')).rejects.toThrow('still running');
    expect(sent).toContainEqual(recordedRequest(stop));
  });

  test.each([
    ['redis', ['redis-pid', 'redis-running'], 'running'],
    ['redis', ['redis-stopped'], 'stopped'],
    ['redis', ['redis-pid', 'redis-stale-pid'], 'stopped'],
    ['php-fpm-82', ['php-pid', 'php-running'], 'running'],
    ['php-fpm-82', ['php-stopped'], 'stopped'],
    ['php-fpm-82', ['php-pid', 'php-stale-pid'], 'stopped'],
  ])('%s with %s is %s', async (id, names, state) => {
    const { panel, sent } = replaying(trueState(...names));
    expect((await readMainProcess(panel, id))?.isAlive ? 'running' : 'stopped').toBe(state);
    expect(sent).toEqual(trueState(...names).map(recordedRequest));
  });
});

test.each(recordings('processes', /processes\.list$/))('$edition lists its processes', async (recording) => {
  const processes = await listProcesses(replaying([recording]).panel);
  expect(processes).toHaveLength(recording.response.json.length);
  expect(processes).toContainEqual({
    name: 'BT-Panel',
    user: 'root',
    pid: expect.any(Number),
    cpuPct: expect.any(Number),
    memoryPct: expect.any(Number),
  });
});

test.each(recordings('service-logs'))('$edition $name gives its lines', async (recording) => {
  const { version = '' } = recording.request.form;
  const id = { php: `php-fpm-${version}`, mysql: 'mysqld', redis: 'redis', nginx: 'nginx' }[
    recording.name.split('.')[1]
  ];
  const { panel, sent } = replaying([recording]);
  const lines = await readApplicationLog(panel, id);
  if (/missing|unknown/.test(recording.name)) return expect(lines).toBeNull();
  expect(lines[0]).toMatch(/fpm is running|Starting MariaDB|Redis is starting/);
  expect(sent).toEqual([recordedRequest(recording)]);
});

test.each(recordings('restarts', /(ok|restart|reboot)$/))(
  'the stand-in answers as $edition $name',
  async (recording) => {
    await expectRecordedShape(await standInForTest(recording.edition), recording);
  },
);
