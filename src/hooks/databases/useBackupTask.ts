import { backupTaskFor } from '../../panel/databases/backupTask';
import { describeSchedule } from '../../panel/tasks/schedule';
import { usePanelQuery } from '../panel/usePanelQuery';
import { tasksQuery } from '../../state/tasks/queries';

/** Several parts of the screen ask, and mount at different moments. */
const FRESH_MS = 5000;

export function useBackupTask(name: string) {
  const { data, error } = usePanelQuery(tasksQuery, { staleTime: FRESH_MS });
  const task = data && backupTaskFor(data, name);
  const timing = task?.schedule ? describeSchedule(task.schedule) : (task?.panelSchedule ?? '');
  return { task, timing, isKnown: data !== undefined, error };
}
