import { linkSync, readdirSync, statSync } from 'node:fs';
import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

import { readHistory } from '../../src/panel/editor/history';
import { decodeAs, openFile, openText } from '../../src/panel/editor/open';
import { revertFromHistory, saveFile } from '../../src/panel/editor/save';
import { watchedJob } from '../support/panel';
import { isRoot, onBothHelpers, realServer } from '../support/realServer';

const FOLDER = '/www/wwwroot/shop';
const PATH = `${FOLDER}/wp-config.php`;

const save = (panel, file, text: string) => saveFile(panel, file, { ...file, text }, watchedJob());

onBothHelpers('editor', {
  async 'a save writes the exact bytes, and keeps the mode and owner'({ panel, disk }) {
    const kept = { mode: 0o640, ...(isRoot && { owner: 'www', group: 'mysql' }) };
    disk.write(PATH, '\ufeff<?php\r\n', kept);
    const text = '\ufeff<?php\r\npasswd 😀 &amp; a+b %20\n\rundefined';
    const { file } = await save(panel, await openText(panel, PATH), text);
    expect(disk.read(PATH)).toEqual(Buffer.from(text));
    await save(panel, file, '{}');
    expect([disk.readText(PATH), disk.stat(PATH)]).toMatchObject(['{}', kept]);
    expect(disk.list(FOLDER)).toHaveLength(1);
  },

  async 'any name opens and saves'({ panel, disk }) {
    const part = fc.constantFrom(
      ...'ab ."\'&;|$`\\<>%*\n中😀',
      '->',
      '&amp;',
      'nginx',
      '%41',
      '\udce9',
      '.png',
    );
    for (const parts of fc.sample(fc.array(part, { minLength: 2, maxLength: 8 }), { seed: 13, numRuns: 8 })) {
      const path = `${FOLDER}/${parts.join('')}x/${parts.join('')}_`;
      disk.write(path, 'old');
      await save(panel, await openText(panel, path), 'new');
      expect(disk.readText(path), path).toBe('new');
    }
  },

  async 'a change within the same second is a conflict, which can be overwritten'({ panel, disk }) {
    disk.write(PATH, 'old');
    const known = await openText(panel, PATH);
    disk.write(PATH, 'odd', { mtime: known.mtime });
    const conflict = await save(panel, known, 'mine').catch((error) => error);
    expect([conflict.code, conflict.theirs.text, disk.readText(PATH)]).toEqual(['conflict', 'odd', 'odd']);
    await save(panel, conflict.theirs, 'mine');
    expect(await save(panel, known, 'mine')).toMatchObject({ verified: true, earlier: null });
  },

  async 'a removed file is made again only when asked, and as private as it was'({ panel, disk }) {
    disk.write(PATH, 'old', { mode: 0o600 });
    const known = await openText(panel, PATH);
    disk.remove(PATH);
    await expect(save(panel, known, 'new')).rejects.toMatchObject({ code: 'conflict', theirs: null });
    await save(panel, { ...known, mtime: null, owner: isRoot ? known.owner : null }, 'new');
    expect([disk.readText(PATH), disk.stat(PATH).mode]).toEqual(['new', 0o600]);
    await expect(save(panel, { ...known, mtime: null }, 'other')).rejects.toMatchObject({ code: 'conflict' });
  },

  async 'a missing .htaccess opens empty, and is made only by Save'({ panel, disk }) {
    disk.makeFolder(FOLDER);
    const file = await openText(panel, `${FOLDER}/.htaccess`);
    expect(disk.exists(file.path)).toBe(false);
    await save(panel, file, 'Options -Indexes\n');
    expect(disk.stat(file.path).mode).toBe(0o644);
  },

  async 'a link opens its target, and stays a link'({ panel, disk }) {
    disk.write('/www/wwwroot/shared/.env', 'old');
    disk.link(`${FOLDER}/.env`, '../shared/.env');
    const { file } = await save(panel, await openText(panel, `${FOLDER}/.env`), 'new');
    expect([file.path, disk.readText(file.path), disk.lstat(`${FOLDER}/.env`).kind]).toEqual([
      '/www/wwwroot/shared/.env',
      'new',
      'link',
    ]);
  },

  async 'GBK stays GBK, and an emoji is named as unsavable'({ panel, disk }) {
    disk.write(PATH, iconv.encode('中文\n', 'gbk'));
    const opened = await openFile(panel, PATH);
    expect(opened.kind).toBe('undeclared');
    const { file } = await save(panel, decodeAs(opened.file, 'GBK'), '中文\na');
    await expect(save(panel, file, '中文\na😀')).rejects.toMatchObject({
      line: 2,
      message: expect.stringContaining('😀'),
    });
    expect(disk.read(PATH)).toEqual(iconv.encode('中文\na', 'gbk'));
  },

  async 'a stray byte on an edited line stays'({ panel, disk }) {
    const around = (middle: string) => Buffer.concat([Buffer.from(`ü ${middle}`), Buffer.of(0xe9, 0x0a)]);
    disk.write(PATH, around('old'));
    const file = await openText(panel, PATH, { encoding: 'UTF-8' });
    await save(panel, file, file.text.replace('old', 'newer'));
    expect(disk.read(PATH)).toEqual(around('newer'));
  },

  async 'each save keeps a private earlier version, from which it can be undone once'({ panel, disk }) {
    disk.write(PATH, 'one\r\n');
    const first = await save(panel, await openText(panel, PATH), 'two');
    const second = await save(panel, first.file, 'three');
    const { versions } = await readHistory(panel, PATH);
    expect(versions.map(({ path }) => path)).toEqual([second.earlier, first.earlier]);
    expect(first.earlier).toMatch(new RegExp(`^/www/backup/file_history${PATH}/\\d{10}$`));
    expect(await openText(panel, first.earlier)).toMatchObject({ text: 'one\r\n', perms: '600' });

    await expect(revertFromHistory(panel, first, watchedJob())).rejects.toThrow('has changed');
    await revertFromHistory(panel, second, watchedJob());
    expect(disk.readText(PATH)).toBe('two');
  },
});

