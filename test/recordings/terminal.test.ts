import { describe, expect, test, vi } from 'vitest';

import type { EditionName } from '../../dev/panel/editions';
import type { SocketListener } from '../../src/panel/client/transport';
import { clientFor } from '../support/panel';
import { recording, recordings, replayTransport } from '../support/recordings';
import { eventually, SAMPLE_KEY, sshLogin, watchedTerminal } from '../support/terminal';

/** Opens the client on a socket that plays a recording, with the login that the recording used. */
async function playing(id: string, { redeem = 'redeem', version = '' } = {}) {
  const [edition, name] = id.split('/') as [EditionName, string];
  const { frames = [], request } = recording('terminal', edition, `terminal.${name}`);
  const isSocketIo = edition === 'aapanel-6.3';
  const steps = frames
    .filter(({ data }) => !/^(2|41)$/.test(data))
    .map(({ dir, data }) => ({
      dir,
      data: data.replace('"<private key removed>"', JSON.stringify(SAMPLE_KEY)),
    }));
  const payloadOf = (frame: string) => (isSocketIo ? JSON.parse(frame.slice(2))[1] : frame);

  const opening = steps.find(({ dir }) => dir === 'send');
  const first = opening ? payloadOf(opening.data) : isSocketIo ? { username: 'root', password: 'any' } : '{}';
  const { username, password, pkey, pkey_passwd } = isSocketIo ? first : JSON.parse(first);
  const login = username ? sshLogin(username, { password, privateKey: pkey, passphrase: pkey_passwd }) : null;

  const socket = {
    sent: [] as string[],
    endpoint: undefined,
    listener: undefined as SocketListener | undefined,
  };
  const transport = {
    ...replayTransport(recordings('terminal', `get-tmp-token|${redeem}$`)),
    openSocket(endpoint, listener) {
      Object.assign(socket, { endpoint, listener });
      return { send: (text) => socket.sent.push(text), close() {} };
    },
  };
  const release = version && { edition: () => ({ family: 'aapanel', version, hasV2: false }) };
  const panel = clientFor({ url: 'http://127.0.0.1:7800', key: 'k', edition }, { transport, ...release });
  const terminal = watchedTerminal(panel, login);

  function act(frame: string) {
    const keys = payloadOf(frame);
    if (!keys.includes('"resize')) return terminal.link.type(keys);
    const { cols, rows, width, height } = JSON.parse(keys);
    terminal.link.resize({ cols: cols ?? width, rows: rows ?? height });
  }

  /** Plays up to `count` frames, or until the client ends, and returns those that it played. */
  async function play(count = Infinity) {
    await eventually(() => expect(socket.listener).toBeDefined());
    if (socket.sent.length === 0) socket.listener!.onOpen();
    const played = [];
    while (steps.length > 0 && played.length < count && terminal.seen.endings.length === 0) {
      const step = steps.shift();
      if (step.dir === 'recv') socket.listener!.onText(step.data);
      else if (step !== opening) act(step.data);
      played.push(step);
      await Promise.resolve();
    }
    const going = (dir) => played.filter((step) => step.dir === dir).map(({ data }) => data);
    const output = going('recv').filter((frame) => !isSocketIo || frame.startsWith('42'));
    return { sent: going('send'), output: output.map(payloadOf).join('') };
  }

  return { ...terminal, socket, request, play };
}

test.each([
  'aapanel-8.10/session.v2-ok',
  'aapanel-8.10/open.v2-password',
  'aapanel-8.10/ssh.key-ed25519',
  'baota-11.7/local.session',
  'baota-11.7/ssh.password',
  'baota-11.7/ssh.key-with-passphrase',
  'aapanel-6.8/session.password',
  'aapanel-6.8/ssh.key-ed25519',
  'aapanel-6.8/keepalive.idle',
  'aapanel-6.3/client.v2',
  'aapanel-6.3/raw.session',
])('sends the very frames of %s, and shows its output', async (id) => {
  const { play, socket, seen, request } = await playing(id);
  const recorded = await play();
  expect(new URL(socket.endpoint.url).pathname).toBe(request.path);
  expect(socket.sent.filter((frame) => frame !== '41')).toEqual(recorded.sent);
  expect(seen.output).toBe(recorded.output.replace(/\rThe connection has been disconnected.*\r$/, ''));
});

