import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';

import { useConfirmApprovalLoss } from './useConfirmApprovalLoss';
import { useInvoiceFill } from './useInvoiceFill';
import { toDay } from '../../../components/calendar/days';
import { useConfirmDuplicate } from '../../../entities/invoices/useConfirmDuplicate';
import {
  selectOrganisation,
  useOrganisation,
} from '../../../entities/organisations/useOrganisation';
import { useCachedRecord } from '../../../entities/records/useRecord';
import { useLeaveToDetail } from '../../../entities/saves/useLeaveToDetail';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { useApplicableTemplates } from '../../../entities/templates/useApplicableTemplates';
import { useFormatters } from '../../../i18n/useFormatters';
import { usePlatform } from '../../../platform/PlatformContext';
import { selectRecord } from '../../../sync/overlay';
import {
  getDefaultValues,
  getPresetValues,
  toDraftDocument,
  toFormValues,
} from '../documentFormValues';
import { prepareDocumentSave } from '../prepareDocumentSave';

function useRecordValues(record) {
  const { clock } = usePlatform();
  const { currency } = useOrganisation();
  const { formatAmountInput } = useFormatters();
  const { type, counterpartyId } = useRoute().params ?? {};
  if (record) return toFormValues(record, { currency, formatAmountInput });
  const today = toDay(clock.now());
  return getDefaultValues({ type, counterpartyId, today, currency });
}

/** A template chosen for another type counts as none, which is also what its field shows. */
function useChosenTemplate(control) {
  const [type, templateId] = useWatch({ control, name: ['type', 'templateId'] });
  return useApplicableTemplates('document', type).find(template => template.id === templateId);
}

/** @param {import('../../../entities/saves/RecordFormLoader').FormSubject} subject */
export function useDocumentForm(subject) {
  const { id, record } = subject;
  const leaveToDetail = useLeaveToDetail(subject);
  const store = useStore();
  const { generateId } = usePlatform().crypto;
  const confirmApprovalLoss = useConfirmApprovalLoss();
  const { confirmDuplicate, isChecking } = useConfirmDuplicate();
  const currentRecord = useCachedRecord('document', id) ?? record;
  const recordValues = useRecordValues(record);
  const { form, submitForm, isSaving, errorMessage } = useRecordForm(subject, recordValues);
  const invoiceFill = useInvoiceFill(form, getPresetValues(recordValues, record));
  const template = useChosenTemplate(form.control);
  const [wasDraftSave, setWasDraftSave] = useState(false);

  async function saveDocument({ isDraftSave }) {
    const prepareSave = (values, target) =>
      prepareDocumentSave(values, target, {
        isDraftSave,
        company: selectRecord(store.getState(), 'company', values.counterpartyId),
        template,
        baseCurrency: selectOrganisation(store.getState()).currency,
        generateId,
      });
    const { changes = [] } = prepareSave(form.getValues(), { id, record, currentRecord });
    if (changes.length > 0 && !(await confirmApprovalLoss(currentRecord))) return;
    const isRegistering = changes.length > 0 && !isDraftSave;
    const document = toDraftDocument(form.getValues(), id);
    if (isRegistering && !(await confirmDuplicate(document, currentRecord))) return;

    setWasDraftSave(isDraftSave);
    await submitForm(prepareSave, leaveToDetail);
  }

  return {
    control: form.control,
    invoiceFill,
    hasTemplate: template !== undefined,
    saveDocument,
    isSubmitting: isChecking || (isSaving && !wasDraftSave),
    isSavingDraft: isSaving && wasDraftSave,
    errorMessage,
  };
}