test('a hard-linked file is written in place, and its recovery copy then goes', async () => {
  const { panel, disk, path } = await realServer();
  disk.write(PATH, 'old text');
  linkSync(path(PATH), path(`${FOLDER}/twin`));
  const { file } = await save(panel, await openText(panel, PATH), 'a longer text');
  await save(panel, file, 'new');
  expect([disk.readText(`${FOLDER}/twin`), statSync(path(PATH)).nlink]).toEqual(['new', 2]);
  expect(readdirSync(path('/root/.pilotlight'), { recursive: true })).toEqual(['journals']);
});

test("the panel's history settings hold, and a history that cannot be written is a warning", async () => {
  const { panel, disk } = await realServer();
  disk.write(PATH, '1');
  disk.write('/www/server/panel/data/history_num.pl', '1');
  let { file } = await save(panel, (await save(panel, await openText(panel, PATH), '2')).file, '3');
  disk.write('/www/server/panel/data/not_file_history.pl', '');
  ({ file } = await save(panel, file, '4'));
  const { isOn, versions } = await readHistory(panel, PATH);
  expect([isOn, ...versions.map(({ path }) => disk.readText(path))]).toEqual([false, '2']);

  disk.remove('/www/server/panel/data/not_file_history.pl');
  disk.remove('/www/backup');
  disk.write('/www/backup', '');
  expect((await save(panel, file, '5')).warnings).toMatchObject([{ key: 'editor.noHistory' }]);
});

test('a pipe is refused at once, and 2 MB in a legacy encoding arrives whole', async () => {
  const { panel, disk, path } = await realServer();
  disk.write(`${FOLDER}/a&b`, Buffer.alloc(2 * 1024 * 1024, 0xe9));
  execFileSync('mkfifo', [path(`${FOLDER}/a|b`)]);
  await expect(openFile(panel, `${FOLDER}/a|b`)).rejects.toThrow('not an ordinary file');
  const file = await openText(panel, `${FOLDER}/a&b`, { encoding: 'Windows-1252' });
  await save(panel, file, `${file.text}é`);
  expect(disk.read(file.path).equals(Buffer.alloc(2 * 1024 * 1024 + 1, 0xe9))).toBe(true);
});
