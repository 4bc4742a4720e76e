import { fromRow, fromSafetyCopy } from '../../panel/backups/backup';
import { listBackupRows } from '../../panel/backups/backupRows';
import { listSiteBackups, listSiteCopies } from '../../panel/backups/siteBackups';
import { inspectSite, type SiteRef } from '../../panel/backups/siteJobs';
import { readBackupFacts } from '../../panel/backups/facts';
import type { Panel } from '../../panel/client/panel';
import { listSafetyCopies } from '../../panel/databases/jobs/safetyCopies';
import type { PanelQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const backupFactsQuery = {
  key: [...queryKeys.backups, 'facts'],
  read: (panel: Panel) => readBackupFacts(panel.background),
};

const ofOne =
  <Data>(
    topic: string,
    read: (panel: Panel, owner: SiteRef, context: { signal: AbortSignal }) => Promise<Data>,
  ) =>
  ({ id, name }: SiteRef): PanelQuery<Data> => ({
    key: [...queryKeys.backups, topic, id],
    read: (panel, context) => read(panel, { id, name }, context),
  });

export const databaseBackupsQuery = ofOne('database', async (panel, { id }) =>
  (await listBackupRows(panel, 'database', id)).map(fromRow),
);

export const databaseCopiesQuery = ofOne('database-copies', async (panel, database) =>
  (await listSafetyCopies(panel, database)).map(fromSafetyCopy),
);

export const siteBackupsQuery = ofOne('site', listSiteBackups);
export const siteCopiesQuery = ofOne('site-copies', listSiteCopies);
export const siteSizeQuery = ofOne('site-size', (panel, site, { signal }) =>
  inspectSite(panel, site, true, signal),
);
export const siteNeighboursQuery = ofOne('site-neighbours', (panel, site) => inspectSite(panel, site, false));
