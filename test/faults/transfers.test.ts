import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { PYTHON } from '../../dev/panel/helper/command';
import { nodeTransport } from '../../dev/transport/nodeTransport';
import { fileUpload } from '../../src/state/files/changes';
import { fileDownload } from '../../src/state/files/download';
import { crossesDroppingLink } from '../support/droppingLink';
import { createMemoryServices } from '../support/memoryServices';
import { clientFor, watchedJob } from '../support/panel';
import { runtimeForTest } from '../support/runtimeForTest';
import { SHOP } from '../support/shopFolder';
import { standInForTest } from '../support/standInForTest';

const PATH = `${SHOP}/video.mp4`;
const SIZE = 3_000_000;
const content = randomBytes(SIZE);

const isPart = ({ action, params }) => action === 'upload' && params.f_name === 'file';
const isResumed = ({ headers }) => 'range' in headers;

/** `onWaiting` runs the first time that the transfer says that it is reconnecting. */
async function setUp(way: 'upload' | 'download', edition?) {
  const standIn = await standInForTest(edition);
  const { disk } = standIn.machine;
  const { files } = createMemoryServices();
  onTestFinished(() => files.cached.forEach(files.discard));
  if (way === 'download') disk.write(PATH, content);
  const panel = clientFor(standIn);
  const job = watchedJob();

  function run(onWaiting = () => undefined) {
    const once = vi.fn().mockImplementationOnce(onWaiting);
    const step = ({ text }) => text.startsWith('Reconnecting') && once();
    const change =
      way === 'upload' ? fileUpload(files.stage('video.mp4', content), SHOP) : fileDownload(files, PATH);
    return change.run(panel, { ...job, step });
  }
  const arrived = () => (way === 'upload' ? disk.read(PATH) : files.shared[0]?.content);
  return { standIn, disk, files, job, run, arrived };
}

test('40 MB go up and down a link that keeps dropping', () => crossesDroppingLink(nodeTransport), 120_000);

describe.each(['upload', 'download'])('an interrupted %s', (way) => {
  async function interrupted() {
    const scene = await setUp(way);
    scene.standIn.link.dropsEveryBytes = 2_000_000;
    return scene;
  }

  test('waits for a panel that stays away for a while', async () => {
    const { standIn, run, arrived } = await interrupted();
    await run(() => standIn.faults.on('GetNetWork', 'drop-before', { times: 20 }));
    expect(arrived().equals(content)).toBe(true);
  });

  test('is not spoiled by a page from a proxy', async () => {
    const { standIn, run, arrived } = await interrupted();
    const reply = { status: 502, body: '<h1>Bad Gateway</h1>' };
    await run(() => standIn.faults.on(way, { reply }));
    expect(arrived().equals(content)).toBe(true);
  });

  test.each([
    ['the panel does not come back', () => true],
    ['only the transfer keeps failing', way],
  ])('gives up when %s', async (_when, match) => {
    const { standIn, run, arrived } = await interrupted();
    const running = run(() => standIn.faults.on(match, 'drop-before', { times: Infinity }));
    await expect(running).rejects.toMatchObject({ code: 'no-access' });
    expect(arrived()).toBeUndefined();
  });

  test('stops at the first refusal when the phone comes back with another address', async () => {
    const { standIn, run } = await interrupted();
    const running = run(() => Object.assign(standIn.machine.gate, { whitelist: ['192.0.2.1'] }));
    await expect(running).rejects.toMatchObject({ problem: { cause: 'not-whitelisted' } });
    expect(standIn.calls.filter(({ refused }) => refused)).toHaveLength(1);
  });

  test('is cancelled without waiting for a silent panel', async () => {
    const { standIn, arrived } = await interrupted();
    const { changes, services, activity } = await runtimeForTest([standIn]);
    const { files } = services;
    onTestFinished(() => files.cached.forEach(files.discard));
    const request = vi.spyOn(nodeTransport, 'request');
    standIn.faults.on('GetNetWork', 'hang');
    const change =
      way === 'upload' ? fileUpload(files.stage('video.mp4', content), SHOP) : fileDownload(files, PATH);
    const running = changes.start('server-1', change);
    await expect.poll(() => standIn.calls.at(-1)?.action).toBe('GetNetWork');

    const [job] = Object.values(changes.running.state.getState());
    expect(job.steps).toMatchObject([{ text: expect.stringMatching(/^Reconnecting at .* of 2.9 MB$/) }]);
    job.cancel();
    expect(await running).toEqual({ kind: 'skipped' });
    expect(request.mock.settledResults.at(-1).type).toBe('incomplete');
    expect(activity().map(({ outcome }) => outcome)).toEqual(way === 'upload' ? ['cancelled'] : []);
    expect([arrived(), files.shared]).toEqual([undefined, []]);
  });
});

