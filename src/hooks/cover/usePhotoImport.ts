import { useRef, useState } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PhotoError, type PhotoProblem } from '../../services/redaction/photoLimits';
import type { SideName } from '../../services/redaction/region';
import { useServices } from '../useServices';
import { useCoverStore } from '../useStores';
import { waitForPaint } from './waitForPaint';

/** `unavailable`: the camera or the picker gave no file. */
export type ImportProblem = PhotoProblem | 'unavailable';

export interface PhotoImport {
  isBusy: boolean;
  problem: ImportProblem | undefined;
  dismissProblem: () => void;
  /** Opens the crop screen with the photo that `getBytes` gives, if it gives one. */
  importFrom: (getBytes: () => Promise<Uint8Array | undefined>) => Promise<void>;
}

export function usePhotoImport(sideName: SideName): PhotoImport {
  const navigation = useAppNavigation();
  const { feedback } = useServices();
  const draftPhoto = useCoverStore((state) => state.draftPhoto);
  // The shutter and the library share one guard against a second press.
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<ImportProblem>();

  async function importFrom(getBytes: () => Promise<Uint8Array | undefined>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      const bytes = await getBytes();
      await waitForPaint();
      if (!bytes || !navigation.isFocused()) return;
      await draftPhoto(sideName, bytes);
      if (navigation.isFocused()) navigation.navigate('CoverCrop');
    } catch (error) {
      feedback.playHaptic('error');
      setProblem(error instanceof PhotoError ? error.problem : 'unavailable');
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, problem, dismissProblem: () => setProblem(undefined), importFrom };
}
