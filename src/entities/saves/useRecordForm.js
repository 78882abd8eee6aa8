import { getChangedFields, pickFields } from '@parafa/domain/records';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { useFormSave } from './useFormSave';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { selectIsExpired } from '../../store/syncStatusSlice';
import { selectRecord } from '../../sync/overlay';

/** On an existing record only the user's own edits come back, so that others' changes stand. */
function getInitialValues(recordValues, { record, failedSave }) {
  if (!failedSave) return recordValues;
  const { values, changedFields } = failedSave.form;
  return { ...recordValues, ...(record ? pickFields(values, changedFields) : values) };
}

/**
 * The form of a screen that creates or edits a record: it saves through the queue, asks before
 * discarding input, and can be reopened from a failed change. Values must be JSON.
 *
 * @param {import('./RecordFormLoader').FormSubject} subject
 * @param {object} recordValues The record's values as the form shows them, or the defaults for a new one.
 */
export function useRecordForm(subject, recordValues) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const store = useStore();
  const isExpired = useSelector(selectIsExpired);
  const form = useForm({ defaultValues: getInitialValues(recordValues, subject) });
  const formSave = useFormSave(form, subject.failedSave);
  const { isDirty } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty, { isSaving: formSave.isSaving });

  const discardRejectedSave = useEffectEvent(formSave.discardRejectedSave);
  useEffect(() => () => discardRejectedSave(), []);

  function describeForm(values) {
    const { failedSaveId, ...params } = route.params ?? {};
    return {
      routeName: route.name,
      params: { ...params, id: subject.id },
      values,
      changedFields: Object.keys(getChangedFields(recordValues, values, Object.keys(values))),
      isNew: subject.record === undefined,
    };
  }

  /**
   * @param {(values: object, target: { id: string, record?: object, currentRecord?: object }) => object} prepareSave
   *   `record` is what to compare the values with. It exists for a new record too once an earlier
   *   attempt has created it. `currentRecord` includes what such attempts applied.
   * @param {(status: 'applied' | 'pending') => void} [onSaved] Goes back by default.
   */
  async function submitForm(prepareSave, onSaved = () => navigation.goBack()) {
    const currentRecord =
      selectRecord(store.getState(), subject.entity, subject.id) ?? subject.record;
    const target = { id: subject.id, record: subject.record ?? currentRecord, currentRecord };
    const status = await formSave.submitForm(values => ({
      ...prepareSave(values, target),
      form: describeForm(values),
    }));
    if (status === null) return;

    allowLeave();
    if (status === 'overwritten') navigation.goBack();
    else onSaved(status);
  }

  return {
    form,
    submitForm,
    allowLeave,
    isSaving: formSave.isSaving,
    errorMessage: formSave.errorMessage ?? (isExpired ? t('auth.expiredInForm') : null),
  };
}
