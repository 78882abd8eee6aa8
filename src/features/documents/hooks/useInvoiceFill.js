import { getInvoiceCounterparty } from '@parafa/domain/invoiceCounterparty';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isXml } from '../../../entities/attachments/fileTypes';
import { findCompanyByTaxId } from '../../../entities/companies/findCompanyByTaxId';
import { loadInvoice } from '../../../entities/invoices/loadInvoice';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { useFormatters } from '../../../i18n/useFormatters';
import { usePlatform } from '../../../platform/PlatformContext';
import { useSession } from '../../../session/SessionContext';
import { planInvoiceFill, toInvoiceValues } from '../planInvoiceFill';

function setFormValues(form, values) {
  const entries = Object.entries(values);
  entries.forEach(([field, value]) => form.setValue(field, value, { shouldDirty: true }));
  form.clearErrors(Object.keys(values));
}

function includesFile(files, { fileKey }) {
  return files.some(file => file.fileKey === fileKey);
}

/**
 * Fills the document form from a picked XML invoice. `fill` describes the last such file while it
 * is attached: it is being read, has a `problem`, or has filled the form.
 *
 * @param {object} presetValues The form's defaults, which an invoice may replace without asking.
 */
export function useInvoiceFill(form, presetValues) {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const session = useSession();
  const organisation = useOrganisation();
  const { formatAmountInput } = useFormatters();
  const attachments = useWatch({ control: form.control, name: 'attachments' });
  const [lastFill, setLastFill] = useState(null);
  const fill = lastFill && includesFile(attachments, lastFill.file) ? lastFill : null;

  async function fillFromFiles(pickedFiles) {
    const file = pickedFiles.find(isXml);
    if (!file) return;
    // What a removed file filled in is not the user's input either.
    const replaceableValues = { ...presetValues, ...(!fill && lastFill?.filledValues) };
    setLastFill({ file, isReading: true });

    const { invoice, problem } = await loadInvoice(files, file);
    const counterparty = invoice && getInvoiceCounterparty(invoice, organisation.name);
    const company = counterparty?.taxId
      ? await findCompanyByTaxId(session, counterparty.taxId)
      : undefined;
    const values = form.getValues();
    if (!includesFile(values.attachments, file)) return;
    if (problem) return setLastFill({ file, problem });

    const invoiceValues = toInvoiceValues(invoice, { company, t, formatAmountInput });
    const plan = planInvoiceFill({ values, invoiceValues, replaceableValues });
    setFormValues(form, plan.filledValues);
    setLastFill({ ...plan, file, counterparty, isCounterpartyKnown: company !== undefined });
  }

  function applyConflictingValues() {
    setFormValues(form, fill.conflictingValues);
    setLastFill({ ...fill, conflictingValues: {} });
  }

  function selectCreatedCounterparty(counterpartyId) {
    setFormValues(form, { counterpartyId });
    setLastFill({
      ...fill,
      isCounterpartyKnown: true,
      filledValues: { ...fill.filledValues, counterpartyId },
    });
  }

  return { fill, fillFromFiles, applyConflictingValues, selectCreatedCounterparty };
}
