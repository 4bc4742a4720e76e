import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { PYTHON } from '../../dev/panel/helper/command';
import { verbatim } from '../../src/locales';
import { PanelError } from '../../src/panel/client/errors';
import { helperRead, helperWrite, reattach } from '../../src/panel/helper';
import { helperConnection } from '../../src/panel/helper/connection';
import { helperResumer } from '../../src/state/helperResumer';
import { sleep } from '../../src/utils/sleep';
import { createMemoryServices } from '../support/memoryServices';
import { clientFor, watchedJob } from '../support/panel';
import { realServer } from '../support/realServer';
import { runtimeForTest } from '../support/runtimeForTest';
import { standInForTest } from '../support/standInForTest';
import { COUNT, echo, GO, startSteps, steps } from './probe';

async function actedServer(edition?) {
  const standIn = await standInForTest(edition);
  let runs = 0;
  Object.assign(standIn.helper.handlers, {
    'probe.echo': ({ text }) => ({ text }),
    async 'probe.steps'(_params, _machine, job) {
      await job.step('waiting');
      return (runs += 1);
    },
  });
  const actions = () => standIn.calls.map(({ action }) => action);
  return { standIn, panel: clientFor(standIn), actions, runs: () => runs };
}

const refuseSockets = (standIn) => standIn.faults.on('sock_shell', 'refuse', { times: Infinity });

test('the helper is uploaded once, and later jobs share the socket', async () => {
  const { panel, actions } = await actedServer();
  const texts = await Promise.all(['a', 'b', 'c'].map((text) => helperRead(panel, echo, { text })));
  await helperRead(panel, echo, { text: 'd' });
  expect(texts).toEqual([{ text: 'a' }, { text: 'b' }, { text: 'c' }]);
  expect(actions().filter((action) => action !== 'probe.echo')).toEqual(['sock_shell', 'upload']);
});

describe('a socket', () => {
  async function watchedSockets() {
    const { standIn, actions } = await actedServer();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    const { transport } = createMemoryServices();
    const sockets = [];
    function openSocket(request, listener) {
      const socket = transport.openSocket(request, listener);
      const seen = { listener, frames: [], isClosed: false, losesCommands: false };
      sockets.push(seen);
      return {
        send: (frame) => (seen.frames.push(frame), seen.losesCommands || socket.send(frame)),
        close: () => ((seen.isClosed = true), socket.close()),
      };
    }
    const panel = clientFor(standIn, { transport: { ...transport, openSocket } });
    onTestFinished(helperConnection(panel).hold());
    await helperRead(panel, echo, { text: '' });

    async function startLongJob() {
      const hold = standIn.helper.holdAt('probe.steps', 'waiting');
      const { ended, ticket } = startSteps(panel);
      await hold.reached;
      function reportFor(seconds: number) {
        for (let second = 0; second < seconds; second += 1) {
          sockets[0].listener.onText(`${JSON.stringify({ id: ticket().id })}\n`);
          vi.advanceTimersByTime(1000);
        }
      }
      return { reportFor, finish: () => (hold.release(), ended) };
    }
    const closed = () => sockets.map(({ isClosed }) => isClosed);
    return { panel, actions, sockets, closed, startLongJob };
  }

  test('is replaced within a minute, so that the panel kills no process that has reused a pid', async () => {
    const { panel, actions, sockets, closed } = await watchedSockets();
    vi.advanceTimersByTime(55_000);
    await expect.poll(() => sockets[1]?.frames).toEqual(['{}']);
    await helperRead(panel, { ...echo, secret: true }, { text: '' });
    expect(closed()).toEqual([true, false]);
    expect(actions()).not.toContain('GetFileAccess');
  });

  test('that is replaced stays open for its running job, and takes no other', async () => {
    const { panel, sockets, closed, startLongJob } = await watchedSockets();
    const job = await startLongJob();
    job.reportFor(55);
    await helperRead(panel, echo, { text: '' });
    expect([closed(), sockets[1].frames.length]).toEqual([[false, false], 2]);
    expect(await job.finish()).toBe(1);
    expect(closed()).toEqual([true, false]);
  });

  test("notices a command's silence while another job reports", async () => {
    const { panel, sockets, closed, startLongJob } = await watchedSockets();
    const job = await startLongJob();
    const [first] = sockets;
    Object.assign(first, { frames: [], losesCommands: true });
    const reading = helperRead(panel, echo, { text: 'a' });
    await expect.poll(() => first.frames).toHaveLength(1);
    job.reportFor(11);
    expect([await reading, await job.finish(), closed()]).toEqual([{ text: 'a' }, 1, [true, false]]);
  });
});

test('a secret goes as a file, into a folder that is already private', async () => {
  const { panel, standIn } = await actedServer();
  expect(await helperRead(panel, { ...echo, secret: true }, { text: 'hunter2' })).toEqual({
    text: 'hunter2',
  });
  const uploads = standIn.calls.filter(({ action }) => action === 'upload');
  expect(uploads.map(({ params }) => params.f_name.split('-')[0])).toEqual(['helper', 'request']);
  expect(JSON.stringify(uploads.map(({ params }) => params))).not.toContain('hunter2');
});

