import { listAllBackupRows } from '../../panel/backups/backupRows';
import { scanFolder, type Amount, type Scan } from '../../panel/disks/scan';
import { readDiskSummary, type DiskSummary } from '../../panel/disks/summary';
import type { PanelQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const diskSummaryQuery = (disk: string): PanelQuery<DiskSummary> => ({
  key: [...queryKeys.diskSummaries, disk],
  read: (panel, { signal }) => readDiskSummary(panel, disk, signal),
});

export const scanQuery = (path: string, onProgress: (counted: Amount) => void): PanelQuery<Scan> => ({
  key: [...queryKeys.diskScans, path],
  read(panel, { signal }) {
    onProgress({ bytes: 0, files: 0 });
    return scanFolder(panel, path, { signal, onProgress });
  },
});

export const backupRowsQuery = { key: [...queryKeys.backups, 'rows'], read: listAllBackupRows };
