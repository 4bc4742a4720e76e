import type { RuleForm } from '../../hooks/forms/useRuleForm';
import type { TaskInput } from '../../panel/tasks/rules';
import { backupName, type TaskFields } from '../../state/tasks/fields';

export type TaskFormState = RuleForm<TaskFields, TaskInput>;

/** Sets what is backed up. A name that the user has not chosen follows it. */
export function retarget(form: TaskFormState, target: string) {
  const { name, type, target: former } = form.getValues();
  form.setValue('target', target, { shouldDirty: true });
  if (type !== 'site' && type !== 'database') return;
  if (name !== '' && name !== backupName(type, former)) return;
  form.setValue('name', target && backupName(type, target));
  form.clearErrors('name');
}
