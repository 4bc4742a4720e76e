import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../state/queryKeys';
import { useRuntime } from '../app/useRuntime';
import { useStatus } from './useServers';

/**
 * Asks for a server's status at once and then at this interval: never overlapping, and not in the background,
 * without a connection or after a refusal. True once the first answer is in.
 */
export function useStatusPoll(serverId: string, intervalMs: number, isWanted: boolean) {
  const { status } = useRuntime();
  const isRefused = useStatus(serverId, 'lastStatus') === 'auth_error';
  const { isSuccess, isFetchedAfterMount } = useQuery({
    queryKey: queryKeys.statusPoll(serverId, intervalMs),
    queryFn: () => status.refresh(serverId, 'automatic'),
    enabled: isWanted && !isRefused,
    refetchInterval: intervalMs,
  });
  return isFetchedAfterMount && isSuccess;
}
