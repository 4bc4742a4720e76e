import { jobsOf } from '../../dev/panel/databases/jobs';
import { databaseNamed } from '../../dev/panel/databases/state';
import type { EditionName } from '../../dev/panel/editions';
import { databaseBackup, databaseRestore } from '../../src/state/databases/jobs';
import { runtimeForTest } from './runtimeForTest';
import { standInForTest } from './standInForTest';

export const shopOn = ({ machine }) => databaseNamed(machine, 'shop_db')!;
export const shopBackups = ({ machine }) =>
  machine.backups.all.filter(({ type, pid }) => type === 1 && pid === 1);
export const newestBackup = (standIn) => ({
  label: 'the backup',
  path: shopBackups(standIn).at(-1).filename,
});
export const startsRestore = ({ params }) => params.shell?.includes('db-job.sh restore') === true;

/** The app, without its screens, about to work on the demo's shop_db. */
export async function appWithShop(edition?: EditionName) {
  const standIn = await standInForTest(edition);
  const shop = shopOn(standIn);
  const database = () => ({ id: shop.id, name: shop.name, isRemote: shop.sid !== 0 });
  const scene = {
    standIn,
    shop,
    jobs: jobsOf(standIn.machine),
    app: await runtimeForTest([standIn]),
    backUp: () => scene.app.changes.start('server-1', databaseBackup(scene.app.services, database())),
    restore: (source = newestBackup(standIn)) =>
      scene.app.changes.start('server-1', databaseRestore(scene.app.services, database(), source)),
    toast: () => scene.app.toasts.queue.getState().at(-1),
    outcome: () => scene.app.activity()[0].outcome,
    restoresSent: () => standIn.calls.filter(startsRestore).length,
    jobFolders: () => standIn.machine.disk.list('/root/.pilotlight'),
    reconnect: () => scene.app.status.refreshAll('prompted'),

    /** The old run is frozen at its next call, and the new one gets what had been stored. */
    async restart() {
      const { services } = scene.app;
      const never = () => new Promise(() => undefined);
      Object.assign(scene.app.connections.panelOf('server-1'), { read: never, write: never, upload: never });
      scene.app = await runtimeForTest([], { services });
      await scene.reconnect();
    },
  };
  return scene;
}
