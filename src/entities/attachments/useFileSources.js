import { checkFile } from '@parafa/domain/attachments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isImage } from './fileTypes';
import { showToast } from '../../components/toast/showToast';
import { usePlatform } from '../../platform/PlatformContext';

function reportRejectedFiles(t, rejectedFiles) {
  if (rejectedFiles.length === 0) return;
  const [firstFile] = rejectedFiles;
  const message = t('attachments.rejected', {
    count: rejectedFiles.length,
    fileName: firstFile.fileName,
    reason: t(`errors.field.${checkFile(firstFile)}`),
  });
  showToast({ tone: 'danger', message });
}

/**
 * The three sources of a file. Each passes the valid files to the `onPick` of the render in which
 * it started, because the owner may reset its state when the sheet closes.
 */
export function useFileSources({ isMultiple, isEveryImageDownscaled, mimeTypes, onPick }) {
  const { t } = useTranslation();
  const { camera, pickers, images, crypto } = usePlatform();
  const [cameraRequest, setCameraRequest] = useState(null);

  async function deliverFiles(getFiles) {
    const files = await getFiles().catch(() => {
      showToast({ tone: 'danger', message: t('attachments.unreadable') });
      return [];
    });
    const validFiles = files.filter(file => !checkFile(file));
    reportRejectedFiles(t, files.filter(checkFile));
    if (validFiles.length === 0) return;
    onPick(validFiles.map(file => ({ ...file, fileKey: crypto.generateId() })));
  }

  /** One at a time, because each decoded photo takes tens of MB. */
  async function downscalePhotos(files, isPhoto = () => true) {
    const results = [];
    for (const file of files) results.push(isPhoto(file) ? await images.downscale(file) : file);
    return results;
  }

  const pickFiles = () =>
    deliverFiles(async () => {
      const files = await pickers.pickFiles({ isMultiple, mimeTypes });
      return isEveryImageDownscaled ? downscalePhotos(files, isImage) : files;
    });
  const pickPhotos = () =>
    deliverFiles(async () => downscalePhotos(await pickers.pickPhotos({ isMultiple })));

  async function openCamera() {
    const isGranted = await camera.requestPermission().catch(() => false);
    const deliverPhoto = photo => deliverFiles(() => downscalePhotos([photo]));
    setCameraRequest({ isGranted, deliverPhoto, pickFiles });
  }

  const closeCamera = () => setCameraRequest(null);
  return { pickFiles, pickPhotos, openCamera, closeCamera, cameraRequest };
}
