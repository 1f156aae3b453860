import { useCallback } from 'react';

import type { TrustListSummary } from '../../services/trust/trustStore';
import { useServices } from '../useServices';
import { useLoadedValue, type LoadState } from './useLoadedValue';

export function useTrustListSummary(): LoadState<TrustListSummary> {
  const { trustStore } = useServices();
  return useLoadedValue(useCallback(() => trustStore.getSummary(), [trustStore]));
}
