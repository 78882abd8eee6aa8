import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { showToast } from '../../../components/toast/showToast';
import { usePlatform } from '../../../platform/PlatformContext';
import { FileContent } from '../components/FileContent';
import { MissingFile } from '../components/MissingFile';
import { useLocalFile } from '../hooks/useLocalFile';

function removeExtension(fileName) {
  return fileName.replace(/(.)\.\w{1,5}$/, '$1');
}

export function FileViewerScreen({ route }) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { file, title = removeExtension(file.fileName) } = route.params;
  const { status, uri, retry } = useLocalFile(file);
  const localFile = { ...file, uri };

  const shareFile = () =>
    sharing
      .shareFile(localFile)
      .catch(() => showToast({ tone: 'danger', message: t('attachments.viewer.shareFailed') }));

  return (
    <Screen>
      <StackHeader
        title={title}
        actions={
          <IconButton
            icon="share-outline"
            label={t('attachments.viewer.shareFile')}
            isDisabled={status !== 'ready'}
            onPress={shareFile}
          />
        }
      />
      {status === 'ready' ? (
        <FileContent file={localFile} onShare={shareFile} />
      ) : (
        <MissingFile status={status} onRetry={retry} />
      )}
    </Screen>
  );
}
