import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from './RowGroup';
import { TextLink } from '../TextLink';

const PAGE_SIZE = 20;

/**
 * Shows the first of `items` in a `Container`, and more on request, so that a long history does
 * not render at once. `onLoadMore` keeps the server's pages ahead of what is shown.
 */
export function ExpandableList({
  items,
  renderItem,
  onLoadMore,
  Container = RowGroup,
  initialCount = PAGE_SIZE,
}) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);

  function showMore() {
    setVisibleCount(visibleCount + PAGE_SIZE);
    onLoadMore?.();
  }

  if (items.length === 0) return null;
  return (
    <>
      <Container>{items.slice(0, visibleCount).map(renderItem)}</Container>
      {items.length > visibleCount && (
        <TextLink label={t('common.showMore')} icon="chevron-down" onPress={showMore} />
      )}
    </>
  );
}
