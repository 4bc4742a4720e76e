import type { BackupOwner } from '../../panel/backups/owner';
import { backupTasks } from '../../panel/backups/schedule';
import { tasksQuery } from '../../state/tasks/queries';
import { usePanelQuery } from '../panel/usePanelQuery';

export function useBackupTasks(owner: BackupOwner) {
  const { data, error, isPaused } = usePanelQuery(tasksQuery);
  return { ...backupTasks(data ?? [], owner), isKnown: data !== undefined, error, isPaused };
}
