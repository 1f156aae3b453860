import type { InspectedDocument } from '../../services/document/inspectedDocument';
import { getLocalDate, isDocumentExpired } from '../../services/document/mrzDates';
import { getDocumentFields } from '../../services/validations/documentFields';
import type { ValidationDraft } from '../../services/validations/validation';

/** The log row of a read. It is `completed` whatever the verdict, which `passiveAuth` holds. */
export function createReadDraft(document: InspectedDocument, now: Date): ValidationDraft {
  return {
    type: 'read',
    status: 'completed',
    ...getDocumentFields(document),
    documentExpired: isDocumentExpired(document.mrz, getLocalDate(now)),
  };
}
