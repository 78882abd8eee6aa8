import { RECEIPT_THRESHOLD } from '@parafa/domain/claimLines';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReceiptPicker } from './ReceiptPicker';
import { DashedButton } from '../../../components/DashedButton';
import { IconButton } from '../../../components/IconButton';
import { RowGroup } from '../../../components/list/RowGroup';
import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { FileRow } from '../../../entities/attachments/FileRow';
import { useFormatters } from '../../../i18n/useFormatters';

/** @param {{ isCameraOpenOnMount: boolean, isRequired: boolean }} props */
export function ReceiptField({ form, currency, isRequired, isCameraOpenOnMount }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { field } = useController({ control: form.control, name: 'receipt' });
  const [picker, setPicker] = useState({ isOpen: isCameraOpenOnMount, isCameraFirst: true });
  const openPicker = isCameraFirst => setPicker({ isOpen: true, isCameraFirst });
  const amount = formatMoney(RECEIPT_THRESHOLD, currency);

  function attachReceipt(receipt) {
    field.onChange(receipt);
    if (form.getValues('amountGross') === '') form.setFocus('amountGross');
  }

  const removeButton = (
    <IconButton
      icon="close-circle"
      color="muted"
      label={t('expenses.receipt.remove')}
      onPress={() => field.onChange(null)}
      isPlain
    />
  );

  return (
    <View>
      {field.value ? (
        <RowGroup>
          <FileRow file={field.value} action={removeButton} />
        </RowGroup>
      ) : (
        <>
          <DashedButton
            icon="camera-outline"
            label={t('expenses.receipt.add')}
            onPress={() => openPicker(true)}
          />
          <View className={`items-center ${isRequired ? '' : '-mb-2'}`}>
            <TextLink label={t('expenses.receipt.chooseOther')} onPress={() => openPicker(false)} />
          </View>
          {isRequired && (
            <Notice tone="warning" message={t('expenses.receipt.required', { amount })} />
          )}
        </>
      )}
      <ReceiptPicker
        {...picker}
        onClose={() => setPicker({ ...picker, isOpen: false })}
        onPick={attachReceipt}
      />
    </View>
  );
}
