import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheet/Sheet';
import { useGuardedClose } from '../../../components/sheet/useGuardedClose';
import { showToast } from '../../../components/toast/showToast';
import { useOnlineRequest } from '../../../entities/saves/useOnlineRequest';
import { selectActiveUsers } from '../../../entities/users/selectActiveUsers';
import { UserField } from '../../../entities/users/UserField';
import { prepareDeactivationRequest } from '../userRequests';

export function DeactivationSheet({ leaver, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const activeUsers = useSelector(selectActiveUsers);
  const form = useForm({ defaultValues: { successorId: leaver.managerId } });
  const { submitForm, isSending, errorMessage } = useOnlineRequest(form);
  const requestClose = useGuardedClose({ hasInput: false, isSaving: isSending, onClose });
  const isCandidate = useCallback(user => user.id !== leaver.id, [leaver.id]);

  async function deactivateUser() {
    const response = await submitForm(values =>
      prepareDeactivationRequest(values, leaver, activeUsers),
    );
    if (!response) return;
    onClose();
    showToast({ message: t('users.deactivate.done') });
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      title={t('users.deactivate.title')}
      description={t('users.deactivate.description', { name: leaver.displayName })}
      actions={
        <>
          <Button label={t('common.cancel')} variant="secondary" onPress={requestClose} />
          <Button
            label={t('users.deactivate.confirm')}
            variant="danger"
            isBusy={isSending}
            onPress={deactivateUser}
          />
        </>
      }
    >
      <UserField
        control={form.control}
        name="successorId"
        label={t('users.deactivate.successor')}
        hint={t('users.deactivate.successorHint')}
        filter={isCandidate}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
