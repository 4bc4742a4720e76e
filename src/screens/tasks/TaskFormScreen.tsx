import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { taskCreation } from '../../state/tasks/changes';
import { newTaskFields, taskFormRule } from '../../state/tasks/fields';
import type { ServerScreenProps } from '../routes';
import { TaskEditor } from './TaskEditor';
import { TaskForm } from './TaskForm';

function NewTask() {
  const form = useChangeForm({ rule: taskFormRule, defaults: newTaskFields, change: taskCreation });
  return <TaskForm isNew form={form} />;
}

export function TaskFormScreen({ route: { params } }: ServerScreenProps<'TaskForm'>) {
  return params ? <TaskEditor taskId={params.taskId} /> : <NewTask />;
}
