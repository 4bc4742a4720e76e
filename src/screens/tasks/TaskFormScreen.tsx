import type { ServerScreenProps } from '../routes';
import { TaskEditor } from './TaskEditor';
import { newTaskFields } from './taskFields';
import { TaskForm } from './TaskForm';

export function TaskFormScreen({ route: { params } }: ServerScreenProps<'TaskForm'>) {
  if (params && 'taskId' in params) return <TaskEditor taskId={params.taskId} />;
  return <TaskForm defaults={newTaskFields(params?.backup)} />;
}
