import { listAttachments } from '@parafa/domain/attachments';
import { useTranslation } from 'react-i18next';

import { ShareSheet } from './ShareSheet';
import { VersionsSheet } from './VersionsSheet';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { FilePickerSheet } from '../../../entities/attachments/FilePickerSheet';
import { StartProcessSheet } from '../../../entities/processes/StartProcessSheet';

/** `actions` is the result of `useDocumentActions`. */
export function DocumentSheets({ document, processes, actions }) {
  const { t } = useTranslation();
  const { sheet, canAddFile, addFiles } = actions;
  const { attachmentId, openSheet, closeSheet } = sheet;
  const attachments = listAttachments(document);

  return (
    <>
      <VersionsSheet
        isOpen={sheet.name === 'versions'}
        onClose={closeSheet}
        versions={attachments.find(({ id }) => id === attachmentId)?.versions ?? []}
        onAddVersion={canAddFile ? () => openSheet('filePicker', attachmentId) : undefined}
      />
      <OptionSheet
        isOpen={sheet.name === 'attachmentChoice'}
        onClose={closeSheet}
        title={t('documents.versions.chooseAttachment')}
        options={attachments.map(({ id, versions: [{ fileName, versionNo }] }) => ({
          value: id,
          label: fileName,
          subtitle: t('documents.versions.number', { versionNo }),
        }))}
        onChange={id => openSheet('filePicker', id)}
      />
      <FilePickerSheet
        isOpen={sheet.name === 'filePicker'}
        onClose={closeSheet}
        title={t(attachmentId ? 'documents.action.addVersion' : 'documents.action.addAttachment')}
        isMultiple={!attachmentId}
        onPick={uploads => addFiles(uploads, attachmentId)}
      />
      <StartProcessSheet
        isOpen={sheet.name === 'startWorkflow'}
        onClose={closeSheet}
        targetType="document"
        target={document}
      />
      <ShareSheet
        isOpen={sheet.name === 'share'}
        onClose={closeSheet}
        document={document}
        processes={processes}
      />
    </>
  );
}
