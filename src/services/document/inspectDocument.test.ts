import {
  buildDocument,
  cloneDocument,
  replaceDataGroup,
} from '../../../dev/specimens/buildDocument';
import { createChipRead } from '../../../dev/specimens/createChipRead';
import { encodeDg11 } from '../../../dev/specimens/encodeFiles';
import { specimenIdCard } from '../../../dev/specimens/identities';
import {
  buildIdCard,
  buildPassport,
  getSpecimenDocument,
} from '../../../dev/specimens/specimenDocuments';
import {
  createTestTrustStore,
  getTestCsca,
  getUnknownDocumentSigner,
} from '../../../dev/specimens/testAuthority';
import { createTestSigner } from '../../../dev/specimens/testCertificates';
import { flipByte } from '../../../test/support/mutateBytes';
import type { ChipRead } from '../../emrtd/chipRead';
import { MalformedDataError } from '../../emrtd/tlv/malformedDataError';
import { inspectDocument } from './inspectDocument';

const trustStore = createTestTrustStore();
const idCard = getSpecimenDocument('idCard');
const passport = getSpecimenDocument('passport');

function inspectSpecimen(document: typeof idCard, overrides: Partial<ChipRead> = {}) {
  return inspectDocument({ ...createChipRead(document), ...overrides }, trustStore);
}

async function getVerdicts(document: typeof idCard, overrides: Partial<ChipRead> = {}) {
  const { passiveAuth, chipAuthenticity } = await inspectSpecimen(document, overrides);
  return [passiveAuth, chipAuthenticity];
}

describe('inspectDocument', () => {
  it('describes a genuine ID card', async () => {
    expect(await inspectSpecimen(idCard)).toMatchObject({
      mrz: { surname: 'RUIZ', documentNumber: 'ABC123456' },
      kind: 'national_id',
      issuingCountry: 'ESP',
      passiveAuth: 'genuine',
      checks: { isSignatureValid: true, isIssuerTrusted: true, areHashesValid: true },
      chipAuthenticity: 'passed',
    });
  });

  it.each([
    ['passport', 'genuine'],
    ['alteredDg1', 'tampered'],
    ['unknownIssuer', 'unknown_issuer'],
    ['expired', 'genuine'],
    ['undecodablePortrait', 'genuine'],
  ] as const)('judges the %s specimen %s', async (name, verdict) => {
    expect((await inspectSpecimen(getSpecimenDocument(name))).passiveAuth).toBe(verdict);
  });

  it.each([
    ['I<', 'national_id'],
    ['C<', 'national_id'],
    ['IR', 'other'],
    ['IP', 'passport'],
    ['PD', 'passport'],
  ])('takes the document code %s for %s', async (code, kind) => {
    const [firstLine, ...otherLines] = specimenIdCard.mrzLines;
    const document = buildDocument({ mrzLines: [code + firstLine.slice(2), ...otherLines] });
    expect((await inspectSpecimen(document)).kind).toBe(kind);
  });

  it('judges a DG1 altered beyond parsing tampered, with empty fields', async () => {
    expect(await inspectSpecimen(replaceDataGroup(idCard, 1, Uint8Array.of(0x61)))).toMatchObject({
      passiveAuth: 'tampered',
      mrz: { surname: '', documentNumber: '' },
      issuingCountry: 'ESP',
    });
  });

  it('rejects a read without DG1', async () => {
    await expect(inspectSpecimen(idCard, { dataGroups: new Map() })).rejects.toThrow(
      MalformedDataError,
    );
  });

  it('uses DG11 only while its hash matches', async () => {
    const additionalDetails = { fullBirthDate: '19900314' };
    const document = buildDocument({ additionalDetails });
    const altered = replaceDataGroup(document, 11, encodeDg11({ fullBirthDate: '18900314' }));
    expect((await inspectSpecimen(document)).additionalDetails).toEqual(additionalDetails);
    expect((await inspectSpecimen(altered)).additionalDetails).toEqual({});
  });
});

