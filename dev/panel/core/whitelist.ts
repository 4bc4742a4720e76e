import { BlockList, isIPv4 } from 'node:net';

import type { BaseEdition } from '../editions';

/** `broken` is a list with an entry that the edition cannot parse, which fails listed addresses too. */
export function checkWhitelist(
  edition: BaseEdition,
  whitelist: string[],
  address: string,
): 'listed' | 'not-listed' | 'broken' {
  if (edition === 'aapanel-6.3') return whitelist.includes(address) ? 'listed' : 'not-listed';

  const ranges = new BlockList();
  for (const entry of whitelist) {
    if (['*', 'all', '0.0.0.0'].includes(entry)) return 'listed';
    if (edition !== 'aapanel-8.10' && entry !== '0.0.0.0/0' && /[/*]/.test(entry)) return 'broken';
    const [first = '', second = ''] = entry.split(/[-/]/);
    if (entry.includes('/')) ranges.addSubnet(first, Number(second));
    else if (isIPv4(second)) ranges.addRange(first, second);
  }
  return whitelist.includes(address) || ranges.check(address) ? 'listed' : 'not-listed';
}
