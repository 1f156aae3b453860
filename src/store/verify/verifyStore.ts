import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';
import { createDeliveryQueue } from '../../services/answer/deliveryQueue';
import type { ClaimKind } from '../../services/claims/claim';
import { admitRequest } from '../../services/request/admitRequest';
import type { ChipStore } from '../chip/chipStore';
import { createConsentActions, type ConsentActions } from './consentActions';
import { createDocumentActions, type DocumentActions } from './documentActions';
import { createFlowContext } from './flowContext';
import { enterFirstStep, setApproval } from './transitions';
import { isActiveFlow, isSubmitting, type VerifyFlow } from './verifyFlow';

export interface VerifyState extends DocumentActions, ConsentActions {
  flow: VerifyFlow;
  /** Replaces the current flow with one for the link in `text`. */
  openLink: (text: string) => Promise<void>;
  setClaimApproved: (kind: ClaimKind, isApproved: boolean) => void;
  /** review → finished, posting nothing. */
  declineRequest: () => void;
  /** chip, selfie or consent → review. It drops the chip data and a passed selfie. */
  returnToReview: () => void;
  finishIfExpired: () => void;
  /** Called when the last screen of this flow has left the stack, by whatever path. */
  endFlow: () => void;
}

export type VerifyStore = StoreApi<VerifyState>;

/** Deliveries run for as long as the store exists, whatever happens to the screens. */
export function createVerifyStore(services: Services, chipStore: ChipStore): VerifyStore {
  const queue = createDeliveryQueue(services);
  void queue.failInterruptedRows();

  return createStore<VerifyState>((setState, getState) => {
    const context = createFlowContext(services, {
      getFlow: () => getState().flow,
      setFlow: (flow) => setState({ flow }),
    });
    const { getFlow, getStep, setFlow, finishFlow, finishIfExpired } = context;
    let openingText: string | undefined;

    return {
      flow: { step: 'idle' },
      ...createDocumentActions(context, services.clock, chipStore),
      ...createConsentActions(context, queue),
      finishIfExpired,

      async openLink(text) {
        if (text === openingText) return;
        openingText = text;
        // Repeated here because the log may have been unavailable at launch.
        await queue.failInterruptedRows();
        const admission = await admitRequest(services, text);
        if (text !== openingText) return;
        openingText = undefined;
        setFlow(enterFirstStep(text, admission));
      },

      setClaimApproved(kind, isApproved) {
        const session = getStep('review')?.session;
        if (session) setFlow({ step: 'review', session: setApproval(session, kind, isApproved) });
      },

      declineRequest() {
        const session = getStep('review')?.session;
        if (session) finishFlow(session, { kind: 'declined' });
      },

      returnToReview() {
        const flow = getFlow();
        if (!isActiveFlow(flow) || isSubmitting(flow)) return;
        setFlow({ step: 'review', session: flow.session });
      },

      endFlow() {
        finishIfExpired();
        setFlow({ step: 'idle' });
      },
    };
  });
}
