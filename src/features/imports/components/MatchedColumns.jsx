import { listMissingFields } from '@parafa/domain/importHeaders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { DetailRow } from '../../../components/list/DetailRow';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Notice } from '../../../components/Notice';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { getColumnLabel, getFieldLabel } from '../columnLabels';

function listColumnOptions(t, columns) {
  return columns
    .map((column, index) => ({
      value: index,
      label: getColumnLabel(t, column, index),
      subtitle: column.example,
    }))
    .filter(({ value }) => columns[value].heading || columns[value].example);
}

/** `layout` is a result, or the problem of a missing column. */
export function MatchedColumns({ kind, layout, onChange }) {
  const { t, i18n } = useTranslation();
  const [sheet, setSheet] = useState({ isOpen: false, field: null });
  const { columns, columnMapping, headerRow } = layout;
  const missingFields = listMissingFields(kind, columnMapping);
  const options = listColumnOptions(t, columns);
  const unusedLabels = options
    .filter(option => option.subtitle && !Object.values(columnMapping).includes(option.value))
    .map(option => option.label);

  function renderField([field, index]) {
    const label = getFieldLabel(i18n.language, kind, field);
    const onPress = () => setSheet({ isOpen: true, field });
    if (missingFields.includes(field)) {
      const badge = <Badge label={t('imports.columns.choose')} tone="danger" />;
      return <ListRow key={field} title={label} trailing={badge} hasChevron onPress={onPress} />;
    }
    const value =
      index === null ? t('imports.columns.none') : getColumnLabel(t, columns[index], index);
    return <DetailRow key={field} label={label} value={value} onPress={onPress} />;
  }

  return (
    <>
      <SectionHeading
        title={t('imports.columns.title')}
        hint={t('imports.columns.headerRow', { row: headerRow })}
      />
      <RowGroup>{Object.entries(columnMapping).map(renderField)}</RowGroup>
      {unusedLabels.length > 0 && (
        <Notice message={t('imports.columns.unused', { names: unusedLabels.join(', ') })} />
      )}
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        title={sheet.field && getFieldLabel(i18n.language, kind, sheet.field)}
        description={t('imports.columns.question')}
        options={[...options, { value: null, label: t('imports.columns.none') }]}
        value={columnMapping[sheet.field]}
        onChange={index => onChange(sheet.field, index)}
      />
    </>
  );
}
