import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeUser } from './describeUser';
import { useUserList } from './userList';
import { Avatar } from '../../components/Avatar';
import { SearchSheet } from '../../components/sheet/SearchSheet';
import { useFormatters } from '../../i18n/useFormatters';

/** Picks one active user. `filter` narrows the choice, and must keep its identity between renders. */
export function UserSheet({ filter, ...sheetProps }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [query, setQuery] = useState('');
  const isEligible = useCallback(user => user.active && (filter?.(user) ?? true), [filter]);
  const { records } = useUserList({ query, filter: isEligible });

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
        subtitle: describeUser(t, formatters, user),
      })}
    />
  );
}
