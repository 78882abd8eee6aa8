import { HistoryScreen } from './screens/HistoryScreen';

export const historyRoutes = {
  History: { component: HistoryScreen },
};
