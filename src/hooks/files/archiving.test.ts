import { expect, test } from 'vitest';

import { filesOf } from '../../../dev/panel/files/state';
import { runtimeForTest } from '../../../test/support/runtimeForTest';
import { openShop, SHOP } from '../../../test/support/shopFolder';
import { archiverResumer, packing, unpacking, unpackingInPlace } from './archiving';

const HUGE = { claimedSize: 600 * 1024 * 1024 };

test('a damaged archive or a wrong password is a failure that leaves no folder', async () => {
  const { panel, machine, disk, entry, job } = await openShop();
  disk.write(`${SHOP}/cut.tar.gz`, 'not an archive');
  filesOf(machine).passwords.set(`${SHOP}/release-41.zip`, 'right');
  await expect(unpacking(await entry('cut.tar.gz'), 'out', '').run(panel, job)).rejects.toThrow('damaged');
  await expect(unpacking(await entry('release-41.zip'), 'out', 'wrong').run(panel, job)).rejects.toThrow(
    'password',
  );
  expect(await entry('out')).toBeNull();
  expect(JSON.stringify(job.trails)).not.toMatch('wrong');
});

test.each([
  ['aapanel-8.10', true],
  ['baota-11.7', true],
  ['aapanel-6.8', false],
])('on %s, unpacking in place never opens up a private file', async (edition, isAllowed) => {
  const { panel, disk, entry, job } = await openShop(edition);
  await Promise.allSettled([unpackingInPlace(await entry('release-41.zip'), '').run(panel, job)]);
  expect(disk.exists(`${SHOP}/src`)).toBe(isAllowed);
  expect(await entry('.env')).toMatchObject({ perms: '600' });
});

test('a queued unpack is done only when its files are there', async () => {
  const { panel, machine, disk, entry, job } = await openShop('aapanel-6.8');
  Object.assign(disk.stat(`${SHOP}/release-41.zip`), HUGE);
  filesOf(machine).queueMs = Infinity;
  const running = unpacking(await entry('release-41.zip'), 'out', '').run(panel, job);
  await expect.poll(() => job.steps, { timeout: 20_000 }).toContain('Working');
  filesOf(machine).queueMs = 0;
  expect(await running).toEqual({ verified: true });
  expect(disk.exists(`${SHOP}/out/index.php`)).toBe(true);
});

test('a queued pack that loses its link is followed up, not sent again', async () => {
  const { standIn, machine, disk, faults, entry } = await openShop();
  disk.write(`${SHOP}/uploads/film.mp4`, '', HUGE);
  filesOf(machine).queueMs = 0;
  const app = await runtimeForTest([standIn], { resumers: [archiverResumer] });
  faults.on('get_task_lists', 'drop-before', { times: Infinity });
  await app.changes.start('server-1', packing([await entry('uploads')], 'uploads', 'tar.gz'));
  expect(app.activity()[0].outcome).toBe('unknown');

  faults.clear();
  await app.status.refreshAll('prompted');
  await expect.poll(() => app.activity()[0].outcome, { timeout: 20_000 }).toBe('done');
  expect(standIn.calls.filter(({ action }) => action === 'Zip')).toHaveLength(1);
  expect(await entry('uploads.tar.gz')).toMatchObject({ perms: '600', owner: 'root' });
});
