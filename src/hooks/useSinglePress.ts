import { useRef, useState } from 'react';

export interface SinglePress {
  handlePress: () => void;
  isPending: boolean;
}

/** Wraps `onPress` so that presses are ignored until the promise that it returned has settled. */
export function useSinglePress(onPress: () => unknown): SinglePress {
  // The ref closes the gap between a press and the render that disables the button.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return { handlePress, isPending };
}
