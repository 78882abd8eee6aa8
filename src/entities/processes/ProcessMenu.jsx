import { canCancelProcess } from '@parafa/domain/processes';
import { useTranslation } from 'react-i18next';

import { CancelSheet } from './CancelSheet';
import { MenuButton } from '../../components/sheet/MenuButton';
import { useSheetSnapshot } from '../../components/sheet/useSheetSnapshot';
import { useCurrentUser } from '../users/useCurrentUser';

/** A `MenuButton` whose `actions` end with cancelling `process`, while the user may do so. */
export function ProcessMenu({ process, actions = [], ...menuProps }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { snapshot, openSheet, sheetProps } = useSheetSnapshot();
  const canCancel = process?.status === 'running' && canCancelProcess(user, process);
  const cancelAction = canCancel && {
    icon: 'close-circle-outline',
    title: t('workflow.cancel.action'),
    isDanger: true,
    onPress: () => openSheet({ process }),
  };

  return (
    <>
      <MenuButton {...menuProps} actions={[...actions, cancelAction]} />
      {snapshot && <CancelSheet {...sheetProps} process={snapshot.process} />}
    </>
  );
}
