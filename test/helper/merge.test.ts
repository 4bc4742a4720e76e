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
  for (let at = 1; at <= 6; at += 1) {
    ends.push(await runKilled(server.panel, 'files.unpack', params, at).catch((error) => error.failure.code));
    expect(tree(), `killed at rename ${at}`).toEqual(before);
  }
  expect(ends).toEqual(['interrupted', ...Array(5).fill('rolledBack')]);
  await runKilled(server.panel, 'files.unpack', params, 7);
  expect(tree()).toEqual(release);
  await server.idle();
  expect(server.disk.walk('/root/.pilotlight').map(({ name }) => name)).toEqual(['journals']);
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

test('a folder is not moved onto a link to itself', async () => {
  const server = await realServer();
  const { move, tree } = filesIn(server, { 'shared/storage/a': 'a' });
  server.disk.link(`${SITE}/storage`, 'shared/storage');
  await expect(move('shared', ['storage'], '')).rejects.toThrow('into itself');
  expect(tree('shared')).toEqual({ 'storage/a': 'a' });
});
