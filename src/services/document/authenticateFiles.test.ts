import { concatBytes } from '@noble/curves/utils.js';

import { buildDocument } from '../../../dev/specimens/buildDocument';
import { buildMrzLines } from '../../../dev/specimens/buildMrzLines';
import { encodeDg1, encodeSod, type SodOptions } from '../../../dev/specimens/encodeFiles';
import { encodeAttribute } from '../../../dev/specimens/encodeSignedData';
import {
  createTestTrustStore,
  getTestCsca,
  getTestDocumentSigner,
  getUnknownDocumentSigner,
} from '../../../dev/specimens/testAuthority';
import { createTestSigner } from '../../../dev/specimens/testCertificates';
import {
  createEcdsaKey,
  createPkcs1Key,
  createPssKey,
  generateRsaKeyPair,
} from '../../../test/support/createNodeSigningKey';
import { flipByte, overwriteBytes } from '../../../test/support/mutateBytes';
import { hashes } from '../../crypto/hashes';
import { cmsOids } from '../../emrtd/cms/signedData';
import { encodeOid, encodeSequence, encodeTlv } from '../../emrtd/tlv/encodeTlv';
import { MalformedDataError } from '../../emrtd/tlv/malformedDataError';
import { readSequence } from '../../emrtd/tlv/readAsn1';
import { readChildren, readTlv, type Tlv } from '../../emrtd/tlv/readTlv';
import { UnsupportedAlgorithmError } from '../../emrtd/x509/unsupportedAlgorithmError';
import { createBundledTrustStore, extendTrustStore } from '../trust/trustStore';
import { authenticateFiles, type DocumentFiles } from './authenticateFiles';

const trustStore = createTestTrustStore();
const signer = getTestDocumentSigner();
const document = buildDocument();
const { sod, dataGroups } = document;
const forgedDg1 = encodeDg1(buildMrzLines('TD3', { birthDate: '800314' }));

async function getVerdict(files: Partial<DocumentFiles>, store = trustStore) {
  return (await authenticateFiles({ sod, dataGroups, ...files }, store)).passiveAuth;
}

function getVerdictOfSod(options: Partial<SodOptions>, store = trustStore) {
  return getVerdict({ sod: encodeSod(dataGroups, { signer, ...options }) }, store);
}

describe('a valid security object', () => {
  it('is genuine under a trusted CSCA', async () => {
    expect(await getVerdict({})).toBe('genuine');
  });

  it("takes the country from the signer's certificate when there is no DG1", async () => {
    const files = await authenticateFiles({ sod, dataGroups: new Map() }, trustStore);
    expect(files).toMatchObject({ passiveAuth: 'genuine', issuingCountry: 'ESP' });
  });

  it('may use indefinite lengths and a constructed OCTET STRING', async () => {
    const wrap = (tag: number, ...parts: Uint8Array[]) =>
      concatBytes(Uint8Array.of(tag, 0x80), ...parts, Uint8Array.of(0, 0));
    const encodeBer = (tlv: Tlv): Uint8Array => {
      if (tlv.tag === 0x04) {
        return wrap(
          0x24,
          encodeTlv(0x04, tlv.value.subarray(0, 9)),
          encodeTlv(0x04, tlv.value.subarray(9)),
        );
      }
      const isWrapper = tlv.depth < 6 ? tlv.tag & 0x20 : tlv.tag === 0xa0;
      return isWrapper ? wrap(tlv.tag, ...readChildren(tlv, tlv.tag).map(encodeBer)) : tlv.encoded;
    };
    const berSod = encodeTlv(0x77, encodeBer(readChildren(readTlv(sod), 0x77)[0]));
    expect(await getVerdict({ sod: berSod })).toBe('genuine');
  });

  it.each(['1.3.27.1.1.1', '1.2.528.1.1006.1.20.1', '1.2.840.113549.1.7.1'])(
    'may have the content type %s',
    async (contentType) => {
      expect(await getVerdictOfSod({ contentType })).toBe('genuine');
    },
  );

  it('may name its signer with reordered attributes, among other certificates', async () => {
    const attributes = readSequence(readTlv(signer.issuer)).map((tlv) => tlv.encoded);
    const options = {
      signer: { ...signer, issuer: encodeSequence(...attributes.reverse()) },
      certificates: [getTestCsca().certificate, signer.certificate],
    };
    expect(await getVerdictOfSod(options)).toBe('genuine');
  });

  it('may use PKCS #1 under a certificate signed with PSS', async () => {
    const csca = createTestSigner({
      commonName: 'PSS',
      key: createPssKey(generateRsaKeyPair(), 'sha384', 20),
    });
    const key = createPkcs1Key(generateRsaKeyPair(), 'sha256');
    const options = { signer: createTestSigner({ commonName: 'PKCS', key, issuer: csca }) };
    expect(await getVerdictOfSod(options, extendTrustStore(trustStore, [csca.certificate]))).toBe(
      'genuine',
    );
  });

  it('may name only the key type as its signature algorithm', async () => {
    const signatureAlgorithm = encodeSequence(encodeOid('1.2.840.10045.2.1'));
    expect(
      await getVerdictOfSod({ signer: { ...signer, key: { ...signer.key, signatureAlgorithm } } }),
    ).toBe('genuine');
  });

  it('may hash its data groups with SHA-1 under a SHA-256 signature', async () => {
    expect(await getVerdictOfSod({ hashName: 'sha1' })).toBe('genuine');
  });

  it('is genuine when the trusted key has another identifier', async () => {
    const [anchor] = await trustStore.findAnchors('ESP');
    const store = {
      ...trustStore,
      findAnchors: async () => [{ ...anchor, keyId: Uint8Array.of(1) }],
    };
    expect(await getVerdict({}, store)).toBe('genuine');
  });
});

