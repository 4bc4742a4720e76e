import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { TaskFormScreen } from '../../screens/tasks/TaskFormScreen';
import { TasksScreen } from '../../screens/tasks/TasksScreen';
import type { Area } from '../area';

export const tasks: Area = {
  screens: { Tasks: () => TasksScreen, TaskDetail: () => TaskDetailScreen, TaskForm: () => TaskFormScreen },
};
