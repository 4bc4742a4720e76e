import { z } from 'zod';

import type { Params } from '../client/http';
import type { Panel } from '../client/panel';
import { pageOf } from '../client/table';

const PAGE_SIZE = 1000;

/** A write runs ufw several times, and the first read of the state may install a package. */
export const slow = { timeoutMs: 60_000 };

export const firewallRoute = ({ edition }: Panel, call: string) =>
  `${edition.hasV2 ? '/v2' : ''}/firewall/com/${call}`;

export async function readRuleRows<Row>(
  panel: Panel,
  call: 'port_rules_list' | 'ip_rules_list',
  row: z.ZodType<Row>,
) {
  // BaoTa keeps a list for a day, and so misses what was changed in a shell. aaPanel keeps one for 10 s.
  if (panel.edition.family === 'baota')
    await panel.read(firewallRoute(panel, 'clean_cache'), {}, z.unknown());

  const rows: Row[] = [];
  for (let page = 1; ; page += 1) {
    // Without `chain`, a kept list comes back empty.
    const params = { chain: 'ALL', query: '', p: page, row: PAGE_SIZE };
    const next = await panel.read(firewallRoute(panel, call), params, pageOf(row, page, PAGE_SIZE), slow);
    rows.push(...next.rows);
    if (!next.hasMore) return rows;
  }
}

/** Any `operation` but `add` removes, and most words for `strategy` open the port, so both are typed. */
export const sendRule = (
  panel: Panel,
  call: 'set_port_rule' | 'set_ip_rule',
  params: Params & { operation: 'add' | 'remove'; strategy: 'accept' | 'drop' },
) => panel.write(firewallRoute(panel, call), { chain: 'INPUT', brief: '', ...params }, slow);
