import { z } from 'zod';

import { chipLimits } from '../../src/config/limits';
import { fileTags } from '../../src/emrtd/lds/fileTags';
import { encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { asn1Tags } from '../../src/emrtd/tlv/tags';
import {
  authenticateFiles,
  type AuthenticatedFiles,
} from '../../src/services/document/authenticateFiles';
import { findIssuingState } from '../../src/services/document/countryCodes';
import type { PassiveAuthVerdict } from '../../src/services/document/inspectedDocument';
import type { TrustStore } from '../../src/services/trust/trustStore';
import { hexBytesSchema } from '../support/hexBytesSchema';

const DATA_GROUP_KEY_PATTERN = /^(?:dg)?0?([1-9]|1[0-6])$/i;

const dataGroupsSchema = z
  .record(z.string(), hexBytesSchema, 'must map data group numbers to hexadecimal strings')
  .transform((filesByKey, context) => {
    const dataGroups = new Map<number, Uint8Array>();
    for (const [key, file] of Object.entries(filesByKey)) {
      const number = Number(DATA_GROUP_KEY_PATTERN.exec(key.trim())?.[1]);
      const limit =
        number === 2 ? chipLimits.maxPortraitFileByteCount : chipLimits.maxFileByteCount;
      if (!number) context.addIssue(`key ${JSON.stringify(key)} is not a data group from 1 to 16`);
      if (dataGroups.has(number)) context.addIssue(`data group ${number} is given twice`);
      if (file.length > limit) context.addIssue(`data group ${number} exceeds ${limit} bytes`);
      dataGroups.set(number, file);
    }
    return dataGroups;
  });

const countrySchema = z
  .string('must be a string')
  .transform((text) => text.replaceAll('<', '').trim().toUpperCase())
  .transform((code) => (code.length === 2 ? (findIssuingState(code) ?? code) : code))
  .refine((code) => /^(D|[A-Z]{3})?$/.test(code), 'must be a country code such as ESP or ES');

export const chipFilesSchema = z.object(
  {
    sod: hexBytesSchema
      .refine(
        (file) => file.length <= chipLimits.maxFileByteCount,
        `exceeds ${chipLimits.maxFileByteCount} bytes`,
      )
      // Tools that hand the security object to OpenSSL save it without its outer tag.
      .transform((file) => (file[0] === asn1Tags.sequence ? encodeTlv(fileTags.sod, file) : file)),
    dataGroups: dataGroupsSchema.nullish(),
    country: countrySchema.nullish(),
  },
  'must be a JSON object with a "sod" field',
);

export interface ChipReport {
  passiveAuth: PassiveAuthVerdict;
  reason: string;
  issuingCountry: string;
  listedDataGroups: number[];
  checkedDataGroups: number[];
}

export async function inspectChipFiles(
  input: z.output<typeof chipFilesSchema>,
  trustStore: TrustStore,
): Promise<ChipReport> {
  const dataGroups = input.dataGroups ?? new Map<number, Uint8Array>();
  const expectedIssuingState = input.country || undefined;
  const files = await authenticateFiles(
    { sod: input.sod, dataGroups, expectedIssuingState },
    trustStore,
  );
  return {
    passiveAuth: files.passiveAuth,
    reason: explainVerdict(files),
    issuingCountry: files.issuingCountry,
    listedDataGroups: [...files.securityObject.dataGroupHashes.keys()],
    checkedDataGroups: [...dataGroups.keys()],
  };
}

function explainVerdict(files: AuthenticatedFiles): string {
  const [alteredNumber] = files.alteredDataGroups;
  if (!files.isSignatureValid) return 'The signature or digest of the security object is invalid.';
  if (alteredNumber !== undefined) {
    return files.securityObject.dataGroupHashes.has(alteredNumber)
      ? `The hash of data group ${alteredNumber} differs from the signed one.`
      : `Data group ${alteredNumber} is not listed in the security object.`;
  }
  if (!files.isCountryExpected) return `DG1 names ${files.issuingCountry}, not the given country.`;
  if (files.issuingCountry === '') return 'Neither the input nor the signer names a country.';
  return files.isIssuerTrusted
    ? `A trusted key of ${files.issuingCountry} issued the document signer, and every given data group matches.`
    : `No trusted key of ${files.issuingCountry} issued the document signer.`;
}
