import { z } from 'zod';

import { t } from '../../locales';
import { isIpv4, parseAddress, parseNetwork } from '../../utils/addresses';
import { noteRule, tidy, typedText } from '../client/rules';

const LAST_PORT = 65_535;

export const protocols = ['tcp', 'udp', 'all'] as const;

function parsePorts(typed: string) {
  const [, from, to = from] = /^(\d{1,5})(?: *[-–—:~] *(\d{1,5}))?$/.exec(typed) ?? [];
  const [first, last] = [Number(from), Number(to)];
  if (!(first >= 1 && first <= last && last <= LAST_PORT)) return '';
  return first === last ? String(first) : `${first}-${last}`;
}

/** A Chinese keyboard's full stop is not among the characters that `tidy` folds. */
const typedAddress = typedText.overwrite((typed) => typed.replace(/。/g, '.'));

/** The panel hands ports and addresses to a root shell, so both are rebuilt from what was parsed. */
export const openingRule = z.object({
  ports: typedText.overwrite(parsePorts).min(1, { error: () => t('firewall.rules.ports') }),
  protocol: z.enum(protocols),
  /** Empty for anyone. */
  source: typedAddress
    .refine((typed) => typed === '' || parseNetwork(typed) !== null, {
      error: () => t('firewall.rules.source'),
    })
    .overwrite((typed) => (parseNetwork(typed) ?? '').replace(/^.*\/0$/, '')),
  note: noteRule,
});

export type Opening = z.output<typeof openingRule>;

export const audiences = ['anyone', 'oneAddress'] as const;

/** An empty address must not come to mean anyone, and one that is hidden must not count. */
export const openingFormRule = z
  .custom<Opening & { audience: (typeof audiences)[number] }>()
  .refine(({ audience, source }) => audience === 'anyone' || tidy(source) !== '', {
    path: ['source'],
    error: () => t('firewall.rules.source'),
  })
  .transform(({ audience, ...fields }) => (audience === 'anyone' ? { ...fields, source: '' } : fields))
  .pipe(openingRule);

function faultInBlock(typed: string) {
  if (typed.includes(':') && parseNetwork(typed)) return 'ipv6';
  return parseNetwork(typed) ? 'network' : 'address';
}

/** One IPv4 address. A network can contain the caller, and an IPv6 block does nothing on an open port. */
export const blockRule = z.object({
  address: typedAddress
    // A log gives an address with its port, or as IPv4 inside IPv6.
    .overwrite((typed) => parseAddress(typed.replace(/^([\d.]+)(:\d+|\/32)$/, '$1')) ?? typed)
    .refine(isIpv4, { error: ({ input }) => t(`firewall.rules.${faultInBlock(String(input))}`) }),
  note: noteRule,
});

export type Block = z.output<typeof blockRule>;
