import type { Unsubscribe } from './subscription';

/** iOS reports `inactive` under system sheets (NFC, Face ID) and in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
