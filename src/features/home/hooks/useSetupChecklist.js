import { isAdmin } from '@parafa/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { usePreferences } from '../../../session/PreferencesProvider';
import { selectRecords } from '../../../sync/overlay';

function selectHasColleagues(state) {
  return selectRecords(state, 'user').length > 1;
}

/** An edited or used template shows that someone has reviewed them, on whichever device. */
function selectHasUsedTemplates(state) {
  return (
    selectRecords(state, 'process').length > 0 ||
    selectRecords(state, 'template').some(({ createdAt, updatedAt }) => updatedAt !== createdAt)
  );
}

function selectHasRegisteredDocument(state) {
  return selectRecords(state, 'document').some(document => document.status !== 'draft');
}

/** A new organisation's first steps. Opening the templates and dismissing are stored on the device. */
export function useSetupChecklist() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { checklistsByUserId = {}, updatePreferences } = usePreferences();
  const checklist = checklistsByUserId[user.id] ?? {};
  const isCacheComplete = useSelector(state => state.cache.isComplete);
  const hasColleagues = useSelector(selectHasColleagues);
  const hasUsedTemplates = useSelector(selectHasUsedTemplates);
  const hasRegisteredDocument = useSelector(selectHasRegisteredDocument);

  function updateChecklist(changes) {
    updatePreferences({
      checklistsByUserId: { ...checklistsByUserId, [user.id]: { ...checklist, ...changes } },
    });
  }

  function openTemplates() {
    updateChecklist({ hasOpenedTemplates: true });
    navigation.navigate('Templates');
  }

  const items = [
    {
      key: 'people',
      icon: 'people-outline',
      isDone: hasColleagues,
      onPress: () => navigation.navigate('Users'),
    },
    {
      key: 'templates',
      icon: 'git-branch-outline',
      isDone: hasUsedTemplates || Boolean(checklist.hasOpenedTemplates),
      onPress: openTemplates,
    },
    {
      key: 'document',
      icon: 'document-text-outline',
      isDone: hasRegisteredDocument,
      onPress: () => navigation.navigate('DocumentForm'),
    },
  ];
  const doneCount = items.filter(item => item.isDone).length;
  return {
    isVisible:
      isAdmin(user) && isCacheComplete && !checklist.isDismissed && doneCount < items.length,
    items,
    doneCount,
    dismissChecklist: () => updateChecklist({ isDismissed: true }),
  };
}
