import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { packMembers } from '../../../dev/panel/files/archiveFormats';
import { parseOutput, scriptFor } from './fileJob';

const run = (...order) => parseOutput(execFileSync('bash', ['-c', scriptFor(order)], { encoding: 'utf8' }));
const modeOf = (path: string) => fs.statSync(path).mode & 0o777;

function folderWith(files: Record<string, string | Buffer>) {
  const root = fs.mkdtempSync(join(tmpdir(), 'file-job-'));
  onTestFinished(() => fs.rmSync(root, { recursive: true }));
  const at = (name = '') => join(root, name);
  for (const [name, content] of Object.entries(files)) {
    fs.mkdirSync(dirname(at(name)), { recursive: true });
    fs.writeFileSync(at(name), content);
  }
  const read = (name: string) => fs.readFileSync(at(name), 'utf8');
  return { at, read, names: (name = '') => fs.readdirSync(at(name)).sort() };
}

describe.runIf(process.platform === 'linux')('file-job.sh, in a temporary folder,', () => {
  test('merges odd names and links, and leaves the folders that exist as they are', () => {
    const odd = `it's $(echo x) "中"\n-r`;
    const { at, read, names } = folderWith({
      [`a/${odd}/in/.x`]: 'new',
      [`b/${odd}/in/.x`]: 'old',
      [`b/${odd}/y`]: '',
    });
    fs.symlinkSync('nowhere', at(`a/${odd}/link`));
    fs.chmodSync(at(`b/${odd}/in`), 0o710);

    expect(run('move', at(`a/${odd}`), at(`b/${odd}`))).toMatchObject({ exit: 0, words: '' });
    expect([names('a'), names(`b/${odd}`)]).toEqual([[], ['in', 'link', 'y']]);
    expect([read(`b/${odd}/in/.x`), modeOf(at(`b/${odd}/in`))]).toEqual(['new', 0o710]);
  });

  test('moves nothing if a folder inside would go through a link, or onto itself', () => {
    const { at, read, names } = folderWith({ 'a/d/1': 'new', 'a/d/in/x': '', 'b/d/1': 'old' });
    fs.symlinkSync(at('a/d/in'), at('b/d/in'));
    fs.symlinkSync(at('a'), at('same'));
    expect(run('move', at('a/d'), at('b/d'))).toMatchObject({ exit: 70, words: at('b/d/in') });
    expect(run('move', at('a/d'), at('same/d')).exit).toBe(71);
    expect([names('a/d'), read('b/d/1')]).toEqual([['1', 'in'], 'old']);
  });

  test('moves to a free name, but not to one that was taken meanwhile', () => {
    const { at, read, names } = folderWith({ 'a/free': 'new', 'a/taken': 'new', 'b/taken': 'old' });
    expect(run('move_if_free', at('a/free'), at('b/free')).exit).toBe(0);
    expect(run('move_if_free', at('a/taken'), at('b/taken'))).toMatchObject({
      exit: 76,
      words: at('b/taken'),
    });
    expect([names('a'), read('b/free'), read('b/taken')]).toEqual([['taken'], 'new', 'old']);
  });

  test('copies what a link leads to, with its modes', () => {
    const { at, names } = folderWith({ 'a/.env': 'x' });
    fs.chmodSync(at('a/.env'), 0o600);
    fs.symlinkSync('a', at('link'));
    expect(run('copy', at('link'), at('b')).exit).toBe(0);
    expect([fs.lstatSync(at('b')).isDirectory(), modeOf(at('b/.env'))]).toEqual([true, 0o600]);
    expect(run('copy', at('none'), at('c'))).toMatchObject({ exit: 1, words: expect.stringMatching('none') });
    expect(names()).toEqual(['a', 'b', 'link']);
  });

  test('replaces a file, which keeps its mode', () => {
    const { at, read, names } = folderWith({ sent: 'new', old: 'old' });
    fs.chmodSync(at('old'), 0o640);
    expect(run('replace', at('sent'), at('old')).exit).toBe(0);
    expect([names(), read('old'), modeOf(at('old'))]).toEqual([['old'], 'new', 0o640]);
  });

  test.each(['zip', 'tar.gz'])('unpacks all of a %s, or none of it', (format) => {
    const whole = packMembers({ 'app/a': Buffer.from('new'), 'app/b': randomBytes(200_000) }, format);
    const [good, cut] = [`good.${format}`, `cut.${format}`];
    const { at, read, names } = folderWith({
      [good]: whole,
      [cut]: whole.subarray(0, 150_000),
      'app/a': 'old',
    });
    fs.chmodSync(at('app'), 0o750);
    expect(run('unpack_over', at(), at(cut), '', '').exit).toBe(74);
    expect([names(), read('app/a')]).toEqual([['app', cut, good], 'old']);

    expect(run('unpack_over', at(), at(good), '', '').exit).toBe(0);
    expect([read('app/a'), modeOf(at('app'))]).toEqual(['new', 0o750]);
    expect(run('unpack', at('out'), at(good), '', String(process.getuid())).exit).toBe(0);
    expect([names('out/app'), modeOf(at('out')), modeOf(at('out/app/a'))]).toEqual([
      ['a', 'b'],
      0o755,
      0o644,
    ]);
  });

  test('tells a wrong password, although unzip only warns of it', () => {
    const { at, read } = folderWith({ open: 'x', secret: 'y' });
    execFileSync('zip', ['a.zip', 'open'], { cwd: at() });
    execFileSync('zip', ['-P', "it's", 'a.zip', 'secret'], { cwd: at() });
    expect([73, 74]).toContain(run('unpack', at('out'), at('a.zip'), '', '').exit);
    expect(run('unpack', at('out'), at('a.zip'), "it's", '').exit).toBe(0);
    expect(read('out/secret')).toBe('y');
  });

  test('finds a tar.gz that was cut short', () => {
    const whole = packMembers({ a: Buffer.from('a') }, 'tar.gz');
    const { at } = folderWith({ whole, cut: whole.subarray(0, -4) });
    expect([run('check', at('whole')).exit, run('check', at('cut')).exit]).toEqual([0, 75]);
  });
});
