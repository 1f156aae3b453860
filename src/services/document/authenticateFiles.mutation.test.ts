import fc from 'fast-check';

import { buildDocument } from '../../../dev/specimens/buildDocument';
import { encodeSod } from '../../../dev/specimens/encodeFiles';
import { getTestCsca } from '../../../dev/specimens/testAuthority';
import { createTestSigner } from '../../../dev/specimens/testCertificates';
import {
  createPkcs1Key,
  createPssKey,
  generateRsaKeyPair,
} from '../../../test/support/createNodeSigningKey';
import { arbitraryMutation } from '../../../test/support/mutateBytes';
import { parseSod } from '../../emrtd/lds/sod';
import { MalformedDataError } from '../../emrtd/tlv/malformedDataError';
import { UnsupportedAlgorithmError } from '../../emrtd/x509/unsupportedAlgorithmError';
import { createTrustStore, extendTrustStore } from '../trust/trustStore';
import { authenticateFiles, type DocumentFiles } from './authenticateFiles';

const { sod, dataGroups } = buildDocument();

describe('no change to a signed byte gives genuine', () => {
  const emptyStore = createTrustStore(async () => ({
    version: '',
    updatedAt: '',
    keysByCountry: {},
  }));
  const csca = createTestSigner({
    commonName: 'RSA CSCA',
    key: createPssKey(generateRsaKeyPair(), 'sha256', 32),
  });
  const key = createPkcs1Key(generateRsaKeyPair(), 'sha256');
  const rsaSod = encodeSod(dataGroups, {
    signer: createTestSigner({ commonName: 'RSA', key, issuer: csca }),
  });
  const store = extendTrustStore(emptyStore, [csca.certificate, getTestCsca().certificate]);

  async function getVerdict(files: Partial<DocumentFiles>) {
    return (await authenticateFiles({ sod, dataGroups, ...files }, store)).passiveAuth;
  }

  async function isRefused(files: Partial<DocumentFiles>) {
    try {
      return (await getVerdict(files)) !== 'genuine';
    } catch (error) {
      return error instanceof MalformedDataError || error instanceof UnsupportedAlgorithmError;
    }
  }

  it.each([
    ['RSA', rsaSod, 400],
    ['ECDSA', sod, 40],
  ])('in an %s security object', async (_, file, numRuns) => {
    const { content, certificates, signer: signerInfo } = parseSod(file).signedData;
    const attributes = [...signerInfo.attributes.values()].map((value) => value.encoded);
    const parts = [
      content,
      certificates[0].signedBytes,
      certificates[0].signature,
      signerInfo.signature,
      ...attributes,
    ];
    const mutations = fc.oneof(...parts.map((part) => arbitraryMutation(file, part)));
    expect(await getVerdict({ sod: file })).toBe('genuine');
    await fc.assert(
      fc.asyncProperty(mutations, (mutated) => isRefused({ sod: mutated })),
      { seed: 1, numRuns },
    );
  });

  it('in the list of hashes, which is always tampered', async () => {
    const mutations = arbitraryMutation(rsaSod, parseSod(rsaSod).signedData.content);
    await fc.assert(
      fc.asyncProperty(mutations, async (mutated) => {
        expect(await getVerdict({ sod: mutated })).toBe('tampered');
      }),
      { seed: 1 },
    );
  });

  it.each([1, 2])('in data group %d, which is always tampered', async (number) => {
    await fc.assert(
      fc.asyncProperty(arbitraryMutation(dataGroups.get(number)!), async (file) => {
        const files = { sod: rsaSod, dataGroups: new Map([[number, file]]) };
        expect(await getVerdict(files)).toBe('tampered');
      }),
      { seed: 1 },
    );
  });
});
