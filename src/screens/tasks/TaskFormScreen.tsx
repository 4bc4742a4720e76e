import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { taskCreation } from '../../state/tasks/changes';
import { newTaskFields, taskFormRule, type TaskFields } from '../../state/tasks/fields';
import type { ServerScreenProps } from '../routes';
import { TaskEditor } from './TaskEditor';
import { TaskForm } from './TaskForm';

function NewTask({ defaults }: { defaults: TaskFields }) {
  const form = useChangeForm({ rule: taskFormRule, defaults, change: taskCreation });
  return <TaskForm isNew form={form} />;
}

export function TaskFormScreen({ route: { params } }: ServerScreenProps<'TaskForm'>) {
  if (params && 'taskId' in params) return <TaskEditor taskId={params.taskId} />;
  return <NewTask defaults={newTaskFields(params?.backup)} />;
}
