import { TaskDetailScreen } from './screens/TaskDetailScreen';
import { TaskFormScreen } from './screens/TaskFormScreen';

export const taskRoutes = {
  TaskDetail: { component: TaskDetailScreen, path: 'tasks/:id' },
  TaskForm: { component: TaskFormScreen },
};
