import type { Unsubscribe } from './subscription';

export interface Links {
  /** Resolves to a link that arrived with no subscriber, as at launch. Each link is given once. */
  takeInitialLink(): Promise<string | null>;
  subscribe(listener: (link: string) => void): Unsubscribe;
}
