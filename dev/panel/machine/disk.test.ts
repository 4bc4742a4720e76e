import { expect, test } from 'vitest';

import { Disk, DiskError } from './disk';

const newDisk = () => new Disk(() => 1000);

test('writes through a link, keeps the attributes, and removes only the link', () => {
  const disk = newDisk();
  disk.write('/releases/2/a.txt', 'old', { mode: 0o600, owner: 'www' });
  disk.link('/site/current', '../releases/2');
  disk.write('/site/current/a.txt', 'new');
  expect(disk.lstat('/site/current').kind).toBe('link');

  disk.remove('/site/current');
  expect(disk.stat('/releases/2/a.txt')).toMatchObject({
    bytes: Buffer.from('new'),
    mode: 0o600,
    owner: 'www',
  });
});

test('a dangling or circular link leads nowhere', () => {
  const disk = newDisk();
  disk.link('/dangling', '/missing');
  disk.link('/circle', '/circle');
  expect([disk.exists('/dangling'), disk.exists('/circle')]).toEqual([false, false]);
});

test('a move merges folders and overwrites files, and a copy is independent', () => {
  const disk = newDisk();
  disk.write('/from/both', 'moved');
  disk.write('/to/both', 'lost');
  disk.write('/to/big', '', { claimedSize: 1e9 });
  disk.move('/from', '/to');
  disk.copy('/to', '/copy');
  disk.remove('/copy/big');

  expect(disk.walk('/').map(({ path }) => path)).toEqual([
    '/to',
    '/to/both',
    '/to/big',
    '/copy',
    '/copy/both',
  ]);
  expect(disk.size('/to')).toBe(1e9 + 'moved'.length);
});

test('refuses what a file system would', () => {
  const disk = newDisk();
  disk.write('/folder/file', '');
  expect(() => disk.write('/folder', '')).toThrow(DiskError);
  expect(() => disk.write('/folder/file/below', '')).toThrow(DiskError);
  expect(() => disk.move('/folder', '/folder/inside')).toThrow(DiskError);
  expect(() => disk.copy('/missing', '/anywhere')).toThrow(DiskError);
});
