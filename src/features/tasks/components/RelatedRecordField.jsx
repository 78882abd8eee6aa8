import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RelatedRecordSheet } from './RelatedRecordSheet';
import { PickerField } from '../../../components/form/PickerField';
import { useRecord } from '../../../entities/records/useRecord';
import { RELATED_KINDS } from '../../../entities/tasks/relatedKinds';

/** Sets `relatedType` and `relatedId`. Clearing it empties only `relatedId`. */
export function RelatedRecordField({ control }) {
  const { t } = useTranslation();
  const typeField = useController({ control, name: 'relatedType' }).field;
  const idField = useController({ control, name: 'relatedId' }).field;
  const { record } = useRecord(typeField.value, idField.value);
  const [isOpen, setIsOpen] = useState(false);
  const kind = idField.value && RELATED_KINDS[typeField.value];

  function setRelation({ relatedType, relatedId }) {
    typeField.onChange(relatedType);
    idField.onChange(relatedId);
  }

  return (
    <>
      <PickerField
        control={control}
        name="relatedId"
        label={t('tasks.field.related')}
        placeholder={t('tasks.form.relatedPlaceholder')}
        icon={kind?.appearance.icon ?? 'link-outline'}
        valueLabel={
          kind && (record ? kind.getTitle(record) : t(`tasks.relatedType.${typeField.value}`))
        }
        isClearable
        onPress={() => setIsOpen(true)}
      />
      <RelatedRecordSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('tasks.field.related')}
        initialType={typeField.value}
        selectedId={idField.value}
        onSelect={setRelation}
      />
    </>
  );
}
