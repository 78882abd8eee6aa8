import { useTranslation } from 'react-i18next';

import { FilePickerSheet } from '../../../entities/attachments/FilePickerSheet';

const RECEIPT_MIME_TYPES = ['image/*', 'application/pdf'];

/** Takes the props of `FilePickerSheet`. `onPick` gets one file. */
export function ReceiptPicker({ onPick, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <FilePickerSheet
      {...sheetProps}
      title={t('expenses.receipt.add')}
      mimeTypes={RECEIPT_MIME_TYPES}
      isEveryImageDownscaled
      onPick={([receipt]) => onPick(receipt)}
    />
  );
}
