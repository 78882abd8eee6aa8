import { useState } from 'react';
import { View } from 'react-native';

import { ShareOnlyFile } from './ShareOnlyFile';
import { XmlContent } from './XmlContent';
import { ZoomableImage } from './ZoomableImage';
import { isImage, isPdf, isXml } from '../../../entities/attachments/fileTypes';
import { usePlatform } from '../../../platform/PlatformContext';

/** Shows a file that is on the device, or offers to share one that cannot be shown. */
export function FileContent({ file, onShare }) {
  const { PdfView } = usePlatform();
  const [isBroken, setIsBroken] = useState(false);
  const handleError = () => setIsBroken(true);

  if (isXml(file)) return <XmlContent file={file} onShare={onShare} />;
  if (isBroken || !(isPdf(file) || isImage(file))) {
    return <ShareOnlyFile isBroken={isBroken} onShare={onShare} />;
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
