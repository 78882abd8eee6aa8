import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { NewCompanySheet } from '../../../entities/companies/NewCompanySheet';
import { usePlatform } from '../../../platform/PlatformContext';

/** Stays mounted once the seller is known, so that its sheet can finish closing. */
export function NewSellerOffer({ invoice, isSellerKnown, onCreated }) {
  const { t } = useTranslation();
  const { crypto } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const [draft] = useState(() => ({
    id: crypto.generateId(),
    name: invoice.sellerName,
    taxId: invoice.sellerTaxId,
    address: invoice.sellerAddress,
  }));

  return (
    <>
      {!isSellerKnown && (
        <Notice
          icon="business-outline"
          title={draft.name}
          message={t('invoices.fill.unknownSeller', { taxId: draft.taxId })}
          action={{ label: t('invoices.fill.addSeller'), onPress: () => setIsOpen(true) }}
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
