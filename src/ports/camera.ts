import type { ComponentType } from 'react';

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** What the camera is pointed at. It selects the lens and the resolution. */
export type CameraSubject = 'document' | 'mrz' | 'qr' | 'face';

export interface CameraHandle {
  /** Returns an encoded still of at least the previewed area. No file remains on disk. */
  captureImage(): Promise<Uint8Array>;
}

export interface CameraPreviewProps {
  subject: CameraSubject;
  isTorchOn: boolean;
  onReady: (handle: CameraHandle) => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent, cropping the frame as `resizeMode="cover"` does. */
  Preview: ComponentType<CameraPreviewProps>;
}
