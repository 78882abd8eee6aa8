import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraCapture } from './CameraCapture';
import { CameraLayout } from './CameraLayout';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { DismissalObserver } from '../../../components/sheet/DismissalObserver';
import { useCloseThenRun } from '../../../components/sheet/useCloseThenRun';
import { ThemeProvider } from '../../../theme/ThemeProvider';

function PhotoReview({ photo, onRetake, onUsePhoto, onClose }) {
  const { t } = useTranslation();
  const controls = (
    <ButtonRow>
      <Button label={t('attachments.camera.retake')} variant="secondary" onPress={onRetake} />
      <Button
        label={t('attachments.camera.use')}
        icon="checkmark"
        onPress={() => onUsePhoto(photo)}
      />
    </ButtonRow>
  );
  return (
    <CameraLayout title={t('attachments.camera.reviewHint')} controls={controls} onClose={onClose}>
      <Image
        source={{ uri: photo.uri }}
        accessibilityLabel={t('attachments.camera.photo')}
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </CameraLayout>
  );
}

function CameraContent({ onUsePhoto, onClose }) {
  const { top, bottom } = useSafeAreaInsets();
  const [photo, setPhoto] = useState(null);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingBottom: bottom }}>
      <StatusBar style="light" />
      {photo ? (
        <PhotoReview
          photo={photo}
          onRetake={() => setPhoto(null)}
          onUsePhoto={onUsePhoto}
          onClose={onClose}
        />
      ) : (
        <CameraCapture onCapture={setPhoto} onClose={onClose} />
      )}
    </View>
  );
}

/** A full-screen camera, dark in either theme. `onUsePhoto` runs once it is off screen. */
export function CameraModal({ isOpen, onClose, onUsePhoto }) {
  const { t } = useTranslation();
  const { closeThenRun, onClosed } = useCloseThenRun(onClose);
  return (
    <Modal
      aria-label={t('attachments.sources.camera.title')}
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
    >
      <DismissalObserver onDismissed={onClosed} />
      <ThemeProvider appearance="dark">
        <CameraContent
          onUsePhoto={photo => closeThenRun(() => onUsePhoto(photo))}
          onClose={onClose}
        />
      </ThemeProvider>
    </Modal>
  );
}
