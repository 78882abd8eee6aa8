import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { FormScreen } from '../../../components/layout/FormScreen';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/toast/showToast';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useOnlineForm } from '../../../entities/saves/useOnlineForm';
import { PasswordField } from '../components/PasswordField';
import { preparePasswordRequest } from '../preparePasswordRequest';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, submitForm, isSaving, errorMessage } = useOnlineForm(undefined, {
    currentPassword: '',
    newPassword: '',
  });

  const changePassword = () =>
    submitForm(preparePasswordRequest, () => {
      navigation.goBack();
      showToast({ message: t('account.password.changed') });
    });

  return (
    <FormScreen
      title={t('account.password.title')}
      actions={
        <SaveActions errorMessage={errorMessage} isBusy={isSaving} onPress={changePassword} />
      }
    >
      <OfflineNotice message={t('account.password.offline')} />
      <FormSection>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          hint={t('account.password.forgotten')}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('account.password.new')}
          hint={t('account.password.newHint')}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={changePassword}
        />
      </FormSection>
      <Notice message={t('account.password.effect')} />
    </FormScreen>
  );
}
