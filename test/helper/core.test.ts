import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, utimesSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { helperRead, reattach } from '../../src/panel/helper';
import { clientFor, watchedJob } from '../support/panel';
import { isRoot, python, realServer } from '../support/realServer';
import { COUNT, echo, GO, startSteps, steps } from './probe';

const waiting = ({ job }) => expect.poll(() => job.steps).toContain('Waiting');
const staged = ({ path }) => readdirSync(path('/root/.pilotlight')).filter((name) => name.includes('stage'));

test('any text comes back as it went, and nothing stays running', async () => {
  const server = await realServer();
  const text = 'it\'s "a" & $(b); `c` detail: 😀 caf\udce9\n\0';
  expect(await helperRead(server.panel, echo, { text })).toEqual({ text });
  await server.idle();
  expect(statSync(server.path('/run/pilotlight')).mode & 0o777).toBe(0o700);
  expect(readdirSync(server.path('/run/pilotlight/jobs'))).toEqual([]);
});

test('a large request and a large result go through files, which are then removed', async () => {
  const { panel, path } = await realServer();
  const text = 'é'.repeat(200_000);
  expect(await helperRead(panel, echo, { text })).toEqual({ text });
  await expect
    .poll(() => readdirSync(path('/run/pilotlight'), { recursive: true }).join())
    .not.toMatch(/json/);
  await expect(helperRead(panel, echo, { text: 'x', times: 4e6 })).rejects.toThrow('over 3 MB');
});

test.each([
  [['fail', 'custom'], 'No shop'],
  [['read', '/www/wwwroot/absent'], 'This file or folder does not exist.\n/www/wwwroot/absent'],
  [['read', '/www/wwwroot/../x'], 'is not a valid name'],
  [['program', 'sh', '-c', 'echo why >&2; exit 3'], 'sh failed: why'],
  [['program', '/www/no-such-program'], 'no-such-program is not installed'],
  [['space', '/www/wwwroot', 2 ** 60], 'The disk is full: this needs 1 EB'],
])('%j fails in words', async (step, words) => {
  const error = await startSteps((await realServer()).panel, step).ended;
  expect(error).toMatchObject({ code: 'failed', message: expect.stringContaining(words) });
});

test('a crash names its place, and quotes no value', async () => {
  const { message } = await startSteps((await realServer()).panel, ['crash', 'hunter2']).ended;
  expect(message).toMatch(/ValueError \(pilotlight\.probe\.steps:\d+\)/);
  expect(message).not.toContain('hunter2');
});

describe('a write', () => {
  test('outlives its connection, and runs once for two phones', async () => {
    const { panel, standIn, disk } = await realServer();
    const first = startSteps(panel, ['append', COUNT], ['waitFor', GO]);
    await waiting(first);
    standIn.dropConnections();
    const second = reattach(clientFor(standIn), steps, first.ticket(), watchedJob());
    disk.write(GO, '');
    expect(await Promise.all([first.ended, second])).toEqual(Array(2).fill([null, null]));
    expect(disk.readText(COUNT)).toBe('x');
  });

  test('is asked for again when its answer is lost, and still runs once', async () => {
    const { panel, standIn, disk } = await realServer();
    await helperRead(panel, echo, { text: '' });
    standIn.faults.on('probe.steps', 'drop-after');
    expect(await startSteps(panel, ['append', COUNT]).ended).toEqual([null]);
    expect(disk.readText(COUNT)).toBe('x');
  });

  test('that never arrived is said to have changed nothing', async () => {
    const { panel, standIn, disk } = await realServer();
    await helperRead(panel, echo, { text: '' });
    standIn.faults.on('probe.steps', 'drop-before');
    const error = await startSteps(panel, ['append', COUNT]).ended;
    expect(error).toMatchObject({ code: 'failed', failure: { code: 'notStarted' } });
    expect(disk.exists(COUNT)).toBe(false);
  });

  test('that a reboot has wiped is unknown, and is not run again', async () => {
    const server = await realServer();
    const first = startSteps(server.panel, ['append', COUNT]);
    await first.ended;
    await server.reboot();
    const ticket = { ...first.ticket(), sentAt: Date.now() - 60_000 };
    await expect(reattach(clientFor(server.standIn), steps, ticket, watchedJob())).rejects.toMatchObject({
      code: 'unknown',
      failure: { code: 'lost' },
    });
    expect(server.disk.readText(COUNT)).toBe('x');
  });

  test('keeps others off what it has locked', async () => {
    const { panel, disk } = await realServer();
    const first = startSteps(panel, ['lock', 'shop'], ['waitFor', GO]);
    await waiting(first);
    expect(await startSteps(panel, ['lock', 'shop']).ended).toMatchObject({ failure: { code: 'busy' } });
    expect(await startSteps(panel, ['lock', 'blog']).ended).toEqual([null]);
    disk.write(GO, '');
    await first.ended;
    expect(await startSteps(panel, ['lock', 'shop']).ended).toEqual([null]);
  });
});

describe('Cancel', () => {
  test('ends the job and its program, and clears its staging', async () => {
    const server = await realServer();
    const program = ['program', 'sh', '-c', 'echo $$ > "$0"; exec sleep 600', GO];
    const started = startSteps(server.panel, ['stage', '/www/wwwroot'], program, ['append', COUNT]);
    await expect.poll(() => server.disk.readText(GO)).toMatch(/\d/);
    expect(staged(server)).toHaveLength(1);
    started.cancel();
    expect(await started.ended).toMatchObject({ code: 'cancelled' });
    expect(existsSync(`/proc/${server.disk.readText(GO).trim()}`)).toBe(false);
    expect([staged(server), server.disk.exists(COUNT)]).toEqual([[], false]);
  });

  test('comes too late after the point of no return', async () => {
    const { panel, disk } = await realServer();
    const started = startSteps(panel, ['commit'], ['waitFor', GO]);
    await waiting(started);
    started.cancel();
    await helperRead(panel, echo, { text: '' });
    disk.write(GO, '');
    expect(await started.ended).toEqual([null, null]);
  });
});

