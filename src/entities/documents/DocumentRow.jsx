import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { applyRunningProcess } from './applyRunningProcess';
import { describeRegisterNumber } from './describeRegisterNumber';
import { DOCUMENT_TYPE_APPEARANCE } from './documentAppearance';
import { DocumentStatusBadge } from './DocumentStatusBadge';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { joinParts } from '../../components/joinParts';
import { ListRow } from '../../components/list/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { useFormatters } from '../../i18n/useFormatters';
import { PaidBadge } from '../invoices/PaidBadge';
import { selectRunningProcessByTargetId } from '../processes/processSelectors';
import { ProcessStatusBadge } from '../processes/ProcessStatusBadge';
import { useIsTargetPending } from '../processes/useIsTargetPending';

/** "Paid" implies these, so a row shows it alone. */
const STATUSES_IMPLIED_BY_PAYMENT = ['registered', 'approved'];

function ProgressBadge({ document, process }) {
  const isPending = useIsTargetPending(document);

  if (isPending) return <PendingBadge />;
  if (process) return <ProcessStatusBadge process={process} />;
  if (document.paidAt && STATUSES_IMPLIED_BY_PAYMENT.includes(document.status)) return null;
  return <DocumentStatusBadge document={document} />;
}

/** Opens the document's detail, unless `onPress` is given. `detail` replaces its register number. */
export const DocumentRow = memo(function DocumentRow({ document, detail, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormatters();
  const process = useSelector(state => selectRunningProcessByTargetId(state).get(document.id));
  const { id, type, counterpartyName, amountGross, currency, docDate } = document;
  const summary = [
    counterpartyName ?? t(`documents.type.${type}`),
    amountGross === null ? formatShortDate(docDate) : formatMoney(amountGross, currency),
  ];

  return (
    <ListRow
      leading={<IconTile {...DOCUMENT_TYPE_APPEARANCE[type]} />}
      title={document.title}
      subtitle={joinParts(summary)}
      detail={detail ?? describeRegisterNumber(t, applyRunningProcess(document, process))}
      badge={
        <View className="shrink flex-row flex-wrap gap-1.5">
          {Boolean(document.duplicateOfRegisterNo) && (
            <Badge label={t('invoices.duplicate.badge')} tone="warning" icon="copy-outline" />
          )}
          <PaidBadge document={document} />
          <ProgressBadge document={document} process={process} />
        </View>
      }
      onPress={onPress ?? (() => navigation.navigate('DocumentDetail', { id }))}
    />
  );
});
