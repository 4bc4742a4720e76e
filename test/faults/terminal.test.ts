import { onlineManager } from '@tanstack/react-query';
import { stripVTControlCharacters } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';

import { testCertificate } from '../../dev/certificates';
import type { EditionName } from '../../dev/panel/editions';
import { DEMO_SSH_PASSWORD, sshdOf } from '../../dev/panel/terminal/sshd';
import { createTerminal } from '../../src/state/terminal/terminal';
import { clientFor } from '../support/panel';
import { runtimeForTest } from '../support/runtimeForTest';
import { standInForTest } from '../support/standInForTest';
import { eventually, sshLogin, watchedTerminal } from '../support/terminal';

const root = sshLogin('root', { password: DEMO_SSH_PASSWORD });

/** The terminal with, for a page, only the last line of its output. */
async function terminalOf(runtime) {
  let output = '';
  const terminal = createTerminal(runtime, 'server-1', (message) => {
    if (message.type !== 'write') return;
    output += message.text;
    const line = stripVTControlCharacters(output)
      .split(/[\r\n]/)
      .at(-1)!;
    const screen = { ...terminal.session.state.getState().screen, line };
    queueMicrotask(() => terminal.session.onPageMessage({ type: 'written', screen }));
  });
  onTestFinished(() => terminal.session.close('closed'));
  await terminal.access.loaded;
  return {
    ...terminal,
    endsWith: (text: string) =>
      eventually(() => expect(terminal.session.state.getState().screen.line).toContain(text)),
    shows: (text: string) => eventually(() => expect(output).toContain(text)),
  };
}

async function setUp(edition: EditionName) {
  const standIn = await standInForTest(edition);
  const runtime = await runtimeForTest([standIn]);
  return { standIn, runtime, shells: sshdOf(standIn.machine).shells, ...(await terminalOf(runtime)) };
}

async function atPrompt(edition: EditionName = 'baota-11.7') {
  const terminal = await setUp(edition);
  await terminal.access.logIn(root, false);
  await terminal.endsWith(':~# ');
  return terminal;
}

test.each(['aapanel-8.10', 'aapanel-6.3'] as const)('the link of %s holds to the pin', async (edition) => {
  const standIn = await standInForTest(edition, { certificate: 'self-signed' });
  const pinnedTo = (name) => clientFor(standIn, { pin: testCertificate(name).fingerprint });
  expect((await watchedTerminal(pinnedTo('replacement'), root).closeReason()).message).toContain(
    'certificate',
  );
  expect(standIn.calls).toEqual([]);
  await watchedTerminal(pinnedTo('self-signed'), root).shows('# ');
});

describe('logging in', () => {
  test('aaPanel hears nothing before the user agrees, which is asked once', async () => {
    const { access, standIn, runtime, endsWith } = await setUp('aapanel-8.10');
    access.connect();
    expect(access.state.getState().needsConsent).toBe(true);
    expect(standIn.calls).toEqual([]);
    access.consent();
    await endsWith('# ');

    const later = await terminalOf(runtime);
    later.access.connect();
    later.access.connect();
    await later.endsWith('# ');
    expect(standIn.calls).toHaveLength(2);
  });

  test('a login is kept only if it worked and the user wants it, and only in the key store', async () => {
    const { access, runtime } = await setUp('aapanel-6.8');
    const { keyStore, textStore } = runtime.services;
    const isKept = () => keyStore.items.has('ssh-login.server-1');
    await access.logIn(sshLogin('root', { password: 'wrong' }), true);
    expect(isKept()).toBe(false);
    await access.logIn(root, false);
    expect(isKept()).toBe(false);
    await access.logIn(root, true);
    expect((await terminalOf(runtime)).access.state.getState().login).toEqual(root);
    expect([...textStore.items.values()].join()).not.toContain(DEMO_SSH_PASSWORD);
    await access.forget();
    expect(isKept()).toBe(false);
  });

  test('after a wrong password, the API key opens its shell again, and Reconnect keeps to it', async () => {
    const { access, session, endsWith, shells } = await setUp('baota-11.7');
    await access.logIn(sshLogin('deploy', { password: DEMO_SSH_PASSWORD }), true);
    await access.logIn(sshLogin('deploy', { password: 'wrong' }), true);
    access.openWithApiKey();
    await endsWith('root@');
    session.close('background');
    access.connect();
    await eventually(() => expect(shells.map(({ user }) => user)).toEqual(['deploy', 'root', 'root']));
  });

  test('6.3 keeps no login that joined an open shell, even one that prints', async () => {
    const { session, runtime, shells } = await atPrompt('aapanel-6.3');
    session.type('ping 127.0.0.1\r');
    const second = await terminalOf(runtime);
    await second.access.logIn(sshLogin('deploy', { password: 'wrong' }), true);
    await second.shows('icmp_seq');
    expect(second.session.state.getState().isJoined).toBe(true);
    expect(second.access.state.getState().login).toBeNull();
    expect(runtime.services.keyStore.items.has('ssh-login.server-1')).toBe(false);
    expect(shells).toMatchObject([{ user: 'root' }]);
  }, 20_000);

  test('leaving before the link is up opens no shell', async () => {
    const { access, session, shells } = await setUp('aapanel-6.3');
    const abandoned = access.logIn(sshLogin('deploy', { password: DEMO_SSH_PASSWORD }), true);
    session.close('closed');
    expect(await abandoned).toMatchObject({ reason: 'closed' });
    await access.logIn(root, false);
    expect(shells).toMatchObject([{ user: 'root' }]);
  });
});

