import { useEffect } from 'react';

import { useServices } from '../useServices';

const RECHECK_INTERVAL_MS = 1000;

/**
 * While `isEnabled`, calls `onReady` once NFC is on and the app is in front. It polls, because
 * switching NFC on from Android's quick settings changes no lifecycle state.
 */
export function useNfcRecheck(isEnabled: boolean, onReady: () => void): void {
  const { chipReader, lifecycle } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;

    async function recheckNfc(): Promise<void> {
      if (lifecycle.getState() !== 'active') return;
      if ((await chipReader.getAvailability()) === 'ready' && isCurrent) onReady();
    }

    const timer = setInterval(recheckNfc, RECHECK_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(recheckNfc);
    return () => {
      isCurrent = false;
      clearInterval(timer);
      unsubscribe();
    };
  }, [isEnabled, onReady, chipReader, lifecycle]);
}
