import type { Services } from '../../src/ports/services';
import type { ValidationDraft } from '../../src/services/validations/validation';

const idCardFields = {
  documentKind: 'national_id',
  issuingCountry: 'ESP',
  docNumberLast4: '3456',
  passiveAuth: 'genuine',
  chipAuthenticity: 'passed',
} as const;

function createRequestFields(businessName: string, callbackHost: string): ValidationDraft {
  return { type: 'verify', status: 'completed', businessName, callbackHost };
}

/** Oldest first. */
const sampleDrafts: ValidationDraft[] = [
  { ...createRequestFields('Alquileres Costa', 'costa.example'), status: 'expired' },
  {
    ...createRequestFields('Banco del Puerto', 'id.puerto.example'),
    ...idCardFields,
    status: 'failed',
    failureReason: 'face_mismatch',
    failedSelfieCount: 3,
  },
  { ...createRequestFields('Autos Sol', 'autos-sol.example'), status: 'refused' },
  {
    type: 'read',
    status: 'completed',
    ...idCardFields,
    documentKind: 'passport',
    passiveAuth: 'unknown_issuer',
  },
  { type: 'cover', status: 'completed', exportFormat: 'pdf' },
  {
    ...createRequestFields('Hotel Mirador', 'checkin.mirador.example'),
    ...idCardFields,
    claimsSent: [
      { kind: 'age_over', param: 18, result: true },
      { kind: 'name_match', param: 'Ana Ruiz', result: true },
      { kind: 'holder', result: true },
    ],
    evidenceSent: ['sod', 'dg1'],
    faceMatchScore: 0.93,
  },
];

export const SAMPLE_ROW_COUNT = sampleDrafts.length;

/** Cycles through rows of every type and final status. */
export function getSampleDraft(index: number): ValidationDraft {
  const draft = sampleDrafts[index % sampleDrafts.length];
  return draft.type === 'verify' ? { ...draft, requestId: `sample-${index}` } : draft;
}

export async function addSampleRows(
  validationLog: Services['validationLog'],
  rowCount: number,
): Promise<void> {
  for (let index = 0; index < rowCount; index += 1) {
    await validationLog.addValidation(getSampleDraft(index));
  }
}
