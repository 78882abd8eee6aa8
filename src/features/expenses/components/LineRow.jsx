import { isReceiptMissing } from '@parafa/domain/claimLines';
import { toMinorUnits } from '@parafa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineNotices } from './LineNotices';
import { FileThumbnail } from '../../../components/FileThumbnail';
import { IconTile } from '../../../components/IconTile';
import { joinParts } from '../../../components/joinParts';
import { useIsNarrowScreen } from '../../../components/layout/useIsNarrowScreen';
import { ListRow } from '../../../components/list/ListRow';
import { Text } from '../../../components/Text';
import { UploadProgress } from '../../../entities/attachments/UploadProgress';
import { useThumbnailUri } from '../../../entities/attachments/useThumbnailUri';
import { useCachedRecord } from '../../../entities/records/useRecord';
import { useFormatters } from '../../../i18n/useFormatters';

function LineIcon({ line }) {
  if (line.receipt) return <ReceiptThumbnail receipt={line.receipt} />;
  if (line.kind === 'mileage') return <IconTile icon="car-outline" tone="info" />;
  return <IconTile icon="receipt-outline" tone={isReceiptMissing(line) ? 'danger' : 'neutral'} />;
}

function ReceiptThumbnail({ receipt }) {
  return <FileThumbnail uri={useThumbnailUri(receipt)} width={40} />;
}

function LineAmount({ line, isInline }) {
  const { formatAmount, formatMoney } = useFormatters();
  return (
    <View
      className={
        isInline ? 'ml-auto flex-row-reverse flex-wrap items-baseline gap-x-2' : 'items-end'
      }
    >
      <Text variant="bodyStrong" isTabular>
        {formatAmount(line.convertedAmount)}
      </Text>
      {line.exchangeRate !== null && (
        <Text variant="small" color="muted" isTabular>
          {formatMoney(line.amountGross, line.currency)}
        </Text>
      )}
    </View>
  );
}

/** A reviewer has no form to open, so the row also shows them the VAT and the exchange rate. */
function useLineTexts(line, isEditable) {
  const { t } = useTranslation();
  const { formatShortDate, formatFactor, formatMoney } = useFormatters();
  const { kind, exchangeRate, vatAmount } = line;
  const source =
    kind === 'mileage'
      ? t('expenses.line.mileage', {
          distance: formatFactor(line.distanceKm),
          rate: formatFactor(line.ratePerKm),
        })
      : t(`expenses.paymentMethod.${line.paymentMethod}`);
  const reviewFacts = [
    toMinorUnits(vatAmount) > 0 &&
      t('expenses.line.vat', { amount: formatMoney(vatAmount, line.currency) }),
    exchangeRate && `${t('expenses.line.exchangeRate')} ${formatFactor(exchangeRate)}`,
    kind === 'purchase' && !line.receipt && t('expenses.receipt.none'),
  ];
  const details = [line.route, line.description, ...(isEditable ? [] : reviewFacts)];
  return {
    subtitle: joinParts([formatShortDate(line.date), source]),
    detail: joinParts(details),
  };
}

/** Opens the line's form while the user can edit it, and otherwise its receipt. */
export function LineRow({ line, currency, isEditable, onAddReceipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const category = useCachedRecord('expense_category', line.categoryId);
  const title = category?.name ?? t(`expenses.line.kind.${line.kind}`);
  const texts = useLineTexts(line, isEditable);
  const isNarrow = useIsNarrowScreen();
  const amount = <LineAmount line={line} isInline={isNarrow} />;
  const openForm = () =>
    navigation.navigate('ClaimLineForm', { id: line.claimId, lineId: line.id });
  const openReceipt = () =>
    navigation.navigate('FileViewer', {
      file: line.receipt,
      title: joinParts([title, formatMoney(line.amountGross, line.currency)]),
    });

  return (
    <View>
      <ListRow
        leading={<LineIcon line={line} />}
        title={title}
        {...texts}
        trailing={!isNarrow && amount}
        badge={isNarrow && amount}
        onPress={isEditable ? openForm : line.receipt && openReceipt}
      />
      {line.receipt && <UploadProgress fileKeys={[line.receiptKey]} />}
      <LineNotices line={line} currency={currency} onAddReceipt={isEditable && onAddReceipt} />
    </View>
  );
}
