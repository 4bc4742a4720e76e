import { expect, test } from 'vitest';

import { createMemoryServices } from '../../../test/support/memoryServices';
import { openShop, SHOP } from '../../../test/support/shopFolder';
import { uploadFile } from './upload';

const MB = 1024 * 1024;
const { files } = createMemoryServices();
const large = 'abcdefg'.repeat(MB);

test('a file in several parts is not joined to what an earlier upload left', async () => {
  const { panel, disk, job } = await openShop();
  disk.write(`${SHOP}/dump.sql.${large.length}.upload.tmp`, Buffer.alloc(4 * MB));
  expect(await uploadFile(panel, files.stage('a', large), `${SHOP}/dump.sql`, job)).toEqual({
    verified: true,
  });
  expect(disk.readText(`${SHOP}/dump.sql`) === large).toBe(true);
});

test('an empty file arrives', async () => {
  const { panel, disk, job } = await openShop();
  await uploadFile(panel, files.stage('a', ''), `${SHOP}/.keep`, job);
  expect(disk.readText(`${SHOP}/.keep`)).toBe('');
});

test('a cancelled upload leaves nothing in the folder', async () => {
  const { panel, disk, job } = await openShop();
  const canceller = new AbortController();
  const step = (_label, fraction) => fraction > 0.6 && canceller.abort();
  const uploading = uploadFile(panel, files.stage('a', large + large), '/srv/in/dump.sql', {
    ...job,
    step,
    signal: canceller.signal,
  });
  await expect(uploading).rejects.toMatchObject({ code: 'cancelled' });
  expect(disk.list('/srv/in').map(({ name }) => name)).toEqual([]);
});

test('a file is replaced only after asking, and keeps its mode, owner and group', async () => {
  const { panel, disk, job } = await openShop('baota-11.7');
  const attributes = { mode: 0o640, owner: 'root', group: 'www' };
  Object.assign(disk.stat(`${SHOP}/.env`), attributes);
  const replace = () => uploadFile(panel, files.stage('a', 'NEW=1'), `${SHOP}/.env`, job);
  job.confirm.mockResolvedValueOnce(false);
  await expect(replace()).rejects.toMatchObject({ code: 'cancelled' });
  expect(disk.readText(`${SHOP}/.env`)).toMatch('APP_ENV');

  await replace();
  expect(disk.stat(`${SHOP}/.env`)).toMatchObject({ bytes: Buffer.from('NEW=1'), ...attributes });
});
