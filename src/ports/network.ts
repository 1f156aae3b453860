import type { Unsubscribe } from './subscription';

export interface Network {
  /** Never rejects. */
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
