import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { NewCompanySheet } from '../../../entities/companies/NewCompanySheet';
import { usePlatform } from '../../../platform/PlatformContext';

/** Stays mounted once the counterparty is known, so that its sheet can finish closing. */
export function NewCounterpartyOffer({ counterparty, isCounterpartyKnown, onCreated }) {
  const { t } = useTranslation();
  const { crypto } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const [draft] = useState(() => ({ ...counterparty, id: crypto.generateId() }));

  return (
    <>
      {!isCounterpartyKnown && draft.name !== null && (
        <Notice
          icon="business-outline"
          title={draft.name}
          message={
            draft.taxId
              ? t('invoices.fill.unknownTaxId', { taxId: draft.taxId })
              : t('invoices.fill.noTaxId')
          }
          action={{ label: t('invoices.fill.addCompany'), onPress: () => setIsOpen(true) }}
        />
      )}
      <NewCompanySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        draft={draft}
        onCreated={onCreated}
      />
    </>
  );
}
