import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { fullEditionNames } from '../../../dev/panel/editions';
import { filesOf } from '../../../dev/panel/files/state';
import { clientFor } from '../../../test/support/panel';
import { standInForTest } from '../../../test/support/standInForTest';
import { openText } from './open';
import { Conflict, saveFile } from './save';

const SITE = '/www/wwwroot/shop.example.test';
const CONFIG = '/www/server/panel/vhost/nginx/new.example.test.conf';
const attributes = { mode: 0o640, owner: 'deploy', group: 'www' };
const gbk = (text: string) => iconv.encode(text, 'gbk');

async function serverWith(path: string, content: string | Buffer, edition?, options?) {
  const standIn = await standInForTest(edition, options);
  const { disk } = standIn.machine;
  disk.write(path, content, { ...attributes, mtime: 1000 });
  const panel = clientFor(standIn);
  const file = await openText(panel, path);
  const sent = (action: string) => standIn.calls.filter((call) => call.action === action);
  const copiesLeft = () => disk.list('/root').filter(({ name }) => name.endsWith('.keep'));
  return {
    standIn,
    disk,
    panel,
    file,
    sent,
    copiesLeft,
    append: (more: string) => saveFile(panel, file, file.text + more),
  };
}

describe.each(fullEditionNames)('on %s', (edition) => {
  test.each([
    ['an LF script', 'run.sh', '#!/bin/sh\necho 1'],
    ['a CRLF .php', 'a.php', '<?php\r\necho 1;\r\n'],
    ['mixed line ends', 'my notes.txt', 'a\r\nb\nc\rd'],
    ['a CRLF file with no extension', '.htaccess', 'require valid-user\r\n'],
    ['a BOM', 'a.css', '\ufeffa {}\r\n'],
    ['GBK', 'a.ini', gbk('中文\r\n')],
    ['Latin-1 that passes for GBK', 'a.txt', Buffer.from('Müller\n', 'latin1')],
    ['an empty file', 'a.txt', ''],
  ])('%s keeps its bytes, mode and owner', async (_title, name, content) => {
    const { disk, append, copiesLeft } = await serverWith(`${SITE}/${name}`, content, edition);
    expect(await append('x')).toMatchObject({ verified: true });
    const bytes = Buffer.concat([Buffer.from(content), Buffer.from('x')]);
    expect(disk.stat(`${SITE}/${name}`)).toMatchObject({ bytes, ...attributes });
    expect(copiesLeft()).toEqual([]);
  });

  test('a GBK file gains a letter and stays GBK; an emoji is named, and the file untouched', async () => {
    const { disk, panel, append, copiesLeft } = await serverWith(`${SITE}/a.txt`, gbk('中文\n'), edition);
    const { file } = await append('字');
    await expect(saveFile(panel, file, `${file.text}😀`)).rejects.toThrow('GBK, cannot hold 😀 (line 2)');
    expect(disk.read(file.path)).toEqual(gbk('中文\n字'));
    expect(copiesLeft()).toEqual([]);
  });

  test('a text is cut, saved, edited and saved again with no false conflict', async () => {
    const { disk, panel, file } = await serverWith(`${SITE}/a.json`, '{"a":[1,2,3]}', edition);
    const cut = await saveFile(panel, file, '{}');
    expect(disk.readText(file.path)).toBe('{}');
    await saveFile(panel, cut.file, '{"b":1}');
    expect(disk.readText(file.path)).toBe('{"b":1}');
  });

  test('a refused config gives the error as plain text, and can be mended and saved', async () => {
    const { disk, append } = await serverWith(CONFIG, 'listen 80;\n', edition);
    await expect(append('nosuch on;')).rejects.toThrow('line 2.\nunknown directive "nosuch"');
    await append('gzip on;');
    expect(disk.readText(CONFIG)).toBe('listen 80;\ngzip on;');
  });

  test('a link is saved at its target, also from inside a linked folder', async () => {
    const { disk, panel } = await serverWith('/srv/shared/app.php', 'a\r\n', edition);
    disk.write('/shared/app.php', 'another file');
    disk.link('/srv/releases/18/app.php', '../../shared/app.php');
    disk.link('/srv/current', 'releases/18');
    await saveFile(panel, await openText(panel, '/srv/current/app.php'), 'b\r\n');
    expect(disk.readText('/srv/shared/app.php')).toBe('b\r\n');
    expect(disk.lstat('/srv/current/app.php')!.kind).toBe('link');
  });

  test('an odd name reaches exactly its file or is refused, and never a shell', async () => {
    const { standIn, disk, panel } = await serverWith(`${SITE}/a`, '', edition);
    const unit = fc.constantFrom(
      'a',
      ' ',
      ';',
      "'",
      '&amp;',
      '&',
      '->',
      '\\',
      '%20',
      '$(a)',
      '中',
      'nginx',
      '.txt',
    );
    const names = fc.uniqueArray(fc.string({ unit, minLength: 1, maxLength: 3 }), {
      minLength: 2,
      maxLength: 6,
    });
    let savedCount = 0;
    await fc.assert(
      fc.asyncProperty(names, fc.constantFrom('\n', '\r\n'), async ([chosen, ...others], end) => {
        disk.remove('/srv');
        for (const name of ['a', chosen, ...others]) disk.write(`/srv/${name}`, name + end);
        const isSaved = await openText(panel, `/srv/${chosen}`)
          .then((file) => saveFile(panel, file, `${file.text}x`))
          .then(
            () => ++savedCount,
            () => false,
          );
        for (const { name, path } of disk.list('/srv')) {
          expect(disk.readText(path)).toBe(name + end + (isSaved && name === chosen ? 'x' : ''));
        }
      }),
      { seed: 9, numRuns: 60 },
    );
    expect(savedCount).toBeGreaterThan(15);
    expect(filesOf(standIn.machine).shellAccidents).toEqual([]);
  });
});

