/** Dates are YYMMDD; an unknown birth day or month is `<<`. */
export interface MrzKey {
  kind: 'mrz';
  documentNumber: string;
  birthDate: string;
  expiryDate: string;
}

export interface CanKey {
  kind: 'can';
  can: string;
}

export type ChipKey = MrzKey | CanKey;

/** What the chip did when asked to prove that it is not a copy. Judged after the session closes. */
export type CloneCheck =
  | { method: 'none' }
  | { method: 'active_authentication'; challenge: Uint8Array; signature: Uint8Array }
  | { method: 'chip_authentication'; isProofValid: boolean }
  /** `cardSecurity` is EF.CardSecurity, when the key came from that file instead of DG14. */
  | { method: 'pace_cam'; isProofValid: boolean; cardSecurity?: Uint8Array }
  /** The chip lists a method but did not complete it in two secure sessions. */
  | { method: 'incomplete' };

/** The files of one chip, not yet verified. Held in memory only. */
export interface ChipRead {
  /** EF.SOD, with its outer tag 77. */
  sod: Uint8Array;
  /** Whole files by data group number. */
  dataGroups: ReadonlyMap<number, Uint8Array>;
  /** EF.CardAccess, which is unsigned; absent when the chip has none. */
  cardAccess?: Uint8Array;
  cloneCheck: CloneCheck;
}
