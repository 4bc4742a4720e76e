import { describe, expect, test, vi } from 'vitest';

import { fullEditionNames } from '../../dev/panel/editions';
import { appWithShop, newestBackup, shopBackups, startsRestore } from '../support/databaseJobs';

const stepsBeforeImport = ['lock', 'check', 'connect', 'safety', 'keep-triggers'];
const readsOutput = ({ params }) => /(?<!\/check)\/out$/.test(params.path ?? '');

async function restoreHeldAt(step: string) {
  const scene = await appWithShop();
  scene.jobs.holdAt = step;
  const restoring = scene.restore();
  await expect.poll(() => scene.standIn.calls.some(readsOutput)).toBe(true);
  scene.jobs.holdAt = undefined;
  return { ...scene, restoring, held: scene.jobs.running[0] };
}

describe.each([...stepsBeforeImport, 'import', 'put-triggers'])('at the step %s', (step) => {
  test('a lost link leaves the outcome open until the server is back', async () => {
    const { standIn, restoring, held, reconnect, outcome, toast, restoresSent, jobFolders } =
      await restoreHeldAt(step);
    await standIn.stop();
    expect(await restoring).toMatchObject({ message: expect.stringContaining('link was lost') });
    expect(outcome()).toBe('unknown');

    held.release();
    await standIn.start();
    await reconnect();
    await expect.poll(() => toast().text).toMatch(/Restored shop_db.*\n.*orders_audit, stock_reserve/);
    expect([outcome(), restoresSent()]).toEqual(['done', 1]);
    await expect.poll(jobFolders).toEqual([]);
  });

  test('a restarted app follows the job to its end', async () => {
    const { held, restart, outcome, toast, restoresSent } = await restoreHeldAt(step);
    await restart();
    held.release();
    await expect.poll(() => toast()?.action?.label).toBe('Undo');
    expect([outcome(), restoresSent()]).toEqual(['done', 1]);
  });

  test('a job that died meanwhile offers Undo only if it had begun to import', async () => {
    const { shop, held, restart, toast } = await restoreHeldAt(step);
    const isUnchanged = stepsBeforeImport.includes(step);
    await restart();
    held.kill();
    await expect.poll(() => toast()?.text).toContain(isUnchanged ? 'nothing changed' : 'half restored');
    expect(toast().action?.label).toBe(isUnchanged ? undefined : 'Undo');

    toast().action?.onPress();
    await expect
      .poll(() => shop.contents)
      .toMatchObject({ rows: 'as they are now', triggers: { length: 2 } });
  });
});

test('a link that drops for a moment does not end the watch', async () => {
  const { standIn, restore } = await appWithShop();
  standIn.faults.on(readsOutput, 'drop-before', { times: 3 });
  expect(await restore()).toMatchObject({ kind: 'done' });
});

test.each([
  ['an upload', ({ action }) => action === 'upload'],
  ['the check', ({ action }) => action === 'ExecShell'],
  ['the start', startsRestore],
])('an app closed during %s finds that nothing started', async (_moment, call) => {
  const { standIn, shop, restore, restart, toast, jobFolders } = await appWithShop();
  standIn.faults.on(call, 'hang');
  void restore();
  await expect.poll(() => standIn.calls.some(call)).toBe(true);
  await restart();
  await expect.poll(() => toast()?.text).toContain('nothing changed. The job never started');
  await expect.poll(jobFolders).toEqual([]);
  expect(shop.contents.rows).toBe('as they are now');
});

test('with the job’s folder gone, the app says that it cannot tell', async () => {
  const { standIn, restoring, held, restart, toast } = await restoreHeldAt('import');
  await standIn.stop();
  await restoring;
  held.release();
  standIn.machine.disk.remove('/root/.pilotlight');
  await standIn.start();
  await restart();
  await expect.poll(() => toast()?.text).toContain('cannot tell');
});

