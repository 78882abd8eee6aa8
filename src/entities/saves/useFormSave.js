import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem, toStorageProblem } from './describeFailure';
import { applyProblemToForm } from './fieldErrors';
import { useFailureToast } from './useFailureToast';
import { useSync } from '../../session/SessionContext';

/**
 * Saves a react-hook-form `form` through the queue. `errorMessage` is an error that belongs to no field.
 *
 * @param {object} [failedSave] The failed save whose input the form opened with.
 */
export function useFormSave(form, failedSave) {
  const { t } = useTranslation();
  const sync = useSync();
  const showFailureToast = useFailureToast();
  const [isSaving, setIsSaving] = useState(false);
  const [problem, setProblem] = useState(failedSave?.problem ?? null);
  const isSavingRef = useRef(false);
  // A rejected save stays among the failed changes, and keeps its files, until the next replaces it.
  const failedSaveIdRef = useRef(failedSave?.id);

  function showProblem(newProblem) {
    setProblem(applyProblemToForm(form, newProblem));
  }

  async function sendRequest(request) {
    const { status, failedChange } = await sync.saveAndWait({
      ...request,
      replacesSaveId: failedSaveIdRef.current,
    });
    failedSaveIdRef.current = undefined;
    if (status !== 'failed') return status;

    if (failedChange.problem.code === 'conflict') {
      showFailureToast(failedChange);
      return 'overwritten';
    }
    failedSaveIdRef.current = failedChange.saveId;
    showProblem(failedChange.problem);
    return null;
  }

  /**
   * Resolves with `applied`, `pending` or `overwritten` when the form can close, or else with null.
   *
   * @param {(values: object) => import('../../sync/queueTypes').SaveRequest & { errors: object[] }} prepareSave
   */
  async function submitForm(prepareSave) {
    if (isSavingRef.current) return null;

    let result = null;
    isSavingRef.current = true;
    setIsSaving(true);
    setProblem(null);
    // handleSubmit clears the old errors, and makes each later edit clear that of its field.
    await form.handleSubmit(() => {})();
    const { errors, ...request } = prepareSave(form.getValues());
    try {
      if (errors.length > 0) showProblem({ code: 'validation_failed', errors });
      else result = await sendRequest(request);
    } catch (error) {
      setProblem(toStorageProblem(error));
    }
    isSavingRef.current = false;
    setIsSaving(false);
    return result;
  }

  /**
   * Drops the save that the server rejected while this form was open. In a form that reopened a
   * failed save it is kept, because it has replaced that save and is the only copy of the input.
   */
  function discardRejectedSave() {
    const saveId = failedSaveIdRef.current;
    failedSaveIdRef.current = undefined;
    setProblem(null);
    if (saveId && !failedSave) Promise.allSettled([sync.dismissFailedSave(saveId)]);
  }

  return {
    submitForm,
    discardRejectedSave,
    isSaving,
    errorMessage: problem && describeProblem(t, problem),
  };
}
