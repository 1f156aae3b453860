import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../src/ports/services';
import {
  createCallbackClient,
  type CallbackRequest,
} from '../../src/services/answer/createCallbackClient';
import type { StandInContext } from './standInContext';

const RESPONSE_LATENCY_MS = 600;

export interface ReceivedPost {
  url: string;
  body: string;
}

export interface VerifyScenario {
  isOnline: boolean;
  /** An HTTP status, or no response at all. */
  callbackResponse: number | 'hang' | 'drop';
  /** Oldest first. Nothing arrives while offline. */
  receivedPosts: ReceivedPost[];
  /** A link that arrived with no subscriber, as at launch. */
  initialLink: string | null;
}

export interface VerifyStandIns {
  scenario: StoreApi<VerifyScenario>;
  services: Pick<Services, 'callbackClient' | 'network' | 'links'>;
  /** Does what the system does when a link is tapped in another app. */
  emitLink: (link: string) => void;
}

/** The real `CallbackClient` runs over a `fetch` that plays the business. Nothing leaves the device. */
export function createVerifyStandIns({ hasLatency }: StandInContext): VerifyStandIns {
  const scenario = createStore<VerifyScenario>(() => ({
    isOnline: true,
    callbackResponse: 200,
    receivedPosts: [],
    initialLink: null,
  }));
  const { getState, setState, subscribe } = scenario;
  const linkListeners = new Set<(link: string) => void>();

  async function fetchCallback(
    url: string,
    { body, signal }: CallbackRequest,
  ): Promise<{ status: number }> {
    if (hasLatency) await new Promise((resolve) => setTimeout(resolve, RESPONSE_LATENCY_MS));
    const { isOnline, callbackResponse, receivedPosts } = getState();
    if (!isOnline || signal.aborted) throw new Error('The request was not sent');

    setState({ receivedPosts: [...receivedPosts, { url, body }] });
    if (typeof callbackResponse === 'number') return { status: callbackResponse };
    if (callbackResponse === 'hang') {
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    }
    throw new Error('The connection closed without a response');
  }

  return {
    scenario,
    emitLink(link) {
      if (linkListeners.size === 0) setState({ initialLink: link });
      linkListeners.forEach((listener) => listener(link));
    },
    services: {
      callbackClient: createCallbackClient(fetchCallback),
      network: {
        isOnline: async () => getState().isOnline,
        subscribe: (listener) =>
          subscribe(({ isOnline }, previous) => {
            if (isOnline !== previous.isOnline) listener(isOnline);
          }),
      },
      links: {
        async takeInitialLink() {
          const { initialLink } = getState();
          setState({ initialLink: null });
          return initialLink;
        },
        subscribe(listener) {
          linkListeners.add(listener);
          return () => linkListeners.delete(listener);
        },
      },
    },
  };
}
