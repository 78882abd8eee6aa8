import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../../components/joinParts';
import { FloatingButton } from '../../../components/layout/FloatingButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { groupByKey } from '../../../components/list/groupByKey';
import { GroupedList } from '../../../components/list/GroupedList';
import { SearchField } from '../../../components/SearchField';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { useUserList } from '../../../entities/users/userList';
import { UserRow } from '../components/UserRow';
import { getAccountStatus } from '../getAccountStatus';

const SECTION_STATUSES = ['invited', 'active', 'deactivated'];

function renderUser({ item }) {
  return <UserRow user={item} />;
}

export function UsersScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const list = useUserList({ query });
  const sections = groupByKey(SECTION_STATUSES, list.records, getAccountStatus).map(section => ({
    ...section,
    title: joinParts([t(`users.section.${section.key}`), section.items.length]),
  }));

  return (
    <Screen>
      <StackHeader title={t('admin.menu.users.title')} />
      <View className="gap-3 px-4 pb-3">
        <OfflineNotice message={t('users.offline')} />
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('users.searchPlaceholder')}
        />
      </View>
      <GroupedList
        sections={sections}
        renderItem={renderUser}
        empty={<ListPlaceholder list={list} onClearFilters={() => setQuery('')} />}
        onRefresh={list.refresh}
        hasFloatingButton
      />
      <FloatingButton label={t('users.add')} onPress={() => navigation.navigate('UserForm')} />
    </Screen>
  );
}
