import { listAddressRules } from '../../panel/firewall/addresses';
import { listPortRules, listUnlistedRules } from '../../panel/firewall/ports';
import { readProtected } from '../../panel/firewall/protected';
import { listSiteBlocks } from '../../panel/firewall/siteBlocks';
import { readFirewallState } from '../../panel/firewall/state';
import type { AnyQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const firewallStateQuery = { key: [...queryKeys.firewall, 'state'], read: readFirewallState };
export const portRulesQuery = { key: [...queryKeys.firewall, 'ports'], read: listPortRules };
export const addressRulesQuery = { key: [...queryKeys.firewall, 'addresses'], read: listAddressRules };
export const unlistedRulesQuery = { key: [...queryKeys.firewall, 'unlisted'], read: listUnlistedRules };
export const siteBlocksQuery = { key: [...queryKeys.firewall, 'site-blocks'], read: listSiteBlocks };
export const protectedQuery = { key: [...queryKeys.firewall, 'protected'], read: readProtected };

export const firstFirewallReads = (): AnyQuery[] => [portRulesQuery, firewallStateQuery, addressRulesQuery];
