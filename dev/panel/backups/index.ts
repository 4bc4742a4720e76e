import type { Area } from '../area';
import type { Machine } from '../machine/machine';
import { siteNamed } from '../sites/state';
import { addBackupRow, backupRoutes, backUpSite } from './archives';
import { siteBackupJobs } from './jobs';
import { siteRestoreJobs } from './restore';

/** Those of the demo's weekly task. */
function seedBackups(machine: Machine) {
  const shop = siteNamed(machine, 'shop.example.test');
  if (!shop) return;
  const sunday = machine.now().set({ weekday: 7, hour: 4, minute: 0, second: 0 });
  const last = sunday > machine.now() ? sunday.minus({ weeks: 1 }) : sunday;
  // Packed once, since every test starts a stand-in.
  const { filename } = backUpSite(machine, shop, last.minus({ weeks: 3 }));
  for (const weeks of [2, 1, 0])
    machine.disk.copy(filename, addBackupRow(machine, shop, last.minus({ weeks })).filename);
}

/** Of sites. A database's backups are in `databases`. */
export const backups: Area = {
  routes: backupRoutes,
  jobs: { ...siteBackupJobs, ...siteRestoreJobs },
  seed: seedBackups,
};
