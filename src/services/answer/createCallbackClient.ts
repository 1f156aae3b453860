import { deliveryLimits } from '../../config/limits';
import type { CallbackClient } from '../../ports/callbackClient';

export interface CallbackRequest {
  method: 'POST';
  headers: Record<string, string>;
  body: string;
  credentials: 'omit';
  redirect: 'manual';
  signal: AbortSignal;
}

/** The part of `fetch` in use. It has to report a redirect's own status, as Expo's and Node's do. */
export type CallbackFetch = (url: string, request: CallbackRequest) => Promise<{ status: number }>;

export function createCallbackClient(
  fetch: CallbackFetch,
  timeoutMs: number = deliveryLimits.attemptTimeoutMs,
): CallbackClient {
  return {
    async send(url, payload, signal) {
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      let hasTimedOut = false;
      const timer = setTimeout(() => {
        hasTimedOut = true;
        abortRequest();
      }, timeoutMs);
      signal.addEventListener('abort', abortRequest);
      if (signal.aborted) abortRequest();

      try {
        const { status } = await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: payload,
          credentials: 'omit',
          redirect: 'manual',
          signal: controller.signal,
        });
        return { kind: 'response', status };
      } catch {
        return { kind: hasTimedOut ? 'timeout' : 'network_error' };
      } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', abortRequest);
        // The response body is ignored; this stops its download.
        abortRequest();
      }
    },
  };
}
