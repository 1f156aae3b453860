import { z } from 'zod';

import {
  cmsOids,
  cmsTags,
  getSignerCertificate,
  type SignedData,
} from '../../src/emrtd/cms/signedData';
import { verifySignedData } from '../../src/emrtd/cms/verifySignedData';
import { parseCardSecurity } from '../../src/emrtd/lds/cardSecurity';
import { readDg1Mrz } from '../../src/emrtd/lds/dg1';
import { isTrustedDocumentSigner } from '../../src/emrtd/passive-auth/trustAnchor';
import { readLatin1 } from '../../src/emrtd/tlv/readAsn1';
import { getHashName, type AlgorithmIdentifier } from '../../src/emrtd/x509/algorithmIdentifier';
import { getSignatureScheme, type SignatureScheme } from '../../src/emrtd/x509/signatureScheme';
import { authenticateFiles } from '../../src/services/document/authenticateFiles';
import {
  createTrustStore,
  extendTrustStore,
  type TrustStore,
} from '../../src/services/trust/trustStore';
import { hexBytesSchema } from '../support/hexBytesSchema';
import { assertMatches } from './assertMatches';
import { describeFace } from './describeFace';
import { defineRunner, type VectorRunner } from './vectorRunner';

/** Names, validity periods and key descriptions are informative, so the schemas leave them out. */
const signatureSchema = z
  .object({ oid: z.string(), scheme: z.string(), digest: z.string(), saltLength: z.number() })
  .partial()
  .optional();

const signedDataShape = {
  signatureValid: z.boolean(),
  contentType: z.string().optional(),
  signerIdentifier: z.string().optional(),
  signingTime: z.string().optional(),
  signature: signatureSchema,
  documentSigner: z.object({ signature: signatureSchema }).optional(),
};

const issuerShape = { country: z.string().optional(), csca: hexBytesSchema.nullish() };

const sodVectorSchema = z.object({
  ...issuerShape,
  sod: hexBytesSchema,
  dataGroups: z.record(z.string(), hexBytesSchema).default({}),
  expected: z.object({
    ...signedDataShape,
    passiveAuth: z.string().optional(),
    securityObject: z.unknown().optional(),
    mrz: z.string().optional(),
    face: z.unknown().optional(),
  }),
});

const cardSecurityVectorSchema = z.object({
  ...issuerShape,
  country: z.string(),
  cardSecurity: hexBytesSchema,
  expected: z.object({ ...signedDataShape, securityInfos: z.string().optional() }),
});

/** Trusts only the vector's own CSCA, so that results do not depend on the bundled list. */
function createVectorTrustStore(csca: Uint8Array | null | undefined): TrustStore {
  const emptyStore = createTrustStore(async () => ({
    version: '',
    updatedAt: '',
    keysByCountry: {},
  }));
  return extendTrustStore(emptyStore, csca ? [csca] : []);
}

function describeSignature({ oid }: AlgorithmIdentifier, scheme: SignatureScheme): object {
  return { ...scheme, oid, scheme: scheme.name, digest: scheme.hashName };
}

function describeSignedData(signedData: SignedData): object {
  const { identifier, attributes, digestAlgorithm, signatureAlgorithm } = signedData.signer;
  const certificateAlgorithm = getSignerCertificate(signedData).signatureAlgorithm;
  const signingTime = attributes.get(cmsOids.signingTime);
  const scheme = getSignatureScheme(signatureAlgorithm, getHashName(digestAlgorithm));
  return {
    signatureValid: verifySignedData(signedData),
    contentType: signedData.contentType,
    signerIdentifier:
      identifier.tag === cmsTags.subjectKeyId ? 'subjectKeyIdentifier' : 'issuerAndSerialNumber',
    signingTime: signingTime && readLatin1(signingTime.value),
    signature: describeSignature(signatureAlgorithm, scheme),
    documentSigner: {
      signature: describeSignature(certificateAlgorithm, getSignatureScheme(certificateAlgorithm)),
    },
  };
}

async function runSodVector(vector: z.output<typeof sodVectorSchema>): Promise<void> {
  const { sod, csca, country, expected } = vector;
  const dataGroups = new Map(
    Object.entries(vector.dataGroups).map(([number, file]) => [Number(number), file]),
  );
  const { passiveAuth, securityObject } = await authenticateFiles(
    { sod, dataGroups, expectedIssuingState: country },
    createVectorTrustStore(csca),
  );
  const [dg1, dg2] = [dataGroups.get(1), dataGroups.get(2)];
  const verdictIfValid = csca ? 'genuine' : 'unknown_issuer';
  assertMatches(
    {
      ...describeSignedData(securityObject.signedData),
      passiveAuth,
      securityObject: {
        version: securityObject.version,
        hashAlgorithm: securityObject.hashName,
        dataGroupHashes: Object.fromEntries(securityObject.dataGroupHashes),
      },
      mrz: dg1 && expected.mrz && readDg1Mrz(dg1),
      face: dg2 && expected.face && (await describeFace(dg2)),
    },
    { passiveAuth: expected.signatureValid ? verdictIfValid : 'tampered', ...expected },
  );
}

async function runCardSecurityVector(
  vector: z.output<typeof cardSecurityVectorSchema>,
): Promise<void> {
  const { signedData } = parseCardSecurity(vector.cardSecurity);
  const anchors = await createVectorTrustStore(vector.csca).findAnchors(vector.country);
  assertMatches(
    {
      ...describeSignedData(signedData),
      securityInfos: signedData.content,
      isSignerTrusted: await isTrustedDocumentSigner(getSignerCertificate(signedData), anchors),
    },
    { ...vector.expected, isSignerTrusted: Boolean(vector.csca) },
  );
}

export const signedFileRunners: VectorRunner[] = [
  defineRunner('security object', sodVectorSchema, runSodVector),
  defineRunner('card security', cardSecurityVectorSchema, runCardSecurityVector),
];