test('a write that is cancelled during its upload never starts, and its request is removed', async () => {
  const { panel, standIn, runs } = await actedServer();
  const cancelled = panel.forChange(() => {
    throw new PanelError('cancelled');
  });
  const write = helperWrite(cancelled, { ...steps, secret: true }, {}, watchedJob());
  await expect(write).rejects.toMatchObject({ code: 'cancelled' });
  await expect.poll(() => standIn.machine.disk.list('/run/pilotlight')).toHaveLength(1);
  expect(runs()).toBe(0);
});

test('a wrong key is refused once, and the write is known not to have run', async () => {
  const { panel, standIn } = await actedServer();
  standIn.machine.gate.key = 'another';
  expect(await startSteps(panel).ended).toMatchObject({ code: 'no-access' });
  expect(standIn.calls.filter(({ refused }) => refused)).toHaveLength(1);
});

test.each(['aapanel-6.3', 'aapanel-6.8'])(
  '%s without its own Python says to update the panel',
  async (edition) => {
    const { panel, standIn } = await actedServer(edition);
    standIn.machine.disk.remove(PYTHON);
    expect(await startSteps(panel).ended).toMatchObject({
      code: 'unsupported',
      message: expect.stringContaining('Update the panel'),
    });
  },
);

test("the stand-in's jobs can be cancelled and killed", async () => {
  const { panel, standIn, runs } = await actedServer();
  const [first, hold] = [startSteps(panel), standIn.helper.holdAt('probe.steps', 'waiting')];
  await hold.reached;
  first.cancel();
  await expect.poll(() => [...standIn.helper.running.values()][0].isCancelled).toBe(true);
  hold.release();
  expect(await first.ended).toMatchObject({ code: 'cancelled' });

  const second = startSteps(panel);
  await standIn.helper.holdAt('probe.steps', 'waiting').reached;
  await standIn.helper.killJobs();
  expect(await second.ended).toMatchObject({ code: 'unknown', failure: { code: 'interrupted' } });
  expect(runs()).toBe(0);
});

test('a job that lost its server is reported by the next run of the app', async () => {
  const { standIn, runs } = await actedServer();
  const change = (run) => ({
    touches: ['probe'],
    title: verbatim('Probe'),
    refresh: [],
    run: async (panel, job) => ({ verified: true, count: await run(panel, job) }),
    done: ({ count }) => verbatim(`Ran ${count}`),
  });
  const resumer = helperResumer('probe', z.null(), (_data, ticket) =>
    change((panel, job) => reattach(panel, steps, ticket, job)),
  );
  const checkpoint = { kind: 'probe', data: null };
  const app = await runtimeForTest([standIn]);
  const hold = standIn.helper.holdAt('probe.steps', 'waiting');
  const started = app.changes.start(
    'server-1',
    change((panel, job) => helperWrite(panel, steps, {}, job, { checkpoint })),
  );
  await hold.reached;
  await standIn.stop();
  await started;
  expect(app.activity()[0].outcome).toBe('unknown');

  hold.release();
  await standIn.start();
  const next = await runtimeForTest([], { services: app.services, resumers: () => [resumer] });
  await next.status.refreshAll('prompted');
  await expect.poll(() => next.activity()[0]).toMatchObject({ outcome: 'done', summary: { text: 'Ran 1' } });
  expect(runs()).toBe(1);
});

describe('where a proxy refuses the socket', () => {
  test('the real helper runs through ExecShell, with progress and Cancel', async () => {
    const { standIn, disk } = await realServer();
    const panel = clientFor(standIn, { sleep });
    refuseSockets(standIn);
    expect(await helperRead(panel, echo, { text: 'caf\udce9' })).toEqual({ text: 'caf\udce9' });

    const started = startSteps(panel, ['append', COUNT], ['waitFor', GO]);
    await expect.poll(() => started.job.steps).toContain('Waiting');
    started.cancel();
    expect(await started.ended).toMatchObject({ code: 'cancelled' });
    expect(disk.readText(COUNT)).toBe('x');
  });

  test("the panel's script is closed to others before anything runs", async () => {
    const { panel, standIn, actions } = await actedServer('baota-11.7');
    refuseSockets(standIn);
    await helperRead(panel, echo, { text: '' });
    expect(standIn.machine.disk.stat('/tmp/panelShell.sh')).toMatchObject({ owner: 'root', mode: 0o600 });
    expect(actions().indexOf('SetFileAccess')).toBeLessThan(actions().indexOf('ExecShell'));
  });

  test('nothing runs while www owns that script', async () => {
    const { panel, standIn, actions } = await actedServer();
    refuseSockets(standIn);
    standIn.machine.disk.write('/tmp/panelShell.sh', '', { owner: 'www' });
    expect(await startSteps(panel).ended).toMatchObject({
      code: 'failed',
      message: expect.stringContaining('was hacked'),
    });
    expect(actions()).not.toContain('ExecShell');
  });

  test('a full disk, on which ExecShell runs nothing, is named', async () => {
    const { panel, standIn } = await actedServer();
    refuseSockets(standIn);
    standIn.machine.profile.disks[0].usedPct = 100;
    await expect(helperRead(panel, echo, { text: '' })).rejects.toThrow('disk is full');
    expect((await startSteps(panel).ended).message).toContain('disk is full');
  });
});
