import { Camera as CameraModule, CameraView, type PermissionResponse } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type {
  Camera,
  CameraHandle,
  CameraPermission,
  CameraPreviewProps,
  CameraSubject,
} from '../ports/camera';
import { takeFile } from './takeFile';
import { deferCacheWipeDuring } from './temporaryFiles';

// iOS accepts only its session presets; Android takes the nearest size that the sensor offers.
const pictureSizes: Record<CameraSubject, string> = {
  document: Platform.OS === 'ios' ? 'Photo' : '2560x1920',
  mrz: '1920x1080',
  qr: '1920x1080',
  face: '640x480',
};

function toCameraPermission({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function createHandle(view: CameraView): CameraHandle {
  // iOS rejects a capture while another is in progress, so captures are queued.
  let lastCapture: Promise<unknown> = Promise.resolve();

  async function takeStill(): Promise<Uint8Array> {
    return deferCacheWipeDuring(async () => {
      const picture = await view.takePictureAsync({ quality: 0.9, shutterSound: false });
      return takeFile(picture.uri);
    });
  }

  return {
    captureImage() {
      const capture = lastCapture.then(takeStill, takeStill);
      lastCapture = capture;
      return capture;
    },
  };
}

function Preview({ subject, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={subject === 'face' ? 'front' : 'back'}
      pictureSize={pictureSizes[subject]}
      enableTorch={isTorchOn}
      animateShutter={false}
      onCameraReady={() => viewRef.current && onReady(createHandle(viewRef.current))}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => toCameraPermission(await CameraModule.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toCameraPermission(await CameraModule.requestCameraPermissionsAsync()),
  Preview,
};