describe('a job that dies', () => {
  test('is reported as interrupted, and its staging and program go', async () => {
    const server = await realServer();
    const program = ['program', 'sh', '-c', 'echo $$ > "$0"; exec sleep 600', GO];
    const started = startSteps(server.panel, ['stage', '/www/wwwroot'], program);
    await expect.poll(() => server.disk.readText(GO)).toMatch(/\d/);
    server.killJobs();
    expect(await started.ended).toMatchObject({ code: 'unknown', failure: { code: 'interrupted' } });
    await expect.poll(() => staged(server)).toEqual([]);
    const status = `/proc/${server.disk.readText(GO).trim()}/stat`;
    expect(existsSync(status) ? readFileSync(status, 'utf8') : ') Z').toContain(') Z');
  });

  test.each([
    [null, { failure: { code: 'rolledBack' } }],
    [{ finished: true }, { finished: true }],
  ])('is recovered from its journal: %j', async (result, end) => {
    const server = await realServer();
    const started = startSteps(server.panel, ['journal', [['append', COUNT]], result], ['waitFor', GO]);
    await waiting(started);
    server.killJobs();
    expect(await started.ended).toMatchObject(end);
    expect(server.disk.readText(COUNT)).toBe('x');
    expect(readdirSync(server.path('/root/.pilotlight/journals'))).toEqual([]);
  });

  test('keeps its staging and its lock, through a reboot, until its recovery works', async () => {
    const server = await realServer();
    const recovery = [
      'journal',
      [
        ['read', GO],
        ['append', COUNT],
      ],
      null,
    ];
    const list = [['lock', 'shop'], ['stage', '/www/wwwroot'], recovery, ['fail', 'custom']];
    expect(await startSteps(server.panel, ...list).ended).toMatchObject({
      failure: { code: 'recoveryFailed' },
    });
    await server.reboot();

    const panel = clientFor(server.standIn);
    expect(await startSteps(panel, ['lock', 'shop']).ended).toMatchObject({
      failure: { code: 'unrecovered' },
    });
    await server.idle();
    expect(staged(server)).toHaveLength(1);

    server.disk.write(GO, '');
    expect(await startSteps(panel, ['lock', 'shop']).ended).toEqual([null]);
    expect([server.disk.readText(COUNT), staged(server)]).toEqual(['x', []]);
  });
});

test('an abandoned request and an old program are swept away', async () => {
  const server = await realServer();
  for (const name of ['request-abc.json', 'helper-old.py']) {
    server.disk.write(`/run/pilotlight/${name}`, '');
    utimesSync(server.path(`/run/pilotlight/${name}`), 0, 0);
  }
  await helperRead(server.panel, echo, { text: '' });
  await server.idle();
  expect(readdirSync(server.path('/run/pilotlight')).join()).toMatch(/^helper-\w{16}\.py,jobs$/);
});

test.runIf(isRoot)("a site's link is followed to its own files, and not to root's", async () => {
  const { panel, disk } = await realServer();
  disk.write('/root/secret', 'secret');
  disk.makeFolder('/www/wwwroot/shared', { owner: 'www' });
  disk.write('/www/wwwroot/shared/a', 'own');
  for (const [name, target] of Object.entries({ out: '/root', storage: '../shared' })) {
    disk.link(`/www/wwwroot/shop/${name}`, target);
    disk.lstat(`/www/wwwroot/shop/${name}`).owner = 'www';
  }
  expect(await startSteps(panel, ['read', '/www/wwwroot/shop/storage/a']).ended).toEqual(['own']);
  expect(await startSteps(panel, ['read', '/www/wwwroot/shop/out/secret']).ended).toMatchObject({
    failure: { code: 'unsafeLink', data: { path: '/www/wwwroot/shop/out', target: '/root' } },
  });
});

describe("the panel's records", () => {
  function storePassword(file: string, password: string) {
    const sql = `CREATE TABLE config (id INTEGER PRIMARY KEY, mysql_root); INSERT INTO config VALUES (1, '${password}')`;
    execFileSync(python, [
      '-c',
      'import sqlite3, sys; sqlite3.connect(sys.argv[1]).executescript(sys.argv[2])',
      file,
      sql,
    ]);
  }

  test('are one plain file on aaPanel', async () => {
    const { panel, path } = await realServer();
    storePassword(path('/www/server/panel/data/default.db'), 'plain');
    expect(await startSteps(panel, ['rootPassword']).ended).toEqual(['plain']);
  });

  test("are split on BaoTa, and decrypted by the panel's own code", async () => {
    const { panel, path, disk } = await realServer('baota-11.7');
    mkdirSync(path('/www/server/panel/data/db'));
    storePassword(path('/www/server/panel/data/default.db'), 'stale');
    storePassword(path('/www/server/panel/data/db/panel.db'), 'BT-0x:sealed');
    const model = [
      'class M:',
      ' def __init__(s, t): pass',
      ' def where(s, *a): return s',
      " def find(s): return {'mysql_root': 'clear'}",
    ];
    disk.write('/www/server/panel/class/public.py', model.join('\n'));
    expect(await startSteps(panel, ['rootPassword']).ended).toEqual(['clear']);

    // The panel returns a value that it cannot decrypt as it is.
    disk.write('/www/server/panel/class/public.py', model.join('\n').replace('clear', 'BT-0x:sealed'));
    expect(await startSteps(panel, ['rootPassword']).ended).toMatchObject({
      failure: { code: 'panelPassword' },
    });
  });
});
