import { base64 } from '@scure/base';
import fc from 'fast-check';

import { buildMrzLines } from '../../dev/specimens/buildMrzLines';
import { encodeDg1 } from '../../dev/specimens/encodeFiles';
import { sampleClaims } from '../../dev/specimens/sampleRequests';
import {
  buildIdCard,
  buildPassport,
  getSpecimenDocument,
} from '../../dev/specimens/specimenDocuments';
import { createTestTrustStore } from '../../dev/specimens/testAuthority';
import { parseRequestLink } from '../../src/services/request/parseRequestLink';
import { createVerifyFlow, flushTasks, matchingFace } from '../../test/support/createVerifyFlow';
import { AnswerRejectionError } from './answerRejection';
import { checkAnswer } from './checkAnswer';
import { formatReport } from './formatReport';

const { age, name, holder } = sampleClaims;
const trustStore = createTestTrustStore();

/** Answers with proof, confirming any warning. */
async function createAnswer(claims = [age], specimen = getSpecimenDocument('passport')) {
  const flow = createVerifyFlow();
  const request = parseRequestLink(await flow.openRequest({ claims }));
  await flow.readDocument(specimen);
  flow.recordFaceResult(matchingFace);
  flow.setWarningConfirmed('unknown_issuer', true);
  flow.chooseEvidence('with_proof');
  await flow.sendAnswer();
  await flushTasks();
  return { request, answer: JSON.parse(flow.getBodies()[0]), trustStore, now: new Date() };
}

function findRejection(options, answerChanges = {}) {
  return checkAnswer({ ...options, answer: { ...options.answer, ...answerChanges } }).then(
    () => undefined,
    (error) => (error instanceof AnswerRejectionError ? error.rejection : Promise.reject(error)),
  );
}

test('an ECDSA chip signature verifies without DG14', async () => {
  const specimen = buildPassport({
    activeAuthentication: { kind: 'ec', curve: 'brainpoolP256r1', hashName: 'sha1' },
  });
  expect(await checkAnswer(await createAnswer([age], specimen))).toMatchObject({
    isProved: true,
    warnings: [],
  });
});

test('a document without DG15 is proved, with a replay warning', async () => {
  const report = await checkAnswer(await createAnswer([age], getSpecimenDocument('idCard')));
  expect(report).toMatchObject({ isProved: true, warnings: ['replayable'] });
});

test.each([
  ['callbackHost', 'bodega.example'],
  ['requestId', 'r-2'],
  ['nonce', 'another-nonce-of-the-business'],
])('a proof replayed with another %s has the wrong chip signature', async (field, value) => {
  const options = await createAnswer();
  const request = { ...options.request, [field]: value };
  const { requestId, nonce } = request;
  expect(await findRejection({ ...options, request }, { requestId, nonce })).toBe(
    'invalid_chip_signature',
  );
});

test('removing DG15 together with the signature does not skip the check', async () => {
  const options = await createAnswer();
  const changes = {
    dataGroups: { 1: options.answer.dataGroups[1] },
    activeAuthSignature: undefined,
  };
  expect(await findRejection(options, changes)).toBe('missing_chip_signature');
});

test('another DG1 is an altered data group', async () => {
  const options = await createAnswer();
  const dg1 = base64.encode(encodeDg1(buildMrzLines('TD3', { birthDate: '800314' })));
  expect(
    await findRejection(options, { dataGroups: { ...options.answer.dataGroups, 1: dg1 } }),
  ).toBe('altered_data_group');
});

test("the answer's own passiveAuth is not trusted", async () => {
  const options = await createAnswer([age], getSpecimenDocument('unknownIssuer'));
  expect(await findRejection(options, { passiveAuth: 'genuine' })).toBe('unknown_issuer');
});

test("the answer's own documentExpired is not trusted", async () => {
  const options = await createAnswer([age], getSpecimenDocument('expired'));
  const { warnings } = await checkAnswer({
    ...options,
    answer: { ...options.answer, documentExpired: false },
  });
  expect(warnings).toContain('document_expired');
});

