import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Divider } from './Divider';
import { ListCell } from './ListCell';
import { useTheme } from '../../theme/ThemeProvider';
import { SectionHeader } from '../layout/SectionHeader';
import { useContentPadding } from '../layout/useContentPadding';
import { useRefreshControl } from '../layout/useRefreshControl';

// FlashList otherwise holds the first visible row still, which hides a row inserted above it.
const CONTENT_POSITION = { disabled: true };

const getItemId = item => item.id;
const getEntryKey = entry => entry.key;
const getEntryType = entry => entry.type;

function flattenSections(sections, getKey) {
  return sections.flatMap(({ key, title, tone, items }) => {
    const rows = items.map((item, index) => ({
      type: 'row',
      key: `${key}:${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0 ? [{ type: 'header', key, title, tone }, ...rows] : rows;
  });
}

const CardSegment = memo(function CardSegment({ item, isFirst, isLast, renderItem }) {
  const topClass = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClass = isLast ? 'mb-3 rounded-b-card border-b' : '';
  return (
    <View
      className={`overflow-hidden border-x border-border bg-surface ${topClass} ${bottomClass}`}
    >
      {!isFirst && <Divider />}
      {renderItem({ item })}
    </View>
  );
});

function LoadingFooter() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} className="py-3" />
  );
}

/**
 * A row renders again only when its item or `renderItem` changes, so keep `renderItem` stable.
 *
 * @param {{ sections: { key: string, title?: string, tone?: string, items: object[] }[] }} props
 */
export function GroupedList({
  sections,
  renderItem,
  getKey = getItemId,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  isLoadingMore = false,
  hasFloatingButton = false,
}) {
  const entries = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);
  const refreshControl = useRefreshControl(onRefresh);
  const padding = useContentPadding(hasFloatingButton);

  const renderEntry = useCallback(
    ({ item: { type, title, tone, item, isFirst, isLast } }) =>
      type === 'header' ? (
        <View className="pb-3">
          <SectionHeader title={title} tone={tone} />
        </View>
      ) : (
        <CardSegment item={item} isFirst={isFirst} isLast={isLast} renderItem={renderItem} />
      ),
    [renderItem],
  );

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        isLoadingMore ? LoadingFooter : footer && <View className="gap-3">{footer}</View>
      }
      contentContainerStyle={{ flexGrow: entries.length === 0 ? 1 : 0, ...padding }}
      maintainVisibleContentPosition={CONTENT_POSITION}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
