import { SPREADSHEET_COLUMNS } from '@parafa/domain/spreadsheetColumns';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';

export function ExpectedColumns({ kind }) {
  const { t, i18n } = useTranslation();
  return (
    <RowGroup>
      {SPREADSHEET_COLUMNS[kind].map(({ field, headings, isRequired }) => (
        <ListRow
          key={field}
          title={headings[i18n.language]}
          subtitle={t(`imports.kinds.${kind}.examples.${field}`)}
          trailing={isRequired && <Badge label={t('imports.columns.required')} tone="accent" />}
        />
      ))}
    </RowGroup>
  );
}
