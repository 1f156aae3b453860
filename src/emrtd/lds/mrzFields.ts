/** The values of a machine-readable zone (Doc 9303 parts 4 to 6). Fillers are removed unless noted. */
export interface MrzFields {
  format: 'TD1' | 'TD2' | 'TD3';
  documentCode: string;
  /** Doc 9303-3 code: ISO 3166 alpha-3, or one of its own such as `D`. */
  issuingState: string;
  /** The whole number, including any continuation in the optional data. */
  documentNumber: string;
  /** Words separated by one space. */
  surname: string;
  givenNames: string;
  /** The name field as stored, fillers included. */
  nameField: string;
  nationality: string;
  /** YYMMDD; unknown parts stay `<<`. */
  birthDate: string;
  sex: 'female' | 'male' | 'unspecified';
  /** YYMMDD. */
  expiryDate: string;
  /** The optional data fields that are not empty, such as a personal number. */
  optionalData: string[];
}
