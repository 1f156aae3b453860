import { useEffect, useEffectEvent } from 'react';

import type { CameraControl } from './useCamera';

/** Leaves the JavaScript thread free for touches and rendering between frames. */
const FRAME_GAP_MS = 40;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** `signal` aborts when the loop stops; check it after each `await` before using a result. */
export type FrameHandler = (frame: Uint8Array, signal: AbortSignal) => Promise<void> | void;

/**
 * Takes stills one after another while the camera runs and `isEnabled`, waiting for `onFrame` each
 * time. Repeated failures of the capture or of `onFrame` make the camera `unavailable`.
 */
export function useFrameLoop(camera: CameraControl, onFrame: FrameHandler, isEnabled = true): void {
  const { handle, reportFailure } = camera;
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!handle || !isEnabled) return;
    const { captureImage } = handle;
    const controller = new AbortController();
    const { signal } = controller;
    let timer: ReturnType<typeof setTimeout>;

    async function processFrame(failureCount: number): Promise<void> {
      let nextFailureCount = 0;
      try {
        const frame = await captureImage();
        if (!signal.aborted) await handleFrame(frame, signal);
      } catch {
        nextFailureCount = failureCount + 1;
      }
      if (signal.aborted) return;
      if (nextFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) reportFailure();
      else timer = setTimeout(() => void processFrame(nextFailureCount), FRAME_GAP_MS);
    }

    void processFrame(0);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [handle, isEnabled, reportFailure]);
}