describe('an unknown issuer', () => {
  it('is what the bundled list makes of the test CSCA', async () => {
    expect(await getVerdict({}, createBundledTrustStore())).toBe('unknown_issuer');
  });

  it("is reported for a document that another country's CSCA vouches for", async () => {
    const frenchDocument = buildDocument({
      mrzLines: buildMrzLines('TD3', { issuingState: 'FRA' }),
    });
    expect(await getVerdict(frenchDocument)).toBe('unknown_issuer');
  });

  it.each([dataGroups, new Map()])(
    'is reported when another country is expected',
    async (files) => {
      expect(await getVerdict({ dataGroups: files, expectedIssuingState: 'FRA' })).toBe(
        'unknown_issuer',
      );
    },
  );

  it('is reported for a CSCA that the chip itself supplies under a trusted name', async () => {
    const key = createEcdsaKey('prime256v1', 'sha256');
    const csca = createTestSigner({ commonName: 'Sigilo Test CSCA', key });
    const forger = createTestSigner({ commonName: 'Forger', issuer: csca });
    const certificates = [forger.certificate, csca.certificate];
    expect(await getVerdictOfSod({ signer: forger, certificates })).toBe('unknown_issuer');
  });

  it('is reported for a signer that a trusted document signer issued', async () => {
    const forger = createTestSigner({ commonName: 'Forger', issuer: signer });
    const certificates = [signer.certificate, forger.certificate];
    expect(await getVerdictOfSod({ signer: forger, certificates })).toBe('unknown_issuer');
  });

  it.each(['2.23.136.1.1.3', '2.23.136.1.1.14.2', '1.3.6.1.5.5.7.3.1'])(
    'is reported for a trusted certificate with the key purpose %s',
    async (extendedKeyUsage) => {
      const other = createTestSigner({
        commonName: 'Other',
        issuer: getTestCsca(),
        extendedKeyUsage,
      });
      expect(await getVerdictOfSod({ signer: other })).toBe('unknown_issuer');
    },
  );
});

describe('tampering', () => {
  it('is found in a changed data group, apart from the signature', async () => {
    const files = await authenticateFiles(
      { sod, dataGroups: new Map([[1, forgedDg1]]) },
      trustStore,
    );
    expect(files).toMatchObject({
      passiveAuth: 'tampered',
      isSignatureValid: true,
      alteredDataGroups: [1],
    });
  });

  it('is found in a changed signature, apart from the hashes', async () => {
    const files = await authenticateFiles({ sod: flipByte(sod, -1), dataGroups }, trustStore);
    expect(files).toMatchObject({
      passiveAuth: 'tampered',
      isSignatureValid: false,
      alteredDataGroups: [],
    });
  });

  it('is found in a data group that is not listed', async () => {
    expect(await getVerdict({ dataGroups: new Map([[11, Uint8Array.of(0x6b, 0)]]) })).toBe(
      'tampered',
    );
  });

  it('is found when the listed hash was changed to match', async () => {
    const forgedSod = overwriteBytes(
      sod,
      hashes.sha256(dataGroups.get(1)!),
      hashes.sha256(forgedDg1),
    );
    expect(await getVerdict({ sod: forgedSod, dataGroups: new Map([[1, forgedDg1]]) })).toBe(
      'tampered',
    );
  });

  it("is found when a forger's signature comes with a trusted certificate", async () => {
    expect(
      await getVerdictOfSod({ signer: { ...signer, key: getUnknownDocumentSigner().key } }),
    ).toBe('tampered');
  });

  it('is found when signed content of another type is relabelled', async () => {
    const otherSod = encodeSod(dataGroups, { signer, contentType: '2.23.136.1.1.2' });
    const relabelledSod = overwriteBytes(
      otherSod,
      encodeOid('2.23.136.1.1.2'),
      encodeOid('2.23.136.1.1.1'),
    );
    expect(await getVerdict({ sod: relabelledSod })).toBe('tampered');
  });
});

describe('a document that cannot be judged', () => {
  it('has an unsupported signature algorithm', async () => {
    const key = { ...signer.key, signatureAlgorithm: encodeSequence(encodeOid('1.3.101.112')) };
    await expect(getVerdictOfSod({ signer: { ...signer, key } })).rejects.toThrow(
      UnsupportedAlgorithmError,
    );
  });

  it('has a signer on a binary curve', async () => {
    const key = createEcdsaKey('sect283k1', 'sha256');
    const options = {
      signer: createTestSigner({ commonName: 'Binary', key, issuer: getTestCsca() }),
    };
    await expect(getVerdictOfSod(options)).rejects.toThrow(UnsupportedAlgorithmError);
  });

  it.each([
    ['lists a data group twice', encodeSod([...dataGroups, [1, forgedDg1]], { signer })],
    ['has no certificate', encodeSod(dataGroups, { signer, certificates: [] })],
    [
      'has two message digests',
      encodeSod(dataGroups, {
        signer,
        attributes: [encodeAttribute(cmsOids.messageDigest, encodeTlv(0x04))],
      }),
    ],
  ])('%s', async (_, malformedSod) => {
    await expect(getVerdict({ sod: malformedSod })).rejects.toThrow(MalformedDataError);
  });

  it('has a signed DG1 that does not parse', async () => {
    const unreadable = buildDocument({ dataGroups: { 1: encodeDg1(['TOO<SHORT']) } });
    await expect(getVerdict(unreadable)).rejects.toThrow(MalformedDataError);
  });
});
