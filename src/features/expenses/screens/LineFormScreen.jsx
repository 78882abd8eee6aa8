import { isClaimEditable } from '@parafa/domain/claimFlow';
import { isReceiptMissing, LINE_KINDS } from '@parafa/domain/claimLines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components/layout/FormScreen';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useFormatters } from '../../../i18n/useFormatters';
import { ClaimField } from '../components/ClaimField';
import { DeleteLineButton } from '../components/DeleteLineButton';
import { LineDetailFields } from '../components/LineDetailFields';
import { MileageFields } from '../components/MileageFields';
import { PurchaseFields } from '../components/PurchaseFields';
import { ReceiptField } from '../components/ReceiptField';
import { useLineForm } from '../hooks/useLineForm';

function LineForm({ subject, lineId, isCameraFirst }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { record: claim } = subject;
  const savedLine = claim?.lines.find(({ id }) => id === lineId);
  const { form, line, currency, ...lineForm } = useLineForm(subject, savedLine);
  const [isCameraOpenOnMount, setIsCameraOpenOnMount] = useState(
    isCameraFirst && !subject.failedSave,
  );
  const kindOptions = LINE_KINDS.map(value => ({ value, label: t(`expenses.line.kind.${value}`) }));

  function changeKind(kind) {
    setIsCameraOpenOnMount(false);
    lineForm.changeKind(kind);
  }

  return (
    <FormScreen
      title={savedLine ? t('expenses.line.editTitle') : t('expenses.line.newTitle')}
      headerActions={
        savedLine && (
          <DeleteLineButton claim={claim} line={savedLine} allowLeave={lineForm.allowLeave} />
        )
      }
      caption={
        line.convertedAmount &&
        t('expenses.line.total', { amount: formatMoney(line.convertedAmount, currency) })
      }
      actions={
        <SaveActions
          label={t('expenses.line.save')}
          errorMessage={lineForm.errorMessage}
          isBusy={lineForm.isSaving}
          onPress={lineForm.saveLine}
        />
      }
    >
      {claim && !isClaimEditable(claim) && (
        <Notice tone="warning" message={t('expenses.line.locked')} />
      )}
      {!claim && lineForm.drafts.length > 0 && (
        <ClaimField control={form.control} drafts={lineForm.drafts} />
      )}
      <SegmentedControl options={kindOptions} value={line.kind} onChange={changeKind} />
      {line.kind === 'mileage' ? (
        <MileageFields
          form={form}
          rateChoices={lineForm.rateChoices}
          selectedRateId={line.mileageRateId}
        />
      ) : (
        <>
          <ReceiptField
            form={form}
            currency={currency}
            isRequired={isReceiptMissing(line)}
            isCameraOpenOnMount={isCameraOpenOnMount}
          />
          <PurchaseFields form={form} baseCurrency={currency} />
        </>
      )}
      <LineDetailFields control={form.control} savedCategoryId={savedLine?.categoryId} />
    </FormScreen>
  );
}

/** The route takes the claim's `id`, a `lineId` to edit, and `isCameraFirst`. All are optional. */
export function LineFormScreen({ route }) {
  const { t } = useTranslation();
  const { lineId, isCameraFirst = false } = route.params ?? {};
  return (
    <RecordFormLoader entity="expense_claim" title={t('expenses.claim')}>
      {subject => <LineForm subject={subject} lineId={lineId} isCameraFirst={isCameraFirst} />}
    </RecordFormLoader>
  );
}
