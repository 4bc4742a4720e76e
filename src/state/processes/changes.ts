import { t } from '../../locales';
import { endProcess, type Process } from '../../panel/processes/processes';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { processesQuery } from './queries';

export function processKill(process: Process): Change {
  const { name, pid } = process;
  return {
    target: `process:${pid}`,
    title: t('processes.end.title', { name, pid }),
    confirm: {
      title: t('processes.end.question', { name, pid }),
      message: t('processes.end.message'),
      action: t('processes.end.action'),
      destructive: true,
    },
    run: (panel) => endProcess(panel, process),
    done: () => t('processes.end.done', { name }),
    refresh: [processesQuery.key, queryKeys.applications],
  };
}
