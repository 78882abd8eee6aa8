import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { DashedButton } from '../../../components/DashedButton';
import { Field } from '../../../components/form/Field';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { UserSheet } from '../../../entities/users/UserSheet';
import { useUserNames } from '../../../entities/users/useUserNames';
import { selectConfirmedTable } from '../../../sync/overlay';
import { listPermanentReaders } from '../listPermanentReaders';

function ReaderRow({ userId, reason, onRemove }) {
  const { t } = useTranslation();
  const name = useUserNames()(userId);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t(`documents.share.reason.${reason}`)}
      action={
        onRemove && (
          <IconButton
            isPlain
            icon="close"
            label={t('documents.share.remove', { name })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}

/** Shows who sees the document, and edits the form's `sharedWithUserIds`. */
export function AccessList({ control, document, processes }) {
  const { t } = useTranslation();
  const usersById = useSelector(state => selectConfirmedTable(state, 'user'));
  const { field, fieldState } = useController({ control, name: 'sharedWithUserIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const readers = listPermanentReaders(document, { processes, usersById });
  const isReader = userId => readers.some(reader => reader.userId === userId);
  const sharedIds = field.value.filter(userId => !isReader(userId));

  return (
    <>
      <Field
        label={t('documents.share.people')}
        hint={t('documents.share.adminNote')}
        error={fieldState.error}
      >
        <RowGroup>
          {readers.map(reader => (
            <ReaderRow key={reader.userId} {...reader} />
          ))}
          {sharedIds.map(userId => (
            <ReaderRow
              key={userId}
              userId={userId}
              reason="shared"
              onRemove={() => field.onChange(field.value.filter(id => id !== userId))}
            />
          ))}
        </RowGroup>
      </Field>
      <DashedButton label={t('documents.share.addPerson')} onPress={() => setIsPickerOpen(true)} />
      <UserSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('documents.share.addPerson')}
        filter={user => !isReader(user.id) && !sharedIds.includes(user.id)}
        onSelect={user => field.onChange([...field.value, user.id])}
      />
    </>
  );
}
