import { base64 } from '@scure/base';
import fc from 'fast-check';

import { buildMrzLines } from '../../../dev/specimens/buildMrzLines';
import { specimenHolder } from '../../../dev/specimens/identities';
import { getSpecimenPortrait } from '../../../dev/specimens/portraits';
import { sampleClaims } from '../../../dev/specimens/sampleRequests';
import { buildPassport, getSpecimenDocument } from '../../../dev/specimens/specimenDocuments';
import { createVerifyFlow, flushTasks, matchingFace } from '../../../test/support/createVerifyFlow';
import { parseDg1 } from '../../emrtd/lds/dg1';
import { answerSchema } from '../../services/answer/answerPayload';

const { age, name, holder } = sampleClaims;
const SAMPLE_LENGTH = 24;

const specimens = {
  idCard: getSpecimenDocument('idCard'),
  withDg11: buildPassport({
    mrzLines: buildMrzLines('TD3'),
    additionalDetails: { fullName: 'RUIZ<<ANA<SECRETA', fullBirthDate: '19900314' },
  }),
};

/** Each claim is absent, or is requested with each result and is approved or declined. */
function listClaimCases(variants) {
  const cases = variants.flatMap((claim) =>
    [true, false].map((isApproved) => [{ claim, isApproved }]),
  );
  return [[], ...cases];
}

const claimCases = listClaimCases([age, { ...age, param: 65 }])
  .flatMap((ageCase) =>
    listClaimCases([name, { ...name, param: 'Eva Soler' }]).map((nameCase) => [
      ...ageCase,
      ...nameCase,
    ]),
  )
  .flatMap((cases) => listClaimCases([holder]).map((holderCase) => [...cases, ...holderCase]))
  .filter((cases) => cases.some(({ isApproved }) => isApproved));

const everyCombination = Object.keys(specimens).flatMap((specimenName) =>
  ['answers_only', 'with_proof', 'cancel'].flatMap((choice) =>
    claimCases.map((cases) => [{ specimenName, choice, cases }]),
  ),
);

async function postAnswer({ specimenName, choice, cases }) {
  const flow = createVerifyFlow();
  await flow.openRequest({
    requestId: 'r-1',
    nonce: 'n'.repeat(16),
    claims: cases.map(({ claim }) => claim),
  });
  for (const { claim, isApproved } of cases) flow.setClaimApproved(claim.kind, isApproved);
  await flow.readDocument(specimens[specimenName]);
  flow.recordFaceResult(matchingFace);
  if (choice !== 'cancel') flow.chooseEvidence(choice);
  await (choice === 'cancel' ? flow.sendRefusal() : flow.sendAnswer());
  await flushTasks();
  expect(flow.getBodies()).toHaveLength(1);
  return flow.getBodies()[0];
}

/** The body, and every string in it decoded as base64. */
function expandBody(body) {
  const values = body.match(/[\w+/=]{16,}/g) ?? [];
  return Buffer.concat([Buffer.from(body), ...values.map((value) => Buffer.from(value, 'base64'))]);
}

function containsSample(bytes, file) {
  const offset = Math.floor((file.length - SAMPLE_LENGTH) / 2);
  return bytes.includes(Buffer.from(file.subarray(offset, offset + SAMPLE_LENGTH)));
}

test('for every set of claims and choices, the posted bytes hold only what was approved', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...everyCombination.flat()),
    async (combination) => {
      const { specimenName, choice, cases } = combination;
      const { dataGroups } = specimens[specimenName];
      const body = await postAnswer(combination);
      const answer = answerSchema.parse(JSON.parse(body));
      const bytes = expandBody(body);

      const disclosedNumbers = [...dataGroups.keys()].filter((number) =>
        containsSample(bytes, dataGroups.get(number)),
      );
      expect(disclosedNumbers.filter((number) => [2, 11].includes(number))).toEqual([]);
      expect(
        containsSample(bytes, getSpecimenPortrait(specimenName === 'idCard' ? 'jp2' : 'jpeg')),
      ).toBe(false);

      const declinedClaims = cases
        .filter(({ isApproved }) => !isApproved || choice === 'cancel')
        .map(({ claim }) => claim);
      for (const claim of declinedClaims) expect(body).not.toContain(`"${claim.kind}"`);

      const isDg1Claim = ({ kind }) => kind !== 'holder';
      const hasProof =
        choice === 'with_proof' &&
        !declinedClaims.some(isDg1Claim) &&
        answer.claims.some((claim) => isDg1Claim(claim) && claim.result);
      if (hasProof) return void expect(answer.dataGroups[1]).toBe(base64.encode(dataGroups.get(1)));

      expect(answer).not.toHaveProperty('dataGroups');
      expect(answer).not.toHaveProperty('activeAuthSignature');
      expect(disclosedNumbers.filter((number) => [1, 15].includes(number))).toEqual([]);
      const { birthDate, documentNumber, surname } = parseDg1(dataGroups.get(1));
      const secrets = [
        birthDate,
        '1990-03-14',
        documentNumber,
        `${surname}<`,
        specimenHolder.personalNumber,
      ];
      expect(secrets.filter((secret) => bytes.includes(secret))).toEqual([]);
    },
  );

  // Examples run first, so the property is checked exhaustively.
  await fc.assert(property, { examples: everyCombination, numRuns: everyCombination.length });
});
