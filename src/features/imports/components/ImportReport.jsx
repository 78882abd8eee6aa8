import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportRow } from './ImportRow';
import { HeroCard } from '../../../components/HeroCard';
import { GroupedList } from '../../../components/list/GroupedList';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../i18n/useFormatters';
import { groupImportRows } from '../importRows';

const getRowKey = importRow => importRow.row;

/** A preview lists accepted rows too. A finished import lists only the skipped ones. */
export function ImportReport({ kind, fileName, result, isImported, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { createdCount, skippedCount, sheetName, ignoredSheetNames } = result;
  const { invalid, duplicate, accepted } = useMemo(() => groupImportRows(result), [result]);
  const renderItem = useCallback(({ item }) => <ImportRow kind={kind} importRow={item} />, [kind]);

  const acceptedTitle = t(
    accepted.length < createdCount ? 'imports.rows.firstAccepted' : 'imports.rows.accepted',
    { shownCount: accepted.length },
  );
  const sections = [
    { key: 'invalid', title: t('imports.rows.invalid'), tone: 'danger', items: invalid },
    { key: 'duplicate', title: t('imports.rows.duplicate'), items: duplicate },
    { key: 'accepted', title: acceptedTitle, items: isImported ? [] : accepted },
  ];
  const titleKey = `imports.summary.${isImported ? 'imported' : 'ready'}${createdCount === 0 ? 'None' : ''}`;

  const header = (
    <>
      <HeroCard
        overline={fileName}
        title={t(titleKey, { count: createdCount, formattedCount: formatNumber(createdCount) })}
        columns={[
          {
            label: t('imports.summary.rowCount'),
            value: formatNumber(createdCount + skippedCount),
          },
          { label: t('imports.summary.duplicateCount'), value: formatNumber(duplicate.length) },
          { label: t('imports.summary.invalidCount'), value: formatNumber(invalid.length) },
        ]}
      />
      {ignoredSheetNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('imports.summary.ignoredSheets', {
            sheetName,
            names: ignoredSheetNames.join(', '),
          })}
        />
      )}
      {isImported && skippedCount === 0 && (
        <Notice tone="success" message={t('imports.summary.noneSkipped')} />
      )}
      {isImported && invalid.length > 0 && <Notice message={t('imports.summary.repeat')} />}
      {isImported && kind === 'users' && createdCount > 0 && (
        <Notice message={t('imports.summary.activation')} />
      )}
      {children}
    </>
  );

  return (
    <GroupedList sections={sections} getKey={getRowKey} renderItem={renderItem} header={header} />
  );
}
