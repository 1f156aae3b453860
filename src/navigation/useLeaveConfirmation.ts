import { useState } from 'react';

import { useBackInterception } from './useBackInterception';

export interface LeaveConfirmation {
  isVisible: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** While `isEnabled`, going back first asks. Spread the result into a `ConfirmDialog`. */
export function useLeaveConfirmation(isEnabled: boolean): LeaveConfirmation {
  const [pending, setPending] = useState<{ leave: () => void }>();
  useBackInterception(isEnabled, (leave) => setPending({ leave }));
  return {
    isVisible: pending !== undefined,
    onConfirm: () => {
      setPending(undefined);
      pending?.leave();
    },
    onDismiss: () => setPending(undefined),
  };
}