test('a line typed offline or after a drop stays in the field, and is never sent by itself', async () => {
  const { typing, session, access, standIn, shells } = await atPrompt();
  typing.change('reboot');
  onlineManager.setOnline(false);
  await typing.submit();
  onlineManager.setOnline(true);
  standIn.dropConnections();
  await eventually(() => expect(session.state.getState().phase).toBe('disconnected'));
  await typing.submit();

  access.connect();
  await eventually(() => expect(session.type('x')).toBe(true));
  await eventually(() => expect(shells.map(({ typed }) => typed)).toEqual(['', 'x']));
  expect(typing.state.getState().text).toBe('reboot');
});

test('a command goes into the history, and into no plain record', async () => {
  const { typing, runtime } = await atPrompt();
  typing.change('mysql -pSECRET');
  await typing.submit();
  expect((await runtime.commands.load('server-1')).history).toMatchObject([{ command: 'mysql -pSECRET' }]);
  expect([...runtime.services.textStore.items.values()].join()).not.toContain('SECRET');
});

test('closing on aaPanel 6.3 interrupts a command, and types nothing into it', async () => {
  const { session, shows, shells } = await atPrompt('aapanel-6.3');
  session.type('top\r');
  await shows('COMMAND');
  session.close('background');
  await eventually(() => expect(shells[0].typed).toBe('top\r\x03'));
});

describe('Open terminal here', () => {
  test.each(['/www/a b', "/www/it's; reboot $(id) `id` !", '/www/网站 “新”'])('enters %s', async (folder) => {
    const { session, access, standIn, shells } = await setUp('baota-11.7');
    standIn.machine.disk.makeFolder(folder);
    session.wantFolder(folder);
    access.connect();
    await eventually(() => expect(shells[0].folder).toBe(folder));
  });

  test('goes at once from the prompt of a shell in use', async () => {
    const { session, endsWith } = await atPrompt();
    session.type('cd /\r');
    await endsWith(':/# ');
    session.wantFolder('/www');
    await endsWith(':/www# ');
  });

  test('"Send cd" never completes a half-typed command', async () => {
    const { session, endsWith } = await atPrompt();
    session.type('rm -rf ');
    await endsWith('rm -rf ');
    session.wantFolder('/www');
    session.enterFolder();
    await endsWith(':/www# ');
  });

  test.each([
    ['ping 127.0.0.1\r', 'icmp_seq'],
    ['sudo ls\r', 'password for'],
    ['rm -rf ', 'rm -rf '],
  ])('types nothing after %j, even once the prompt is back', async (keys, shown) => {
    const { session, shows, endsWith, shells } = await atPrompt();
    session.type(keys);
    session.wantFolder('/www');
    await shows(shown);
    session.wantFolder('/www');
    session.type('\x03');
    await shows('^C');
    await endsWith(':~# ');
    expect(shells[0].typed).toBe(`${keys}\x03`);

    session.enterFolder();
    await endsWith(':/www# ');
  });
});
