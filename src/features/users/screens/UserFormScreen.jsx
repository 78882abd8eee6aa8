import { canApprove, ROLES } from '@parafa/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSection } from '../../../components/form/FormSection';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { showToast } from '../../../components/toast/showToast';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useOnlineForm } from '../../../entities/saves/useOnlineForm';
import { selectActiveUsers } from '../../../entities/users/selectActiveUsers';
import { UserField } from '../../../entities/users/UserField';
import { prepareUserRequest, toUserValues } from '../userRequests';

function AccessFields({ control, userId }) {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'role' });
  const canManage = useCallback(user => canApprove(user) && user.id !== userId, [userId]);

  return (
    <FormSection>
      <ChoiceField
        control={control}
        name="role"
        label={t('users.field.role')}
        hint={t(`users.roleHint.${role}`)}
        options={ROLES.map(value => ({ value, label: t(`users.role.${value}`) }))}
      />
      {role !== 'admin' && (
        <SwitchField
          control={control}
          name="canManageFinance"
          label={t('finance.permission.label')}
          hint={t('finance.permission.hint')}
        />
      )}
      <UserField
        control={control}
        name="managerId"
        label={t('users.field.manager')}
        hint={t('users.form.managerHint')}
        placeholder={t('users.noManager')}
        filter={canManage}
        isClearable
      />
    </FormSection>
  );
}

function UserForm({ subject: { id, record } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeUsers = useSelector(selectActiveUsers);
  const { form, submitForm, isSaving, errorMessage } = useOnlineForm(record, toUserValues(record));

  function handleSaved() {
    if (record) {
      navigation.goBack();
      showToast({ message: t('admin.saved') });
    } else {
      navigation.replace('UserDetail', { id });
    }
  }

  const saveUser = () =>
    submitForm(
      (values, target) => prepareUserRequest(values, { ...target, id }, activeUsers),
      handleSaved,
    );

  return (
    <FormScreen
      title={record ? t('users.form.editTitle') : t('users.form.newTitle')}
      caption={!record && t('users.form.nextStep')}
      actions={<SaveActions errorMessage={errorMessage} isBusy={isSaving} onPress={saveUser} />}
    >
      <OfflineNotice message={t('users.offline')} />
      <FormSection>
        <TextField
          control={form.control}
          name="displayName"
          label={t('users.field.displayName')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <TextField
          control={form.control}
          name="email"
          label={t('users.field.email')}
          hint={t('users.form.emailHint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSection>
      <AccessFields control={form.control} userId={id} />
    </FormScreen>
  );
}

export function UserFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="user" title={t('users.form.editTitle')}>
      {subject => <UserForm subject={subject} />}
    </RecordFormLoader>
  );
}
