import { backUpSite } from '../panel/backups/archives';
import { addDatabaseBackup } from '../panel/databases/backups';
import { databasesOf } from '../panel/databases/state';
import { moveToBin } from '../panel/files/recycleBin';
import type { Machine } from '../panel/machine/machine';
import { writeLog } from '../panel/services/errorLogs';
import { sitesOf } from '../panel/sites/state';
import { breakWiki, runModernSites } from './siteStories';

const GIB = 2 ** 30;

/** Gives every site and database a fresh backup, and renews the certificates. */
export function makeHealthy(machine: Machine) {
  const time = machine.now().minus({ minutes: 5 });
  for (const database of databasesOf(machine).all) addDatabaseBackup(machine, database, { taskId: 0, time });
  for (const site of sitesOf(machine).all) {
    if (site.certificate) site.certificate.daysLeft = 60;
    backUpSite(machine, site, time);
  }
}

export function crashPhp(machine: Machine) {
  machine.services['php-fpm-82'].crash();
  writeLog(machine, 'php-fpm-82', 'fork() failed: Cannot allocate memory (12)');
}

/** Puts large files on the first disk, whose use from now on follows what is added and removed. */
export function fillDisk(machine: Machine) {
  const { disk, profile } = machine;
  const large = (path: string, gigabytes: number) =>
    disk.write(path, '', { claimedSize: Math.round(gigabytes * GIB) });
  large('/usr/lib/system.img', 3.1);
  large('/www/swap', 1);
  large('/www/server/data/shop_db/orders.ibd', 6.2);
  large('/www/wwwroot/blog.example.test/uploads/videos.tar', 12.7);
  large('/www/wwwlogs/access.log', 14.6);
  large('/www/wwwlogs/access.log.1.gz', 2.2);
  large('/www/wwwroot/old-shop.tar.gz', 8.1);
  moveToBin(machine, '/www/wwwroot/old-shop.tar.gz', machine.now().minus({ days: 12 }));
  for (const [index, site] of sitesOf(machine).all.slice(0, 5).entries()) {
    const time = machine.now().minus({ days: 90 + 30 * index });
    large(backUpSite(machine, site, time).filename, 6.4 - 0.7 * index).mtime = time.toUnixInteger();
  }

  const [volume] = profile.disks;
  if (!volume) return;
  const filesPct = () => (100 * disk.size('/')) / (volume.sizeGB * GIB);
  const otherPct = volume.usedPct - filesPct();
  Object.defineProperty(volume, 'usedPct', { get: () => Math.round(10 * (otherPct + filesPct())) / 10 });
}

/** What has befallen each server of the demo. */
export const stories: Record<string, ((machine: Machine) => void)[]> = {
  Shop: [crashPhp, runModernSites],
  'Client sites': [makeHealthy, fillDisk, breakWiki],
  Mail: [makeHealthy],
  Legacy: [makeHealthy],
};
