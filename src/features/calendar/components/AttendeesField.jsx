import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { DashedButton } from '../../../components/DashedButton';
import { Field } from '../../../components/form/Field';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { UserSheet } from '../../../entities/users/UserSheet';
import { useUserNames } from '../../../entities/users/useUserNames';

export function AttendeesField({ control, ownerId }) {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const { field, fieldState } = useController({ control, name: 'attendeeIds' });
  const [isOpen, setIsOpen] = useState(false);
  const attendeeIds = field.value;
  const canInvite = useCallback(
    user => user.id !== ownerId && !attendeeIds.includes(user.id),
    [ownerId, attendeeIds],
  );

  return (
    <Field label={t('calendar.attendees')} error={fieldState.error}>
      <View className="gap-3">
        <RowGroup>
          {attendeeIds.map(id => (
            <ListRow
              key={id}
              leading={<Avatar name={getUserName(id)} size="small" />}
              title={getUserName(id)}
              action={
                <IconButton
                  isPlain
                  icon="close"
                  color="muted"
                  label={t('calendar.removeAttendee', { name: getUserName(id) })}
                  onPress={() => field.onChange(attendeeIds.filter(otherId => otherId !== id))}
                />
              }
            />
          ))}
        </RowGroup>
        <DashedButton label={t('calendar.addAttendee')} onPress={() => setIsOpen(true)} />
      </View>
      <UserSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('calendar.addAttendee')}
        filter={canInvite}
        onSelect={user => field.onChange([...attendeeIds, user.id])}
      />
    </Field>
  );
}
