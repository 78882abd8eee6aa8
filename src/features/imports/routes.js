import { isAdmin } from '@parafa/domain/users';

import { ImportFileScreen } from './screens/ImportFileScreen';
import { ImportScreen } from './screens/ImportScreen';

export const importRoutes = {
  Import: { component: ImportScreen, isAllowed: isAdmin },
  ImportFile: { component: ImportFileScreen, isAllowed: isAdmin },
};
