import { pickFields } from '@parafa/domain/records';
import { TASK_FIELDS } from '@parafa/domain/tasks';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toast/showToast';
import { useShareOffer } from '../../../entities/documents/useShareOffer';
import { useRecordForm } from '../../../entities/saves/useRecordForm';
import { toEndOfDay } from '../../../entities/tasks/dueTimes';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { usePlatform } from '../../../platform/PlatformContext';
import { prepareTaskSave } from '../prepareTaskSave';

/** A new task takes `relatedType`, `relatedId` and `assigneeId` from the route. `isDelegated` leaves the assignee open. */
function useRecordValues(record) {
  const { clock } = usePlatform();
  const user = useCurrentUser();
  const { isDelegated, ...params } = useRoute().params ?? {};
  const [defaultValues] = useState(() => ({
    title: '',
    description: '',
    assigneeId: isDelegated ? null : user.id,
    dueAt: toEndOfDay(clock.now()),
    priority: 'normal',
    relatedType: null,
    relatedId: null,
  }));
  return { ...defaultValues, ...pickFields(record ?? params, TASK_FIELDS) };
}

/** @param {import('../../../entities/saves/RecordFormLoader').FormSubject} subject */
export function useTaskForm(subject) {
  const { t } = useTranslation();
  const { record } = subject;
  const navigation = useNavigation();
  const offerSharing = useShareOffer();
  const { form, submitForm, isSaving, errorMessage } = useRecordForm(
    subject,
    useRecordValues(record),
  );

  async function handleSaved() {
    const task = form.getValues();
    const isNewAssignment =
      task.assigneeId !== record?.assigneeId || task.relatedId !== record?.relatedId;
    navigation.goBack();
    if (!record) showToast({ message: t('tasks.toast.added') });
    if (isNewAssignment) await offerSharing(task.relatedId, [task.assigneeId]);
  }

  return {
    control: form.control,
    saveTask: () => submitForm(prepareTaskSave, handleSaved),
    isSaving,
    errorMessage,
  };
}
