import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { CameraHandle, CameraPermission, CameraSubject } from '../../ports/camera';
import { useLifecycleState } from '../useLifecycleState';
import { useServices } from '../useServices';

export type CameraProblem = 'denied' | 'blocked' | 'unavailable';

export interface CameraControl {
  subject: CameraSubject;
  /** Show `CameraProblemPanel` instead of the preview while this is set. */
  problem: CameraProblem | undefined;
  /** False in the background, behind another screen and before permission is granted. */
  isRunning: boolean;
  /** Present while stills can be taken. Each restart of the camera gives a new handle. */
  handle: CameraHandle | undefined;
  setHandle: (handle: CameraHandle | undefined) => void;
  reportFailure: () => void;
  /** Asks for permission again, opens the system settings or restarts, according to `problem`. */
  resolveProblem: () => Promise<void>;
}

/** Asks for the camera when the screen opens, and tracks it through focus and background changes. */
export function useCamera(subject: CameraSubject): CameraControl {
  const { camera, device } = useServices();
  const isInBackground = useLifecycleState() === 'background';
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<CameraPermission>();
  const [hasFailed, setHasFailed] = useState(false);
  const [handle, setHandle] = useState<CameraHandle>();
  const reportFailure = useCallback(() => setHasFailed(true), []);

  // The holder may have changed the permission in the system settings.
  useEffect(() => {
    if (!isInBackground) camera.getPermission().then(setPermission, reportFailure);
  }, [camera, isInBackground, reportFailure]);

  useEffect(() => {
    if (permission === 'undetermined')
      camera.requestPermission().then(setPermission, reportFailure);
  }, [camera, permission, reportFailure]);

  async function resolveProblem(): Promise<void> {
    if (permission === 'blocked') return device.openAppSettings();
    setHasFailed(false);
    await camera.requestPermission().then(setPermission, reportFailure);
  }

  const isRefused = permission === 'denied' || permission === 'blocked';
  const failure = hasFailed ? 'unavailable' : undefined;
  const isRunning = permission === 'granted' && !hasFailed && isFocused && !isInBackground;
  return {
    subject,
    problem: isRefused ? permission : failure,
    isRunning,
    handle: isRunning ? handle : undefined,
    setHandle,
    reportFailure,
    resolveProblem,
  };
}
