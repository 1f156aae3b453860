import { useEffect } from 'react';

import { isActiveFlow } from '../../store/verify/verifyFlow';
import { useVerifyStore } from '../useStores';

/** One long timer would run late after the app is suspended or the clock is changed. */
const CHECK_INTERVAL_MS = 1000;

/** Finishes the verify flow when its request expires, at whatever step it is. */
export function useExpiryCheck(): void {
  const isActive = useVerifyStore((state) => isActiveFlow(state.flow));
  const finishIfExpired = useVerifyStore((state) => state.finishIfExpired);

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(finishIfExpired, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, finishIfExpired]);
}
