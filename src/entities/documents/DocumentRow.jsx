import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { applyRunningProcess } from './applyRunningProcess';
import { describeRegisterNumber } from './describeRegisterNumber';
import { DOCUMENT_STATUS_TONES, DOCUMENT_TYPE_APPEARANCE } from './documentAppearance';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { joinParts } from '../../components/joinParts';
import { ListRow } from '../../components/list/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { useFormatters } from '../../i18n/useFormatters';
import { PaidBadge } from '../invoices/PaidBadge';
import { selectRunningProcessByTargetId } from '../processes/processSelectors';

function ProgressBadge({ document, process }) {
  const { t } = useTranslation();

  if (document.isPending || process?.isPending) return <PendingBadge />;
  if (process) {
    const progress = { stepNumber: process.currentStep, stepCount: process.steps.length };
    return <Badge label={t('documents.progress', progress)} tone="info" />;
  }
  return (
    <Badge
      label={t(`documents.status.${document.status}`)}
      tone={DOCUMENT_STATUS_TONES[document.status]}
    />
  );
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
