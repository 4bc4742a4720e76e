import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { SwitchRow } from '../../components/form/SwitchRow';
import { IconButton } from '../../components/IconButton';
import { pendingKey } from '../../components/list/loadable';
import { Notice } from '../../components/Notice';
import { useBackupTasks } from '../../hooks/backups/useBackupTasks';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { BackupOwner } from '../../panel/backups/owner';
import { isTaskOf } from '../../panel/backups/status';
import { backupsOff, describeBackupTask, lossyTaskReplacement } from '../../state/backups/schedule';
import { taskTarget } from '../../state/targets';
import { taskSwitch } from '../../state/tasks/changes';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { errorMessage } from '../../utils/errorMessage';
import { joinFacts } from '../../utils/joinFacts';
import { useServerNavigation } from '../routes';
import { ScheduleDialog } from './ScheduleDialog';

interface Props {
  owner: BackupOwner;
  /** What a backup by one of the panel's tasks would lack, as a sentence. */
  loss?: string;
}

export function ScheduleSwitch({ owner, loss }: Props) {
  const t = useText();
  const dialog = useDialog();
  const navigation = useServerNavigation();
  const start = useStartChange();
  const { enabled, switchedOff, isKnown, error, isPaused } = useBackupTasks(owner);
  const isChanging = useIsChanging(...[...enabled, ...(switchedOff ? [switchedOff] : [])].map(taskTarget));
  const [task] = enabled;
  const isShared = task && !isTaskOf(task, owner);
  const isDaily = (task ?? switchedOff)?.schedule?.kind === 'daily' || !(task ?? switchedOff);
  const isLossy = loss !== undefined && enabled.every(({ ownBackup }) => !ownBackup);
  const editSchedule = () => dialog.open(<ScheduleDialog owner={owner} />);

  function hint() {
    if (!isKnown) return error ? errorMessage(error) : t(pendingKey(isPaused));
    if (!task) return t('backups.schedule.offHint');
    const facts = [
      describeBackupTask(task),
      isShared && t(`backups.schedule.shared.${task.ownBackup ? 'withSite' : owner.kind}`),
      enabled.length > 1 && t('backups.schedule.more', { count: enabled.length - 1 }),
    ];
    return joinFacts(facts);
  }

  function toggle() {
    if (task) void start(backupsOff(owner, enabled));
    else if (switchedOff) void start(taskSwitch(switchedOff, true));
    else editSchedule();
  }

  return (
    <>
      <View style={[styles.row, task && styles.beforeButton]}>
        <SwitchRow
          label={t(isDaily ? 'backups.schedule.daily' : 'backups.schedule.other')}
          hint={hint()}
          value={task !== undefined}
          onChange={toggle}
          writes
          disabled={!isKnown || isChanging}
          style={layout.fill}
        />
        {task && (
          <IconButton
            icon="pencil-outline"
            label={t('backups.schedule.edit')}
            writes
            onPress={() =>
              isDaily && !isShared ? editSchedule() : navigation.navigate('TaskForm', { taskId: task.id })
            }
          />
        )}
      </View>
      {task && isLossy && (
        <Notice tone="warning" text={loss} style={styles.notice}>
          <Button
            variant="text"
            label={t('backups.schedule.replace.action')}
            writes
            needsHelper
            loading={isChanging}
            onPress={() => start(lossyTaskReplacement(owner, task))}
          />
        </Notice>
      )}
    </>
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
  notice: { marginHorizontal: space.lg, marginTop: space.sm },
});
