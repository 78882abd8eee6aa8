import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from './Sheet';
import { useCloseThenRun } from './useCloseThenRun';
import { Button } from '../Button';
import { DashedButton } from '../DashedButton';
import { Icon } from '../Icon';
import { GroupedList } from '../list/GroupedList';
import { ListRow } from '../list/ListRow';
import { SearchField } from '../SearchField';
import { Text } from '../Text';

function SelectionMark() {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('common.selected')}>
      <Icon name="checkmark-circle" size={22} color="accent" />
    </View>
  );
}

/**
 * `getRow(item)` returns `ListRow` props. `createAction` and `clearAction` are `{ label, onPress }`.
 * They and `onSelect` run after the sheet has closed.
 */
export function SearchSheet({
  query,
  onQueryChange,
  placeholder,
  filters,
  items,
  getRow,
  selectedId,
  onSelect,
  onEndReached,
  isLoadingMore,
  createAction,
  clearAction,
  emptyMessage,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { closeThenRun, onClosed } = useCloseThenRun(onClose);

  // Clearing the query earlier would change the list while the sheet slides away.
  function handleClosed() {
    onQueryChange('');
    onClosed();
  }

  const renderItem = ({ item }) => (
    <ListRow
      trailing={item.id === selectedId && <SelectionMark />}
      {...getRow(item)}
      onPress={() => closeThenRun(() => onSelect(item))}
    />
  );
  const header = (createAction || clearAction) && (
    <>
      {createAction && (
        <DashedButton
          label={createAction.label}
          onPress={() => closeThenRun(createAction.onPress)}
        />
      )}
      {clearAction && (
        <Button
          label={clearAction.label}
          variant="secondary"
          onPress={() => closeThenRun(clearAction.onPress)}
        />
      )}
    </>
  );
  const empty = isLoadingMore ? null : (
    <Text color="muted" className="px-4 py-6 text-center">
      {query ? t('common.noMatch.inPicker') : (emptyMessage ?? t('common.noOptions'))}
    </Text>
  );

  return (
    <Sheet {...sheetProps} onClose={onClose} onClosed={handleClosed} isFullHeight>
      <View className="gap-3 px-4">
        <SearchField value={query} onChangeText={onQueryChange} placeholder={placeholder} />
        {filters}
      </View>
      <GroupedList
        sections={[{ key: 'results', items }]}
        renderItem={renderItem}
        header={header}
        empty={empty}
        onEndReached={onEndReached}
        isLoadingMore={isLoadingMore}
      />
    </Sheet>
  );
}
