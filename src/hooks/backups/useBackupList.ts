import { useMemo } from 'react';

import type { Backup } from '../../panel/backups/backup';
import { isUsable } from '../../panel/backups/backupRows';
import type { PanelQuery } from '../../state/queries';
import { useLocalPages } from '../panel/useLocalPages';
import { usePanelQuery } from '../panel/usePanelQuery';

/** The panel's backups and our safety copies, newest first. The first never wait for the second. */
export function useBackupList<Item extends Backup>(
  backupsQuery: PanelQuery<Item[]>,
  copiesQuery: PanelQuery<Item[]>,
) {
  const backups = usePanelQuery(backupsQuery);
  const copies = usePanelQuery(copiesQuery);
  const all = useMemo(
    () =>
      backups.data &&
      [...(copies.data ?? []), ...backups.data].sort((one, other) => other.madeAt - one.madeAt),
    [backups.data, copies.data],
  );
  return {
    listing: useLocalPages(backups, all),
    usableCount: backups.data?.filter(isUsable).length ?? 0,
    copyCount: copies.data?.length ?? 0,
    copiesError: copies.error,
  };
}
