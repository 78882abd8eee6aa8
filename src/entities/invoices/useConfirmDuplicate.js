import { getInvoiceKey, getRegisteredInvoiceKey } from '@parafa/domain/invoiceDuplicates';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/sheet/ConfirmProvider';
import { useSession } from '../../session/SessionContext';
import { selectRecords } from '../../sync/overlay';

/** A weak signal must not delay the save. The server marks a duplicate that the check missed. */
const CHECK_TIMEOUT_MS = 3000;

function findCachedDuplicate(state, document) {
  const invoiceKey = getInvoiceKey(document);
  return selectRecords(state, 'document').find(
    other => other.id !== document.id && getRegisteredInvoiceKey(other) === invoiceKey,
  );
}

async function fetchDuplicate(api, { id, counterpartyId, externalNumber }) {
  const { data } = await api.get('/invoices/duplicate', {
    params: { documentId: id, counterpartyId, externalNumber },
    timeout: CHECK_TIMEOUT_MS,
  });
  return data.registerNo === null ? undefined : data;
}

/** The cache adds the invoices whose registration is still queued. */
async function findDuplicate({ api, store }, document) {
  const serverDuplicate = store.getState().syncStatus.isOnline
    ? await fetchDuplicate(api, document).catch(() => undefined)
    : undefined;
  return serverDuplicate ?? findCachedDuplicate(store.getState(), document);
}

/**
 * `confirmDuplicate(document, saved)` resolves with true when `document` may enter the register.
 * `saved` is its state before an edit: a registered invoice is checked only if its key changes.
 */
export function useConfirmDuplicate() {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const [isChecking, setIsChecking] = useState(false);
  const isCheckingRef = useRef(false);

  async function confirmDuplicate(document, saved = document) {
    const invoiceKey = getInvoiceKey(document);
    if (invoiceKey === null || invoiceKey === getRegisteredInvoiceKey(saved)) return true;
    // A second call during the check is a double tap.
    if (isCheckingRef.current) return false;

    isCheckingRef.current = true;
    setIsChecking(true);
    const duplicate = await findDuplicate(session, document);
    isCheckingRef.current = false;
    setIsChecking(false);
    if (!duplicate) return true;

    const { registerNo } = duplicate;
    return confirm({
      title: t('invoices.duplicate.title'),
      message: t(registerNo ? 'invoices.duplicate.message' : 'invoices.duplicate.pendingMessage', {
        externalNumber: document.externalNumber,
        registerNo,
      }),
      confirmLabel: t(
        saved.status === 'draft' ? 'invoices.duplicate.register' : 'invoices.duplicate.save',
      ),
    });
  }

  return { confirmDuplicate, isChecking };
}
