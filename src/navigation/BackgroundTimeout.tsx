import { useEffect } from 'react';

import { BACKGROUND_RETENTION_MS } from '../config/limits';
import { useServices } from '../hooks/useServices';
import { useResetStack } from './useResetStack';

/** Closes every flow, which drops its data, after `BACKGROUND_RETENTION_MS` in the background. */
export function BackgroundTimeout(): null {
  const { lifecycle, clock } = useServices();
  const resetStack = useResetStack();

  useEffect(() => {
    let deadline: number | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function closeFlowsIfDue(): void {
      if (deadline === undefined || clock.getNow().getTime() < deadline) return;
      deadline = undefined;
      resetStack([]);
    }

    const unsubscribe = lifecycle.subscribe((state) => {
      // Timers do not run while the system suspends the app, so the deadline is checked here too.
      closeFlowsIfDue();
      clearTimeout(timer);
      deadline = undefined;
      if (state !== 'background') return;
      deadline = clock.getNow().getTime() + BACKGROUND_RETENTION_MS;
      timer = setTimeout(closeFlowsIfDue, BACKGROUND_RETENTION_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [lifecycle, clock, resetStack]);

  return null;
}
