import { useState } from 'react';

import { detectDocumentEdges } from '../../services/edges/detectDocumentEdges';
import type { Quad, Size } from '../../services/imaging/geometry';
import { decodeImage, getImageSize } from '../../services/imaging/raster';
import type { CameraControl } from '../camera/useCamera';
import { useFrameLoop } from '../camera/useFrameLoop';
import { useServices } from '../useServices';

/** Decoding a full-size still blocks the JavaScript thread. The pause leaves it to the shutter. */
const FRAME_PAUSE_MS = 400;

export interface Outline {
  /** In pixels of the frame. */
  quad: Quad;
  frameSize: Size;
}

/** The document's outline in the camera's latest still. */
export function useLiveOutline(camera: CameraControl, isEnabled: boolean): Outline | undefined {
  const { skia } = useServices();
  const [latest, setLatest] = useState<{ handle: unknown; outline: Outline | undefined }>();
  const { handle } = camera;

  async function findOutline(frame: Uint8Array, signal: AbortSignal): Promise<void> {
    const image = decodeImage(skia, frame);
    const frameSize = getImageSize(image);
    const detection = detectDocumentEdges(skia, image);
    image.dispose();
    const quad = await detection;
    if (signal.aborted) return;
    setLatest({ handle, outline: quad && { quad, frameSize } });
    await new Promise((resolve) => setTimeout(resolve, FRAME_PAUSE_MS));
  }
  useFrameLoop(camera, findOutline, isEnabled);

  // An outline from before the camera restarted is of another scene.
  return latest?.handle === handle ? latest?.outline : undefined;
}
