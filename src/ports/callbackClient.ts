export type CallbackOutcome =
  { kind: 'response'; status: number } | { kind: 'timeout' } | { kind: 'network_error' };

export interface CallbackClient {
  /** POSTs `payload`, which is serialised JSON, once. Never rejects and never follows a redirect. */
  send(url: string, payload: string, signal: AbortSignal): Promise<CallbackOutcome>;
}
