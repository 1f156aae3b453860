import { computeCheckDigit } from '../../src/emrtd/lds/checkDigit';
import { specimenHolder, specimenIdCard, specimenPassport } from './identities';

export interface MrzValues {
  issuingState?: string;
  documentNumber?: string;
  /** `SURNAME<<GIVEN<NAMES`; cut to the length of the field. */
  name?: string;
  birthDate?: string;
  expiryDate?: string;
}

/** The zone of an ID card (TD1) or passport (TD3), with the specimen's values by default. */
export function buildMrzLines(format: 'TD1' | 'TD3', values: MrzValues = {}): string[] {
  const specimen = format === 'TD1' ? specimenIdCard : specimenPassport;
  const name = values.name ?? `${specimenHolder.surname}<<${specimenHolder.givenNames}`;
  const state = fitField(values.issuingState ?? 'ESP', 3);
  const number = appendCheckDigit(fitField(values.documentNumber ?? specimen.documentNumber, 9));
  const birth = appendCheckDigit(values.birthDate ?? specimenHolder.birthDate);
  const expiry = appendCheckDigit(values.expiryDate ?? specimen.expiryDate);

  if (format === 'TD1') {
    const optionalData = fitField(specimenHolder.personalNumber, 15);
    const composite = computeCheckDigit(number + optionalData + birth + expiry);
    return [
      `ID${state}${number}${optionalData}`,
      fitField(`${birth}F${expiry}${state}`, 29) + composite,
      fitField(name, 30),
    ];
  }
  const personalNumber = appendCheckDigit(fitField(specimenHolder.personalNumber, 14));
  const composite = computeCheckDigit(number + birth + expiry + personalNumber);
  return [
    fitField(`P<${state}${name}`, 44),
    `${number}${state}${birth}F${expiry}${personalNumber}${composite}`,
  ];
}

function fitField(text: string, length: number): string {
  return text.padEnd(length, '<').slice(0, length);
}

function appendCheckDigit(field: string): string {
  return field + computeCheckDigit(field);
}