describe('an upload', () => {
  test.each([
    ['first', ({ params }) => params.f_start === '0'],
    ['last', (call) => Number(call.params.f_start) + call.needFile('blob').length === SIZE],
  ])('goes on when its %s part arrived and the reply was lost', async (_which, isLost) => {
    const { standIn, run, arrived } = await setUp('upload');
    standIn.faults.on((call) => isPart(call) && isLost(call), 'drop-after');
    await run();
    expect(arrived().equals(content)).toBe(true);
    const sent = standIn.calls.filter(isPart).reduce((sum, call) => sum + call.needFile('blob').length, 0);
    expect(sent).toBeGreaterThan(SIZE);
    expect(sent).toBeLessThan(SIZE * 1.25);
  });

  test('is put in place though the link is lost just after its last part', async () => {
    const { standIn, run, arrived } = await setUp('upload');
    const { upload } = nodeTransport;
    vi.spyOn(nodeTransport, 'upload').mockImplementation(async (request) => {
      const reply = await upload(request);
      if (request.part.offset + request.part.length === SIZE)
        await standIn.stop().then(() => setTimeout(200));
      return reply;
    });
    await run(standIn.start);
    expect(arrived().equals(content)).toBe(true);
  });

  test('fails when the panel holds bytes that it cannot account for', async () => {
    const { standIn, disk, run, arrived } = await setUp('upload');
    standIn.faults.on(isPart, 'drop-before', { skip: 1 });
    const parts = () => disk.walk('/root').filter(({ name }) => name.endsWith('.upload.tmp'));
    const running = run(() => disk.write(parts()[0].path, randomBytes(1_234_567)));
    await expect(running).rejects.toThrow('did not receive the whole file');
    expect(arrived()).toBeUndefined();
    await expect.poll(parts).toEqual([]);
  });
});

describe('a download', () => {
  async function interrupted(edition?) {
    const scene = await setUp('download', edition);
    scene.standIn.link.dropsEveryBytes = 2_000_000;
    return scene;
  }

  test.each([
    ['of the same size', SIZE],
    ['shorter than what has arrived', 1000],
    ['that is empty', 0],
  ])('starts over when the file is replaced by one %s', async (_kind, size) => {
    const { disk, run, arrived } = await interrupted();
    const newer = randomBytes(size);
    await run(() => disk.write(PATH, newer));
    expect(arrived().equals(newer)).toBe(true);
  });

  test('starts over for a changed file, though a proxy drops If-Range', async () => {
    const { standIn, disk, run, arrived } = await interrupted();
    standIn.faults.on(({ headers }) => !delete headers['if-range'], {});
    const newer = randomBytes(SIZE);
    await run(() => disk.write(PATH, newer));
    expect(arrived().equals(newer)).toBe(true);
  });

  test('starts over when the file changes during its last piece', async () => {
    const { standIn, disk, run, arrived } = await interrupted();
    const newer = randomBytes(1000);
    standIn.faults.on(isResumed, { trickleMs: 2000 });
    const running = run();
    await expect.poll(() => standIn.calls.find(isResumed)?.replyBytes, { interval: 5 }).toBeGreaterThan(0);
    disk.write(PATH, newer);
    await running;
    expect(arrived().equals(newer)).toBe(true);
  });

  test('says so when the file keeps changing, and cannot be copied', async () => {
    const { standIn, disk, files, run } = await interrupted();
    disk.remove(PYTHON);
    standIn.faults.on(() => !disk.write(PATH, randomBytes(SIZE)), {});
    await expect(run()).rejects.toThrow('keeps changing');
    expect([files.shared, files.cached.size]).toEqual([[], 0]);
  });

  test('fails when the file is deleted meanwhile', async () => {
    const { disk, files, run } = await interrupted();
    await expect(run(() => disk.remove(PATH))).rejects.toMatchObject({ code: 'rejected' });
    expect(files.shared).toEqual([]);
  });

  test('says so when the panel is too old to resume', async () => {
    const { run } = await interrupted('aapanel-6.3');
    await expect(run()).rejects.toThrow('cannot resume');
  });

  test('on Android is saved or shared, and outlasts a closed folder picker', async () => {
    const { files, job, run } = await setUp('download');
    files.save = vi.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await run();
    expect([files.save.mock.calls.length, files.shared.length]).toEqual([2, 0]);
    job.confirm = async () => false;
    await run();
    expect([files.save.mock.calls.length, files.shared.length]).toEqual([2, 1]);
  });
});
