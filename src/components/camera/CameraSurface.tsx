import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CameraControl } from '../../hooks/camera/useCamera';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { CameraGuide } from './CameraGuide';
import { CameraViewport } from './CameraViewport';

interface CameraSurfaceProps {
  camera: CameraControl;
  /** Width over height of the bracketed window. */
  guideAspectRatio: number;
  /** One line of live guidance. */
  guidance: string;
  /** Drawn over the preview, in its coordinates. */
  children?: ReactNode;
}

/** The rear camera with its guide, torch and guidance. It takes the space that its parent has left. */
export function CameraSurface({
  camera,
  guideAspectRatio,
  guidance,
  children,
}: CameraSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const message = camera.handle ? guidance : t('camera.starting');
  useAnnouncement(message);

  return (
    <View className="flex-1 bg-backdrop">
      <View className="flex-1">
        <CameraViewport camera={camera} isTorchOn={isTorchOn} />
        <CameraGuide aspectRatio={guideAspectRatio} />
        {children}
      </View>
      <View className="min-h-[68px] w-full max-w-content flex-row items-center gap-3 self-center px-4 py-2">
        <ThemedText variant="bodyStrong" color="onBackdrop" className="flex-1">
          {message}
        </ThemedText>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          color={isTorchOn ? 'backdrop' : 'onBackdrop'}
          background={isTorchOn ? 'onBackdrop' : 'backdropControl'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}
