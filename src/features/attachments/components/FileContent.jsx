import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ZoomableImage } from './ZoomableImage';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { isImage, isPdf } from '../../../entities/attachments/fileTypes';
import { usePlatform } from '../../../platform/PlatformContext';

/** Shows a file that is on the device, or offers to share one that cannot be shown. */
export function FileContent({ file, onShare }) {
  const { t } = useTranslation();
  const { PdfView } = usePlatform();
  const [isBroken, setIsBroken] = useState(false);
  const handleError = () => setIsBroken(true);

  if (isBroken || !(isPdf(file) || isImage(file))) {
    const reason = isBroken ? 'broken' : 'noPreview';
    return (
      <ScrollContent>
        <EmptyState
          icon={isBroken ? 'alert' : 'attach'}
          tone={isBroken ? 'danger' : 'accent'}
          title={t(`attachments.viewer.${reason}.title`)}
          message={t(`attachments.viewer.${reason}.message`)}
          action={{ label: t('attachments.viewer.share'), icon: 'share-outline', onPress: onShare }}
        />
      </ScrollContent>
    );
  }
  return (
    <View className="flex-1 border-t border-border bg-neutral-soft">
      {isPdf(file) ? (
        <PdfView uri={file.uri} onError={handleError} />
      ) : (
        <ZoomableImage uri={file.uri} label={file.fileName} onError={handleError} />
      )}
    </View>
  );
}
