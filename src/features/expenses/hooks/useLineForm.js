import { buildLine } from '@parafa/domain/claimLines';
import { buildClaim, canAddLine } from '@parafa/domain/claims';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRateList } from './useCatalogue';
import { useLineDefaults } from './useLineDefaults';
import { selectDraftClaims } from '../../../entities/claims/claimSelectors';
import { useLeaveToDetail } from '../../../entities/saves/useLeaveToDetail';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { useFormatters } from '../../../i18n/useFormatters';
import { usePlatform } from '../../../platform/PlatformContext';
import { buildClaimCreate, prepareLineSave } from '../claimSaves';
import { listRateChoices, toFormErrors, toFormValues, toLineInput } from '../lineFormValues';

export const NEW_CLAIM = 'new';

/**
 * Without a claim of its own, the form adds the line to the draft that its `claimId` field names,
 * or to a new claim.
 *
 * @param {import('../../../entities/saves/RecordFormLoader').FormSubject} subject The claim.
 */
export function useLineForm(subject, savedLine) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { generateId } = usePlatform().crypto;
  const [id] = useState(() => savedLine?.id ?? generateId());
  const { records: rates } = useRateList();
  const drafts = useSelector(selectDraftClaims).filter(canAddLine);
  const defaults = useLineDefaults(subject.record);
  const { form, submitForm, ...formState } = useRecordForm(subject, {
    ...defaults.values,
    ...(savedLine && toFormValues(savedLine, { rates, ...formatters })),
    claimId: subject.record ? null : (drafts[0]?.id ?? NEW_CLAIM),
  });

  const { currency } = defaults.values;
  const values = useWatch({ control: form.control });
  const rateChoices = listRateChoices(rates, { date: values.date, currency, savedLine });
  const line = buildLine(toLineInput(values, { id, rateChoices }), { currency });
  const chosenDraft = drafts.find(draft => draft.id === values.claimId);
  const leaveToDetail = useLeaveToDetail({ ...subject, id: chosenDraft?.id ?? subject.id });

  function prepareSave(formValues, target) {
    const existingClaim = chosenDraft ?? target.record;
    const title = t('expenses.form.defaultTitle', { date: formatters.formatDate(formValues.date) });
    const claim = existingClaim ?? buildClaim({ id: target.id, title, currency }, {});
    const request = prepareLineSave(claim, toLineInput(formValues, { id, rateChoices }));
    const changes = existingClaim ? request.changes : [buildClaimCreate(claim), ...request.changes];
    return { ...request, changes, errors: toFormErrors(request.errors) };
  }

  function changeKind(kind) {
    form.setValue('kind', kind, { shouldDirty: true });
    if (!savedLine) form.setValue('categoryId', defaults.findLastCategoryId(kind));
  }

  const saveLine = () => submitForm(prepareSave, leaveToDetail);
  return { ...formState, form, line, currency, drafts, rateChoices, changeKind, saveLine };
}
