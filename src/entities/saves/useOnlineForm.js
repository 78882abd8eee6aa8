import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useOnlineRequest } from './useOnlineRequest';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';

/**
 * The form of a screen that saves straight to the server, and asks before discarding input.
 *
 * @param {object} [record] The edited record. Absent for a new one.
 */
export function useOnlineForm(record, defaultValues) {
  const [initialRecord] = useState(record);
  const form = useForm({ defaultValues });
  const request = useOnlineRequest(form);
  const { allowLeave } = useDiscardGuard(form.formState.isDirty, { isSaving: request.isSending });

  /** Once the user has been told of a conflict, saving again applies their edits on top of it. */
  async function submitForm(prepareRequest, onSaved) {
    const baseUpdatedAt = (request.problem?.record ?? initialRecord)?.updatedAt;
    const savedRecord = await request.submitForm(values =>
      prepareRequest(values, { record: initialRecord, baseUpdatedAt }),
    );
    if (!savedRecord) return;
    allowLeave();
    onSaved(savedRecord);
  }

  return { form, submitForm, isSaving: request.isSending, errorMessage: request.errorMessage };
}
