import { useEffect } from 'react';

import type { RouteEntry } from '../../navigation/routeTypes';
import { useResetStack } from '../../navigation/useResetStack';
import { isActiveFlow, type VerifyFlow } from '../../store/verify/verifyFlow';
import { useStores } from '../useStores';

/** Request review stays beneath the later steps, so that Back returns to it and the flow stays open. */
function getRoutes(flow: VerifyFlow, previousFlow: VerifyFlow): RouteEntry[] | undefined {
  const isNewStep = flow.step !== previousFlow.step;
  switch (flow.step) {
    case 'blocked':
      return [{ name: 'RequestNotice' }];
    case 'review': {
      const isSameSession =
        isActiveFlow(previousFlow) && previousFlow.session.row === flow.session.row;
      return isSameSession ? undefined : [{ name: 'RequestReview' }];
    }
    case 'selfie':
      return isNewStep ? [{ name: 'RequestReview' }, { name: 'Selfie' }] : undefined;
    case 'consent':
      return isNewStep ? [{ name: 'RequestReview' }, { name: 'Consent' }] : undefined;
    case 'finished': {
      const isSameResult =
        previousFlow.step === 'finished' && previousFlow.request === flow.request;
      return isSameResult ? undefined : [{ name: 'VerifyResult' }];
    }
    // Request review pushes the chip screens itself, and closing the screens is what ends a flow.
    case 'chip':
    case 'idle':
      return undefined;
  }
}

/** Shows the screen of each step that the verify flow enters, whichever screen is open. */
export function useVerifyNavigation(): void {
  const { verify } = useStores();
  const resetStack = useResetStack();

  useEffect(
    () =>
      verify.subscribe((state, previousState) => {
        const routes = getRoutes(state.flow, previousState.flow);
        if (routes) resetStack(routes);
      }),
    [verify, resetStack],
  );
}
