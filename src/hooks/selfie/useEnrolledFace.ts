import { useEffect, useState } from 'react';

import type { EnrolledFace } from '../../ports/faceMatcher';
import { enrollChipPortrait } from '../../services/face/enrollChipPortrait';
import { useServices } from '../useServices';

export type Enrollment =
  | { status: 'preparing' | 'unusable_portrait' | 'model_failure' }
  | { status: 'ready'; face: EnrolledFace };

/** Enrols the portrait in `dg2`. The returned function starts again after a `model_failure`. */
export function useEnrolledFace(dg2: Uint8Array | undefined): [Enrollment, () => void] {
  const { skia, faceMatcher } = useServices();
  const [enrollment, setEnrollment] = useState<Enrollment>({ status: 'preparing' });
  const isPreparing = enrollment.status === 'preparing';

  useEffect(() => {
    if (!isPreparing) return;
    enrollChipPortrait(skia, faceMatcher, dg2).then(
      (face) => setEnrollment(face ? { status: 'ready', face } : { status: 'unusable_portrait' }),
      () => setEnrollment({ status: 'model_failure' }),
    );
  }, [skia, faceMatcher, dg2, isPreparing]);

  return [enrollment, () => setEnrollment({ status: 'preparing' })];
}
