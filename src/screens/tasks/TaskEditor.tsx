import { EmptyState } from '../../components/list/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useServer } from '../../hooks/panel/useServer';
import { taskTarget } from '../../state/targets';
import { taskSwitch } from '../../state/tasks/changes';
import { taskEdit } from '../../state/tasks/edits';
import { useText } from '../../locales/useText';
import { whyNotEditable } from '../../panel/tasks/save';
import { TaskForm } from './TaskForm';

/** Reads a task, then shows its form or why it has none. */
export function TaskEditor({ taskId }: { taskId: number }) {
  const t = useText();
  const { edition } = useServer();
  const start = useStartChange();
  const isChanging = useIsChanging(taskTarget({ id: taskId }));
  const form = useEditForm(taskEdit(taskId));
  const task = form.current;
  const reason = task && whyNotEditable(task, edition);
  if (!reason) return <TaskForm form={form} task={task} />;

  const enable = {
    label: t('tasks.enable.action'),
    writes: true,
    loading: isChanging,
    onPress: () => start(taskSwitch(task, true)).then(() => form.reload()),
  };
  return (
    <Screen isForm title={t('tasks.edit.action')}>
      <EmptyState
        icon="pencil-off-outline"
        tone="muted"
        title={t('tasks.notEditable.title')}
        message={t(`tasks.notEditable.${reason}`)}
        action={reason === 'disabled' ? enable : undefined}
      />
    </Screen>
  );
}
