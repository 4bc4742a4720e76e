import type { Area } from '../area';
import type { Machine } from '../machine/machine';
import { siteNamed } from '../sites/state';
import { backupRoutes, backUpSite } from './archives';
import { siteBackupJobs } from './jobs';
import { siteRestoreJobs } from './restore';

/** Those of the demo's weekly task. */
function seedBackups(machine: Machine) {
  const shop = siteNamed(machine, 'shop.example.test');
  const sunday = machine.now().set({ weekday: 7, hour: 4, minute: 0, second: 0 });
  const last = sunday > machine.now() ? sunday.minus({ weeks: 1 }) : sunday;
  if (shop) for (const weeks of [3, 2, 1, 0]) backUpSite(machine, shop, last.minus({ weeks }));
}

/** Of sites. A database's backups are in `databases`. */
export const backups: Area = {
  routes: backupRoutes,
  jobs: { ...siteBackupJobs, ...siteRestoreJobs },
  seed: seedBackups,
};
