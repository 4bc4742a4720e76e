import { describe, expect, test } from 'vitest';

import { fullEditionNames } from '../../dev/panel/editions';
import { appWithShop, shopBackups } from '../support/databaseJobs';

describe.each(fullEditionNames)('on %s', (edition) => {
  test.each([
    ['has-view', 'done', /checked it: 5 tables/],
    ['unreadable-table', 'failed', /Do not rely.*5 tables, and the file has 4/],
    ['missing-in-mysql', 'failed', /Do not rely.*no such database/],
    ['socket-elsewhere', 'done', /whole, but could not be compared/],
  ] as const)('the file decides, not the reply: %s', async (oddity, kind, text) => {
    const { shop, standIn, backUp, toast, jobFolders } = await appWithShop(edition);
    shop.oddity = oddity;
    expect(await backUp()).toMatchObject({ kind });
    expect(toast().text).toMatch(text);
    expect(shopBackups(standIn).at(-1).ps === 'failed its check').toBe(kind === 'failed');
    await expect.poll(jobFolders).toEqual([]);
  });

  test('with MySQL down, the panel’s words are shown', async () => {
    const { standIn, backUp, toast } = await appWithShop(edition);
    standIn.machine.services.mysqld.running = false;
    await backUp();
    expect(toast()).toMatchObject({ isError: true, text: expect.stringContaining('connect') });
    expect(shopBackups(standIn)).toHaveLength(4);
  });
});

test('a backup of 25 s is waited for, and the server stays online', { timeout: 120_000 }, async () => {
  const { app, standIn, backUp } = await appWithShop();
  standIn.faults.on('ToBackup', { delayMs: 25_000 });
  expect(await backUp()).toMatchObject({ kind: 'done', result: { verified: true } });
  expect(app.connections.statusOf('server-1').lastStatus).toBe('online');
});

test('a backup that cannot be checked is only accepted', async () => {
  const { standIn, backUp, outcome } = await appWithShop();
  standIn.faults.on('ExecShell', 'refuse');
  await backUp();
  expect(outcome()).toBe('accepted');
});

test('a backup that the app was closed on is found and checked, and not made again', async () => {
  const { standIn, backUp, restart, outcome } = await appWithShop();
  const sent = () => standIn.calls.filter(({ action }) => action === 'ToBackup').length;
  standIn.faults.on('ToBackup', { delayMs: 200 });
  void backUp();
  await expect.poll(sent).toBe(1);
  await restart();
  await expect.poll(outcome).toBe('done');
  expect(sent()).toBe(1);
});
