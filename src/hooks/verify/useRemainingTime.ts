import { useEffect, useState } from 'react';

import {
  getRemainingMs,
  type VerificationRequest,
} from '../../services/request/verificationRequest';
import { useServices } from '../useServices';

const UPDATE_INTERVAL_MS = 1000;

/** The milliseconds until `request` expires, updated every second. */
export function useRemainingTime(request: VerificationRequest): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return getRemainingMs(request, now);
}
