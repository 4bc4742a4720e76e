import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { expect, test } from 'vitest';

import { openText } from '../../src/panel/editor/open';
import { saveFile } from '../../src/panel/editor/save';
import { filesIn } from '../support/fileActions';
import { realServer } from '../support/realServer';
import { realSiteOn, ROOT } from '../support/siteServer';
import { mountXfsDisk } from '../support/smallDisk';
import { zipOf } from '../support/zips';

async function serverWithQuota() {
  const server = await realServer();
  mountXfsDisk(server, '/www/wwwroot');
  mkdirSync(server.path(ROOT));
  execFileSync('chattr', ['-p', '7', '+P', server.path(ROOT)]);
  const projectOf = (name: string) =>
    parseInt(`${execFileSync('lsattr', ['-pd', server.path(`${ROOT}/${name}`)])}`);
  return { server, projectOf };
}

test('a site with a quota takes saves, uploads, copies and archives', async () => {
  const { server, projectOf } = await serverWithQuota();
  const { job, upload, copy, unpack, tree } = filesIn(server, { a: 'old', 'd.zip': zipOf({ d: 'd' }) }, ROOT);
  const file = await openText(server.panel, `${ROOT}/a`);
  await saveFile(server.panel, file, { ...file, text: 'new' }, job);
  await upload('b', 'b');
  server.disk.write('/www/wwwroot/c', 'c');
  await copy('/www/wwwroot', ['c'], '');
  await unpack('d.zip', '');
  expect(tree()).toMatchObject({ a: 'new', b: 'b', c: 'c', d: 'd' });
  expect(['a', 'b', 'c', 'd'].map(projectOf)).toEqual([7, 7, 7, 7]);
});

test('a folder from outside the quota merges into the site', async () => {
  const { server, projectOf } = await serverWithQuota();
  const { move, tree } = filesIn(server, { 'lib/a': 'old', '/www/wwwroot/next/lib/a': 'new' }, ROOT);
  await move('/www/wwwroot/next', ['lib'], '');
  expect([tree(), tree('/www/wwwroot/next'), projectOf('lib/a')]).toEqual([{ 'lib/a': 'new' }, {}, 7]);
});

test('a restored site keeps its quota', async () => {
  const { server, projectOf } = await serverWithQuota();
  const site = realSiteOn(server);
  site.shell('echo old > $ROOT/index.php');
  await site.restore((await site.backUp()).details[0].text);
  expect(['.', 'index.php'].map(projectOf)).toEqual([7, 7]);
});
