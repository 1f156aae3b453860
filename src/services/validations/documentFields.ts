import type { InspectedDocument } from '../document/inspectedDocument';
import type { ValidationDraft } from './validation';

const SUFFIX_LENGTH = 4;

type DocumentFields = Pick<
  ValidationDraft,
  'documentKind' | 'issuingCountry' | 'docNumberLast4' | 'passiveAuth' | 'chipAuthenticity'
>;

/** The only values of a document that the log stores. */
export function getDocumentFields(document: InspectedDocument): DocumentFields {
  const { documentNumber } = document.mrz;
  return {
    documentKind: document.kind,
    issuingCountry: document.issuingCountry,
    // The last 4 characters of a shorter number would be the whole number.
    docNumberLast4:
      documentNumber.length > SUFFIX_LENGTH ? documentNumber.slice(-SUFFIX_LENGTH) : undefined,
    passiveAuth: document.passiveAuth,
    chipAuthenticity: document.chipAuthenticity,
  };
}
