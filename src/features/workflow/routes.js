import { ProcessDetailScreen } from './screens/ProcessDetailScreen';
import { ProcessFormScreen } from './screens/ProcessFormScreen';

export const workflowRoutes = {
  ProcessDetail: { component: ProcessDetailScreen, path: 'processes/:id' },
  ProcessForm: { component: ProcessFormScreen },
};
