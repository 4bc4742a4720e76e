import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import { expect, test } from 'vitest';

import { PYTHON } from '../../dev/panel/helper/command';
import { entryCreation } from '../../src/state/files/changes';
import { deletion } from '../../src/state/files/deletions';
import { binEmptying } from '../../src/state/files/recycleBin';
import { entryRenaming } from '../../src/state/files/transfers';
import { runKilled } from '../helper/probe';
import { filesIn, SITE, textsOf } from '../support/fileActions';
import { userIds } from '../support/realFolder';
import { python, realServer } from '../support/realServer';
import { runtimeForTest } from '../support/runtimeForTest';
import { mountSmallDisk } from '../support/smallDisk';
import { zipOf } from '../support/zips';

const SMALL = '/mnt/small';
const KB = 1024;
const noise = (bytes: number) => randomBytes(bytes).toString('base64').slice(0, bytes);

async function withSmallDisk(contents, limits = {}) {
  const server = await realServer();
  const small = mountSmallDisk(server, SMALL, limits);
  return { server, small, ...filesIn(server, contents) };
}

async function withLocks(contents, ...locked: string[]) {
  const server = await realServer();
  const actions = filesIn(server, contents);
  const real = (name: string) => server.path(`${SITE}/${name}`);
  if (locked.length > 0) execFileSync('chattr', ['+i', ...locked.map(real)]);
  const isLocked = (name: string) => /^\S*i/.test(String(execFileSync('lsattr', ['-d', real(name)])));
  return { server, real, isLocked, ...actions };
}

test('what does not fit on a disk changes nothing there, and leaves nothing behind', async () => {
  const large = noise(1000 * KB);
  const contents = {
    a: large,
    'a.zip': zipOf({ new: '', a: large }),
    [`${SMALL}/a`]: 'original',
    [`${SMALL}/b`]: noise(600 * KB),
  };
  const { server, small, copy, move, pack, unpack, upload, tree } = await withSmallDisk(contents);
  await pack(['a'], 'a.tar.gz', 'tar.gz');
  small.fill(300 * KB);
  const before = [tree(), tree(SMALL)];

  for (const attempt of [
    () => copy('', ['a'], SMALL),
    () => move('', ['a'], SMALL),
    () => upload('a', large, SMALL),
    () => unpack('a.zip', SMALL, { overwrite: true }),
    () => unpack('a.tar.gz', SMALL, { overwrite: true }),
    () => pack(['b'], `${SMALL}/b.zip`),
    () => pack(['b'], `${SMALL}/b.tar.gz`, 'tar.gz'),
  ]) {
    await expect(attempt(), String(attempt)).rejects.toThrow('The disk is full');
    expect(fs.readdirSync(server.path(SMALL)).sort()).toEqual(['a', 'b', 'filler']);
  }
  expect([tree(), tree(SMALL)]).toEqual(before);
});

test('a disk without inodes takes no part of a folder', async () => {
  const contents = Object.fromEntries(Array.from({ length: 30 }, (_, number) => [`many/${number}`, '']));
  const { server, move, tree } = await withSmallDisk(contents, { inodes: 20 });
  await expect(move('', ['many'], SMALL)).rejects.toThrow('no free inodes');
  expect([tree(), fs.readdirSync(server.path(SMALL))]).toEqual([contents, []]);
});

test('a full disk can still be cleared, and its files renamed', async () => {
  const { small, remove, run, restore, tree } = await withSmallDisk({
    [`${SMALL}/a`]: 'a',
    [`${SMALL}/logs/b`]: 'b',
  });
  small.fill();
  await run(entryRenaming(`${SMALL}/a`, 'c'));
  await remove([`${SMALL}/logs`], false);
  await restore((await remove([`${SMALL}/c`])).binned);
  expect(Object.keys(tree(SMALL)).sort()).toEqual(['c', 'filler']);
});

test('with no room even for a journal, a killed delete is finished and new permissions are taken back', async () => {
  const server = await realServer();
  const small = mountSmallDisk(server, '/root', { inodes: 8 });
  const names = ['a', 'b', 'c', 'd', 'e'].map((name) => `/root/app/${name}`);
  filesIn(server, Object.fromEntries(names.map((name) => [name, ''])));
  small.fill();
  server.disk.stat(names[0]).mode = 0o4755;
  const killed = (job: string, params: object, call: string) =>
    runKilled(server.panel, job, params, 4, 'SIGKILL', call);

  const permissions = { path: '/root/app', owner: String(userIds.www), isRecursive: true };
  await expect(killed('files.set_permissions', permissions, 'chown')).rejects.toThrow('was put back');
  expect(server.disk.stat(names[0])).toMatchObject({ owner: 'root', mode: 0o4755 });

  const deleting = { folder: '/root', items: [{ name: 'app', isDir: true }], toBin: false };
  await expect(killed('files.delete', deleting, 'unlink')).rejects.toThrow('Each item is whole');
  expect(fs.readdirSync(server.path('/root'))).toEqual(['filler']);
});

