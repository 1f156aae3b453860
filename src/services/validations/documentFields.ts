import type { InspectedDocument } from '../document/inspectedDocument';
import type { ValidationDraft } from './validation';

const SUFFIX_LENGTH = 4;

type DocumentFields = Pick<
  ValidationDraft,
  'documentKind' | 'issuingCountry' | 'docNumberLast4' | 'passiveAuth' | 'chipAuthenticity'
>;

/** The last 4 characters, or `undefined` when they would be the whole number. */
export function getNumberSuffix(documentNumber: string): string | undefined {
  return documentNumber.length > SUFFIX_LENGTH ? documentNumber.slice(-SUFFIX_LENGTH) : undefined;
}

/** The only values of a document that the log stores. */
export function getDocumentFields(document: InspectedDocument): DocumentFields {
  return {
    documentKind: document.kind,
    issuingCountry: document.issuingCountry,
    docNumberLast4: getNumberSuffix(document.mrz.documentNumber),
    passiveAuth: document.passiveAuth,
    chipAuthenticity: document.chipAuthenticity,
  };
}
