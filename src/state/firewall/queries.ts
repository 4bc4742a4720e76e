import { listAddressRules } from '../../panel/firewall/addresses';
import { listPortRules } from '../../panel/firewall/ports';
import { readProtected } from '../../panel/firewall/protected';
import { readFirewallState } from '../../panel/firewall/state';
import type { AnyQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const firewallStateQuery = { key: [...queryKeys.firewall, 'state'], read: readFirewallState };
export const portRulesQuery = { key: [...queryKeys.firewall, 'ports'], read: listPortRules };
export const addressRulesQuery = { key: [...queryKeys.firewall, 'addresses'], read: listAddressRules };
export const protectedQuery = { key: [...queryKeys.firewall, 'protected'], read: readProtected };

export const firstFirewallReads = (): AnyQuery[] => [portRulesQuery, firewallStateQuery, addressRulesQuery];
