/** Made-up values that show the shape of each field. They belong to no document. */
export const illustrativeValues = {
  surname: 'SOL',
  givenName: 'EVA',
  birthDate: '25 08 1985',
  expiryDate: '17 11 2034',
  documentNumber: 'AAA000000',
  can: '123 456',
  idCardMrzLines: [
    'IDUTOAAA0000000<<<<<<<<<<<<<<<',
    '8508255F3411171UTO<<<<<<<<<<<0',
    'SOL<<EVA<<<<<<<<<<<<<<<<<<<<<<',
  ],
  passportMrzLines: [
    'P<UTOSOL<<EVA<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<',
    'AAA0000000UTO8508255F3411171<<<<<<<<<<<<<<00',
  ],
} as const;

/** The proportions of an ID-1 card and of a TD3 data page. */
export const idCardSize = { width: 300, height: 190 } as const;
export const passportPageSize = { width: 300, height: 206 } as const;
