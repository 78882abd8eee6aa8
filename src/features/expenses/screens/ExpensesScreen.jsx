import { canApprove } from '@parafa/domain/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingButton } from '../../../components/layout/FloatingButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { RemovableChip } from '../../../components/RemovableChip';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/states/EmptyState';
import { ClaimRow } from '../../../entities/claims/ClaimRow';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useClaimSections } from '../hooks/useClaimSections';

function renderClaim({ item }) {
  return <ClaimRow claim={item} />;
}

function resolveViewName(requestedName, user) {
  if (requestedName === 'team' && canApprove(user)) return 'team';
  return requestedName === 'drafts' ? 'drafts' : 'mine';
}

function ViewSwitch({ viewName, awaitingCount, onChange }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const options = [
    { value: 'mine', label: t('expenses.list.view.mine') },
    { value: 'team', label: t('expenses.list.view.team'), count: awaitingCount },
  ];
  return (
    <>
      {canApprove(user) && (
        <SegmentedControl
          options={options}
          value={viewName === 'team' ? 'team' : 'mine'}
          onChange={onChange}
        />
      )}
      {viewName === 'drafts' && (
        <RemovableChip label={t('expenses.list.draftsOnly')} onRemove={() => onChange('mine')} />
      )}
    </>
  );
}

/** The route's `view` parameter is `mine`, `drafts` or `team`. */
export function ExpensesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const viewName = resolveViewName(route.params?.view, useCurrentUser());
  const [query, setQuery] = useState('');
  const { list, sections, awaitingCount } = useClaimSections(viewName, query);
  const hasControls = list.records.length > 0 || query !== '';
  const canAdd = viewName !== 'team';
  const addAction = {
    label: t('expenses.list.add'),
    icon: 'add',
    onPress: () => navigation.navigate('ClaimForm'),
  };

  const emptyState = (
    <ListPlaceholder list={list} onClearFilters={query ? () => setQuery('') : undefined}>
      <EmptyState
        icon="wallet-outline"
        title={t(`expenses.list.empty.${viewName}.title`)}
        message={t(`expenses.list.empty.${viewName}.message`)}
        action={canAdd && addAction}
      />
    </ListPlaceholder>
  );

  return (
    <Screen>
      <StackHeader title={t('expenses.title')} />
      <View className="gap-3 px-4 pb-3">
        <ViewSwitch
          viewName={viewName}
          awaitingCount={awaitingCount}
          onChange={view => navigation.setParams({ view })}
        />
        {hasControls && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('expenses.list.search')}
          />
        )}
      </View>
      <GroupedList
        key={viewName}
        sections={sections}
        renderItem={renderClaim}
        empty={emptyState}
        onRefresh={list.refresh}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
        hasFloatingButton={hasControls && canAdd}
      />
      {hasControls && canAdd && <FloatingButton {...addAction} />}
    </Screen>
  );
}
