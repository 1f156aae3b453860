import { useEffect, useState } from 'react';

export type LoadState<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value };

/** Runs `load` on mount. `load` has to keep its identity between renders. */
export function useLoadedValue<Value>(load: () => Promise<Value>): LoadState<Value> {
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });
  useEffect(() => {
    load().then(
      (value) => setState({ status: 'ready', value }),
      () => setState({ status: 'failed' }),
    );
  }, [load]);
  return state;
}
