import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { fullEditionNames } from '../../../dev/panel/editions';
import { nodeTransport } from '../../../dev/transport/nodeTransport';
import { clientFor } from '../../../test/support/panel';
import { standInForTest } from '../../../test/support/standInForTest';
import { statPath } from '../files/listing';
import { openFile, openText } from './open';

const MB = 1024 * 1024;

describe.each(fullEditionNames)('on %s', (edition) => {
  test('each file opens as what it is, and plain UTF-8 without the helper', async () => {
    const standIn = await standInForTest(edition);
    const panel = clientFor(standIn);
    function open(name: string, content: string | Buffer) {
      standIn.machine.disk.write(`/srv/${name}`, content);
      return openFile(panel, `/srv/${name}`);
    }

    expect(await open('nginx notes (1).txt', '\ufeffé\r\n')).toMatchObject({
      file: { text: '\ufeffé\r\n', isLocked: false },
    });
    expect((await open('a.log', 'x'.repeat(2 * MB))).kind).toBe('text');
    expect((await open('b.log', 'x'.repeat(2 * MB + 1))).kind).toBe('large');
    expect((await open('a.dat', 'a\0b')).kind).toBe('binary');
    expect(standIn.calls.map(({ action }) => action)).not.toContain('sock_shell');

    expect(await open('notes.db', 'text')).toMatchObject({ file: { text: 'text' } });
    expect(await open('a.txt', iconv.encode('\ufeff中', 'utf-16be'))).toMatchObject({
      file: { encoding: 'UTF-16 BE' },
    });
    const { choices } = await open('b.txt', iconv.encode('Müller', 'win1252'));
    expect(choices).toContainEqual({ encoding: 'Windows-1252', sample: 'Müller' });
  });

  test('a listed file opens with one call, unless it has changed since', async () => {
    const standIn = await standInForTest(edition);
    const [panel, { disk }] = [clientFor(standIn), standIn.machine];
    disk.write('/srv/a.txt', 'old', { mtime: 100 });
    const listed = await statPath(panel, '/srv/a.txt');
    const callsBefore = standIn.calls.length;
    expect(await openText(panel, listed.path, { listed })).toMatchObject({ text: 'old', mtime: 100 });
    expect(standIn.calls.slice(callsBefore).map(({ action }) => action)).toEqual(['GetFileBody']);

    disk.write(listed.path, 'x'.repeat(2 * MB + 1));
    expect((await openFile(panel, listed.path, { listed })).kind).toBe('large');
  });
});

test('a panel that is too old for the helper still reads', async () => {
  const standIn = await standInForTest('aapanel-6.3');
  standIn.machine.disk.write('/srv/a.txt', 'text');
  standIn.machine.disk.link('/srv/b.txt', 'a.txt');
  expect((await openText(clientFor(standIn), '/srv/b.txt')).text).toBe('text');
  await expect(openFile(clientFor(standIn), '/srv/c.txt')).rejects.toThrow('does not exist');
});

test.each([
  ['/srv/none.txt', 'does not exist'],
  ['/srv/rewrite.txt', 'does not exist'],
  ['/root', 'not an ordinary file'],
  ['/srv/loop', 'part of a loop'],
])('%s is an error, not a blank page', async (path, reason) => {
  const standIn = await standInForTest();
  standIn.machine.disk.link('/srv/loop', 'loop');
  await expect(openFile(clientFor(standIn), path)).rejects.toThrow(reason);
});

test('the panel is never asked to read a device', async () => {
  const standIn = await standInForTest('baota-11.7');
  await expect(openFile(clientFor(standIn), '/dev/zero')).rejects.toMatchObject({ code: 'failed' });
  expect(standIn.calls.map(({ action }) => action)).not.toContain('GetFileBody');
});

test('a large file is refused without waiting for its text', async () => {
  const standIn = await standInForTest();
  standIn.machine.disk.write('/srv/a.log', '', { claimedSize: 2.5 * MB });
  standIn.faults.on('GetFileBody', 'hang');
  expect(await openFile(clientFor(standIn), '/srv/a.log')).toMatchObject({
    kind: 'large',
    file: { sizeBytes: 2.5 * MB },
  });
});

test('exactly 2 MB that arrives steadily, over longer than the timeout, opens with the server online', async () => {
  const standIn = await standInForTest();
  const text = Array.from({ length: 250_000 }, (_, line) => `${line}\n`)
    .join('')
    .padEnd(2 * MB);
  standIn.machine.disk.write('/srv/a.log', text);
  standIn.faults.on('GetFileBody', { trickleMs: 25_000 / 10 });
  const request = (sent) => nodeTransport.request({ ...sent, idleTimeoutMs: sent.idleTimeoutMs / 10 });
  const contacts: unknown[] = [];
  const panel = clientFor(standIn, {
    transport: { ...nodeTransport, request },
    onContact: (problem) => contacts.push(problem),
  });
  expect((await openText(panel, '/srv/a.log')).text).toHaveLength(text.length);
  expect(contacts.filter(Boolean)).toEqual([]);
});
