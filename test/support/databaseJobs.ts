import { expect } from 'vitest';

import { databaseNamed } from '../../dev/panel/databases/state';
import type { EditionName } from '../../dev/panel/editions';
import { verbatim } from '../../src/locales';
import type { Change } from '../../src/runtime/change';
import { databaseRestore } from '../../src/state/databases/restore';
import { clientFor } from './panel';
import { runtimeForTest } from './runtimeForTest';
import { standInForTest } from './standInForTest';

export const shopDatabase = {
  id: 1,
  name: 'shop_db',
  username: 'shop_db',
  note: '',
  siteId: 1,
  isRemote: false,
};
export const shopOn = ({ machine }) => databaseNamed(machine, 'shop_db')!;
export const shopBackups = ({ machine }) =>
  machine.backups.all.filter(({ type, pid }) => type === 1 && pid === 1);

export const newestRestore = (standIn, order = {}) =>
  databaseRestore({
    database: shopDatabase,
    path: shopBackups(standIn).at(-1).filename,
    way: 'swap',
    sourceName: verbatim('the backup'),
    ...order,
  });

/** The app, without its screens, about to work on the demo's shop. */
export async function appWithShop(edition?: EditionName) {
  const standIn = await standInForTest(edition);
  const scene = {
    standIn,
    machine: standIn.machine,
    panel: clientFor(standIn),
    shop: shopOn(standIn),
    app: await runtimeForTest([standIn]),
    start: (change: Change) => scene.app.changes.start('server-1', change),
    toast: () => scene.app.toasts.queue.getState().at(-1),
    entry: () => scene.app.activity()[0],
    running: () => Object.values(scene.app.changes.running.state.getState())[0],
    undo: (id = scene.entry().id) => scene.app.changes.undo(id),
    sent: (name: string) => standIn.calls.filter(({ action }) => action === name).length,
    reconnect: () => scene.app.status.refreshAll('prompted'),

    /** The old run loses its connection, and the new one gets what had been stored. */
    async restart() {
      await standIn.stop();
      await expect.poll(scene.running).toBeUndefined();
      await standIn.start();
      scene.app = await runtimeForTest([], { services: scene.app.services });
      await scene.reconnect();
    },
  };
  return scene;
}
