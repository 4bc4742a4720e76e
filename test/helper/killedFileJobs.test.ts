import { lstatSync } from 'node:fs';
import { expect, test } from 'vitest';

import { filesIn, SITE } from '../support/fileActions';
import { realServer } from '../support/realServer';
import { zipOf } from '../support/zips';
import { runKilled } from './probe';

test('an unpack that is killed at any rename leaves the site as it was', async () => {
  const server = await realServer();
  const before = { 'index.php': '1', 'lib/a': '1' };
  const release = { 'index.php': '2', 'lib/a': '2', 'new/b': '2' };
  const { tree } = filesIn(server, { ...before, '/root/a.zip': zipOf(release) });
  const params = {
    archive: '/root/a.zip',
    folder: SITE,
    overwrite: true,
    password: '',
    encoding: null,
    dropWrapper: false,
    deleteArchive: null,
    ownerIfRoot: null,
    linkTargets: [],
  };

  const ends = [];
  for (let at = 1; at <= 4; at += 1) {
    ends.push(await runKilled(server.panel, 'files.unpack', params, at).catch((error) => error.failure.code));
    expect(tree(), `killed at rename ${at}`).toEqual(before);
  }
  expect(ends).toEqual(['interrupted', ...Array(3).fill('rolledBack')]);
  await runKilled(server.panel, 'files.unpack', params, 5);
  expect(tree()).toEqual(release);
  await server.idle();
  expect(server.disk.walk('/root/.pilotlight').map(({ name }) => name)).toEqual(['journals']);
});

test('a merge that was journalled without exchanges is still taken back', async () => {
  const server = await realServer();
  const [source, aside] = ['a', 'b'].map((key) => `/root/.pilotlight/.pilotlight-stage-old1-${key}`);
  const { setPermissions, tree } = filesIn(server, {
    done: 'new',
    other: '',
    [`${aside}/1`]: 'old',
    [`${aside}/2`]: 'old',
    [`${source}/between`]: 'new',
  });
  const { ino, mtimeNs } = lstatSync(server.path(`${SITE}/done`), { bigint: true });
  const entries = [
    ['done', `${ino}-${mtimeNs}`, '1'],
    ['between', '1-1', '2'],
  ];
  const data = { steps: [[...[source, SITE, aside].map(server.path), entries]], result: null };
  const journal = { job: 'files.unpack', data, locks: [], staging: [] };
  server.disk.write('/root/.pilotlight/journals/old1.json', JSON.stringify(journal));
  await setPermissions('other', { fileMode: '600' });
  await server.idle();
  expect(tree()).toEqual({ done: 'old', between: 'old', other: '' });
});

test('a move that is killed in its second merge says that the first was done', async () => {
  const server = await realServer();
  const { tree } = filesIn(server, { 'next/a/x': '2', 'next/b/x': '2', 'a/x': '1', 'b/x': '1' });
  const params = {
    way: 'move',
    from: `${SITE}/next`,
    to: SITE,
    items: ['a', 'b'].map((name) => ({ name, newName: name })),
    replace: [0, 1],
    skipMissing: false,
    linkTargets: [],
  };
  expect(await runKilled(server.panel, 'files.transfer', params, 6)).toMatchObject({
    done: 1,
    total: 2,
    gone: [0],
    stop: { code: 'interrupted' },
  });
  expect(tree()).toEqual({ 'next/b/x': '2', 'a/x': '2', 'b/x': '1' });
});

const NAMES = ['a', 'b', 'lib/c', 'lib/d'];
const app = Object.fromEntries(NAMES.map((name) => [`app/${name}`, name]));

test('a permanent delete that is killed leaves a folder whole or gone, and nothing behind', async () => {
  const server = await realServer();
  const { tree } = filesIn(server, app);
  const params = { folder: SITE, items: [{ name: 'app', isDir: true }], toBin: false };
  const killedAt = (call: string, at: number) =>
    runKilled(server.panel, 'files.delete', params, at, 'SIGKILL', call);

  await expect(killedAt('rename', 1)).rejects.toThrow('Each item is whole');
  expect(tree()).toEqual(app);
  await expect(killedAt('unlink', 5)).rejects.toThrow('Each item is whole');
  expect(server.disk.list(SITE)).toEqual([]);
  await server.idle();
  expect(server.disk.list('/root/.pilotlight')).toEqual([]);
});

test('new permissions that a reboot cuts short are taken back, except where they were changed since', async () => {
  const server = await realServer();
  const { setPermissions } = filesIn(server, { ...app, other: '' });
  const modes = () => NAMES.map((name) => server.disk.stat(`${SITE}/app/${name}`).mode.toString(8));
  server.disk.stat(`${SITE}/app/a`).mode = 0o600;
  const params = { path: `${SITE}/app`, fileMode: '666', isRecursive: true };
  const killedBy = (signal: string) =>
    runKilled(server.panel, 'files.set_permissions', params, 5, signal, 'chmod');

  await expect(killedBy('SIGKILL')).rejects.toThrow('Everything was put back');
  expect(modes()).toEqual(['600', '644', '644', '644']);

  const stopped = killedBy('SIGSTOP').catch(() => undefined);
  await expect.poll(modes, { timeout: 10_000 }).toEqual(['666', '666', '666', '644']);
  server.disk.stat(`${SITE}/app/b`).mode = 0o400;
  await server.reboot();
  await stopped;
  await setPermissions('other', { fileMode: '600' });
  expect(modes()).toEqual(['600', '400', '644', '644']);
});