test("a minor's forged age fails, whatever evaluatedOn says", async () => {
  const options = await createAnswer([age, name], getSpecimenDocument('minor'));
  const claims = options.answer.claims.map((claim) => ({ ...claim, result: true }));
  expect(await findRejection(options, { claims, evaluatedOn: '2060-01-01' })).toBe(
    'contradicted_claim',
  );
});

test.each([
  ['another parameter', [{ ...age, param: 16, result: true }]],
  ['another kind', [{ ...holder, result: true }]],
  ['a repeat', [true, false].map((result) => ({ ...age, result }))],
])('a claim with %s is a mismatch', async (_name, claims) => {
  expect(await findRejection(await createAnswer(), { claims })).toBe('claim_mismatch');
});

test.each([
  ['a holder claim', [age, holder], 'holder: yes, device-asserted'],
  ['a proved no', [name, { ...age, param: 99 }], 'age_over 99: no, proved by the issuer'],
])('%s is consistent but not proved', async (_name, claims, line) => {
  const report = await checkAnswer(await createAnswer(claims));
  expect(report.isProved).toBe(false);
  expect(formatReport(report)).toContain(line);
});

test('an answer that leaves out a requested claim is not proved', async () => {
  const options = await createAnswer([age, name]);
  const report = await checkAnswer({
    ...options,
    answer: { ...options.answer, claims: options.answer.claims.slice(1) },
  });
  expect(report.isProved).toBe(false);
  expect(formatReport(report)).toContain('age_over 18: declined by the holder');
});

test('a name that was stored with decomposed accents is the same claim', async () => {
  const options = await createAnswer([{ ...name, param: 'Ana Ruíz' }]);
  const claims = [{ ...name, param: 'Ana Ruíz'.normalize('NFD'), result: true }];
  expect(await findRejection(options, { claims })).toBeUndefined();
});

test('a refusal is not proved', async () => {
  const options = await createAnswer();
  const report = await checkAnswer({
    ...options,
    answer: { ...options.answer, outcome: 'refused' },
  });
  expect(report.isProved).toBe(false);
  expect(formatReport(report)).toContain('the holder refused');
});

test("a truncated name is proved up to the field's length", async () => {
  const specimen = buildIdCard({
    mrzLines: buildMrzLines('TD1', { name: 'FERNANDEZ<RODRIGUEZ<<FRANCISCO<JAVIER' }),
  });
  const claim = { ...name, param: 'Francisco Javier Fernández Rodríguez' };
  const report = await checkAnswer(await createAnswer([claim], specimen));
  expect(report).toMatchObject({ isProved: true, findings: [{ basis: 'proved_truncated' }] });
});

test('an age that needed DG11 is device-asserted', async () => {
  const specimen = buildIdCard({
    mrzLines: buildMrzLines('TD1', { birthDate: '240601' }),
    additionalDetails: { fullBirthDate: '19240601' },
  });
  const report = await checkAnswer(await createAnswer([{ ...age, param: 65 }], specimen));
  expect(report).toMatchObject({ isProved: false, findings: [{ basis: 'asserted_from_dg11' }] });
});

test('a birthday that has begun only in another time zone is device-asserted', async () => {
  const options = await createAnswer();
  const { findings } = await checkAnswer({ ...options, now: new Date(2008, 2, 13, 23, 59) });
  expect(findings).toMatchObject([{ basis: 'asserted_by_time_zone' }]);
});

test('changing any byte of a data group or the chip signature is rejected with a cause', async () => {
  const options = await createAnswer();
  const { dataGroups, activeAuthSignature } = options.answer;
  const property = fc.asyncProperty(
    fc.nat(),
    fc.integer({ min: 1, max: 255 }),
    async (index, mask) => {
      function changeByte(encoded) {
        const bytes = base64.decode(encoded);
        bytes[index % bytes.length] ^= mask;
        return base64.encode(bytes);
      }
      const changeSets = [
        { dataGroups: { ...dataGroups, 1: changeByte(dataGroups[1]) } },
        { dataGroups: { ...dataGroups, 15: changeByte(dataGroups[15]) } },
        { activeAuthSignature: changeByte(activeAuthSignature) },
      ];
      for (const changes of changeSets) expect(await findRejection(options, changes)).toBeDefined();
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 25 });
});
