import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { taskCreation, taskEdit } from '../../state/tasks/changes';
import { useText } from '../../locales/useText';
import type { StoredTask } from '../../panel/tasks/stored';
import { useServerNavigation } from '../routes';
import { ScheduleFields } from './ScheduleFields';
import { taskFormRule, type TaskFields } from './taskFields';
import { WorkFields } from './WorkFields';

/** Edits `task`, or without one adds a task. */
export function TaskForm({ task, defaults }: { task?: StoredTask; defaults: TaskFields }) {
  const t = useText();
  const navigation = useServerNavigation();
  const { form, submit } = useChangeForm({
    rule: taskFormRule,
    defaults,
    change: (input) => (task ? taskEdit(task, input) : taskCreation(input)),
    onDone() {
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  return (
    <FormScreen
      title={t(task ? 'tasks.edit.action' : 'tasks.add.action')}
      submit={{ ...submit, label: t(task ? 'common.save' : 'common.add') }}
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
