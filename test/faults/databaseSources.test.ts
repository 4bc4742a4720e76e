import { gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';

import { phoneSource } from '../../src/panel/databases/restore/request';
import { appWithShop, newestBackup } from '../support/databaseJobs';

const CUT = 'CREATE TABLE orders (id int);';
const fromPhone = ({ services }, sql = '-- Dump completed') =>
  phoneSource(services.files.stage('a.sql', sql));
const startsCheck = ({ params }) => params.shell?.includes('db-job.sh check') === true;

test.each([
  ['a cut file from the phone', 'cut short', ({ app }) => fromPhone(app, CUT)],
  [
    'a whole archive of a cut dump',
    'cut short',
    ({ standIn }) => {
      standIn.machine.disk.write(newestBackup(standIn).path, gzipSync(CUT));
      return newestBackup(standIn);
    },
  ],
  ['a marked backup', 'failed its check', ({ standIn }) => ({ ...newestBackup(standIn), isUnsound: true })],
  [
    'a backup whose check never ran',
    'could not be checked',
    ({ standIn }) => {
      standIn.faults.on(startsCheck, 'drop-before');
      return newestBackup(standIn);
    },
  ],
])('%s is not restored unless the user agrees', async (_kind, question, source) => {
  const scene = await appWithShop();
  vi.spyOn(scene.app.questions, 'confirm').mockImplementation(async ({ title }) => !title.includes(question));
  await scene.restore(source(scene));
  expect([scene.outcome(), scene.restoresSent()]).toEqual(['cancelled', 0]);
  await expect.poll(scene.jobFolders).toEqual([]);
});

test('a whole backup and its safety copy take one question each', async () => {
  const { app, standIn, restore } = await appWithShop();
  const confirm = vi.spyOn(app.questions, 'confirm');
  expect(await restore((await restore()).result.undo)).toMatchObject({ kind: 'done' });
  expect([confirm.mock.calls.length, standIn.calls.filter(startsCheck).length]).toEqual([2, 1]);
});

test('a file from the phone is never handed to the panel’s restore', async () => {
  const { app, shop, restore, toast } = await appWithShop();
  shop.oddity = 'socket-elsewhere';
  await restore(fromPhone(app));
  expect(toast()).toMatchObject({ text: expect.stringContaining('could not connect'), action: undefined });

  shop.sid = 1;
  expect(() => restore(fromPhone(app))).toThrow('Import it with a MySQL client');
});

test('cancelling an upload starts nothing and leaves nothing', async () => {
  const { app, standIn, restore, outcome, restoresSent, jobFolders } = await appWithShop();
  const isSecondPart = ({ params }) => Number(params.f_start) > 0;
  standIn.faults.on(isSecondPart, 'hang');
  const restoring = restore(fromPhone(app, ' '.repeat(5 * 1024 ** 2)));
  await expect.poll(() => standIn.calls.some(isSecondPart)).toBe(true);
  expect(jobFolders()).toHaveLength(1);

  Object.values(app.changes.running.state.getState())[0].cancel();
  await restoring;
  expect([outcome(), restoresSent()]).toEqual(['cancelled', 0]);
  await expect.poll(jobFolders).toEqual([]);
});
