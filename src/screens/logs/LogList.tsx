import type { FlashListRef } from '@shopify/flash-list';
import type { Zone } from 'luxon';
import { useCallback, useRef, type Ref } from 'react';
import { View } from 'react-native';

import { useDialog } from '../../components/DialogHost';
import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import type { Log } from '../../hooks/logs/useLog';
import type { LogChoice } from '../../hooks/logs/useLogChoice';
import { useText } from '../../locales/useText';
import type { LogEntry } from '../../panel/logs/entry';
import type { RequestFilter } from '../../panel/logs/traffic';
import { layout } from '../../styles/layout';
import { emptyLog } from './emptyLog';
import { EntryDialog } from './EntryDialog';
import { LogPickers } from './LogPickers';
import { LogRow } from './LogRow';
import { TopTraffic } from './TopTraffic';

interface Props {
  choice: LogChoice;
  log: Log;
  search: string;
  filter: RequestFilter;
  onFilter: (part: Partial<RequestFilter>) => void;
  zone: Zone | undefined;
  /** Hears whether the newest entry has been scrolled off the top. */
  onScrolledAway: (isAway: boolean) => void;
  ref: Ref<FlashListRef<LogEntry>>;
}

/** A log's entries, under its pickers and top lists, which scroll away with them. */
export function LogList({ choice, log, search, filter, onFilter, zone, onScrolledAway, ref }: Props) {
  const t = useText();
  const { open } = useDialog();
  const headerHeight = useRef(0);
  const { kind, chooseKind, source, subject } = choice;
  const siteName = source && 'siteName' in source ? source.siteName : '';
  const openEntry = useCallback(
    (entry: LogEntry) =>
      open(<EntryDialog entry={entry} kind={kind} zone={zone} siteName={siteName} onFilter={onFilter} />),
    [open, kind, zone, siteName, onFilter],
  );

  const header = (
    <View onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}>
      <LogPickers kind={kind} onKind={chooseKind} subject={subject} filter={filter} onFilter={onFilter} />
      {log.unreadable > 0 && log.matching.length > 0 && (
        <Notice
          tone="muted"
          text={t('logs.unreadable', { count: log.unreadable })}
          style={layout.aboveContent}
        />
      )}
      {kind === 'siteAccess' && <TopTraffic entries={log.matching} siteName={siteName} onFilter={onFilter} />}
    </View>
  );
  // Without a site or task to show, the list stands for the read of those.
  const content =
    !source && subject
      ? {
          query: { ...subject.list, data: subject.list.data ? [] : undefined },
          empty: {
            icon: 'text-box-outline' as const,
            title: t(`logs.${subject.name}.none`),
            message: t(`logs.${subject.name}.noneHint`),
          },
        }
      : { query: log.listing, empty: emptyLog(kind, log, filter), search };

  return (
    <List
      {...content}
      ref={ref}
      header={header}
      keyOf={({ id }) => id}
      renderRow={(entry) => <LogRow entry={entry} kind={kind} zone={zone} onOpen={openEntry} />}
      onScroll={({ nativeEvent }) => onScrolledAway(nativeEvent.contentOffset.y > headerHeight.current)}
    />
  );
}
