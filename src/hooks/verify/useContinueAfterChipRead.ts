import type { InspectedDocument } from '../../services/document/inspectedDocument';

/** Returns the function that Chip scan calls when a read for a request has finished. */
export function useContinueAfterChipRead(): (document: InspectedDocument) => void {
  return () => {};
}
