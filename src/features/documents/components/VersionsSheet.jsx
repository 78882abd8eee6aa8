import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { joinParts } from '../../../components/joinParts';
import { RowGroup } from '../../../components/list/RowGroup';
import { Sheet } from '../../../components/sheet/Sheet';
import { useCloseThenRun } from '../../../components/sheet/useCloseThenRun';
import { FileRow } from '../../../entities/attachments/FileRow';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

/** `versions` are one attachment's, newest first. Pass `onAddVersion` only if the user may add one. */
export function VersionsSheet({ isOpen, onClose, versions, onAddVersion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserNames();
  const { formatRelativeDateTime, formatFileSize } = useFormatters();
  const { closeThenRun, onClosed } = useCloseThenRun(onClose);

  function describeVersion({ versionNo, sizeBytes, createdBy, createdAt }) {
    return [
      joinParts([t('documents.versions.number', { versionNo }), formatFileSize(sizeBytes)]),
      joinParts([getUserName(createdBy), formatRelativeDateTime(createdAt)]),
    ].join('\n');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
      title={t('documents.versions.title')}
      actions={
        onAddVersion && (
          <Button
            label={t('documents.action.addVersion')}
            icon="add"
            onPress={() => closeThenRun(onAddVersion)}
          />
        )
      }
    >
      <RowGroup>
        {versions.map(version => (
          <FileRow
            key={version.id}
            file={version}
            subtitle={describeVersion(version)}
            onPress={() => closeThenRun(() => navigation.navigate('FileViewer', { file: version }))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
