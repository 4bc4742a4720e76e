import type { MenuAction } from '../../components/OverflowMenu';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { taskTarget } from '../../state/targets';
import { taskDeletion, taskRun, taskSwitch } from '../../state/tasks/changes';
import { useText } from '../../locales/useText';
import type { Task } from '../../panel/tasks/list';
import { useServerNavigation } from '../routes';

/** What a task's row offers in its menu, and its own screen as buttons. */
export function useTaskActions(task: Task, onDeleted?: () => void) {
  const t = useText();
  const navigation = useServerNavigation();
  const start = useStartChange();
  const isChanging = useIsChanging(taskTarget(task));
  const change = { writes: true, disabled: isChanging };

  const run: MenuAction = {
    ...change,
    label: t('tasks.run.action'),
    icon: 'play',
    onPress: () => start(taskRun(task)),
  };
  const toggle: MenuAction = {
    ...change,
    label: t(task.enabled ? 'tasks.disable.action' : 'tasks.enable.action'),
    icon: task.enabled ? 'pause-circle-outline' : 'check-circle-outline',
    onPress: () => start(taskSwitch(task, !task.enabled)),
  };
  const viewLog: MenuAction = {
    label: t('tasks.viewLog'),
    icon: 'text-box-outline',
    onPress: () => navigation.navigate('Logs', { taskId: task.id }),
  };
  const edit: MenuAction | false = task.type !== 'other' &&
    task.schedule !== null && {
      ...change,
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TaskForm', { taskId: task.id }),
    };
  const remove: MenuAction = {
    ...change,
    label: t('common.delete'),
    icon: 'trash-can-outline',
    destructive: true,
    onPress: () => start(taskDeletion(task)).then(({ kind }) => kind === 'done' && onDeleted?.()),
  };
  return { isChanging, run, toggle, viewLog, edit, remove };
}
