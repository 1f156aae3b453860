import type { CallbackClient, CallbackOutcome } from '../../src/ports/callbackClient';

export interface ScriptedReply {
  outcome: number | 'timeout' | 'network_error';
  delayMs?: number;
  /** Runs while the POST is in flight. */
  onSend?: () => void;
}

/** Gives `replies` in order, repeating the last, and records each POST. */
export function createFakeCallbackClient(replies: ScriptedReply[]) {
  const posts: { url: string; payload: string; timeMs: number }[] = [];

  const callbackClient: CallbackClient = {
    async send(url, payload, signal): Promise<CallbackOutcome> {
      const { outcome, delayMs, onSend } = replies[Math.min(posts.length, replies.length - 1)];
      posts.push({ url, payload, timeMs: Date.now() });
      onSend?.();
      if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (signal.aborted) return { kind: 'network_error' };
      return typeof outcome === 'number'
        ? { kind: 'response', status: outcome }
        : { kind: outcome };
    },
  };
  return { callbackClient, posts };
}
