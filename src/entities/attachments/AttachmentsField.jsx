import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilePickerSheet } from './FilePickerSheet';
import { FileRow } from './FileRow';
import { DashedButton } from '../../components/DashedButton';
import { Field } from '../../components/form/Field';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/list/RowGroup';

/**
 * A form field whose value is an array of `{ fileKey, fileName, mimeType, sizeBytes, uri? }`.
 * A new file has a `uri` and can always be removed. `canRemove` is about the saved ones.
 * `onAdd` receives the files that were just picked.
 */
export function AttachmentsField({ control, name, label, canRemove = true, onAdd }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const files = field.value;

  function addFiles(uploads) {
    field.onChange([...files, ...uploads]);
    onAdd?.(uploads);
  }

  const renderRemoveButton = file => (
    <View className="-mx-2">
      <IconButton
        icon="close-circle"
        color="muted"
        label={t('attachments.remove', { fileName: file.fileName })}
        onPress={() => field.onChange(files.filter(other => other.fileKey !== file.fileKey))}
        isPlain
      />
    </View>
  );

  return (
    <Field label={label} error={fieldState.error}>
      <RowGroup>
        {files.map(file => (
          <FileRow
            key={file.fileKey}
            file={file}
            action={(canRemove || file.uri) && renderRemoveButton(file)}
          />
        ))}
      </RowGroup>
      <DashedButton label={t('attachments.add')} onPress={() => setIsPickerOpen(true)} />
      <FilePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('attachments.add')}
        isMultiple
        onPick={addFiles}
      />
    </Field>
  );
}
