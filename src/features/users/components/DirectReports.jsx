import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { UserRow } from './UserRow';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { RowGroup } from '../../../components/list/RowGroup';
import { useUserList } from '../../../entities/users/userList';

export function DirectReports({ managerId }) {
  const { t } = useTranslation();
  const filter = useCallback(user => user.active && user.managerId === managerId, [managerId]);
  const { records } = useUserList({ filter });

  if (records.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('users.detail.team')} />
      <RowGroup>
        {records.map(user => (
          <UserRow key={user.id} user={user} />
        ))}
      </RowGroup>
    </>
  );
}
