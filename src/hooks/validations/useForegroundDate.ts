import { useLifecycleState } from '../useLifecycleState';
import { useServices } from '../useServices';

/** The current date. It renders again when the app returns, which may be on another day. */
export function useForegroundDate(): Date {
  useLifecycleState();
  return useServices().clock.getNow();
}
