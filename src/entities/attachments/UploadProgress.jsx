import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ProgressBar } from '../../components/ProgressBar';

/** The progress under a row, while one of `fileKeys` is uploading. */
export function UploadProgress({ fileKeys }) {
  const { t } = useTranslation();
  const progress = useSelector(({ syncStatus: { upload } }) =>
    fileKeys.includes(upload?.fileKey) ? upload.progress : null,
  );
  if (progress === null) return null;
  return (
    <View className="px-3.5 pb-3">
      <ProgressBar progress={progress} label={t('attachments.uploading')} />
    </View>
  );
}
