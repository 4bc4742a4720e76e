import { msg, t } from '../../locales';
import { endProcess, isRemoteLogin, type Process } from '../../panel/processes/processes';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { processTarget } from '../targets';
import { processesQuery } from './queries';

export function processKill(process: Process): Change {
  const { name, pid } = process;
  return {
    touches: [processTarget(process)],
    title: msg('processes.end.title', { name, pid }),
    confirm: {
      title: t('processes.end.question', { name, pid }),
      message: t(isRemoteLogin(process) ? 'processes.end.remoteLogin' : 'processes.end.message'),
      action: t('processes.end.action'),
      destructive: true,
    },
    run: (panel) => endProcess(panel, process),
    done: () => msg('processes.end.done', { name }),
    refresh: [processesQuery.key, queryKeys.applications],
  };
}
