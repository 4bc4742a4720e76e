import { expect, test } from 'vitest';

import { fullEditionNames } from '../../../dev/panel/editions';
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
  expect(JSON.stringify(job.checkpoints)).not.toMatch('wrong');
});

test.each(fullEditionNames)('on %s, unpacking in place leaves what is there as it was', async (edition) => {
  const { panel, disk, entry, job } = await openShop(edition);
  disk.makeFolder(`${SHOP}/src`, { mode: 0o750, owner: 'deploy' });
  expect(await unpackingInPlace(await entry('release-41.zip'), '').run(panel, job)).toEqual({
    verified: true,
  });
  expect(await Promise.all(['.env', 'src', 'index.php'].map(entry))).toMatchObject([
    { perms: '600' },
    { perms: '750', owner: 'deploy' },
    { owner: 'www' },
  ]);
});

test('a tar.gz that was cut short is a failure', async () => {
  const { panel, machine, entry, job } = await openShop();
  filesOf(machine).isDiskFull = true;
  await expect(packing([await entry('assets')], 'all', 'tar.gz').run(panel, job)).rejects.toThrow(
    'incomplete',
  );
});

test('an unpack that loses its link is followed up', async () => {
  const { standIn, faults, entry } = await openShop();
  const app = await runtimeForTest([standIn], { resumers: [archiverResumer] });
  faults.on('GetFileBody', 'drop-before', { times: Infinity });
  await app.changes.start('server-1', unpacking(await entry('release-41.zip'), 'out', ''));
  expect(app.activity()[0].outcome).toBe('unknown');

  faults.clear();
  await app.status.refreshAll('prompted');
  await expect.poll(() => app.activity()[0].outcome).toBe('done');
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
