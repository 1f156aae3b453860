import type { ReactNode } from 'react';

import { useIsLocked } from '../../hooks/privacy/useIsLocked';
import { UnlockPanel } from './UnlockPanel';

/** Renders `children` only while the app lock is off or unlocked. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  return useIsLocked() ? <UnlockPanel /> : children;
}
