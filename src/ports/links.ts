import type { Unsubscribe } from './subscription';

export interface Links {
  /** Resolves to the link that launched the app, if any, and to `null` on later calls. */
  takeInitialLink(): Promise<string | null>;
  subscribe(listener: (link: string) => void): Unsubscribe;
}
