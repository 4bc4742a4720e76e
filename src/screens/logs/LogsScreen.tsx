import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Fab } from '../../components/Fab';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { useToggle } from '../../components/useToggle';
import { useLog } from '../../hooks/logs/useLog';
import { useLogChoice, useSubjectsAhead } from '../../hooks/logs/useLogChoice';
import { useServerClock } from '../../hooks/panel/useServerClock';
import { useText } from '../../locales/useText';
import type { LogEntry } from '../../panel/logs/entry';
import type { LogSource } from '../../panel/logs/logs';
import { allRequests, type RequestFilter } from '../../panel/logs/traffic';
import { firstLog } from '../../state/logs/queries';
import { joinFacts } from '../../utils/joinFacts';
import { serverZoneName } from '../../utils/times';
import type { ServerScreenProps } from '../routes';
import { LogList } from './LogList';
import { LogMenu } from './LogMenu';
import type { LogRoutes } from './routes';

const followTones = { live: 'good', held: 'muted', stalled: 'warning' } as const;

function linkedLog(params: LogRoutes['Logs']): LogSource {
  if (!params) return firstLog;
  return 'taskId' in params ? { kind: 'task', ...params } : { kind: 'siteAccess', ...params };
}

export function LogsScreen({ route }: ServerScreenProps<'Logs'>) {
  const t = useText();
  const zone = useServerClock()?.zone;
  const choice = useLogChoice(linkedLog(route.params));
  const list = useRef<FlashListRef<LogEntry>>(null);
  const [search, setSearch] = useState('');
  const [chosenFilter, setFilter] = useState(allRequests);
  const [isScrolledAway, setScrolledAway] = useState(false);
  const { isOn: isFollowing, turnOn, turnOff } = useToggle();
  const toTop = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  const narrow = useCallback(
    (part: Partial<RequestFilter>) => {
      setFilter((now) => ({ ...now, ...part }));
      toTop();
    },
    [toTop],
  );

  const filter = choice.kind === 'siteAccess' ? chosenFilter : allRequests;
  const isHeld = isFollowing && isScrolledAway;
  const log = useLog(choice.source, { search, filter, isFollowing, isHeld });
  const { listing, count } = log;
  useSubjectsAhead(listing.data !== undefined);

  const following = listing.error || listing.isPaused ? 'stalled' : isHeld ? 'held' : 'live';
  const facts = [
    t(`logs.kinds.${choice.kind}.name`),
    (zone && serverZoneName(zone)) ?? (count && t('logs.count', { count })),
  ];

  return (
    <Screen
      title={t('logs.title')}
      subtitle={joinFacts(facts)}
      badge={isFollowing && <Badge label={t(`logs.following.${following}`)} tone={followTones[following]} />}
      search={{
        label: t('logs.search'),
        onSearch(typed) {
          setSearch(typed);
          toTop();
        },
      }}
      actions={
        <>
          {isFollowing ? (
            <IconButton
              icon="pause-circle-outline"
              tone="icon"
              label={t('logs.stopFollowing')}
              onPress={turnOff}
            />
          ) : (
            <IconButton
              icon="play-circle-outline"
              label={t('logs.follow')}
              onPress={() => {
                turnOn();
                if (isScrolledAway) toTop();
              }}
            />
          )}
          <LogMenu choice={choice} log={log} zone={zone} />
        </>
      }
      fab={log.hasNewer && <Fab showsLabel icon="arrow-up" label={t('logs.newEntries')} onPress={toTop} />}
    >
      <LogList
        ref={list}
        choice={choice}
        log={log}
        search={search}
        filter={filter}
        onFilter={narrow}
        zone={zone}
        onScrolledAway={setScrolledAway}
      />
    </Screen>
  );
}
