import type { Zone } from 'luxon';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverflowMenu } from '../../components/OverflowMenu';
import { EnabledBadge } from '../../components/EnabledBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { useText } from '../../locales/useText';
import type { Task } from '../../panel/tasks/list';
import { nextRun } from '../../panel/tasks/nextRuns';
import { storedTaskQuery } from '../../state/tasks/queries';
import { space } from '../../styles/tokens';
import { formatWhen } from '../../utils/times';
import { useServerNavigation } from '../routes';
import { LastOutcome } from './LastOutcome';
import { taskAppearance } from './taskAppearance';
import { useTaskActions } from './useTaskActions';

export const TaskRow = memo(function TaskRow({ task, zone, now }: { task: Task; zone: Zone; now: number }) {
  const { id, name, enabled, schedule, lastRunAt } = task;
  const t = useText();
  const navigation = useServerNavigation();
  const { thenOpen } = useFetchAhead();
  const { isChanging, run, toggle, viewLog, edit, remove } = useTaskActions(task);
  const appearance = taskAppearance(task);
  const nextRunAt = useMemo(
    () => (enabled && schedule ? nextRun(schedule, zone, now) : null),
    [enabled, schedule, zone, now],
  );

  return (
    <Row
      wraps
      busy={isChanging}
      icon={appearance.icon}
      iconTone={enabled ? 'icon' : 'muted'}
      title={name}
      detail={
        <>
          <Text variant="caption" tone="muted">
            {`${appearance.type} · ${appearance.schedule}`}
          </Text>
          <View style={styles.runs}>
            <Text variant="caption" tone="muted">
              {t('tasks.last', {
                when: lastRunAt === null ? t('tasks.noRun') : formatWhen(lastRunAt, zone),
              })}
            </Text>
            {nextRunAt !== null && (
              <Text variant="caption" tone="muted">
                {t('tasks.next', { when: formatWhen(nextRunAt, zone) })}
              </Text>
            )}
          </View>
          <LastOutcome task={task} />
          {enabled && task.breaksCron && <Warning tone="bad" text={t('tasks.breaksCron')} />}
        </>
      }
      titleBadge={<EnabledBadge isEnabled={enabled} isChanging={isChanging} />}
      onPress={() => thenOpen([storedTaskQuery(id)], () => navigation.navigate('TaskDetail', { taskId: id }))}
      controls={<OverflowMenu name={name} actions={[run, toggle, viewLog, edit, remove]} />}
    />
  );
});

const styles = StyleSheet.create({ runs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md } });
