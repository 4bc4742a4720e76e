import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useRefresh } from '../../hooks/panel/useRefresh';
import {
  addressRulesQuery,
  firewallStateQuery,
  portRulesQuery,
  protectedQuery,
  siteBlocksQuery,
  unlistedRulesQuery,
} from '../../state/firewall/queries';
import { queryKeys } from '../../state/queryKeys';

export type Firewall = ReturnType<typeof useFirewall>;

/** Each part is drawn as it comes, since the panel takes up to a second over each. */
export function useFirewall() {
  const { data, error, isPaused, dataUpdatedAt } = usePanelQuery(portRulesQuery);
  const state = usePanelQuery(firewallStateQuery);
  // An empty list means that no port is open or, while the firewall is off, that all are.
  const awaitsState = data?.length === 0 && !state.data;
  return {
    state,
    ports: {
      isPaused,
      dataUpdatedAt,
      ...(awaitsState ? { data: undefined, error: state.error } : { data, error }),
    },
    addresses: usePanelQuery(addressRulesQuery),
    siteBlocks: usePanelQuery(siteBlocksQuery, { enabled: data !== undefined }),
    unlisted: usePanelQuery(unlistedRulesQuery, { enabled: state.data?.program === 'ufw' }),
    guarded: usePanelQuery(protectedQuery, { enabled: !!data?.length || !!state.data?.isOn }),
    refetch: useRefresh(queryKeys.firewall),
  };
}
