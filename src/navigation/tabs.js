import { CrmScreen } from '../features/crm/screens/CrmScreen';
import { DocumentsScreen } from '../features/documents/screens/DocumentsScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { MoreScreen } from '../features/more/screens/MoreScreen';
import { WorkflowScreen } from '../features/workflow/screens/WorkflowScreen';

export const TABS = [
  { name: 'Home', path: 'home', icon: 'home', component: HomeScreen },
  { name: 'Documents', path: 'documents', icon: 'document-text', component: DocumentsScreen },
  { name: 'Workflow', path: 'workflow', icon: 'git-branch', component: WorkflowScreen },
  { name: 'Crm', path: 'crm', icon: 'briefcase', component: CrmScreen },
  { name: 'More', path: 'more', icon: 'grid', component: MoreScreen },
];
