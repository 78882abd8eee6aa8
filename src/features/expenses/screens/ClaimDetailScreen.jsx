import { listDuplicateReasons } from '@parafa/domain/claimDuplicates';
import { isClaimant, isClaimEditable } from '@parafa/domain/claimFlow';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { selectClaims } from '../../../entities/claims/claimSelectors';
import { StepActionBar } from '../../../entities/processes/StepActionBar';
import { useTargetProcesses } from '../../../entities/processes/useTargetProcesses';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useRecord } from '../../../entities/records/useRecord';
import { useSave } from '../../../entities/saves/useSave';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { prepareLineSave } from '../claimSaves';
import { ClaimActionBar } from '../components/ClaimActionBar';
import { ClaimFooter } from '../components/ClaimFooter';
import { ClaimMenu } from '../components/ClaimMenu';
import { ClaimSummary } from '../components/ClaimSummary';
import { LineRow } from '../components/LineRow';
import { ReceiptPicker } from '../components/ReceiptPicker';

function useMarkedLines(claim) {
  const knownClaims = useSelector(selectClaims);
  return useMemo(() => {
    const reasons = listDuplicateReasons(claim, knownClaims);
    return claim.lines.map((line, index) => ({ ...line, duplicateReason: reasons[index] }));
  }, [claim, knownClaims]);
}

function ClaimDetail({ record, onRefresh }) {
  const save = useSave();
  const { processes, runningProcess } = useTargetProcesses('expense_claim', record.id);
  // A queued process start changes only the process, so the claim's own flag lags until it syncs.
  const claim = runningProcess ? { ...record, isInProcess: true } : record;
  const isEditable = isClaimant(useCurrentUser(), claim) && isClaimEditable(claim);
  const lines = useMarkedLines(record);
  const [receiptLine, setReceiptLine] = useState(null);

  const { currency } = claim;
  const renderLine = useCallback(
    ({ item }) => (
      <LineRow
        line={item}
        currency={currency}
        isEditable={isEditable}
        onAddReceipt={setReceiptLine}
      />
    ),
    [currency, isEditable],
  );

  return (
    <Screen>
      <StackHeader
        title={claim.title}
        actions={<ClaimMenu claim={claim} isEditable={isEditable} />}
      />
      <GroupedList
        sections={[{ key: 'lines', items: lines }]}
        renderItem={renderLine}
        header={<ClaimSummary claim={claim} lines={lines} />}
        footer={<ClaimFooter claim={claim} processes={processes} isEditable={isEditable} />}
        onRefresh={onRefresh}
      />
      <StepActionBar process={runningProcess} target={claim} />
      <ClaimActionBar claim={claim} />
      <ReceiptPicker
        isOpen={receiptLine !== null}
        isCameraFirst
        onClose={() => setReceiptLine(null)}
        onPick={receipt => save(prepareLineSave(claim, { ...receiptLine, receipt }))}
      />
    </Screen>
  );
}

export function ClaimDetailScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, refresh } = useRecord('expense_claim', route.params.id);

  if (!record) {
    return <MissingRecordScreen title={t('expenses.claim')} status={status} onRetry={refresh} />;
  }
  return <ClaimDetail key={record.id} record={record} onRefresh={refresh} />;
}
