import type { InspectedDocument } from '../../services/document/inspectedDocument';
import { useVerifyStore } from '../useStores';

/** Returns the function that Chip scan calls when a read for a request has finished. */
export function useContinueAfterChipRead(): (document: InspectedDocument) => void {
  return useVerifyStore((state) => state.acceptDocument);
}
