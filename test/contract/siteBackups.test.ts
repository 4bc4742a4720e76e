import { expect } from 'vitest';

import { verbatim } from '../../src/locales';
import { siteOwner } from '../../src/panel/backups/owner';
import { addBackupTask, backupTasks, editBackupTask } from '../../src/panel/backups/schedule';
import { deleteSiteBackup, listSiteBackups, listSiteCopies } from '../../src/panel/backups/siteBackups';
import { inspectSite } from '../../src/panel/backups/siteJobs';
import { readBackupFacts } from '../../src/panel/backups/facts';
import { backupStatus } from '../../src/panel/backups/status';
import { createEntry } from '../../src/panel/files/create';
import { statPath } from '../../src/panel/files/listing';
import { runTask } from '../../src/panel/tasks/control';
import { listTasks } from '../../src/panel/tasks/list';
import { siteBackup } from '../../src/state/backups/siteBackup';
import { siteRestore } from '../../src/state/backups/siteRestore';
import { contract } from '../support/contract';
import { watchedJob } from '../support/panel';
import { login, withSite } from '../support/sites';

const job = watchedJob();

const withShop = (panel, name: string, check) =>
  withSite(panel, name, { database: login(name) }, async ({ site }) => {
    try {
      await check(site);
    } finally {
      for (const backup of [
        ...(await listSiteBackups(panel, site)),
        ...(await listSiteCopies(panel, site)),
      ]) {
        expect(await deleteSiteBackup(panel, job, site, backup)).toEqual({ verified: true });
      }
    }
  });

contract('site backups', ({ writes }) => {
  writes('restores its own backup and the panel’s', (panel, name) =>
    withShop(panel, name, async (site) => {
      expect(await inspectSite(panel, site, true)).toMatchObject({
        sizeBytes: expect.any(Number),
        leftAlone: [],
      });
      await siteBackup({ site, databases: [] }).run(panel, job);
      await panel.write('/site?action=ToBackup', { id: site.id }, { pace: 'long' });
      const backups = await listSiteBackups(panel, site);
      expect(backups).toMatchObject([{ dumps: [] }, { dumps: [{ database: { name } }] }]);
      expect(backupStatus(await readBackupFacts(panel), siteOwner(site)).usable).toHaveLength(2);

      for (const { path, dumps } of backups) {
        await createEntry(panel, `${site.path}/added.txt`, false, job);
        const order = {
          site,
          source: { path },
          sourceName: verbatim(''),
          files: true,
          database: dumps[0] ?? null,
        };
        await siteRestore(order).run(panel, job);
        expect(await statPath(panel, `${site.path}/added.txt`)).toBeNull();
      }
      expect(await listSiteCopies(panel, site)).toHaveLength(2);
    }),
  );

  writes('the daily task can be edited, and backs up both parts', (panel, name) =>
    withShop(panel, name, async (site) => {
      const owner = siteOwner(site);
      const schedule = { kind: 'daily', hour: 3, minute: 0 } as const;
      const ownTask = async () => backupTasks(await listTasks(panel), owner).enabled[0];
      await addBackupTask(panel, job, owner, { schedule, copies: 2 });
      await editBackupTask(panel, job, owner, await ownTask(), { schedule, copies: 3 });
      expect(await ownTask()).toMatchObject({ ownBackup: { id: site.id, copies: 3 } });

      await runTask(panel, (await ownTask()).id);
      await expect
        .poll(() => listSiteBackups(panel, site), { interval: 500 })
        .toMatchObject([{ dumps: [{ database: { name } }] }]);
    }),
  );
});