test.each([
  ['missing', (disk, path) => disk.remove(path), 'no longer on the server'],
  ['corrupt', (disk, path) => disk.write(path, 'not gzip'), 'damaged'],
])('a %s backup changes nothing, by the job or by the panel', async (_kind, spoil, cause) => {
  const { standIn, shop, restore } = await appWithShop();
  spoil(standIn.machine.disk, newestBackup(standIn).path);
  for (shop.sid of [0, 1]) {
    expect(await restore()).toMatchObject({ kind: 'failed', message: expect.stringContaining(cause) });
  }
  expect(shop.contents.rows).toBe('as they are now');
  expect(shopBackups(standIn)).toHaveLength(4);
});

test('going without a safety copy takes a confirmation of its own', async () => {
  const { app, shop, restore, toast } = await appWithShop();
  shop.oddity = 'unreadable-table';
  await restore();
  expect(shop.contents.rows).toBe('as they are now');

  const confirm = vi.spyOn(app.questions, 'confirm');
  toast().action.onPress();
  await expect.poll(() => toast().text).toContain('Restored shop_db');
  expect(confirm.mock.calls).toMatchObject([
    [{ action: 'Restore without a safety copy', typedName: 'shop_db' }, 'Shop'],
  ]);
  expect(toast().action).toBeUndefined();
});

test.each([
  ['import-fails', /half restored.*Duplicate entry/],
  ['trigger-does-not-fit', /trigger stock_reserve.*no longer fits/s],
] as const)('%s is reported with Undo', async (oddity, text) => {
  const { shop, restore, toast } = await appWithShop();
  shop.oddity = oddity;
  await restore();
  expect(toast()).toMatchObject({ text: expect.stringMatching(text), action: { label: 'Undo' } });
});

describe.each(fullEditionNames)('where the job cannot connect, on %s', (edition) => {
  test('the panel’s restore follows a backup noted "before restore", and can be undone', async () => {
    const { standIn, shop, restore, toast, outcome } = await appWithShop(edition);
    shop.oddity = 'socket-elsewhere';
    await restore();
    toast().action.onPress();
    await expect.poll(() => toast().action.label).toBe('Undo');
    expect([outcome(), shop.contents.rows]).toEqual(['accepted', 'as backed up']);
    expect(shopBackups(standIn).at(-1).ps).toBe('before restore');

    // aaPanel names a backup by the second, which a user who types the name never shares with the last.
    standIn.machine.gate.clockSkewMs += 5000;
    toast().action.onPress();
    await expect.poll(() => shop.contents.rows).toBe('as they are now');
  });

  test.each([
    ['has ended', 'accepted', 'Undo'],
    ['is still running', 'unknown', undefined],
  ])('a restart while the panel’s restore %s sends nothing again', async (state, expected, offer) => {
    const { standIn, app, shop, restore, restart, toast, outcome } = await appWithShop(edition);
    const imports = () => standIn.calls.filter(({ action }) => action === 'InputSql');
    shop.sid = 1;
    if (state === 'is still running') standIn.faults.on('InputSql', 'hang');
    const panel = app.connections.panelOf('server-1');
    const { write } = panel;
    vi.spyOn(panel, 'write').mockImplementation(async (route, ...rest) => {
      const reply = await write(route, ...rest);
      return route.endsWith('InputSql') ? new Promise(() => undefined) : reply;
    });

    void restore();
    await expect.poll(imports).toHaveLength(1);
    expect(panel.write).toHaveBeenLastCalledWith(
      '/database?action=InputSql',
      expect.anything(),
      expect.anything(),
    );
    await restart();
    await expect.poll(() => toast()?.text).toMatch(offer ? /accepted/i : /cannot tell/);
    expect([outcome(), toast().action?.label, imports().length]).toEqual([expected, offer, 1]);
  });

  test('with MySQL down, neither restore changes anything', async () => {
    const { standIn, restore, toast } = await appWithShop(edition);
    standIn.machine.services.mysqld.running = false;
    await restore();
    toast().action.onPress();
    await expect.poll(() => toast().action).toBeUndefined();
    expect(toast().text).toContain('nothing changed');
    expect(standIn.calls.map(({ action }) => action)).not.toContain('InputSql');
  });
});
