import { useState } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MrzGuidance } from '../../ports/mrzScanner';
import { createScannedForm } from '../../services/chip-key/keyForm';
import { getLocalDate } from '../../services/document/mrzDates';
import type { CameraControl } from '../camera/useCamera';
import { useFrameLoop } from '../camera/useFrameLoop';
import { useServices } from '../useServices';
import { useChipStore } from '../useStores';

/** Reads frames until one gives a key, which it puts in the fields of Chip key entry. */
export function useMrzScan(camera: CameraControl): MrzGuidance {
  const { mrzScanner, feedback, clock } = useServices();
  const navigation = useAppNavigation();
  const prefillKey = useChipStore((state) => state.prefillKey);
  const [scan] = useState(() => mrzScanner.createScan());
  const [guidance, setGuidance] = useState<MrzGuidance>('no_zone');

  useFrameLoop(camera, async (frame, signal) => {
    const result = await scan.readFrame(frame);
    if (signal.aborted) return;
    if (result.status === 'searching') return setGuidance(result.guidance);
    feedback.playHaptic('success');
    prefillKey(createScannedForm(result.key, result.documentKind, getLocalDate(clock.getNow())));
    navigation.popTo('ChipKey');
  });

  return guidance;
}