test.each([
  ['aapanel-8.10/open.v2-default-sshd-only-root', 'API key alone opens no shell'],
  ['aapanel-8.10/open.v2-root-login-refused', 'API key alone opens no shell'],
  ['aapanel-8.10/open.v2-wrong-key', 'wrong API key'],
  ['aapanel-8.10/open.v2-signature-in-first-message', 'API may be off'],
  ['aapanel-8.10/open.v2-wrong-password', 'SSH refused this login'],
  ['aapanel-8.10/open.v2-sshd-cannot-start', 'sshd is running'],
  ['aapanel-8.10/ssh.key-with-passphrase', 'without a passphrase'],
  ['baota-11.7/local.switched-off', 'API key alone opens no shell'],
  ['baota-11.7/open.wrong-key', 'wrong API key'],
  ['baota-11.7/open.unsigned', 'API may be off'],
  ['baota-11.7/open.address-not-listed', 'whitelist'],
  ['baota-11.7/ssh.sshd-down', 'sshd is running'],
  ['baota-11.7/ssh.wrong-password', 'SSH refused this login'],
  ['baota-11.7/ssh.root-refused', 'SSH refused this login'],
  ['aapanel-6.8/auth.wrong-key', 'wrong API key'],
  ['aapanel-6.8/auth.signature-in-first-message', 'API may be off'],
  ['aapanel-6.8/ssh.no-credentials', 'API key alone opens no shell'],
  ['aapanel-6.8/ssh.wrong-password', 'SSH refused this login'],
  ['aapanel-6.8/ssh.root-refused', 'SSH refused this login'],
  ['aapanel-6.8/ssh.passwords-off', 'use a private key'],
  ['aapanel-6.8/ssh.sshd-cannot-start', 'sshd is running'],
  ['aapanel-6.8/ssh.key-with-passphrase', 'without a passphrase'],
  ['aapanel-6.3/ssh.sshd-down', 'sshd is running'],
  ['aapanel-6.3/ssh.wrong-password', 'SSH refused this login'],
])('explains %s with "%s"', async (id, words) => {
  const { play, seen, closeReason } = await playing(id);
  await play();
  expect((await closeReason()).message).toContain(words);
  expect(seen).toMatchObject({ isOpen: false, output: '' });
});

test.each([
  ['6.5.1', 'needs-update'],
  ['6.8.21', 'needs-update'],
  ['6.8.27', 'failed'],
])('a socket that turns the key down on %s ends as %s', async (version, reason) => {
  const { play, closeReason } = await playing('aapanel-6.8/auth.signature-in-first-message', { version });
  await play();
  expect(await closeReason()).toMatchObject({ reason });
});

test('a socket that dies silently ends once its keep-alives stay away', async () => {
  vi.useFakeTimers();
  const { play, seen } = await playing('aapanel-6.8/keepalive.idle');
  await play();
  vi.advanceTimersByTime(45_000);
  expect(seen.endings).toEqual([]);
  vi.advanceTimersByTime(30_000);
  expect(seen.endings).toMatchObject([{ reason: 'dropped' }]);
});

test('gives up on a login that is never answered', async () => {
  vi.useFakeTimers();
  const { play, seen } = await playing('aapanel-6.8/ssh.no-credentials');
  await play(1);
  vi.advanceTimersByTime(40_000);
  expect(seen.endings).toMatchObject([{ reason: 'timeout' }]);
});

describe('aaPanel 6.3', () => {
  test('opens the socket with the login cookie and no signature', async () => {
    const { play, socket, request } = await playing('aapanel-6.3/client.v2');
    await play(2);
    expect(Object.fromEntries(new URL(socket.endpoint.url).searchParams)).toEqual(request.query);
    expect(socket.endpoint.headers.Cookie).toBe(request.headers.Cookie);
  });

  test('opens no socket when its token is turned down', async () => {
    const { closeReason, socket } = await playing('aapanel-6.3/client.v2', { redeem: 'redeem-twice' });
    expect((await closeReason()).message).toContain('no session');
    expect(socket.endpoint).toBeUndefined();
  });

  test.each([
    ['closes without a frame', (listener) => listener.onClose()],
    ['sends a broken handshake', (listener) => listener.onText('0<html>')],
  ])('ends at once when the socket %s', async (_how, misbehave) => {
    const { play, socket, closeReason } = await playing('aapanel-6.3/raw.no-cookie');
    await play();
    misbehave(socket.listener);
    expect(await closeReason()).toMatchObject({ reason: 'no-socket' });
  });

  test('joins a shell that shows no prompt, and leaves its command running', async () => {
    vi.useFakeTimers();
    const { play, seen, link, socket } = await playing('aapanel-6.3/reconnect.second');
    await play(3);
    vi.advanceTimersByTime(6000);
    await play(2);
    expect(seen).toMatchObject({ isJoined: true, output: expect.stringContaining('kept /tmp') });
    link.close();
    expect(socket.sent.slice(2)).toEqual(['41']);
  });

  test('joins characters that a chunk splits', async () => {
    const { play, seen } = await playing('aapanel-6.3/output.long-cjk');
    await play();
    expect(seen.output).toContain(`\r${'你'.repeat(400)}\x1b`);
  });
});
