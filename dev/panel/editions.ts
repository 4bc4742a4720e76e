/** The editions with every area recorded. */
export const fullEditionNames = ['aapanel-8.10', 'baota-11.7', 'aapanel-6.8'] as const;
export const editionNames = [...fullEditionNames, 'aapanel-6.3'] as const;

/** Recorded only where they differ from the edition before them, so a test names one only for that. */
export const latestEditionNames = ['aapanel-8.29', 'baota-11.8'] as const;

export type BaseEdition = (typeof editionNames)[number];
export type EditionName = BaseEdition | (typeof latestEditionNames)[number];

/** The edition that this one answers as, wherever no difference is recorded. */
export function baseOf(name: EditionName): BaseEdition {
  if (name === 'aapanel-8.29') return 'aapanel-8.10';
  return name === 'baota-11.8' ? 'baota-11.7' : name;
}

const baseEditions = {
  'aapanel-8.10': {
    version: '8.10.0',
    system: 'Debian GNU/Linux 12 (bookworm) x86_64(Py3.12.15)',
    zone: 'Europe/Berlin',
  },
  'baota-11.7': {
    version: '11.7.0',
    system: 'Debian GNU/Linux 12 (bookworm) x86_64(Py3.7.12)',
    zone: 'Asia/Shanghai',
  },
  'aapanel-6.8': {
    version: '6.8.37',
    system: 'Debian GNU/Linux 12 x86_64(Py3.7.12)',
    zone: 'America/New_York',
  },
  'aapanel-6.3': { version: '6.3.3', system: 'Debian GNU/Linux 12', zone: 'America/New_York' },
};

export const editions: Record<EditionName, { version: string; system: string; zone: string }> = {
  ...baseEditions,
  'aapanel-8.29': { ...baseEditions['aapanel-8.10'], version: '8.29.0' },
  'baota-11.8': { ...baseEditions['baota-11.7'], version: '11.8.0' },
};

/** One value for each edition. Where 6.3 is not recorded, it is taken to be like 6.8. */
export function perEdition<Value>(
  aapanel810: Value,
  baota117: Value,
  aapanel68: Value,
  aapanel63 = aapanel68,
): Record<BaseEdition, Value> {
  return {
    'aapanel-8.10': aapanel810,
    'baota-11.7': baota117,
    'aapanel-6.8': aapanel68,
    'aapanel-6.3': aapanel63,
  };
}
