import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useResetStack } from '../../navigation/useResetStack';
import type { ChipFlow } from '../../store/chip/chipFlow';
import { useChipStore } from '../useStores';
import { useContinueAfterChipRead } from '../verify/useContinueAfterChipRead';

/** Leaves Chip scan when the scan has an outcome, and cancels the scan when the screen is left. */
export function useScanNavigation(flow: ChipFlow): void {
  const navigation = useAppNavigation();
  const resetStack = useResetStack();
  const continueRequest = useContinueAfterChipRead();
  const purpose = useChipStore((state) => state.job.purpose);
  const closeScan = useChipStore((state) => state.closeScan);

  const followFlow = useEffectEvent(() => {
    if (flow.phase === 'entering_key' && flow.rejection) navigation.popTo('ChipKey');
    if (flow.phase !== 'inspected') return;
    if (purpose === 'verify') continueRequest(flow.document);
    else resetStack([{ name: 'ChipResult' }]);
  });

  useEffect(() => followFlow(), [flow.phase]);
  useEffect(() => navigation.addListener('beforeRemove', closeScan), [navigation, closeScan]);
}
