import { getProcessLock, isClaimReviewer } from '@parafa/domain/claimFlow';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../../components/sheet/MenuButton';
import { showToast } from '../../../components/toast/showToast';
import { StartProcessSheet } from '../../../entities/processes/StartProcessSheet';
import { useConfirmedDeletion } from '../../../entities/saves/useConfirmedDeletion';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { buildDelete } from '../../../sync/changes';

export function ClaimMenu({ claim, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const deleteAfterConfirmation = useConfirmedDeletion();
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);

  async function deleteDraft() {
    const isDeleted = await deleteAfterConfirmation(
      {
        title: t('expenses.deletion.title'),
        message: t('expenses.deletion.message', { title: claim.title }),
      },
      { label: claim.title, changes: [buildDelete('expense_claim', claim)] },
    );
    if (isDeleted) showToast({ message: t('expenses.deletion.done') });
  }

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
      onPress: deleteDraft,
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
