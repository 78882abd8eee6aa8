import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CameraLayout } from './CameraLayout';
import { IconButton } from '../../../components/IconButton';
import { ErrorState } from '../../../components/states/ErrorState';
import { usePlatform } from '../../../platform/PlatformContext';

function ShutterButton({ isDisabled, onPress }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('attachments.camera.shutter')}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-[76px] w-[76px] self-center rounded-full border-4 border-text p-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View className="flex-1 rounded-full bg-text" />
    </Pressable>
  );
}

export function CameraCapture({ onCapture, onClose }) {
  const { t } = useTranslation();
  const { Viewfinder } = usePlatform().camera;
  const viewfinderRef = useRef(null);
  const [status, setStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto() {
    setStatus('capturing');
    try {
      onCapture(await viewfinderRef.current.takePhoto());
    } catch {
      setStatus('failed');
    }
  }

  if (status === 'failed') {
    return (
      <CameraLayout onClose={onClose}>
        <ErrorState
          title={t('attachments.camera.failed.title')}
          message={t('attachments.camera.failed.message')}
          onRetry={() => setStatus('starting')}
        />
      </CameraLayout>
    );
  }
  return (
    <CameraLayout
      title={t('attachments.camera.captureHint')}
      onClose={onClose}
      headerAction={
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off-outline'}
          color={isTorchOn ? 'focus' : 'text'}
          label={t(isTorchOn ? 'attachments.camera.torchOff' : 'attachments.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      controls={<ShutterButton isDisabled={status !== 'ready'} onPress={takePhoto} />}
    >
      <Viewfinder
        ref={viewfinderRef}
        isTorchOn={isTorchOn}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
    </CameraLayout>
  );
}
