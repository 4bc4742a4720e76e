import { t } from '../../locales';
import type { Server } from '../../storage/servers';
import { useRuntime } from '../app/useRuntime';
import { useToast } from '../app/useToast';
import { mayCallAgain } from '../../state/servers/lockOutWarning';

export function useFleetActions() {
  const { fleet, status, health, questions, connections } = useRuntime();
  const toast = useToast();

  return {
    refreshAll: () => status.refreshAll('prompted'),

    /** The gauges, then every check. A failure shows on the server's card and banner. */
    refresh: (serverId: string) =>
      status
        .refresh(serverId, 'prompted')
        .then(() => health.checkAll(serverId))
        .catch(() => undefined),

    async tryAgain({ id, name }: Server) {
      if (!(await mayCallAgain(questions, connections.statusOf(id).refusals, name))) return;
      await status.refresh(id, 'insisted').catch(() => undefined);
    },

    move: (serverId: string, by: -1 | 1) => fleet.move(serverId, by).catch(toast.failure),

    async remove({ id, name }: Server) {
      const agreed = await questions.confirm({
        title: t('servers.delete.title', { name }),
        message: t('servers.delete.message'),
        action: t('common.delete'),
        destructive: true,
      });
      if (agreed)
        await fleet.remove(id).then(() => toast.show(t('servers.delete.done', { name })), toast.failure);
    },
  };
}
