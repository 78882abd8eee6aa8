import { listAttachments } from '@parafa/domain/attachments';
import { useTranslation } from 'react-i18next';

import { DashedButton } from '../../../components/DashedButton';
import { joinParts } from '../../../components/joinParts';
import { RowGroup } from '../../../components/list/RowGroup';
import { TextLink } from '../../../components/TextLink';
import { FileRow } from '../../../entities/attachments/FileRow';
import { useFormatters } from '../../../i18n/useFormatters';

function AttachmentRow({ latestVersion, onOpenVersions }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { versionNo, sizeBytes, fileName } = latestVersion;
  return (
    <FileRow
      file={latestVersion}
      subtitle={joinParts([
        t('documents.versions.number', { versionNo }),
        formatFileSize(sizeBytes),
      ])}
      action={
        <TextLink
          label={t('documents.versions.title')}
          accessibilityLabel={t('documents.versions.open', { fileName })}
          onPress={onOpenVersions}
        />
      }
    />
  );
}

export function DocumentAttachments({ document, canAddFile, onOpenSheet }) {
  const { t } = useTranslation();
  const attachments = listAttachments(document);

  if (attachments.length === 0 && canAddFile) {
    return (
      <DashedButton
        label={t('documents.action.addAttachment')}
        onPress={() => onOpenSheet('filePicker')}
      />
    );
  }
  return (
    <RowGroup>
      {attachments.map(({ id, versions }) => (
        <AttachmentRow
          key={id}
          latestVersion={versions[0]}
          onOpenVersions={() => onOpenSheet('versions', id)}
        />
      ))}
    </RowGroup>
  );
}