describe('an EF.CardAccess with a PACE suite that DG14 lacks', () => {
  const { cardAccess } = buildDocument({
    paceInfos: [{ oid: '0.4.0.127.0.7.2.2.4.2.1', parameterId: 8 }],
  });

  it('does not count against a chip that proves its key', async () => {
    expect(await getVerdicts(idCard, { cardAccess })).toEqual(['genuine', 'passed']);
  });

  it('leaves the clone check of a chip without a key incomplete', async () => {
    const document = buildIdCard({ chipAuthentication: undefined });
    expect(await getVerdicts(document, { cardAccess })).toEqual(['genuine', 'incomplete']);
  });

  it('is not compared without DG14', async () => {
    expect(await getVerdicts(buildDocument(), { cardAccess })).toEqual([
      'genuine',
      'not_supported',
    ]);
  });
});

describe('the clone check', () => {
  it('passes by Chip Authentication on a card with SHA-1 hashes and no DG15', async () => {
    expect(await getVerdicts(buildIdCard({ hashName: 'sha1' }))).toEqual(['genuine', 'passed']);
  });

  it('passes by Active Authentication', async () => {
    expect(await getVerdicts(passport)).toEqual(['genuine', 'passed']);
  });

  it('is not supported by a chip that lists no key', async () => {
    expect(await getVerdicts(buildIdCard({ chipAuthentication: undefined }))).toEqual([
      'genuine',
      'not_supported',
    ]);
  });

  it('fails on a replayed Active Authentication signature', async () => {
    expect(await getVerdicts(cloneDocument(passport))).toEqual(['tampered', 'failed']);
  });

  it('fails on a valid signature by a substituted key', async () => {
    const forgery = buildPassport({
      activeAuthentication: { kind: 'ec', curve: 'P-256', isDigestDeclared: false },
    });
    expect(await getVerdicts(forgery, { sod: passport.sod })).toEqual(['tampered', 'failed']);
  });

  it.each(['chip_authentication', 'pace_cam'] as const)(
    'fails on a wrong %s proof',
    async (method) => {
      expect(await getVerdicts(idCard, { cloneCheck: { method, isProofValid: false } })).toEqual([
        'tampered',
        'failed',
      ]);
    },
  );

  it.each([
    ['DG14', idCard],
    ['DG15', passport],
  ])('is incomplete when the chip hides its listed %s', async (_, document) => {
    const dataGroups = new Map([[1, document.dataGroups.get(1)!]]);
    const verdicts = await getVerdicts(document, { dataGroups, cloneCheck: { method: 'none' } });
    expect(verdicts).toEqual(['genuine', 'incomplete']);
  });

  it('stays incomplete when the chip refused it', async () => {
    expect(await getVerdicts(idCard, { cloneCheck: { method: 'incomplete' } })).toEqual([
      'genuine',
      'incomplete',
    ]);
  });
});

describe('a PACE-CAM key from EF.CardSecurity', () => {
  const buildCardSecurity = (options = {}) =>
    buildIdCard({ hasCardSecurity: true, ...options }).cardSecurity!;
  const otherTrustedSigner = createTestSigner({
    commonName: 'Second signer',
    issuer: getTestCsca(),
  });

  it.each([
    ["the document's signer", buildCardSecurity(), ['genuine', 'passed']],
    [
      'another trusted signer',
      buildCardSecurity({ signer: otherTrustedSigner }),
      ['genuine', 'passed'],
    ],
    [
      'an untrusted signer',
      buildCardSecurity({ signer: getUnknownDocumentSigner() }),
      ['genuine', 'incomplete'],
    ],
    ['an invalid signature', flipByte(buildCardSecurity(), -1), ['tampered', 'failed']],
  ])('is judged under %s', async (_, cardSecurity, verdicts) => {
    const cloneCheck = { method: 'pace_cam', isProofValid: true, cardSecurity } as const;
    expect(await getVerdicts(idCard, { cloneCheck })).toEqual(verdicts);
  });
});
