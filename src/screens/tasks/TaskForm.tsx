import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { taskCreation, taskEdit } from '../../state/tasks/changes';
import { useText } from '../../locales/useText';
import type { StoredTask } from '../../panel/tasks/stored';
import { ScheduleFields } from './ScheduleFields';
import { taskFormRule, type TaskFields } from './taskFields';
import { WorkFields } from './WorkFields';

/** Edits `task`, or without one adds a task. */
export function TaskForm({ task, defaults }: { task?: StoredTask; defaults: TaskFields }) {
  const t = useText();
  const form = useChangeForm({
    rule: taskFormRule,
    defaults,
    change: (input) => (task ? taskEdit(task, input) : taskCreation(input)),
  });

  return (
    <FormScreen
      title={t(task ? 'tasks.edit.action' : 'tasks.add.action')}
      form={form}
      action={t(task ? 'common.save' : 'common.add')}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('tasks.form.name')}
        autoCapitalize="sentences"
        autoFocus={defaults.name === ''}
      />
      <WorkFields form={form} task={task} />
      <ScheduleFields form={form} offersDays={defaults.schedule.kind === 'days'} />
    </FormScreen>
  );
}
