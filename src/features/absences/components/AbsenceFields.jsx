import { canApprove } from '@parafa/domain/users';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import { Notice } from '../../../components/Notice';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { useCachedRecord } from '../../../entities/records/useRecord';
import { UserField } from '../../../entities/users/UserField';
import { useFormatters } from '../../../i18n/useFormatters';

/** Warns when some of the work will not go to the chosen substitute. */
function SubstituteNotices({ control, user }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { substituteId, startDate, endDate } = useWatch({ control });
  const substitute = useCachedRecord('user', substituteId);
  if (!substitute) return null;

  const { displayName: name, absence } = substitute;
  const isAlsoAbsent = absence && absence.startDate <= endDate && absence.endDate >= startDate;
  return (
    <>
      {canApprove(user) && !canApprove(substitute) && (
        <Notice tone="warning" message={t('absences.cannotApprove', { name })} />
      )}
      {isAlsoAbsent && (
        <Notice
          tone="warning"
          message={t('absences.alsoAbsent', {
            name,
            start: formatShortDate(absence.startDate),
            end: formatShortDate(absence.endDate),
          })}
        />
      )}
    </>
  );
}

export function AbsenceFields({ control, user, onChangeStartDate }) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const isOtherUser = useCallback(({ id }) => id !== user.id, [user.id]);

  return (
    <FormSection>
      <UserField
        control={control}
        name="substituteId"
        label={t('absences.field.substitute')}
        placeholder={t('absences.field.substitutePlaceholder')}
        filter={isOtherUser}
      />
      <SubstituteNotices control={control} user={user} />
      <DateField
        control={control}
        name="startDate"
        label={t('absences.field.startDate')}
        onChange={onChangeStartDate}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('absences.field.endDate')}
        hint={t('absences.field.datesHint', {
          timeZone: t(`admin.timeZones.${timeZone}`, timeZone),
        })}
      />
    </FormSection>
  );
}
