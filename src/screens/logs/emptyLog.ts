import type { EmptyStateProps } from '../../components/list/EmptyState';
import type { Log } from '../../hooks/logs/useLog';
import { t } from '../../locales';
import type { LogKind } from '../../panel/logs/logs';
import type { RequestFilter } from '../../panel/logs/traffic';

/** What stands in place of the rows. It is an all-clear only if every line has just been read and understood. */
export function emptyLog(
  kind: LogKind,
  { entries, unreadable, listing }: Log,
  filter: RequestFilter,
): EmptyStateProps {
  const { statusClass, address, path } = filter;
  if (entries.length === 0)
    return { icon: 'text-box-outline', title: t('logs.empty'), message: t(`logs.kinds.${kind}.about`) };
  if (unreadable > 0) {
    const message = t('logs.unreadable', { count: unreadable });
    return { icon: 'help-circle-outline', tone: 'warning', title: t('logs.cannotFilter'), message };
  }
  const message = t('logs.noneFound', { count: entries.length });
  return (address ?? path ?? listing.error ?? listing.isPaused)
    ? { icon: 'filter-outline', tone: 'muted', title: t('logs.noMatch'), message }
    : { icon: 'check', tone: 'good', title: t('logs.noneOfClass', { statusClass }), message };
}
