/** A value, or block of values, that a drawing can point out. */
export type PrintedValue = 'can' | 'documentNumber' | 'birthDate' | 'expiryDate' | 'mrz';
