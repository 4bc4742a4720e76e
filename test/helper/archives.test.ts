import { execFileSync, execSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { packMembers } from '../../dev/panel/files/archiveFormats';
import { testPasswords } from '../../dev/testLogins';
import { checkZipPassword, inspectZip } from '../../src/panel/files/archives';
import { filesIn, SITE, textsOf } from '../support/fileActions';
import { onBothHelpers, python, realServer } from '../support/realServer';
import { aesZip, lockedZip, windowsZip, zipOf } from '../support/zips';

onBothHelpers('archives', {
  async 'each format gives back what was packed, and the archive is private'(server) {
    const contents = { "John's cv.txt": 'cv', '-a,b/theme[1]/图.css': 'css' };
    const { pack, unpack, tree } = filesIn(server, contents);
    for (const format of ['zip', 'tar.gz']) {
      const { entries } = await pack(["John's cv.txt", '-a,b'], `all.${format}`, format);
      expect(entries).toMatchObject([{ name: `all.${format}`, perms: '600' }]);
      await unpack(`all.${format}`, `out/${format}`);
      expect(tree(`out/${format}`)).toEqual(contents);
    }
    await expect(pack(['out'], 'all.zip')).rejects.toThrow('already exists');
  },

  async 'over a site, it drops the wrapping folder, keeps .user.ini and bins the archive'(server) {
    const release = zipOf({ 'v2/.user.ini': 'theirs', 'v2/lib/a': '2', 'v2/new': '2', '__MACOSX/._v2': '' });
    const { unpack, tree, binned } = filesIn(server, {
      'SITE.ZIP': release,
      '.user.ini': 'own',
      'lib/a': '1',
      'lib/b': '1',
    });
    const result = await unpack('SITE.ZIP', '', {
      overwrite: true,
      dropWrapper: true,
      deleteArchive: 'toBin',
    });
    expect(tree()).toEqual({ '.user.ini': 'own', 'lib/a': '2', 'lib/b': '1', new: '2' });
    expect(textsOf(result)).toEqual([`The site’s own .user.ini was kept in ${SITE}.`]);
    expect(await binned()).toMatchObject([{ name: 'SITE.ZIP' }]);
  },

  async 'a release fills the site’s linked folders, also one that it contains twice'(server) {
    const { unpack, tree, job } = filesIn(server, {
      '/root/a.zip': zipOf({
        'public/storage/new/a': '2',
        'storage/public/new/a': '2',
        'storage/b': '2',
        'logs/': '',
      }),
      '/mnt/storage/public/c': '1',
      '/mnt/storage/b': '1',
    });
    server.disk.link(`${SITE}/storage`, '../../../mnt/storage');
    server.disk.link(`${SITE}/public/storage`, '../storage/public');
    server.disk.link(`${SITE}/logs`, '../../wwwlogs');
    const links = tree();
    await unpack('/root/a.zip', '', { overwrite: true });
    expect(job.confirm.mock.calls).toMatchObject([[{ title: 'Follow these 2 links?' }]]);
    expect([tree(), tree('/mnt/storage')]).toEqual([links, { b: '2', 'public/c': '1', 'public/new/a': '2' }]);
  },

  async 'a refused archive changes nothing and is kept'(server) {
    const { unpack, tree } = filesIn(server, {
      'cut.zip': zipOf({ a: 'a' }).subarray(0, 40),
      'up.zip': zipOf({ a: 'a', '../../outside': 'x' }),
      'kinds.zip': zipOf({ 'lib/0': '2', 'lib/a/x': '2' }),
      'lib/a': '1',
    });
    const before = tree('/www/wwwroot');
    const options = { overwrite: true, deleteArchive: 'permanently' };
    await expect(unpack('cut.zip', 'out', options)).rejects.toThrow('damaged');
    await expect(unpack('up.zip', 'out', options)).rejects.toThrow('could be written outside');
    await expect(unpack('kinds.zip', '', options)).rejects.toThrow('only one of the two');
    await expect(unpack('kinds.zip', '')).rejects.toThrow('already taken');
    expect([tree('/www/wwwroot'), server.disk.exists(`${SITE}/out`)]).toEqual([before, false]);
  },

  async 'a zip from Chinese Windows is unpacked in the encoding that the user picks from samples'(server) {
    const { unpack, tree } = filesIn(server, { 'a.zip': windowsZip(), 'b.zip': zipOf({ '中文.txt': '' }) });
    const { samples } = await inspectZip(server.panel, `${SITE}/a.zip`);
    expect(samples[0]).toEqual({ encoding: 'gb18030', names: ['中文.txt'] });
    expect(await inspectZip(server.panel, `${SITE}/b.zip`)).toEqual({ hasPassword: false, samples: [] });
    await expect(unpack('a.zip', 'out')).rejects.toThrow('not UTF-8');
    await unpack('a.zip', 'out', { encoding: 'gb18030' });
    expect(Object.keys(tree('out'))).toEqual(['中文.txt']);
  },
});

async function realSite(contents = {}) {
  const server = await realServer();
  const actions = filesIn(server, contents);
  const runPython = (code: string) => String(execSync(python, { input: code, cwd: server.path(SITE) }));
  return { ...actions, server, runPython, real: (name: string) => server.path(`${SITE}/${name}`) };
}

test('a release that several processes share is whole, or refused for one changed byte', async () => {
  const release = (version: number) =>
    Object.fromEntries(Array.from({ length: 900 }, (_, n) => [`lib/${n % 7}/${n}`, `${n} of ${version}`]));
  const damaged = zipOf(release(3));
  damaged[damaged.indexOf('lib/3/150') + 'lib/3/150'.length + 3] ^= 1;
  const { server, unpack, tree } = await realSite({
    ...release(1),
    '/root/2.zip': zipOf(release(2)),
    '/root/3.zip': damaged,
  });
  await unpack('/root/2.zip', '', { overwrite: true });
  await expect(unpack('/root/3.zip', '', { overwrite: true })).rejects.toThrow('damaged');
  expect([tree(), tree('/root/.pilotlight')]).toEqual([release(2), {}]);
  await server.idle();
});

test('of two files with one name, the later stays', async () => {
  const { runPython, unpack, tree } = await realSite();
  runPython(`
import zipfile
with zipfile.ZipFile('a.zip', 'w') as archive: archive.writestr('a', 'earlier'); archive.writestr('./a', 'later')`);
  await unpack('a.zip', 'out');
  expect(tree('out')).toEqual({ a: 'later' });
});

test('unpacks every kind of tar, and a plain gz, by its content', async () => {
  const { runPython, unpack, tree } = await realSite({ 'a/b.txt': 'b' });
  runPython(`
import gzip, os, tarfile
os.symlink('b.txt', 'a/link'); os.link('a/b.txt', 'a/twin')
for name, mode in [('1.TAR', 'w'), ('2.tar.bz2', 'w:bz2'), ('3.Tar.Xz', 'w:xz'), ('4.zip', 'w:gz')]:
    with tarfile.open(name, mode) as archive: archive.add('a')
with gzip.open('dump.sql.GZ', 'wb') as file: file.write(b'SELECT 1;')`);
  for (const name of ['1.TAR', '2.tar.bz2', '3.Tar.Xz', '4.zip']) {
    await unpack(name, `out/${name}`);
    expect(tree(`out/${name}`)).toEqual({ 'a/b.txt': 'b', 'a/twin': 'b', 'a/link': '-> b.txt' });
  }
  await unpack('dump.sql.GZ', 'sql');
  expect(tree('sql')).toEqual({ 'dump.sql': 'SELECT 1;' });
});

test.each([
  ['a file below a link', `link('way', outside); file('way/new')`],
  ['a link below a link', `link('way', outside); link('way/new', 'x')`],
  ['a file onto a link', `link('way', outside + '/kept'); file('way')`],
  ['a hard link to a file outside', `link('way', outside + '/kept', tarfile.LNKTYPE)`],
])('refuses a tar with %s', async (_case, entries) => {
  const { runPython, unpack, tree } = await realSite({ 'outside/kept': 'kept' });
  runPython(`
import os, tarfile
outside = os.path.abspath('outside')
def link(name, target, kind=tarfile.SYMTYPE):
    entry = tarfile.TarInfo(name); entry.type, entry.linkname = kind, target; archive.addfile(entry)
def file(name): archive.addfile(tarfile.TarInfo(name))
with tarfile.open('a.tar', 'w') as archive: ${entries}`);
  await expect(unpack('a.tar', 'out')).rejects.toThrow('unsafe');
  expect([tree('outside'), tree('out')]).toEqual([{ kept: 'kept' }, {}]);
});

test('writes through no link in the folder that the user has not agreed to', async () => {
  const archives = { 'file.zip': zipOf({ 'a.php': 'new' }), 'folder.zip': zipOf({ 'way/kept': 'new' }) };
  const { server, unpack, tree, job } = await realSite({ ...archives, 'outside/kept': 'kept' });
  server.disk.link(`${SITE}/web/a.php`, '../outside/kept');
  server.disk.link(`${SITE}/web/way`, '../outside');
  await unpack('file.zip', 'web', { overwrite: true });
  job.confirm.mockResolvedValueOnce(false);
  await expect(unpack('folder.zip', 'web', { overwrite: true })).rejects.toMatchObject({ code: 'cancelled' });
  expect([tree('outside'), tree('web')['a.php']]).toEqual([{ kept: 'kept' }, 'new']);
});

test('notices a tar that ends between entries, and one changed byte', async () => {
  const members = { a: randomBytes(3000), b: randomBytes(3000) };
  const { runPython, unpack, real, server } = await realSite({ a: members.a, b: members.b });
  runPython(`
import os, tarfile
with tarfile.open('cut.tar', 'w', format=tarfile.GNU_FORMAT) as archive: archive.add('a'); archive.add('b')
os.truncate('cut.tar', 3584)`);
  for (const format of ['zip', 'tar.gz']) {
    const bytes = packMembers(members, format);
    bytes[2000] ^= 1;
    writeFileSync(real(`bad.${format}`), bytes);
  }
  for (const name of ['cut.tar', 'bad.zip', 'bad.tar.gz'])
    await expect(unpack(name, 'out'), name).rejects.toThrow('damaged');
  expect(server.disk.exists(`${SITE}/out`)).toBe(false);
});

test('a zip’s password reaches no command line or checkpoint', async () => {
  const { server, unpack, tree, job } = await realSite({ 'a.zip': lockedZip });
  expect(await inspectZip(server.panel, `${SITE}/a.zip`)).toMatchObject({ hasPassword: true });
  await expect(checkZipPassword(server.panel, `${SITE}/a.zip`, { password: 'wrong' })).rejects.toMatchObject({
    field: 'password',
  });
  await expect(unpack('a.zip', 'out', { password: 'wrong' })).rejects.toThrow('password is wrong');
  await unpack('a.zip', 'out', { password: testPasswords.zip });
  expect(tree('out')).toEqual({ 'a.txt': 'locked' });

  const { calls } = server.standIn;
  expect(calls.filter(({ params }) => params.f_name?.startsWith('request-'))).toHaveLength(3);
  expect(JSON.stringify(job.checkpoints)).not.toContain(testPasswords.zip);
});

test('unpacks a zip with AES, and notices a wrong password and a changed byte', async () => {
  const changed = Buffer.from(aesZip);
  changed[changed.lastIndexOf('PK\x07\x08') - 11] ^= 1;
  const { server, unpack, tree } = await realSite({ 'a.zip': aesZip, 'b.zip': changed });
  const password = testPasswords.zip;
  await expect(checkZipPassword(server.panel, `${SITE}/a.zip`, { password: 'x' })).rejects.toThrow(
    'is wrong',
  );
  await checkZipPassword(server.panel, `${SITE}/a.zip`, { password });
  await expect(unpack('b.zip', 'out', { password })).rejects.toThrow('damaged');
  await unpack('a.zip', 'out', { password });
  expect(tree('out')).toEqual({ 'a.txt': 'locked', 'b.txt': 'a line of text\n'.repeat(3000) });
});

test('unpacks a zip with any password, and one in Deflate64', async () => {
  const contents = { 'a/empty': '', 'a/large': randomBytes(1_500_000).toString('hex'), 'a/[b]/*': 'star' };
  const { server, unpack, tree, real } = await realSite(contents);
  const password = testPasswords.awkward;
  server.disk.link(`${SITE}/a/link`, 'large');
  execFileSync('zip', ['-qry', `--password=${password}`, 'a.zip', 'a'], { cwd: real('') });
  await checkZipPassword(server.panel, `${SITE}/a.zip`, { password });
  await unpack('a.zip', 'out', { password });
  expect(tree('out')).toEqual({ ...contents, 'a/link': '-> large' });

  // Without a long repeat, the two methods give the same bytes.
  const zip = zipOf({ b: 'from Windows' });
  zip[8] = zip[zip.indexOf('PK\x01\x02') + 10] = 9;
  writeFileSync(real('b.zip'), zip);
  await unpack('b.zip', 'b');
  expect(tree('b')).toEqual({ b: 'from Windows' });
});

test.each(['zip', 'tar.gz'])(
  'a %s keeps links, modes, times and large files, and Python reads it',
  async (format) => {
    const large = randomBytes(2 * 1024 * 1024 + 1);
    const { server, pack, unpack, real, runPython } = await realSite({
      'a/large': large,
      'a/run.sh': '',
      secret: 'x',
    });
    server.disk.link(`${SITE}/a/link`, '../secret');
    server.disk.makeFolder(`${SITE}/a/empty`);
    Object.assign(server.disk.stat(`${SITE}/a/run.sh`), { mode: 0o750, mtime: 1_700_000_000 });
    await pack(['a'], `a.${format}`, format);
    await unpack(`a.${format}`, 'ours');
    runPython(`import shutil; shutil.unpack_archive('a.${format}', 'theirs')`);

    for (const folder of ['ours', 'theirs'])
      expect(readFileSync(real(`${folder}/a/large`)).equals(large)).toBe(true);
    expect(statSync(real('ours/a/run.sh'))).toMatchObject({ mode: 0o100750, mtimeMs: 1_700_000_000_000 });
    expect(server.disk.lstat(`${SITE}/ours/a/link`)).toMatchObject({ target: '../secret' });
    expect(server.disk.exists(`${SITE}/ours/a/empty`)).toBe(true);
  },
);

test('a zip past the limits of the classic format is written as zip64', async () => {
  const { runPython } = await realSite({ 'a/large': 'x'.repeat(2_000_000), 'a/small': 'small' });
  const printed = runPython(`
import sys, zipfile
from unittest.mock import Mock
sys.dont_write_bytecode = True
sys.path.insert(0, ${JSON.stringify(join(__dirname, '../../helper'))})
from pilotlight.archives import packing, zip_writer
from pilotlight.core.paths import open_folder
zip_writer.ZIP64_FROM = 0
with open('a.zip', 'wb') as output: packing.pack(Mock(), open_folder('/proc/self/cwd'), ['a'], output, 'zip')
archive = zipfile.ZipFile('a.zip')
print([(entry.extract_version, len(archive.read(entry))) for entry in archive.infolist()])`);
  expect(printed.trim()).toBe('[(45, 0), (45, 2000000), (45, 5)]');
});
