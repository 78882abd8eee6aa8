import { canCancelProcess } from '@parafa/domain/processes';
import { useTranslation } from 'react-i18next';

import { CancelSheet } from './CancelSheet';
import { MenuButton } from '../../../components/sheet/MenuButton';
import { useSheetSnapshot } from '../../../components/sheet/useSheetSnapshot';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';

export function ProcessMenu({ process }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { snapshot, openSheet, sheetProps } = useSheetSnapshot();
  const canCancel = process.status === 'running' && canCancelProcess(user, process);
  const cancelAction = canCancel && {
    icon: 'close-circle-outline',
    title: t('workflow.cancel.action'),
    isDanger: true,
    onPress: () => openSheet({ process }),
  };

  return (
    <>
      <MenuButton title={process.title} actions={[cancelAction]} />
      {snapshot && <CancelSheet {...sheetProps} process={snapshot.process} />}
    </>
  );
}
