import type { Unsubscribe } from './subscription';

export interface Links {
  /** The link that launched the app, if any. */
  getInitialLink(): Promise<string | null>;
  subscribe(listener: (link: string) => void): Unsubscribe;
}
