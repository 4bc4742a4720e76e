import { pendingKey, type Loadable } from '../../components/list/loadable';
import { t } from '../../locales';
import { readableName } from '../../panel/sites/domainNames';
import { presetNames, presets } from '../../panel/sites/presets';
import { readableSource, splitAddress, type Redirect } from '../../panel/sites/redirectRules';
import type { Site } from '../../panel/sites/sites';
import { daysUntil, formatCalendarDay } from '../../utils/calendarDays';

export const isExpired = ({ expiry }: Site) => expiry !== null && daysUntil(expiry) < 0;

export function describeExpiry(site: Site) {
  if (site.expiry === null) return t('sites.expiry.never');
  return t(isExpired(site) ? 'sites.expiry.past' : 'sites.expiry.future', {
    date: formatCalendarDay(site.expiry),
  });
}

/** `shop.example.test and 2 more` */
export const firstAndMore = (first: string, count: number) =>
  count > 1 ? t('sites.andMore', { first, more: count - 1 }) : first;

const statusTones = { running: 'good', unchecked: 'muted', down: 'bad', stopped: 'muted' } as const;

export const statusBadge = (status: keyof typeof statusTones) => ({
  label: t(`sites.status.${status === 'unchecked' ? 'running' : status}`),
  tone: statusTones[status],
});

/** `www → shop.example.test`, or `/sale → shop.example.test/offers` */
export function describeRedirect(redirect: Redirect) {
  const { host, port, rest } = splitAddress(redirect.target);
  const [from, to] = [readableSource(redirect), readableName(host)];
  return `${from === `www.${to}` ? 'www' : from} → ${to}${port}${rest}`;
}

export const presetTemplates = (dialect: 'nginx' | 'apache') =>
  presetNames
    .filter((name) => name !== 'none')
    .map((name) => ({ name: t(`sites.presets.${name}.name`), text: presets[name][dialect] }));

/** A row's second line from a read of its own, so that a call which fails spoils only that row. */
export function summarise<Data>({ data, error, isPaused }: Loadable<Data>, describe: (data: Data) => string) {
  if (data !== undefined) return describe(data);
  if (error) return t('common.loadFailed');
  return t(pendingKey(isPaused));
}
