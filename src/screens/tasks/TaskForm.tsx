import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useText } from '../../locales/useText';
import type { StoredTask } from '../../panel/tasks/stored';
import { ScheduleFields } from './ScheduleFields';
import type { TaskFormState } from './taskFields';
import { WorkFields } from './WorkFields';

export function TaskForm({ form, task, isNew }: { form: TaskFormState; task?: StoredTask; isNew?: boolean }) {
  const t = useText();
  return (
    <FormScreen
      title={t(isNew ? 'tasks.add.action' : 'tasks.edit.action')}
      form={form}
      action={t(isNew ? 'common.add' : 'common.save')}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('tasks.form.name')}
        autoCapitalize="sentences"
        autoFocus={form.formState.defaultValues?.name === ''}
      />
      <WorkFields form={form} task={task} />
      <ScheduleFields form={form} offersDays={task?.schedule?.kind === 'days'} />
    </FormScreen>
  );
}
