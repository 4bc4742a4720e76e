import { useState } from 'react';

import { useDialog } from '../../components/DialogHost';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { EmptyState } from '../../components/list/EmptyState';
import { List } from '../../components/list/List';
import { Loaded } from '../../components/list/Loaded';
import { Screen } from '../../components/screen/Screen';
import { useToggle } from '../../components/useToggle';
import { firstLog } from '../../state/logs/queries';
import { useLog } from '../../hooks/logs/useLog';
import { useLogChoice, useSubjectsAhead } from '../../hooks/logs/useLogChoice';
import { useLogExport } from '../../hooks/logs/useLogExport';
import { useServer } from '../../hooks/panel/useServer';
import { useServerClock } from '../../hooks/panel/useServerClock';
import { useText } from '../../locales/useText';
import type { LogEntry, StatusClass } from '../../panel/logs/entry';
import type { LogSource } from '../../panel/logs/logs';
import { describeServerZone } from '../../utils/times';
import type { ServerScreenProps } from '../routes';
import { EntryDialog } from './EntryDialog';
import { LogPickers } from './LogPickers';
import { LogRow } from './LogRow';
import type { LogRoutes } from './routes';

function linkedLog(params: LogRoutes['Logs']): LogSource {
  if (!params) return firstLog;
  return 'taskId' in params ? { kind: 'task', ...params } : { kind: 'siteAccess', ...params };
}

export function LogsScreen({ route }: ServerScreenProps<'Logs'>) {
  const t = useText();
  const dialog = useDialog();
  const server = useServer();
  const zone = useServerClock()?.zone;
  const { kind, setKind, source, subject } = useLogChoice(linkedLog(route.params));
  const [search, setSearch] = useState('');
  const [chosenClass, setStatusClass] = useState<StatusClass>('all');
  const following = useToggle();

  const statusClass = kind === 'siteAccess' ? chosenClass : 'all';
  const {
    listing,
    matching = [],
    count,
  } = useLog(source, { search, statusClass, isFollowing: following.isOn });
  useSubjectsAhead(listing.data !== undefined);
  const fileName = `${subject?.chosen?.label ?? server.name} ${t(`logs.kinds.${kind}.name`)}.txt`;
  const { copy, share } = useLogExport(matching, kind, fileName, zone);
  const awaitedSubject = source ? null : subject;
  const openEntry = (entry: LogEntry) => dialog.open(<EntryDialog entry={entry} kind={kind} zone={zone} />);
  const disabled = matching.length === 0;

  return (
    <Screen
      title={t('logs.title')}
      subtitle={(zone && describeServerZone(zone)) ?? (count ? t('logs.count', { count }) : undefined)}
      badge={following.isOn && <Badge label={t('logs.live')} tone="good" />}
      search={{ label: t('logs.search'), onSearch: setSearch }}
      actions={
        <>
          {following.isOn ? (
            <IconButton
              icon="pause-circle-outline"
              tone="icon"
              label={t('logs.stopFollowing')}
              onPress={following.turnOff}
            />
          ) : (
            <IconButton icon="play-circle-outline" label={t('logs.follow')} onPress={following.turnOn} />
          )}
          <OverflowMenu
            actions={[
              {
                label: t('common.refresh'),
                icon: 'refresh',
                showsProgress: true,
                onPress: (awaitedSubject?.list ?? listing).refetch,
              },
              { label: t('logs.copyAll'), icon: 'content-copy', disabled, onPress: copy },
              { label: t('logs.shareAll'), icon: 'share-variant-outline', disabled, onPress: share },
            ]}
          />
        </>
      }
    >
      <LogPickers
        kind={kind}
        onKind={setKind}
        subject={subject}
        statusClass={statusClass}
        onStatusClass={setStatusClass}
      />
      {awaitedSubject ? (
        <Loaded query={awaitedSubject.list}>
          {() => (
            <EmptyState
              icon="text-box-outline"
              title={t(`logs.${awaitedSubject.name}.none`)}
              message={t(`logs.${awaitedSubject.name}.noneHint`)}
            />
          )}
        </Loaded>
      ) : (
        <List
          key={JSON.stringify([source, statusClass, search])}
          query={listing}
          search={search}
          keyOf={({ id }) => id}
          renderRow={(entry) => <LogRow entry={entry} kind={kind} zone={zone} onOpen={openEntry} />}
          empty={
            statusClass === 'all'
              ? { icon: 'text-box-outline', title: t('logs.empty'), message: t(`logs.kinds.${kind}.about`) }
              : {
                  icon: 'check',
                  tone: 'good',
                  title: t('logs.noneOfClass', { statusClass }),
                  message: t('logs.noneOfClassHint'),
                }
          }
        />
      )}
    </Screen>
  );
}
