import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { SearchSheet } from '../../../components/sheet/SearchSheet';
import { useRecordList } from '../../../entities/records/useRecordList';
import { RELATED_KINDS } from '../../../entities/tasks/relatedKinds';

/** Picks a record of any related kind. `onSelect` receives `{ relatedType, relatedId }`. */
export function RelatedRecordSheet({ initialType, onSelect, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [relatedType, setRelatedType] = useState(initialType ?? 'document');
  const kind = RELATED_KINDS[relatedType];
  const list = useRecordList(kind.list, {
    query,
    filter: kind.isSelectable,
    params: sheetProps.isOpen ? {} : null,
  });

  function handleClose() {
    onClose();
    setQuery('');
  }

  const kindChips = (
    <ChipRow>
      {Object.entries(RELATED_KINDS).map(([type, { appearance }]) => (
        <Chip
          key={type}
          role="radio"
          label={t(`tasks.relatedType.${type}`)}
          icon={appearance.icon}
          isSelected={type === relatedType}
          onPress={() => setRelatedType(type)}
        />
      ))}
    </ChipRow>
  );

  return (
    <SearchSheet
      {...sheetProps}
      onClose={handleClose}
      query={query}
      onQueryChange={setQuery}
      placeholder={t('common.search')}
      filters={kindChips}
      items={list.records}
      getRow={record => ({
        leading: <IconTile {...kind.appearance} />,
        title: kind.getTitle(record),
        subtitle: kind.getSubtitle(record, t),
      })}
      onSelect={record => onSelect({ relatedType, relatedId: record.id })}
      onEndReached={list.loadMore}
      isLoadingMore={list.isLoadingMore}
    />
  );
}
