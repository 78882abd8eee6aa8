import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { USER_LIST } from './userList';
import { Avatar } from '../../components/Avatar';
import { SearchSheet } from '../../components/sheet/SearchSheet';
import { useRecordList } from '../records/useRecordList';

/** Picks one active user. `filter` narrows the choice, and must keep its identity between renders. */
export function UserSheet({ filter, ...sheetProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isEligible = useCallback(user => user.active && (filter?.(user) ?? true), [filter]);
  // Every user is in the cache.
  const { records } = useRecordList(USER_LIST, { query, filter: isEligible, params: null });

  return (
    <SearchSheet
      {...sheetProps}

      query={query}
      onQueryChange={setQuery}
      placeholder={t('users.searchPlaceholder')}
      items={records}
      getRow={user => ({
        leading: <Avatar name={user.displayName} />,
        title: user.displayName,
        subtitle: t(`users.role.${user.role}`),
      })}
    />
  );
}
