import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { RadioChips } from '../../../components/RadioChips';
import { SearchSheet } from '../../../components/sheet/SearchSheet';
import { useRecordList } from '../../../entities/records/useRecordList';
import { RELATED_KINDS } from '../../../entities/tasks/relatedKinds';

/** Picks a record of any related kind. `onSelect` receives `{ relatedType, relatedId }`. */
export function RelatedRecordSheet({ initialType, onSelect, ...sheetProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [relatedType, setRelatedType] = useState(initialType ?? 'document');
  const kind = RELATED_KINDS[relatedType];
  const list = useRecordList(kind.list, {
    query,
    filter: kind.isSelectable,
    params: sheetProps.isOpen ? {} : null,
  });

  const kindChips = (
    <RadioChips
      label={sheetProps.title}
      options={Object.entries(RELATED_KINDS).map(([value, { appearance }]) => ({
        value,
        label: t(`tasks.relatedType.${value}`),
        icon: appearance.icon,
      }))}
      value={relatedType}
      onChange={setRelatedType}
    />
  );

  return (
    <SearchSheet
      {...sheetProps}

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
