import { StyleSheet, View } from 'react-native';

import { useDialog } from '../../components/DialogHost';
import { SwitchRow } from '../../components/form/SwitchRow';
import { IconButton } from '../../components/IconButton';
import { useBackupTask } from '../../hooks/databases/useBackupTask';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import type { Database } from '../../panel/databases/list';
import { taskTarget } from '../../state/targets';
import { taskSwitch } from '../../state/tasks/changes';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { errorMessage } from '../../utils/errorMessage';
import { useServerNavigation } from '../routes';
import { ScheduleDialog } from './ScheduleDialog';

export function ScheduleSwitch({ database }: { database: Database }) {
  const { name } = database;
  const t = useText();
  const dialog = useDialog();
  const navigation = useServerNavigation();
  const start = useStartChange();
  const { task, timing, isKnown, error } = useBackupTask(name);
  const isChanging = useIsChanging(task ? taskTarget(task) : '');
  // Switching that task off here would leave every other database without backups.
  const coversAll = task !== undefined && task.target !== name;
  const isDaily = !task || task.schedule?.kind === 'daily';
  const editSchedule = () => dialog.open(<ScheduleDialog database={database} />);

  function hint() {
    if (!isKnown) return error ? errorMessage(error) : t('common.loading');
    if (!task?.enabled) return t('databases.schedule.offHint');
    const copies = task.copies && t('databases.schedule.keeps', { count: task.copies });
    return [timing, copies, coversAll && t('databases.schedule.coversAll')].filter(Boolean).join(' · ');
  }

  return (
    <View style={[styles.row, task?.enabled && styles.beforeButton]}>
      <SwitchRow
        label={t(isDaily ? 'databases.schedule.daily' : 'databases.schedule.other')}
        hint={hint()}
        value={task?.enabled ?? false}
        onChange={(enabled) => (task ? start(taskSwitch(task, enabled)) : editSchedule())}
        writes
        disabled={!isKnown || isChanging || coversAll}
        style={layout.fill}
      />
      {task?.enabled && (
        <IconButton
          icon="pencil-outline"
          label={t('databases.schedule.edit')}
          writes
          onPress={() =>
            isDaily && !coversAll ? editSchedule() : navigation.navigate('TaskForm', { taskId: task.id })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.lg,
    marginTop: space.md,
  },
  beforeButton: { marginRight: space.xs },
});
