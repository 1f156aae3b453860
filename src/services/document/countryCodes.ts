import { alpha2ToAlpha3, alpha3ToAlpha2 } from 'i18n-iso-countries';

/** Doc 9303-3 §5 codes that stand for an ISO 3166 country. */
const alpha3ByMrzCode: Partial<Record<string, string>> = {
  D: 'DEU',
  GBD: 'GBR',
  GBN: 'GBR',
  GBO: 'GBR',
  GBP: 'GBR',
  GBS: 'GBR',
};

/** Issuers whose certificates do not carry just their ISO 3166 alpha-2 code. */
const certificateCountriesByIssuer: Partial<Record<string, readonly string[]>> = {
  CHN: ['CN', 'HK', 'MO'],
  EUE: ['EU'],
  RKS: ['XK', 'KS'],
  UNO: ['UN', 'ZZ'],
  UNA: ['UN', 'ZZ'],
  UNK: ['UN', 'ZZ'],
  XOM: ['XO'],
  XPO: ['XP'],
};

/** The ISO 3166 alpha-3 code for an issuing state or nationality, or else `mrzCode` itself. */
export function convertToAlpha3(mrzCode: string): string {
  return alpha3ByMrzCode[mrzCode] ?? mrzCode;
}

/** The country codes under which the issuer `mrzCode` holds its certificates, main one first. */
export function listCertificateCountries(mrzCode: string): readonly string[] {
  const alpha3 = convertToAlpha3(mrzCode);
  const alpha2 = alpha3ToAlpha2(alpha3);
  return certificateCountriesByIssuer[alpha3] ?? (alpha2 ? [alpha2] : []);
}

/** The issuing state for the two-letter country of a certificate. */
export function findIssuingState(certificateCountry: string): string | undefined {
  const specialIssuer = Object.keys(certificateCountriesByIssuer).find((issuer) =>
    certificateCountriesByIssuer[issuer]?.includes(certificateCountry),
  );
  return specialIssuer ?? alpha2ToAlpha3(certificateCountry);
}