test('a move to another disk keeps owners, modes, times and links, and says how far it got', async () => {
  const { server, move, tree } = await withSmallDisk({
    'app/.env': 'key',
    large: noise(2000 * KB),
    last: '',
  });
  const attributes = { owner: 'www', group: 'mysql', mode: 0o640, mtime: 1_700_000_000 };
  Object.assign(server.disk.stat(`${SITE}/app/.env`), attributes);
  server.disk.link(`${SITE}/app/link`, '../last');
  fs.linkSync(server.path(`${SITE}/app/.env`), server.path(`${SITE}/app/twin`));

  const result = await move('', ['app', 'large', 'last'], SMALL);
  expect(result).toMatchObject({ progress: { done: 1, total: 3 }, reversal: { items: [{ name: 'app' }] } });
  expect(textsOf(result)[0]).toMatch('The disk is full');
  expect(tree(SMALL)).toEqual({ 'app/.env': 'key', 'app/twin': 'key', 'app/link': '-> ../last' });
  expect(server.disk.stat(`${SMALL}/app/.env`)).toMatchObject(attributes);
  expect(fs.statSync(server.path(`${SMALL}/app/twin`)).nlink).toBe(2);
  expect(Object.keys(tree()).sort()).toEqual(['large', 'last']);
});

test('a merge reaches into a mounted disk, or changes nothing if that is full', async () => {
  const server = await realServer();
  const small = mountSmallDisk(server, `${SITE}/app/uploads`);
  const { unpack, move, tree } = filesIn(server, {
    '/root/a.zip': zipOf({ 'index.php': '2', 'uploads/a': '2', 'uploads/new/b': '2' }),
    '/root/app/index.php': '3',
    '/root/app/uploads/a': '3',
    '/root/app/uploads/.user.ini': 'theirs',
    'app/uploads/.user.ini': 'own',
    'app/uploads/a': '1',
  });
  await unpack('/root/a.zip', 'app', { overwrite: true });
  const unpacked = { 'index.php': '2', 'uploads/.user.ini': 'own', 'uploads/a': '2', 'uploads/new/b': '2' };
  expect(tree('app')).toEqual(unpacked);

  small.fill();
  await expect(move('/root', ['app'], '')).rejects.toThrow('The disk is full');
  server.disk.remove(`${SITE}/app/uploads/filler`);
  expect(tree('app')).toEqual(unpacked);

  await move('/root', ['app'], '');
  expect(tree('app')).toEqual({ ...unpacked, 'index.php': '3', 'uploads/a': '3' });
  expect(tree('/root/app')).toEqual({ 'uploads/.user.ini': 'theirs' });
});

test('what does not fit in the bin stays, until the user takes the offer to delete it permanently', async () => {
  const { server, tree } = await withSmallDisk({ [`${SMALL}/logo@2x.png`]: 'picture' });
  mountSmallDisk(server, '/.Recycle_bin').fill();
  const app = await runtimeForTest([server.standIn]);
  await app.changes.start('server-1', deletion([{ path: `${SMALL}/logo@2x.png`, isDir: false }], true));
  const [toast] = app.toasts.queue.getState();
  expect(toast).toMatchObject({
    text: expect.stringMatching('The disk is full'),
    action: { label: 'Delete permanently' },
  });
  expect(tree(SMALL)).toEqual({ 'logo@2x.png': 'picture' });

  toast.action.onPress();
  await expect.poll(() => app.activity()[0].outcome, { timeout: 10_000 }).toBe('done');
  expect([tree(SMALL), Object.keys(tree('/.Recycle_bin'))]).toEqual([{}, ['filler']]);
});

test('when Undo over a newer file fails, the newer file stays', async () => {
  const { server, small, remove, restore, binned } = await withSmallDisk({ [`${SMALL}/a`]: noise(600 * KB) });
  const deleted = await remove([`${SMALL}/a`]);
  server.disk.write(`${SMALL}/a`, 'newer');
  small.fill(100 * KB);
  await expect(restore(deleted.binned)).rejects.toThrow('The disk is full');
  expect(server.disk.readText(`${SMALL}/a`)).toBe('newer');
  expect(await binned()).toMatchObject([{ sizeBytes: 600 * KB }]);
});

test('the panel’s lock on .user.ini stops nothing, and stays on', async () => {
  const contents = { '.user.ini': 'own', 'a.zip': zipOf({ '.user.ini': 'theirs', 'index.php': 'new' }) };
  const { unpack, upload, remove, restore, setPermissions, tree, isLocked } = await withLocks(
    contents,
    '.user.ini',
  );
  await unpack('a.zip', '', { overwrite: true, deleteArchive: 'permanently' });
  await setPermissions('', { fileMode: '640', isRecursive: true });
  await restore((await remove(['.user.ini'])).binned);
  expect([tree(), isLocked('.user.ini')]).toEqual([{ '.user.ini': 'own', 'index.php': 'new' }, true]);

  await upload('.user.ini', 'uploaded');
  expect([tree()['.user.ini'], isLocked('.user.ini')]).toEqual(['uploaded', true]);
});

