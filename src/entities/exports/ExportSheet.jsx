import { EXPORT_FORMATS, isPeriodRequired } from '@parafa/domain/exports';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ExportPeriodFields } from './ExportPeriodFields';
import { ExportStatus } from './ExportStatus';
import { useExportForm } from './useExportForm';
import { useShareExport } from './useShareExport';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseThenRun } from '../../components/sheet/useCloseThenRun';
import { useIsOnline } from '../records/useIsOnline';

export function ExportSheet({ kind, isOpen, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareExport = useShareExport();
  const { closeThenRun, onClosed } = useCloseThenRun(onClose);
  const { control, startExport, cancelExport, isDownloading, notice } = useExportForm({
    kind,
    onDownloaded: file => closeThenRun(() => shareExport(file)),
  });
  const format = useWatch({ control, name: 'format' });

  function cancelAndClose() {
    cancelExport();
    onClose();
  }

  const actions = (
    <>
      <Button label={t('common.cancel')} variant="secondary" onPress={cancelAndClose} />
      <Button
        label={t('exports.action')}
        icon="share-outline"
        isBusy={isDownloading}
        isDisabled={!isOnline || !isOpen}
        onPress={startExport}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={cancelAndClose}
      onClosed={onClosed}
      title={t(`exports.title.${kind}`)}
      description={t(`exports.description.${kind}`)}
      actions={actions}
    >
      {isPeriodRequired(kind) && (
        <ExportPeriodFields control={control} isDisabled={isDownloading} />
      )}
      <ChoiceField
        control={control}
        name="format"
        label={t('exports.format.label')}
        hint={t(`exports.formatHint.${format}`)}
        options={EXPORT_FORMATS.map(value => ({ value, label: t(`exports.format.${value}`) }))}
        isDisabled={isDownloading}
      />
      <ExportStatus isDownloading={isDownloading} notice={notice} />
    </Sheet>
  );
}
