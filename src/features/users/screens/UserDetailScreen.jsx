import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { RowGroup } from '../../../components/list/RowGroup';
import { Notice } from '../../../components/Notice';
import { AbsenceRow } from '../../../entities/absences/AbsenceRow';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useRecord } from '../../../entities/records/useRecord';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { AccountActions } from '../components/AccountActions';
import { DirectReports } from '../components/DirectReports';
import { UserProfile } from '../components/UserProfile';
import { getAccountStatus } from '../getAccountStatus';
import { useAccountActions } from '../hooks/useAccountActions';

function UserDetail({ user, onRefresh, onEdit }) {
  const { t } = useTranslation();
  const { shareLink, reactivateUser, isSending, errorMessage } = useAccountActions(user);
  const status = getAccountStatus(user);

  return (
    <Screen>
      <StackHeader
        title={t('users.detail.title')}
        actions={
          user.active && (
            <IconButton icon="create-outline" label={t('common.edit')} onPress={onEdit} />
          )
        }
      />
      <ScrollContent onRefresh={onRefresh}>
        <OfflineNotice message={t('users.offline')} />
        <UserProfile user={user} />
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        {user.active && (
          <RowGroup>
            <AbsenceRow user={user} />
          </RowGroup>
        )}
        <AccountActions user={user} onResetPassword={shareLink} />
        <DirectReports managerId={user.id} />
      </ScrollContent>
      {status === 'invited' && (
        <ActionBar caption={t('users.link.activationHint')}>
          <Button
            label={t('users.link.share')}
            icon="share-outline"
            isBusy={isSending}
            onPress={shareLink}
          />
        </ActionBar>
      )}
      {status === 'deactivated' && (
        <ActionBar caption={t('users.reactivate.hint')}>
          <Button
            label={t('users.reactivate.action')}
            isBusy={isSending}
            onPress={reactivateUser}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

export function UserDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { record, status, refresh } = useRecord('user', id);

  if (!record) {
    return (
      <MissingRecordScreen title={t('users.detail.title')} status={status} onRetry={refresh} />
    );
  }
  return (
    <UserDetail
      key={id}
      user={record}
      onRefresh={refresh}
      onEdit={() => navigation.navigate('UserForm', { id })}
    />
  );
}