test('a file that an administrator locked makes a merge, a delete or new permissions change nothing', async () => {
  const names = ['a', 'b', 'lib/c', 'lib/locked', 'lib/x', 'y', 'z'].map((name) => `app/${name}`);
  const release = zipOf(Object.fromEntries([...names, 'app/new'].map((name) => [name, 'new'])));
  const old = Object.fromEntries(names.map((name) => [name, 'old']));
  const { server, real, run, unpack, remove, setPermissions, tree } = await withLocks(
    { ...old, '/root/a.zip': release },
    'app/lib/locked',
  );

  await expect(unpack('/root/a.zip', '', { overwrite: true })).rejects.toThrow(`${SITE}/app/lib/locked`);
  await expect(remove(['app'], false)).rejects.toThrow(`${SITE}/app/lib/locked is locked`);
  await expect(setPermissions('app', { fileMode: '600', isRecursive: true })).rejects.toThrow(
    `${SITE}/app/lib/locked`,
  );
  expect([tree(), server.disk.stat(`${SITE}/app/a`).mode]).toEqual([old, 0o644]);

  execFileSync('chattr', ['-i', '+a', real('app/lib/locked'), real('app/lib')]);
  await expect(remove(['app'], false)).rejects.toThrow(`${SITE}/app/lib is locked`);
  await remove(['app']);
  await run(binEmptying());
  expect([tree('/.Recycle_bin'), tree('/root/.pilotlight')]).toEqual([{}, {}]);
});

test('new entries go to their folder’s owner, and a new owner leaves modes alone', async () => {
  const { server, run, upload, unpack, setPermissions } = await withLocks({
    '.env': '',
    'a.zip': zipOf({ 'lib/a': '' }),
  });
  const stat = (name: string) => server.disk.stat(`${SITE}/${name}`);
  Object.assign(stat(''), { owner: 'www', group: 'www' });
  stat('.env').mode = 0o600;
  await run(entryCreation(SITE, 'made', true));
  await upload('sent', '');
  await unpack('a.zip', 'out');
  for (const name of ['made', 'sent', 'out', 'out/lib', 'out/lib/a'])
    expect(stat(name), name).toMatchObject({ owner: 'www', group: 'www' });

  await setPermissions('', {
    owner: String(userIds.www),
    fileMode: '644',
    isRecursive: true,
    keepPrivate: true,
  });
  expect([stat('.env').owner, stat('a.zip').owner]).toEqual(['root', 'www']);
  await setPermissions('', { owner: String(userIds.mysql), isRecursive: true });
  expect(stat('.env')).toMatchObject({ owner: 'mysql', group: 'root', mode: 0o600 });
});

test('a site’s links lead no job to another user’s files', async () => {
  const { server, real, upload, unpack, remove, restore, setPermissions, tree } = await withLocks({
    '/root/keys/a': 'secret',
    '/root/a.zip': zipOf({ 'uploads/a': 'new' }),
    'uploads/b': 'b',
  });
  const { binned } = await remove(['uploads/b']);
  server.disk.remove(`${SITE}/uploads`);
  server.disk.link(`${SITE}/uploads`, '/root/keys');
  server.disk.lstat(`${SITE}/uploads`).owner = 'www';
  server.disk.link(`${SITE}/key`, '../../../root/keys/a');
  server.disk.lstat(`${SITE}/key`).owner = 'www';
  fs.linkSync(server.path('/root/keys/a'), real('twin'));

  for (const attempt of [
    () => restore(binned),
    () => upload('c', '', 'uploads'),
    () => upload('key', 'new'),
    () => unpack('/root/a.zip', '', { overwrite: true }),
    () => remove(['uploads/a']),
  ])
    await expect(attempt()).rejects.toThrow('link was not followed');
  const result = await setPermissions('', { owner: String(userIds.www), fileMode: '666', isRecursive: true });
  expect(textsOf(result)[0]).toMatch('twin');
  expect(tree('/root/keys')).toEqual({ a: 'secret' });
  expect(server.disk.stat('/root/keys/a')).toMatchObject({ owner: 'root', mode: 0o644 });
});

test('a Python without lzma unpacks a tar.xz through xz', async () => {
  const server = await realServer();
  const { disk } = server;
  const { unpack, tree } = filesIn(server, { 'a/b': 'b' });
  execFileSync('tar', ['-cJf', 'a.tar.xz', 'a'], { cwd: server.path(SITE) });
  disk.write(`${SITE}/cut.tar.xz`, disk.read(`${SITE}/a.tar.xz`).subarray(0, -4));
  const start = `import runpy, sys; sys.modules['_lzma'] = None; del sys.argv[:5]; runpy.run_path(sys.argv[0])`;
  fs.unlinkSync(server.path(PYTHON));
  fs.writeFileSync(
    server.path(PYTHON),
    `#!/bin/sh\n[ -f "$5" ] || exit 2\nexec ${python} -X utf8 -c "${start}" "$@"`,
    { mode: 0o755, flag: 'wx' },
  );
  await expect(unpack('cut.tar.xz', 'out')).rejects.toThrow('damaged');
  await unpack('a.tar.xz', 'out');
  expect(tree('out')).toEqual({ 'a/b': 'b' });
});
