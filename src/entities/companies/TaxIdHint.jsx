import { hasValidTaxIdChecksum, normalizeTaxId } from '@parafa/domain/companies';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { COMPANY_LIST } from './companyList';
import { Notice } from '../../components/Notice';
import { useRecordList } from '../records/useRecordList';

const COMPLETE_TAX_ID_PATTERN = /^\d{10}$/;

function CompleteTaxIdHint({ taxId, companyId }) {
  const { t } = useTranslation();
  const isDuplicate = useCallback(
    company => company.taxId === taxId && company.id !== companyId,
    [taxId, companyId],
  );
  const [duplicate] = useRecordList(COMPANY_LIST, {
    filter: isDuplicate,
    params: { taxId },
  }).records;

  if (duplicate) {
    return (
      <Notice tone="warning" message={t('companies.duplicateTaxId', { name: duplicate.name })} />
    );
  }
  if (hasValidTaxIdChecksum(taxId)) return null;
  return <Notice tone="warning" message={t('companies.wrongChecksum')} />;
}

/** Warns of a wrong checksum or another company's tax ID. Neither blocks the save. */
export function TaxIdHint({ control, companyId }) {
  const taxId = normalizeTaxId(useWatch({ control, name: 'taxId' }));
  if (!COMPLETE_TAX_ID_PATTERN.test(taxId ?? '')) return null;
  return <CompleteTaxIdHint taxId={taxId} companyId={companyId} />;
}
