import type { Zone } from 'luxon';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EnabledBadge } from '../../components/EnabledBadge';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import type { Task } from '../../panel/tasks/list';
import { layout } from '../../styles/layout';
import { formatExact } from '../../utils/times';
import { useServerNavigation } from '../routes';
import { LastOutcome } from './LastOutcome';
import { NextRuns } from './NextRuns';
import { taskAppearance } from './taskAppearance';
import { TaskWork } from './TaskWork';
import { useTaskActions } from './useTaskActions';

export function TaskDetail({ task, zone }: { task: Task; zone: Zone }) {
  const { name, enabled, schedule, lastRunAt } = task;
  const t = useText();
  const navigation = useServerNavigation();
  const leave = () => navigation.isFocused() && navigation.goBack();
  const { isChanging, run, toggle, viewLog, edit, remove } = useTaskActions(task, leave);

  return (
    <>
      <View style={[layout.aboveContent, layout.stack]}>
        {enabled && task.breaksCron && <Notice tone="bad" text={t('tasks.breaksCron')} />}
        <Card>
          <View style={layout.spread}>
            <Text selectable strong variant="title" style={layout.shrink}>
              {name}
            </Text>
            <EnabledBadge isEnabled={enabled} isChanging={isChanging} />
          </View>
          <Fact label={t('tasks.form.schedule')} value={taskAppearance(task).schedule} />
          <View>
            <Fact
              label={t('tasks.lastRun')}
              value={lastRunAt === null ? t('tasks.noRun') : formatExact(lastRunAt, zone)}
            />
            <LastOutcome task={task} explains />
          </View>
          <View style={layout.wrap}>
            <Button {...run} style={styles.button} />
            <Button {...toggle} variant="outlined" style={styles.button} />
          </View>
        </Card>
        <TaskWork taskId={task.id} />
        {enabled && schedule && <NextRuns schedule={schedule} />}
      </View>
      <Row {...viewLog} title={viewLog.label} />
      {edit && <Row {...edit} title={edit.label} />}
      <Row {...remove} title={t('tasks.delete.action')} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
