import { canCancelProcess } from '@parafa/domain/processes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelSheet } from './CancelSheet';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/sheet/ActionSheet';
import { useSheetSnapshot } from '../../../entities/processes/useSheetSnapshot';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';

export function ProcessMenu({ process }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const { snapshot, openSheet, sheetProps } = useSheetSnapshot();
  const cancelAction = {
    icon: 'close-circle-outline',
    title: t('workflow.cancel.action'),
    isDanger: true,
    onPress: () => openSheet({ process }),
  };

  return (
    <>
      {process.status === 'running' && canCancelProcess(user, process) && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={process.title}
        actions={[cancelAction]}
      />
      {snapshot && <CancelSheet {...sheetProps} process={snapshot.process} />}
    </>
  );
}
