import { isClaimEditable } from '@parafa/domain/claimFlow';
import { isReceiptMissing, LINE_KINDS } from '@parafa/domain/claimLines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { FormScreen } from '../../../components/layout/FormScreen';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { SaveActions } from '../../../entities/saves/SaveActions';
import { useConfirmedDeletion } from '../../../entities/saves/useConfirmedDeletion';
import { useFormatters } from '../../../i18n/useFormatters';
import { prepareLineRemoval } from '../claimSaves';
import { LineDetailFields } from '../components/LineDetailFields';
import { MileageFields } from '../components/MileageFields';
import { PurchaseFields } from '../components/PurchaseFields';
import { ReceiptField } from '../components/ReceiptField';
import { useLineForm } from '../hooks/useLineForm';

function DeleteLineButton({ claim, line, allowLeave }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const deleteAfterConfirmation = useConfirmedDeletion(allowLeave);
  const question = {
    title: t('expenses.line.deleteTitle'),
    message: t('expenses.line.deleteMessage', {
      amount: formatMoney(line.convertedAmount, claim.currency),
    }),
  };
  return (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('expenses.line.delete')}
      onPress={() => deleteAfterConfirmation(question, prepareLineRemoval(claim, line))}
    />
  );
}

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
      <SegmentedControl options={kindOptions} value={line.kind} onChange={changeKind} />
      {line.kind === 'mileage' ? (
        <MileageFields
          control={form.control}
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
      <LineDetailFields
        control={form.control}
        savedCategoryId={savedLine?.categoryId}
        drafts={claim ? [] : lineForm.drafts}
      />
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
