import { DocumentDetailScreen } from './screens/DocumentDetailScreen';
import { DocumentFormScreen } from './screens/DocumentFormScreen';

export const documentRoutes = {
  DocumentDetail: { component: DocumentDetailScreen, path: 'documents/:id' },
  DocumentForm: { component: DocumentFormScreen },
};
