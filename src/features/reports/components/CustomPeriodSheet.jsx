import { validateReportPeriod } from '@parafa/domain/reports';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { Sheet } from '../../../components/sheet/Sheet';
import { showFieldErrors } from '../../../entities/saves/fieldErrors';

const NO_PERIOD = { from: null, to: null };

export function CustomPeriodSheet({ isOpen, onClose, period = NO_PERIOD, onChange }) {
  const { t } = useTranslation();
  const form = useForm({ values: period });

  function applyPeriod(values) {
    const errors = validateReportPeriod(values);
    if (errors.length > 0) {
      showFieldErrors(form, errors);
      return;
    }
    onChange(values);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => form.reset(period)}
      title={t('periods.custom')}
      actions={
        <>
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
          <Button
            label={t('reports.applyPeriod')}
            onPress={() => form.handleSubmit(applyPeriod)()}
          />
        </>
      }
    >
      <DateField control={form.control} name="from" label={t('periods.from')} />
      <DateField control={form.control} name="to" label={t('periods.to')} />
    </Sheet>
  );
}
