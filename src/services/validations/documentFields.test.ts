import { getDocumentFields } from './documentFields';

function createDocument(documentNumber) {
  return {
    kind: 'passport',
    issuingCountry: 'ESP',
    passiveAuth: 'genuine',
    chipAuthenticity: 'passed',
    mrz: { documentNumber, birthDate: '900315', surname: 'RUIZ' },
  };
}

test('a row keeps the last 4 characters of the number and nothing about the holder', () => {
  expect(getDocumentFields(createDocument('PAA123456'))).toEqual({
    documentKind: 'passport',
    issuingCountry: 'ESP',
    docNumberLast4: '3456',
    passiveAuth: 'genuine',
    chipAuthenticity: 'passed',
  });
});

test.each(['7', 'A123'])('the short number %s is not stored at all', (documentNumber) => {
  expect(getDocumentFields(createDocument(documentNumber)).docNumberLast4).toBeUndefined();
});
