import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraModal } from './camera/CameraModal';
import { useFileSources } from './useFileSources';
import { Notice } from '../../components/Notice';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { usePlatform } from '../../platform/PlatformContext';

/**
 * Keep it mounted: the camera and the system pickers open after `onClose`.
 *
 * @param {object} props
 * @param {boolean} [props.isCameraFirst] Opens the camera at once, without the list of sources.
 * @param {boolean} [props.isEveryImageDownscaled] Also an image that was picked as a file.
 * @param {(uploads: import('../../sync/queueTypes').Upload[]) => void} props.onPick Never gets an empty array.
 */
export function FilePickerSheet({
  isOpen,
  onClose,
  title,
  isCameraFirst = false,
  isMultiple = false,
  isEveryImageDownscaled = false,
  mimeTypes,
  onPick,
}) {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const { pickFiles, pickPhotos, openCamera, closeCamera, cameraRequest } = useFileSources({
    isMultiple,
    isEveryImageDownscaled,
    mimeTypes,
    onPick,
  });

  const skipToCamera = useEffectEvent(() => {
    onClose();
    openCamera();
  });
  useEffect(() => {
    if (isOpen && isCameraFirst) skipToCamera();
  }, [isOpen, isCameraFirst]);

  const buildAction = (key, icon, tone, onPress) => ({
    title: t(`attachments.sources.${key}.title`),
    subtitle: t(`attachments.sources.${key}.subtitle`),
    icon,
    tone,
    onPress,
  });
  const buildFileAction = onPress =>
    buildAction(mimeTypes ? 'photoOrPdf' : 'file', 'folder-open-outline', 'accent', onPress);

  return (
    <>
      <ActionSheet
        isOpen={isOpen && !isCameraFirst}
        onClose={onClose}
        title={title}
        actions={[
          buildAction('camera', 'camera-outline', 'info', openCamera),
          buildAction('library', 'images-outline', 'success', pickPhotos),
          buildFileAction(pickFiles),
        ]}
      />
      <ActionSheet
        isOpen={cameraRequest?.isGranted === false}
        onClose={closeCamera}
        title={title}
        actions={[
          buildFileAction(cameraRequest?.pickFiles),
          buildAction('settings', 'settings-outline', 'neutral', () => system.openSettings()),
        ]}
      >
        <Notice
          tone="warning"
          icon="videocam-off-outline"
          message={t('attachments.camera.denied')}
        />
      </ActionSheet>
      <CameraModal
        isOpen={cameraRequest?.isGranted === true}
        onClose={closeCamera}
        onUsePhoto={cameraRequest?.deliverPhoto}
      />
    </>
  );
}
