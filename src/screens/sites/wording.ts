import type { Loadable } from '../../components/list/loadable';
import { t } from '../../locales';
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

export const statusBadge = ({ status }: Site) =>
  ({ label: t(`sites.status.${status}`), tone: status === 'running' ? 'good' : 'muted' }) as const;

/** A row's second line from a read of its own, so that a call which fails spoils only that row. */
export function summarise<Data>({ data, error, isPaused }: Loadable<Data>, describe: (data: Data) => string) {
  if (data !== undefined) return describe(data);
  if (error) return t('common.loadFailed');
  return t(isPaused ? 'common.noConnection' : 'common.loading');
}
