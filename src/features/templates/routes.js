import { isAdmin } from '@parafa/domain/users';

import { TemplateFormScreen } from './screens/TemplateFormScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';

export const templateRoutes = {
  Templates: { component: TemplatesScreen, path: 'admin/templates', isAllowed: isAdmin },
  TemplateForm: { component: TemplateFormScreen, isAllowed: isAdmin },
};
