import { z } from 'zod';

import type { Params } from '../client/http';
import type { Panel } from '../client/panel';
import { pageOf } from '../client/table';

const PAGE_SIZE = 1000;

/** A write runs ufw several times, and the first read of the state may install a package. */
export const slow = { timeoutMs: 60_000 };

export const firewallRoute = ({ edition }: Panel, call: string) =>
  `${edition.hasV2 ? '/v2' : ''}/firewall/com/${call}`;

type ListCall = 'port_rules_list' | 'ip_rules_list';

async function readPages<Row>(panel: Panel, call: ListCall, row: z.ZodType<Row>) {
  const rows: Row[] = [];
  for (let page = 1; ; page += 1) {
    // Without `chain`, a cached list comes back empty.
    const params = { chain: 'ALL', query: '', p: page, row: PAGE_SIZE };
    const next = await panel.read(firewallRoute(panel, call), params, pageOf(row, page, PAGE_SIZE), slow);
    rows.push(...next.rows);
    if (!next.hasMore) return rows;
  }
}

/** BaoTa caches a list for a day, and so misses what was changed in a shell. aaPanel caches one for 10 s. */
export async function readRuleRows<Row>(panel: Panel, call: ListCall, row: z.ZodType<Row>) {
  const read = () => readPages(panel, call, row);
  if (panel.edition.family !== 'baota') return read();

  const clearing = panel.read(firewallRoute(panel, 'clean_cache'), {}, z.unknown());
  // The port list looks at the cache only after it has run ufw, so it is fresh if it is answered second.
  if (call === 'port_rules_list') {
    const reading = read();
    if (await Promise.race([clearing.then(() => true), reading.then(() => false)])) return reading;
  }
  await clearing;
  return read();
}

/** Any `operation` but `add` removes, and most words for `strategy` open the port, so both are typed. */
export const sendRule = (
  panel: Panel,
  call: 'set_port_rule' | 'set_ip_rule',
  params: Params & { operation: 'add' | 'remove'; strategy: 'accept' | 'drop' },
) => panel.write(firewallRoute(panel, call), { chain: 'INPUT', brief: '', ...params }, slow);
