import { DOCUMENT_STATUSES } from '@parafa/domain/documents';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { FilterChip } from '../../../components/FilterChip';
import { useTypeOptions } from '../../../entities/documents/useTypeOptions';

export function DocumentFilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const typeOptions = useTypeOptions();
  const statusOptions = DOCUMENT_STATUSES.map(status => ({
    value: status,
    label: t(`documents.status.${status}`),
  }));

  return (
    <ChipRow>
      <FilterChip
        label={t('documents.field.type')}
        options={typeOptions}
        value={filters.types}
        onChange={types => onChange({ ...filters, types })}
      />
      <FilterChip
        label={t('documents.field.status')}
        options={statusOptions}
        value={filters.statuses}
        onChange={statuses => onChange({ ...filters, statuses })}
      />
      <Chip
        role="checkbox"
        label={t('documents.list.awaitingMe')}
        isSelected={filters.isAwaitingMe}
        onPress={() => onChange({ ...filters, isAwaitingMe: !filters.isAwaitingMe })}
      />
      <Chip
        role="checkbox"
        label={t('documents.list.mine')}
        isSelected={filters.isMine}
        onPress={() => onChange({ ...filters, isMine: !filters.isMine })}
      />
    </ChipRow>
  );
}
