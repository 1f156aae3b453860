import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraControl } from '../../hooks/camera/useCamera';
import { useServices } from '../../hooks/useServices';

interface CameraViewportProps {
  camera: CameraControl;
  isTorchOn?: boolean;
}

/** The bare preview. It fills its parent, and releases the camera whenever it is not running. */
export function CameraViewport({ camera, isTorchOn = false }: CameraViewportProps): ReactElement {
  const { Preview } = useServices().camera;
  const { isRunning, setHandle } = camera;

  useEffect(() => (isRunning ? () => setHandle(undefined) : undefined), [isRunning, setHandle]);

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden bg-backdrop">
      {isRunning && (
        <Preview
          subject={camera.subject}
          isTorchOn={isTorchOn}
          onReady={setHandle}
          onError={camera.reportFailure}
        />
      )}
    </View>
  );
}
