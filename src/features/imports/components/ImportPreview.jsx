import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ImportReport } from './ImportReport';
import { MatchedColumns } from './MatchedColumns';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { useIsOnline } from '../../../entities/records/useIsOnline';
import { useFormatters } from '../../../i18n/useFormatters';

export function ImportPreview({ kind, fileName, importState }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { result, mapColumn, startImport } = importState;
  const translateCount = (key, count) => t(key, { count, formattedCount: formatNumber(count) });
  const startLabel = translateCount('imports.start', result.createdCount);
  const skippedCaption =
    result.skippedCount > 0 && translateCount('imports.willSkip', result.skippedCount);

  return (
    <>
      <ImportReport kind={kind} fileName={fileName} result={result} isImported={false}>
        <MatchedColumns kind={kind} layout={result} onChange={mapColumn} />
      </ImportReport>
      <ActionBar caption={isOnline ? skippedCaption : t('imports.offline')}>
        {result.createdCount > 0 ? (
          <Button label={startLabel} isDisabled={!isOnline} onPress={startImport} />
        ) : (
          <Button
            label={t('imports.chooseAnother')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        )}
      </ActionBar>
    </>
  );
}
