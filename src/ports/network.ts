import type { Unsubscribe } from './subscription';

export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
