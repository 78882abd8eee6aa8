import { getProcessLock, isClaimReviewer } from '@parafa/domain/claimFlow';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../../components/sheet/MenuButton';
import { StartProcessSheet } from '../../../entities/processes/StartProcessSheet';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';

export function ClaimMenu({ claim, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const deleteRecord = useDeleteRecord('expense_claim');
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);

  const actions = [
    isEditable && {
      icon: 'create-outline',
      tone: 'accent',
      title: t('expenses.action.rename'),
      onPress: () => navigation.navigate('ClaimForm', { id: claim.id }),
    },
    isClaimReviewer(user, claim) &&
      !getProcessLock(claim) && {
        icon: 'git-branch-outline',
        tone: 'info',
        title: t('expenses.action.startWorkflow'),
        onPress: () => setIsStartSheetOpen(true),
      },
    claim.status === 'draft' && {
      icon: 'trash-outline',
      isDanger: true,
      title: t('expenses.action.delete'),
      onPress: () => deleteRecord(claim, 'expenses.deletion', claim.title),
    },
  ];

  return (
    <>
      <MenuButton title={claim.title} actions={actions} />
      <StartProcessSheet
        isOpen={isStartSheetOpen}
        onClose={() => setIsStartSheetOpen(false)}
        targetType="expense_claim"
        target={claim}
        requesterId={claim.userId}
      />
    </>
  );
}
