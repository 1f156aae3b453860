import { z } from 'zod';

import { deriveBacKeySeed, formatMrzInformation } from '../../src/emrtd/bac/mrzKey';
import type { MrzKey } from '../../src/emrtd/chipRead';
import { hasValidCheckDigits, parseMrz } from '../../src/emrtd/lds/parseMrz';
import {
  listChipAuthenticationKeys,
  parseDg14,
  parseSecurityInfos,
  type SecurityInfo,
} from '../../src/emrtd/lds/securityInfos';
import { readSmallInteger } from '../../src/emrtd/tlv/readAsn1';
import type { Tlv } from '../../src/emrtd/tlv/readTlv';
import { asn1Tags } from '../../src/emrtd/tlv/tags';
import { readPublicKey } from '../../src/emrtd/x509/publicKey';
import { hexBytesSchema } from '../support/hexBytesSchema';
import { assertMatches } from './assertMatches';
import { describeFace } from './describeFace';
import { defineRunner, type VectorRunner } from './vectorRunner';

const sexCodes = { female: 'F', male: 'M', unspecified: '<' };

const securityInfosSchema = z.object({ securityInfos: z.array(z.unknown()) });

const mrzVectorSchema = z.object({
  lines: z.array(z.string()),
  expected: z.looseObject({
    optionalData: z.string().optional(),
    optionalData2: z.string().optional(),
  }),
});

function runMrzVector({ lines, expected }: z.output<typeof mrzVectorSchema>): void {
  const fields = parseMrz(lines.join(''));
  const key: MrzKey = { kind: 'mrz', ...fields };
  const { optionalData, optionalData2, ...otherFields } = expected;
  assertMatches(
    {
      ...fields,
      sex: sexCodes[fields.sex],
      checkDigitsValid: hasValidCheckDigits(lines.join('')),
      mrzInformation: formatMrzInformation(key),
      bacKeySeed: deriveBacKeySeed(key),
    },
    {
      ...otherFields,
      optionalData:
        optionalData === undefined ? undefined : [optionalData, optionalData2].filter(Boolean),
    },
  );
}

function findInteger(tlv: Tlv | undefined): number | undefined {
  return tlv?.tag === asn1Tags.integer ? readSmallInteger(tlv) : undefined;
}

/** Also reads each public key, so that one the reader could not use fails the vector. */
function describeSecurityInfos(infos: SecurityInfo[]): object {
  return {
    keys: listChipAuthenticationKeys(infos).map((info) => readPublicKey(info.subjectPublicKeyInfo)),
    securityInfos: infos.map(({ oid, requiredData, optionalData }) => ({
      oid,
      version: findInteger(requiredData),
      parameterOrKeyId: findInteger(optionalData),
    })),
  };
}

export const dataGroupRunners: VectorRunner[] = [
  defineRunner('MRZ', mrzVectorSchema, runMrzVector),
  defineRunner(
    'card access',
    z.object({ cardAccess: hexBytesSchema, expected: securityInfosSchema }),
    ({ cardAccess, expected }) =>
      assertMatches(describeSecurityInfos(parseSecurityInfos(cardAccess)), expected),
  ),
  defineRunner(
    'DG14',
    z.object({ dg14: hexBytesSchema, expected: securityInfosSchema }),
    ({ dg14, expected }) => assertMatches(describeSecurityInfos(parseDg14(dg14)), expected),
  ),
  defineRunner(
    'DG2',
    z.object({ dg2: hexBytesSchema, expected: z.looseObject({}) }),
    async ({ dg2, expected }) => assertMatches(await describeFace(dg2), expected),
  ),
];
