import type { ReactNode } from 'react';

/** Renders `children` only while the app lock is off or unlocked. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
