import { useState } from 'react';

import { decodeQrFrame } from '../../services/request/decodeQrFrame';
import { containsRequestLink } from '../../services/request/readLinkParameters';
import type { CameraControl } from '../camera/useCamera';
import { useFrameLoop } from '../camera/useFrameLoop';
import { useServices } from '../useServices';
import { useVerifyStore } from '../useStores';

export type QrScanStatus = 'searching' | 'other_code' | 'found';

/** Opens the first request link that `camera` sees as a QR code. */
export function useQrScan(camera: CameraControl): QrScanStatus {
  const { skia, feedback } = useServices();
  const openLink = useVerifyStore((state) => state.openLink);
  const [status, setStatus] = useState<QrScanStatus>('searching');

  async function scanFrame(frame: Uint8Array): Promise<void> {
    const text = decodeQrFrame(skia, frame);
    if (text === undefined) return;
    if (!containsRequestLink(text)) return setStatus('other_code');
    setStatus('found');
    feedback.playHaptic('tick');
    await openLink(text);
  }

  useFrameLoop(camera, scanFrame, status !== 'found');
  return status;
}
