/** The fictitious holder of the specimen documents, as printed on them. */
export const specimenHolder = {
  surname: 'RUIZ',
  givenNames: 'ANA',
  birthDate: '900314',
  personalNumber: '99999999R',
} as const;

export const specimenIdCard = {
  documentNumber: 'ABC123456',
  expiryDate: '310602',
  can: '482913',
  mrzLines: [
    'IDESPABC123456099999999R<<<<<<',
    '9003141F3106028ESP<<<<<<<<<<<1',
    'RUIZ<<ANA<<<<<<<<<<<<<<<<<<<<<',
  ],
} as const;

export const specimenPassport = {
  documentNumber: 'PAA123456',
  expiryDate: '320921',
  mrzLines: [
    'P<ESPRUIZ<<ANA<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<',
    'PAA1234560ESP9003141F320921799999999R<<<<<58',
  ],
} as const;
