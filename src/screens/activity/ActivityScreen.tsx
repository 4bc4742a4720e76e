import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/list/EmptyState';
import { RecyclingList } from '../../components/list/RecyclingList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { useActivity } from '../../hooks/app/useActivity';
import { useText } from '../../locales/useText';
import { formatWhen } from '../../utils/times';

const looks = {
  running: { icon: 'progress-clock', tone: 'second' },
  done: { icon: 'check-circle-outline', tone: 'good' },
  accepted: { icon: 'send-check-outline', tone: 'second' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
  cancelled: { icon: 'cancel', tone: 'muted' },
  unknown: { icon: 'help-circle-outline', tone: 'warning' },
} as const;

export function ActivityScreen() {
  const t = useText();
  const entries = useActivity();

  return (
    <Screen title={t('navigation.activity')} subtitle={t('activity.about')}>
      {entries.length === 0 ? (
        <EmptyState icon="history" title={t('activity.empty')} message={t('activity.emptyHint')} />
      ) : (
        <RecyclingList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { title, serverName, startedAt, state, detail } }) => (
            <Row
              wraps
              icon={looks[state].icon}
              iconTone={looks[state].tone}
              title={title}
              detail={[`${serverName} · ${formatWhen(startedAt)}`, detail].filter(Boolean).join('\n')}
              titleBadge={<Badge label={t(`activity.outcome.${state}`)} tone={looks[state].tone} />}
            />
          )}
        />
      )}
    </Screen>
  );
}