describe('a change on the server is a conflict', () => {
  test.each([
    ['when only its time differs', 'a\n', 1001],
    ['within the same second', 'theirs\n', 1000],
  ])('%s', async (_title, theirs, mtime) => {
    const { disk, panel, file, append } = await serverWith(`${SITE}/a.txt`, 'a\n');
    disk.write(file.path, theirs, { mtime });
    const conflict = await append('x').catch((error) => error);
    expect([conflict.theirs.text, disk.readText(file.path)]).toEqual([theirs, theirs]);
    await saveFile(panel, conflict.theirs, 'mine');
    expect(disk.readText(file.path)).toBe('mine');
  });

  test.each(['a\n', 'a\r\n'])('while %j is on its way', async (content) => {
    const { standIn, disk, file, append, copiesLeft } = await serverWith(`${SITE}/a.txt`, content);
    standIn.faults.on(({ action }) => action === 'SaveFileBody' && !disk.write(file.path, 'theirs'), {});
    await expect(append('x')).rejects.toBeInstanceOf(Conflict);
    expect([disk.readText(file.path), copiesLeft()]).toEqual(['theirs', []]);
  });

  test('but not when it is our own save, whose answer was lost', async () => {
    const { disk, file, append, sent } = await serverWith(`${SITE}/a.txt`, 'a');
    disk.write(file.path, 'ax');
    expect(await append('x')).toMatchObject({ verified: true });
    expect(sent('SaveFileBody')).toEqual([]);
  });
});

describe('the copy', () => {
  const disks = (path: string) => ({
    profile: { disks: ['/', path].map((at) => ({ path: at, sizeGB: 80, usedPct: 9 })) },
  });

  test('is made in a private folder on the file’s own disk', async () => {
    const { disk, append, sent } = await serverWith(`${SITE}/a.php`, 'a\r\n', undefined, disks('/www'));
    await append('x');
    expect(sent('MvFile')[0].params.sfile).toMatch(/^\/www\/\.pilotlight\//);
    expect(disk.stat('/www/.pilotlight')).toMatchObject({ mode: 0o700, owner: 'root' });
  });

  test('is never made inside a web root', async () => {
    const { append, sent } = await serverWith(`${SITE}/a.php`, 'a\r\n', undefined, disks(SITE));
    await expect(append('x')).rejects.toThrow('private folder');
    expect([...sent('CreateDir'), ...sent('CopyFile')]).toEqual([]);
  });

  test('never replaces a file that has hard links', async () => {
    const { standIn, append, sent } = await serverWith(`${SITE}/a.php`, 'a\r\n');
    standIn.faults.on('get_file_attribute', { reply: { body: '{"st_nlink":2,"st_dev":1}' } }, { times: 2 });
    await expect(append('x')).rejects.toThrow('its links');
    expect(sent('MvFile')).toEqual([]);
  });

  test('only proves the characters of a web-server config, which the web server still tests', async () => {
    const { disk, append, sent, copiesLeft } = await serverWith(CONFIG, gbk('# 中文\n'));
    await expect(append('字;')).rejects.toThrow('unknown directive');
    await append('# 字');
    expect([disk.read(CONFIG), sent('MvFile'), copiesLeft()]).toEqual([gbk('# 中文\n# 字'), [], []]);
  });

  test('keeps the words that the panel would blank in a task’s script', async () => {
    const { disk, file, append } = await serverWith('/www/server/cron/3f2a', 'cat /etc/passwd\n');
    await append('date\n');
    expect(disk.readText(file.path)).toBe('cat /etc/passwd\ndate\n');
  });
});

test.each([
  ['the word undefined', 'undefined', 'Add a line break'],
  ['a text far past the limit', '中'.repeat(1_100_000), '2 MB'],
])('%s is refused before any call', async (_title, text, reason) => {
  const { standIn, panel, file } = await serverWith(`${SITE}/a.txt`, 'a');
  const callsBefore = standIn.calls.length;
  await expect(saveFile(panel, file, text)).rejects.toThrow(reason);
  expect(standIn.calls).toHaveLength(callsBefore);
});

test.each(['a.ini', 'a.txt'])(
  '%s of exactly 2 MB takes one more line on BaoTa, sent as multipart',
  async (name) => {
    const text = '中文\r\n'.repeat(262_144);
    const { disk, file, append, sent } = await serverWith(`${SITE}/${name}`, text, 'baota-11.7');
    expect((await append('x\r\n')).verified).toBe(true);
    expect(disk.readText(file.path) === `${text}x\r\n`).toBe(true);
    expect(sent('SaveFileBody')[0].headers['content-type']).toMatch(/^multipart/);
  },
);

test('a file that was deleted meanwhile is not made again', async () => {
  const { disk, file, append } = await serverWith(`${SITE}/rewrite.php`, 'a');
  disk.remove(file.path);
  await expect(append('x')).rejects.toThrow('does not exist');
  expect(disk.exists(file.path)).toBe(false);
});

test('a fault in another config is shown whole, with its file', async () => {
  const { standIn, append } = await serverWith(CONFIG, 'listen 80;\n');
  standIn.machine.services.nginx.brokenConfig = true;
  await expect(append('gzip on;')).rejects.toThrow(/^ERROR:\n[^<>]*nginx\.conf:5\n[^<>]*test failed$/);
});
