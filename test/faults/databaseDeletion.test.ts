import { expect, test } from 'vitest';

import { addDatabase } from '../../dev/panel/databases/state';
import { addTask, tasksOf } from '../../dev/panel/tasks/state';
import { readDependants } from '../../src/panel/databases/deletion';
import { databaseDeletion } from '../../src/state/databases/deletion';
import { appWithShop, newestRestore, shopDatabase, shopOn } from '../support/databaseJobs';

const deletion = async (panel) => databaseDeletion(shopDatabase, await readDependants(panel, shopDatabase));

test('keeps a last backup, and leaves nothing for a later database of that name to inherit', async () => {
  const { standIn, machine, panel, start, entry } = await appWithShop();
  const forAll = addTask(machine, { name: 'All', sType: 'database', sName: 'ALL', save: 3 });
  machine.disk.write('/www/backup/pilotlight/shop_db/from-1.0.sql.gz', 'dump');
  await start(newestRestore(standIn));
  expect(await readDependants(panel, shopDatabase)).toMatchObject({
    tasks: [{ name: 'Back up shop_db' }],
    copies: 2,
  });

  await start(await deletion(panel));
  expect(entry()).toMatchObject({ outcome: 'done', warnings: [] });
  expect(machine.disk.size(entry().keptFile)).toBeGreaterThan(0);
  expect(tasksOf(machine).all).toContain(forAll);
  const namesake = { ...shopDatabase, id: addDatabase(machine, { name: 'shop_db' }).id };
  expect(await readDependants(panel, namesake)).toEqual({ tasks: [], copies: 0 });
});

test('if the last backup fails, deleting without it is a choice of its own', async () => {
  const { standIn, panel, shop, start, toast } = await appWithShop();
  shop.oddity = 'unreadable-table';
  await start(await deletion(panel));
  expect(toast().text).toMatch(/was not deleted.*customers/);
  expect(shopOn(standIn)).toBe(shop);
  toast().action.onPress();
  await expect.poll(() => toast()?.text).toBe('Deleted shop_db');
});

test('names a task that could not be deleted', async () => {
  const { standIn, panel, start, toast } = await appWithShop();
  standIn.faults.on('DelCrontab', 'refuse');
  await start(await deletion(panel));
  expect(toast().text).toMatch(/^Deleted shop_db.*\nCould not delete the scheduled task “Back up shop_db”/);
});

test('a remote database takes neither the task nor the copies of its local namesake', async () => {
  const { machine, panel } = await appWithShop();
  machine.disk.write('/www/backup/pilotlight/shop_db/from-1.0.sql.gz', 'dump');
  const { id } = addDatabase(machine, { name: 'shop_db', sid: 1 });
  expect(await readDependants(panel, { ...shopDatabase, id, isRemote: true })).toEqual({
    tasks: [],
    copies: 0,
  });
});
