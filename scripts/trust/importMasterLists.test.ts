import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { utf8 } from '@scure/base';

import { encodeAttribute, encodeSignedData } from '../../dev/specimens/encodeSignedData';
import { getSpecimenDocument } from '../../dev/specimens/specimenDocuments';
import { getTestCsca, getTestDocumentSigner } from '../../dev/specimens/testAuthority';
import { createTestSigner, type TestSigner } from '../../dev/specimens/testCertificates';
import { cmsOids } from '../../src/emrtd/cms/signedData';
import { MASTER_LIST_SIGNER_OID } from '../../src/emrtd/passive-auth/trustAnchor';
import { encodeInteger, encodeSequence, encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { parseCertificate } from '../../src/emrtd/x509/certificate';
import { authenticateFiles } from '../../src/services/document/authenticateFiles';
import { createTrustStore } from '../../src/services/trust/trustStore';
import { flipByte } from '../../test/support/mutateBytes';
import { importMasterLists } from './importMasterLists';
import { MASTER_LIST_CONTENT_TYPE } from './masterList';
import { readTrustList, writeTrustList } from './trustListFile';
import { getFingerprint, releaseTrustPolicy } from './trustPolicy';

const root = createTestSigner({ commonName: 'Root', country: 'DE' });
const deniedCsca = createTestSigner({ commonName: 'Denied', country: 'IN' });
const createListSigner = (issuer: TestSigner) =>
  createTestSigner({ commonName: 'List signer', issuer, extendedKeyUsage: MASTER_LIST_SIGNER_OID });
const listSigner = createListSigner(root);
const mapFingerprint = ({ certificate }: TestSigner, name: string) =>
  new Map([[getFingerprint(parseCertificate(certificate)), name]]);
const policy = {
  pinnedRoots: mapFingerprint(root, 'Testland'),
  deniedCertificates: mapFingerprint(deniedCsca, 'Mock'),
};

let directory: string;
let outputPath: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'sigilo-trust-test-'));
  outputPath = path.join(directory, 'trustList.json');
  writeTrustList(outputPath, { version: '', updatedAt: '2024-01-01T00:00:00Z', keysByCountry: {} });
});

afterEach(() => rmSync(directory, { recursive: true }));

function encodeMasterList(
  entries: TestSigner[],
  { signer = listSigner, chain = [root], time = '261203091933Z' } = {},
) {
  return encodeSignedData({
    contentType: MASTER_LIST_CONTENT_TYPE,
    content: encodeSequence(
      encodeInteger(0),
      encodeTlv(0x31, ...entries.map((entry) => entry.certificate)),
    ),
    signer,
    certificates: [signer, ...chain].map((entry) => entry.certificate),
    attributes: [encodeAttribute(cmsOids.signingTime, encodeTlv(0x17, utf8.decode(time)))],
  });
}

function importLists(lists: Uint8Array[], importPolicy: typeof releaseTrustPolicy = policy) {
  const listPaths = lists.map((bytes, index) => {
    const listPath = path.join(directory, `${index}.ml`);
    writeFileSync(listPath, bytes);
    return listPath;
  });
  return importMasterLists({ listPaths, outputPath, policy: importPolicy }).join('\n');
}

const listCountries = () => Object.keys(readTrustList(outputPath).keysByCountry);

describe('importMasterLists', () => {
  it('makes a document of an unknown issuer genuine once a second list has its CSCA', async () => {
    const store = createTrustStore(async () => readTrustList(outputPath));
    const getVerdict = async () =>
      (await authenticateFiles(getSpecimenDocument('passport'), store)).passiveAuth;
    importLists([encodeMasterList([root])]);
    expect(await getVerdict()).toBe('unknown_issuer');
    importLists([encodeMasterList([getTestCsca()])]);
    expect([await getVerdict(), listCountries()]).toEqual(['genuine', ['DE', 'ES']]);
  });

  it('lists a key once when two certificates hold it, and reports the change', () => {
    const reissued = createTestSigner({ commonName: 'Reissued', key: getTestCsca().key });
    const report = importLists([encodeMasterList([getTestCsca()]), encodeMasterList([reissued])]);
    expect(report).toMatch(/^Added ES [0-9a-f]{40}\n1 keys added, 0 removed/m);
  });

  it('changes nothing when a list is imported again', () => {
    importLists([encodeMasterList([root])]);
    const before = readFileSync(outputPath);
    expect(importLists([encodeMasterList([root])])).toContain('0 keys added');
    expect(readFileSync(outputPath)).toEqual(before);
  });

  it('dates the list by its newest signing time', () => {
    importLists([encodeMasterList([root]), encodeMasterList([root], { time: '250101000000Z' })]);
    expect(readTrustList(outputPath)).toMatchObject({
      updatedAt: '2026-12-03T09:19:33Z',
      version: expect.stringMatching(/^2026\.12\.03-/),
    });
  });

  it('finds a root that is only in the content', () => {
    expect(importLists([encodeMasterList([root], { chain: [] })])).toContain('root of Testland');
  });

  it('removes a denied key that an earlier import added', () => {
    importLists([encodeMasterList([deniedCsca])], { ...policy, deniedCertificates: new Map() });
    expect(importLists([encodeMasterList([deniedCsca])])).toMatch(
      /Removed IN.*\nSkipped .*Mock is on the denylist/,
    );
    expect(listCountries()).toEqual([]);
  });

  it('skips a certificate that is not an authority', () => {
    importLists([encodeMasterList([getTestDocumentSigner()])]);
    expect(listCountries()).toEqual([]);
  });

  it('starts a new output file from the bundled list', () => {
    rmSync(outputPath);
    importLists([encodeMasterList([root])]);
    expect(listCountries().length).toBeGreaterThan(100);
  });

  it.each([
    [
      'altered content',
      flipByte(encodeMasterList([getTestCsca()]), 300),
      'signature or digest is invalid',
    ],
    [
      'an altered signature',
      flipByte(encodeMasterList([root]), -1),
      'signature or digest is invalid',
    ],
    [
      'a signer of another root',
      encodeMasterList([root], { signer: createListSigner(getTestCsca()) }),
      'No pinned root',
    ],
    [
      'a document signer',
      encodeMasterList([root], {
        signer: createTestSigner({ commonName: 'Documents', issuer: root }),
      }),
      'not that of a master list signer',
    ],
    ['missing bytes', encodeMasterList([root]).slice(0, 500), 'nothing was written'],
    ['a ZIP header', utf8.decode('PK\u0003\u0004'), 'ZIP archive'],
  ])('writes nothing if one list has %s', (_, list, cause) => {
    rmSync(outputPath);
    expect(() => importLists([encodeMasterList([root]), list])).toThrow(cause);
    expect(existsSync(outputPath)).toBe(false);
  });

  it('refuses a list under a test root with the release policy', () => {
    expect(() => importLists([encodeMasterList([root])], releaseTrustPolicy)).toThrow(
      'No pinned root',
    );
  });
});
