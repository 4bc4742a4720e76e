import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { testCertificate } from '../../../dev/certificates';
import { nodeTransport } from '../../../dev/transport/nodeTransport';
import { holdCalls } from '../../../test/support/heldCalls';
import { clientFor } from '../../../test/support/panel';
import { standInForTest } from '../../../test/support/standInForTest';
import { listAllSites } from '../sites/sites';
import { serverClock } from '../system/clock';
import { readSnapshot } from '../system/status';
import { LARGEST_REPLY_BYTES } from './http';

const readSummary = (panel, options?) =>
  panel.read('/system?action=GetSystemTotal', {}, z.unknown(), options);
const twelve = (call) => Promise.allSettled(Array.from({ length: 12 }, call));

test('one call goes first, and then at most four at once', async () => {
  const standIn = await standInForTest();
  standIn.faults.on('GetSystemTotal', { delayMs: 300 }, { times: Infinity });
  const panel = clientFor(standIn);
  await twelve(() => readSummary(panel));
  expect(standIn.mostInFlight).toBe(4);
  // Only the first went without the cookie that its answer brought.
  expect(standIn.calls.map(({ headers }) => headers.cookie !== undefined)).toEqual([
    false,
    ...Array(11).fill(true),
  ]);
  expect(standIn.calls[0].headers['user-agent']).toBe('Pilotlight/1.1');
});

test('a key refusal on any call stops all others until the user asks', async () => {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  const { gate } = standIn.machine;
  const rightKey = gate.key;
  gate.key = 'another';

  const results = await twelve(() => readSummary(panel));
  expect(results.map(({ reason }) => reason.problem.cause)).toEqual(Array(12).fill('wrong-key'));
  gate.key = rightKey;
  await expect(readSnapshot(panel)).rejects.toMatchObject({ code: 'no-access' });
  expect(standIn.calls).toHaveLength(1);

  await readSnapshot(panel, true);
  await expect(readSummary(panel)).resolves.toHaveProperty('version');
});

test('after a change of network one call finds the refusal for all', async () => {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  await readSnapshot(panel);
  standIn.machine.gate.seenAddress = '198.51.100.47';
  panel.doubt();
  await twelve(() => readSummary(panel));
  expect(standIn.machine.gate.failures).toBe(1);
});

test("BasicAuth's empty 401 on another call is judged by one status call", async () => {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  Object.assign(standIn.machine.gate, { basicAuth: true, key: 'another' });
  const results = await twelve(() => readSummary(panel));
  expect(results[0].reason.problem.cause).toBe('basic-auth');
  expect(standIn.calls.map(({ action }) => action)).toEqual(['GetSystemTotal', 'GetNetWork']);
});

test.each([
  [0, false],
  [6 * 60_000, true],
])('a wrong key with clocks %d ms apart doubts the device time: %s', async (clockSkewMs, clockIsOff) => {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  Object.assign(standIn.machine.gate, { clockSkewMs, key: 'another' });
  await expect(readSnapshot(panel)).rejects.toMatchObject({ problem: { cause: 'wrong-key', clockIsOff } });
});

test('a private issuer is trusted by fingerprint, and a changed certificate is sent nothing', async () => {
  const standIn = await standInForTest('aapanel-8.10', { certificate: 'private-issuer' });
  const untrusted = await readSnapshot(clientFor(standIn)).catch((error) => error.problem);
  expect(untrusted.cause).toBe('certificate-untrusted');

  const panel = clientFor(standIn, { pin: untrusted.certificate.fingerprint });
  await readSnapshot(panel);
  await standIn.useCertificate('replacement');
  await expect(readSnapshot(panel)).rejects.toMatchObject({
    problem: {
      cause: 'certificate-changed',
      certificate: { fingerprint: testCertificate('replacement').fingerprint },
    },
  });
  expect(standIn.calls).toHaveLength(1);
});

test('a read waits 10 seconds for an answer', async () => {
  const request = vi.fn(nodeTransport.request);
  await readSnapshot(clientFor(await standInForTest(), { transport: { ...nodeTransport, request } }));
  expect(request.mock.lastCall[0].idleTimeoutMs).toBe(10_000);
});

test('a timeout means offline, except behind a read that stalls the panel', async () => {
  const standIn = await standInForTest();
  const causes: string[] = [];
  const panel = clientFor(standIn, { onContact: (problem) => problem && causes.push(problem.cause) });
  await readSnapshot(panel);
  standIn.faults.on('GetSystemTotal', 'hang', { times: 3 });

  const leaving = new AbortController();
  const stalling = readSummary(panel, { pace: 'stalling', signal: leaving.signal });
  await expect(readSummary(panel, { timeoutMs: 100 })).rejects.toMatchObject({ code: 'no-access' });
  leaving.abort();
  await expect(stalling).rejects.toMatchObject({ code: 'cancelled' });
  expect(causes).toEqual([]);

  await expect(readSummary(panel, { timeoutMs: 100 })).rejects.toMatchObject({ code: 'no-access' });
  expect(causes).toEqual(['timeout']);
});

