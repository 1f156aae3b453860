import type { ChipRead } from '../../emrtd/chipRead';
import type { AdditionalDetails } from '../../emrtd/lds/dg11';
import type { MrzFields } from '../../emrtd/lds/mrzFields';

export const documentKinds = ['national_id', 'passport', 'other'] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const passiveAuthVerdicts = ['genuine', 'unknown_issuer', 'tampered'] as const;
export type PassiveAuthVerdict = (typeof passiveAuthVerdicts)[number];

export const chipAuthenticityVerdicts = [
  'passed',
  'not_supported',
  'incomplete',
  'failed',
] as const;
export type ChipAuthenticity = (typeof chipAuthenticityVerdicts)[number];

/** The individual findings behind `passiveAuth`. */
export interface DocumentChecks {
  isSignatureValid: boolean;
  isIssuerTrusted: boolean;
  areHashesValid: boolean;
}

/** A chip read after verification. Held in memory only. */
export interface InspectedDocument {
  chipRead: ChipRead;
  /** Every field is empty if DG1 was altered beyond parsing; `passiveAuth` is then `tampered`. */
  mrz: MrzFields;
  /** Empty unless DG11 was read and its hash matches the security object. */
  additionalDetails: AdditionalDetails;
  kind: DocumentKind;
  /** ISO 3166 alpha-3 where one exists, otherwise the Doc 9303 code. */
  issuingCountry: string;
  passiveAuth: PassiveAuthVerdict;
  checks: DocumentChecks;
  chipAuthenticity: ChipAuthenticity;
}
