import { isReceiptMissing, RECEIPT_THRESHOLD } from '@parafa/domain/claimLines';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../i18n/useFormatters';

/** `onAddReceipt` is false for a user who cannot edit the line. */
export function LineNotices({ line, currency, onAddReceipt }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (!isReceiptMissing(line) && !line.duplicateReason) return null;

  return (
    <View className="gap-3 px-3.5 pb-3">
      {isReceiptMissing(line) && (
        <Notice
          tone="danger"
          message={t('expenses.receipt.required', {
            amount: formatMoney(RECEIPT_THRESHOLD, currency),
          })}
          action={
            onAddReceipt && { label: t('expenses.receipt.add'), onPress: () => onAddReceipt(line) }
          }
        />
      )}
      {line.duplicateReason && (
        <Notice
          tone="warning"
          icon="copy-outline"
          message={t(`expenses.duplicate.${line.duplicateReason}`)}
        />
      )}
    </View>
  );
}
