export const chip = {
  illustration: {
    idCard: 'IDENTITY CARD',
    passport: 'PASSPORT',
    surname: 'SURNAME',
    name: 'NAME',
    birthDate: 'DATE OF BIRTH',
    expiryDate: 'EXPIRY DATE',
    supportNumber: 'NUM SOPORTE',
    passportNumber: 'PASSPORT NO.',
  },
};
