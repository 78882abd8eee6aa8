import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FormSection } from '../../../components/form/FormSection';
import { IconTile } from '../../../components/IconTile';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Text } from '../../../components/Text';
import { ExportPeriodFields } from '../../../entities/exports/ExportPeriodFields';
import { ExportStatus } from '../../../entities/exports/ExportStatus';
import { useExportForm } from '../../../entities/exports/useExportForm';
import { useShareExport } from '../../../entities/exports/useShareExport';
import { useIsOnline } from '../../../entities/records/useIsOnline';

const CONTENTS = [
  { key: 'workbook', icon: 'grid-outline', tone: 'success' },
  { key: 'invoices', icon: 'receipt-outline', tone: 'accent' },
  { key: 'receipts', icon: 'camera-outline', tone: 'info' },
];

export function MonthEndScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, startExport, cancelExport, isDownloading, notice } = useExportForm({
    kind: 'month-end',
    preset: 'last_month',
    onDownloaded: useShareExport(),
  });

  return (
    <Screen>
      <StackHeader title={t('finance.monthEnd.title')} />
      <ScrollContent>
        <FormSection>
          <ExportPeriodFields control={control} isDisabled={isDownloading} />
        </FormSection>
        <ExportStatus isDownloading={isDownloading} notice={notice} />
        <SectionHeader title={t('finance.monthEnd.contents')} />
        <RowGroup>
          {CONTENTS.map(({ key, ...appearance }) => (
            <ListRow
              key={key}
              leading={<IconTile {...appearance} />}
              title={t(`finance.monthEnd.${key}.title`)}
              subtitle={t(`finance.monthEnd.${key}.subtitle`)}
            />
          ))}
        </RowGroup>
        <Text variant="small" color="muted">
          {t('finance.monthEnd.hint')}
        </Text>
      </ScrollContent>
      <ActionBar>
        {isDownloading && (
          <Button label={t('common.cancel')} variant="secondary" onPress={cancelExport} />
        )}
        <Button
          label={t('finance.monthEnd.action')}
          icon="share-outline"
          isBusy={isDownloading}
          isDisabled={!isOnline}
          onPress={startExport}
        />
      </ActionBar>
    </Screen>
  );
}
