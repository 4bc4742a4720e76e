import { describe, expect, test } from 'vitest';

import { fullEditionNames } from '../../../dev/panel/editions';
import { filesOf } from '../../../dev/panel/files/state';
import { nodeTransport } from '../../../dev/transport/nodeTransport';
import { clientFor } from '../../../test/support/panel';
import { standInForTest } from '../../../test/support/standInForTest';
import { openFile, openText } from './open';
import { saveFile } from './save';

const MB = 1024 * 1024;

describe.each(fullEditionNames)('on %s', (edition) => {
  async function open(path: string, content: string | Buffer) {
    const standIn = await standInForTest(edition);
    standIn.machine.disk.write(path, content);
    return openFile(clientFor(standIn), path);
  }

  test.each([
    ['text', 'a.log', 'x'.repeat(2 * MB)],
    ['large', 'b.log', 'x'.repeat(2 * MB + 1)],
    ['binary', 'a.dat', 'a\0b'],
    ['undecoded', 'a.png', 'text'],
    ['undecoded', 'a.txt', Buffer.from('café\n', 'latin1')],
  ])('gives "%s" for %s', async (kind, name, content) => {
    expect((await open(`/srv/${name}`, content)).kind).toBe(kind);
  });

  test.each([
    ['shell', '/srv/nginx notes.md', 'a\n'],
    ['config', '/www/server/nginx/conf/fastcgi_params', 'a\r\n'],
    ['name', '/srv/a|b.txt', 'a\r\n'],
  ])('is read-only for its %s: %s', async (readOnly, path, content) => {
    expect(await open(path, content)).toMatchObject({ file: { text: content, readOnly } });
  });

  test('a missing .htaccess opens empty, and is made only by Save', async () => {
    const standIn = await standInForTest(edition);
    const path = '/www/wwwroot/shop.example.test/uploads/.htaccess';
    const file = await openText(clientFor(standIn), path);
    expect(standIn.machine.disk.exists(path)).toBe(false);
    await saveFile(clientFor(standIn), file, 'Options -Indexes\n');
    expect(standIn.machine.disk.readText(path)).toBe('Options -Indexes\n');
  });
});

test.each([
  ['/srv/none.txt', 'does not exist'],
  ['/root', 'is a folder'],
  ['/srv/loop', 'too many'],
])('%s is an error, not a blank page', async (path, reason) => {
  const standIn = await standInForTest();
  standIn.machine.disk.link('/srv/loop', 'loop');
  await expect(openFile(clientFor(standIn), path)).rejects.toThrow(reason);
});

test.each([
  ['/srv/$(id).txt', 'shell'],
  ['/srv/twin.txt', 'linked'],
  ['/mnt/nfs/a.txt', 'noPlace'],
  ['/srv/notes (old).txt', null],
])('on BaoTa, %s is read-only only where it needs a copy: %s', async (path, readOnly) => {
  const standIn = await standInForTest('baota-11.7');
  const { machine } = standIn;
  filesOf(machine).hardLinked.add('/srv/twin.txt');
  filesOf(machine).unlistedMounts.push('/mnt/nfs');
  machine.disk.write(path, 'a\n');
  expect(await openFile(clientFor(standIn), path)).toMatchObject({ file: { readOnly: null } });
  expect(standIn.calls.map(({ action }) => action)).not.toContain('get_file_attribute');

  machine.disk.write(path, 'a\r\n');
  expect(await openFile(clientFor(standIn), path)).toMatchObject({ file: { readOnly } });
  expect(filesOf(machine).shellAccidents).toEqual([]);
});

test('a device is never read', async () => {
  const standIn = await standInForTest('baota-11.7');
  await expect(openFile(clientFor(standIn), '/dev/zero')).rejects.toThrow('device');
  expect(standIn.calls.map(({ action }) => action)).not.toContain('GetFileBody');
});

test('a large file is refused without waiting for its text', async () => {
  const standIn = await standInForTest();
  standIn.machine.disk.write('/srv/a.log', '', { claimedSize: 2.5 * MB });
  standIn.faults.on('GetFileBody', 'hang');
  expect(await openFile(clientFor(standIn), '/srv/a.log')).toMatchObject({
    kind: 'large',
    entry: { sizeBytes: 2.5 * MB },
  });
});

test('1.9 MB that arrives steadily, over longer than the timeout, opens with the server online', async () => {
  const standIn = await standInForTest();
  const text = Array.from({ length: 250_000 }, (_, line) => `${line}\n`)
    .join('')
    .padEnd(1.9 * MB);
  standIn.machine.disk.write('/srv/a.log', text);
  standIn.faults.on('GetFileBody', { trickleMs: 25_000 / 5 });
  const request = (sent) => nodeTransport.request({ ...sent, idleTimeoutMs: sent.idleTimeoutMs / 5 });
  const contacts: unknown[] = [];
  const panel = clientFor(standIn, {
    transport: { ...nodeTransport, request },
    onContact: (problem) => contacts.push(problem),
  });
  expect((await openText(panel, '/srv/a.log')).text).toHaveLength(text.length);
  expect(contacts.filter(Boolean)).toEqual([]);
});
