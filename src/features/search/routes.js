import { SearchKindScreen } from './screens/SearchKindScreen';
import { SearchScreen } from './screens/SearchScreen';

export const searchRoutes = {
  Search: { component: SearchScreen, path: 'search' },
  SearchKind: { component: SearchKindScreen },
};