test.each(['background', 'forChecks'])('a %s read that times out leaves the server online', async (lane) => {
  const standIn = await standInForTest();
  const contacts = [];
  const panel = clientFor(standIn, { onContact: (problem) => contacts.push(problem) });
  standIn.faults.on('GetSystemTotal', 'hang');
  await expect(readSummary(panel[lane], { timeoutMs: 50 })).rejects.toMatchObject({ code: 'no-access' });
  expect(contacts).toEqual([]);
});

const summariesSent = ({ calls }) => calls.filter(({ action }) => action === 'GetSystemTotal').length;

async function withHeldChecks() {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  await readSnapshot(panel);
  const held = holdCalls(standIn, 'GetSystemTotal');
  void twelve(() => readSummary(panel.forChecks));
  await held.arrived;
  return { panel, sent: () => summariesSent(standIn) };
}

test('reads fetched ahead pass slow checks, also one whose result a check asked for first', async () => {
  const { panel, sent } = await withHeldChecks();
  void serverClock(panel.forChecks);
  await Promise.all([listAllSites(panel.background), serverClock(panel.background)]);
  expect(sent()).toBe(2);
});

test('slow checks and slow reads fetched ahead leave a place for a screen’s own read', async () => {
  const { panel, sent } = await withHeldChecks();
  void twelve(() => readSummary(panel.background));
  await expect.poll(sent).toBe(3);
  await listAllSites(panel);
  expect(sent()).toBe(3);
});

test('checks go one at a time beside a read fetched ahead, and two once it is answered', async () => {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  await readSnapshot(panel);
  const ahead = holdCalls(standIn, 'getData');
  const checks = holdCalls(standIn, 'GetSystemTotal');
  const sites = listAllSites(panel.background);
  void twelve(() => readSummary(panel.forChecks));
  await Promise.all([ahead.arrived, checks.arrived, readSnapshot(panel)]);
  expect(summariesSent(standIn)).toBe(1);
  await Promise.all([ahead.release(), sites]);
  await expect.poll(() => summariesSent(standIn)).toBe(2);
});

test('a late answer to a call sent before the connection was lost does not mean online', async () => {
  const standIn = await standInForTest();
  const isOnline: boolean[] = [];
  const panel = clientFor(standIn, { onContact: (problem) => isOnline.push(!problem) });
  await readSnapshot(panel);
  let answer;
  standIn.faults.on('GetSystemTotal', { heldUntil: new Promise((resolve) => (answer = resolve)) });
  standIn.faults.on('GetNetWork', { reply: { status: 502 } });

  const late = readSummary(panel);
  await expect(readSnapshot(panel)).rejects.toMatchObject({ code: 'no-access' });
  answer();
  await late;
  expect(isOnline).toEqual([true, false]);
  await readSummary(panel);
  expect(isOnline).toEqual([true, false, true]);
});

test('a reply past the limit is refused, and the server stays online', async () => {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  standIn.faults.on('GetSystemTotal', { reply: { body: `"${'a'.repeat(LARGEST_REPLY_BYTES)}"` } });
  await expect(readSummary(panel)).rejects.toMatchObject({
    code: 'too-large',
    message: expect.stringContaining('16 MB'),
  });
  await expect(readSnapshot(panel)).resolves.toHaveProperty('cpuPct');
});

test('a refusal that quotes the password is shown as plain text without it', async () => {
  const standIn = await standInForTest();
  const msg = 'Failed:<br><a style="color:red">echo S3cretWord &gt; <file></a>';
  standIn.faults.on('AddUser', { reply: { body: JSON.stringify({ status: false, msg }) } });
  await expect(
    clientFor(standIn).write('/ftp?action=AddUser', { ftp_password: 'S3cretWord' }),
  ).rejects.toThrow('Failed:\necho ••• > <file>');
});

const restart = (panel, options) =>
  panel.write('/system?action=ServiceAdmin', { name: 'nginx', type: 'restart' }, options);

test('a write that waited behind one that timed out is not sent', async () => {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  standIn.faults.on('ServiceAdmin', 'hang');
  const results = await Promise.allSettled([1, 2].map(() => restart(panel, { timeoutMs: 500 })));
  expect(results.map(({ reason }) => reason.code)).toEqual(['unknown', 'no-access']);
  expect(standIn.calls).toHaveLength(1);
});

test('three long calls leave room for a read, and a fourth is refused rather than kept waiting', async () => {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  standIn.faults.on('ServiceAdmin', 'hang', { times: 3 });
  void Promise.allSettled([1, 2, 3].map(() => restart(panel, { pace: 'long' })));
  await expect(restart(panel, { pace: 'long' })).rejects.toThrow('Three long jobs');
  await expect(readSnapshot(panel)).resolves.toHaveProperty('cpuPct');
});
