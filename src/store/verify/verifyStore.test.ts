import { createHash } from 'node:crypto';

import { hex } from '@scure/base';

import { cloneDocument } from '../../../dev/specimens/buildDocument';
import { sampleClaims } from '../../../dev/specimens/sampleRequests';
import { getSpecimenDocument } from '../../../dev/specimens/specimenDocuments';
import {
  createVerifyFlow,
  flushTasks,
  matchingFace,
  otherFace,
} from '../../../test/support/createVerifyFlow';

const { age, name, holder } = sampleClaims;
const HOUR_MS = 3_600_000;

async function reachSelfie(claims = [age, holder]) {
  const flow = createVerifyFlow();
  const link = await flow.openRequest({ claims });
  await flow.readDocument();
  return { ...flow, link };
}

async function sendAnswersOnly(flow) {
  flow.chooseEvidence('answers_only');
  await flow.sendAnswer();
  await flushTasks();
  return flow.getBodies().map((body) => JSON.parse(body));
}

describe('opening a link', () => {
  test.each([
    ['no_reader', { isTablet: true }],
    ['clock_behind', { buildDate: new Date(Date.now() + 48 * HOUR_MS) }],
  ])('is blocked by %s and logs nothing', async (cause, deviceChanges) => {
    const flow = createVerifyFlow();
    flow.device.scenario.setState(deviceChanges);
    await flow.openRequest();
    expect(flow.getFlow().block).toEqual({ cause });
    expect(await flow.listRows()).toEqual([]);
  });

  test('is blocked before any chip is read when the log cannot be written', async () => {
    const flow = createVerifyFlow();
    flow.log.scenario.setState({ areWritesFailing: true });
    await flow.openRequest();
    expect(flow.getFlow().block).toEqual({ cause: 'log_unavailable' });
  });

  test('twice at once starts one flow', async () => {
    const flow = createVerifyFlow();
    const link = await createVerifyFlow().openRequest();
    await Promise.all([flow.openLink(link), flow.openLink(link)]);
    expect(await flow.listRows()).toHaveLength(1);
  });

  test('again after closing it gives one row', async () => {
    const flow = createVerifyFlow();
    const link = await flow.openRequest();
    flow.endFlow();
    await flow.openLink(link);
    await flow.readDocument();
    await sendAnswersOnly(flow);
    expect(await flow.listRows()).toMatchObject([{ status: 'completed' }]);
  });

  test('again on another day gives a row with that date', async () => {
    const flow = createVerifyFlow();
    const link = await flow.openRequest({ lifetimeSeconds: 48 * 3600 });
    flow.device.scenario.setState({ clockOffsetMs: 25 * HOUR_MS });
    await flow.openLink(link);
    expect(await flow.listRows()).toHaveLength(2);
  });

  test('again after a posted refusal keeps the row of that refusal', async () => {
    const flow = createVerifyFlow();
    const link = await flow.openRequest();
    await flow.readDocument();
    await flow.sendRefusal();
    await flow.openLink(link);
    await flow.readDocument();
    await sendAnswersOnly(flow);
    expect(await flow.listRows()).toMatchObject([{ status: 'completed' }, { status: 'refused' }]);
  });

  test('again after it expired during the flow gives one row', async () => {
    const flow = createVerifyFlow();
    const link = await flow.openRequest();
    await flow.readDocument();
    flow.device.scenario.setState({ clockOffsetMs: HOUR_MS });
    flow.finishIfExpired();
    await flow.openLink(link);
    await flow.openLink(link);
    expect(await flow.listRows()).toMatchObject([{ status: 'expired' }]);
  });

  test('shows the row of a completed answer, even after the expiry', async () => {
    const flow = createVerifyFlow();
    const link = await flow.openRequest();
    await flow.readDocument();
    const [{ locator }] = await sendAnswersOnly(flow);
    flow.device.scenario.setState({ clockOffsetMs: HOUR_MS });
    await flow.openLink(link);
    expect(flow.getFlow().block).toMatchObject({ cause: 'already_answered', row: { locator } });
  });

  test("does not mistake another host's requestId for an answered one", async () => {
    const flow = createVerifyFlow();
    await flow.openRequest({ requestId: 'r-1' });
    await flow.readDocument();
    await sendAnswersOnly(flow);
    await flow.openRequest({ requestId: 'r-1', callbackUrl: 'https://bodega.example/a' });
    expect(flow.getFlow().step).toBe('review');
  });

  test('tries again after a failed delivery', async () => {
    const flow = createVerifyFlow();
    flow.business.scenario.setState({ callbackResponse: 400 });
    const link = await flow.openRequest();
    await flow.readDocument();
    await sendAnswersOnly(flow);
    await flow.openLink(link);
    expect(flow.getFlow().step).toBe('review');
  });
});

test('the chip signs SHA-256 of the callback origin, requestId and nonce', async () => {
  const flow = createVerifyFlow();
  const nonce = 'b1946ac92492d2347c6235b4';
  await flow.openRequest({
    callbackUrl: 'https://Mirador.example:8443/a?b',
    requestId: 'r-ñ',
    nonce,
  });
  flow.startChipRead();
  const digest = createHash('sha256').update(`["https://mirador.example:8443","r-ñ","${nonce}"]`);
  expect(hex.encode(flow.chipStore.getState().job.activeAuthChallenge)).toBe(
    digest.digest('hex').slice(0, 16),
  );
});

test('declining the holder claim skips the portrait and the selfie', async () => {
  const flow = createVerifyFlow();
  await flow.openRequest({ claims: [age, holder] });
  flow.setClaimApproved('holder', false);
  await flow.readDocument();
  expect(flow.chipStore.getState().job).toMatchObject({ needsPortrait: false, stepCount: 3 });
  expect(flow.getFlow().step).toBe('consent');
});

test.each([
  ['declining', (flow) => flow.declineRequest()],
  ['abandoning', async (flow) => flow.readDocument().then(flow.endFlow)],
])('%s logs refused, keeps no chip data and posts nothing', async (_name, leaveFlow) => {
  const flow = createVerifyFlow();
  await flow.openRequest();
  await leaveFlow(flow);
  expect(await flow.listRows()).toMatchObject([
    { status: 'refused', callbackHost: 'checkin.mirador.example' },
  ]);
  expect(JSON.stringify(flow.getFlow())).not.toContain('chipRead');
  expect(flow.getBodies()).toEqual([]);
});

test.each([
  ['an altered DG1', () => getSpecimenDocument('alteredDg1')],
  ['a copied chip', () => cloneDocument(getSpecimenDocument('passport'))],
])('%s logs failed and cannot be sent', async (_name, getSpecimen) => {
  const flow = createVerifyFlow();
  await flow.openRequest();
  await flow.readDocument(getSpecimen());
  expect(await sendAnswersOnly(flow)).toEqual([]);
  expect(await flow.listRows()).toMatchObject([{ status: 'failed', failureReason: 'tampered' }]);
});

test.each([
  ['review', async () => {}, (flow) => flow.startChipRead()],
  ['chip', (flow) => flow.startChipRead(), (flow) => flow.finishIfExpired()],
  ['selfie', (flow) => flow.readDocument(), (flow) => flow.recordFaceResult(matchingFace)],
  ['consent', (flow) => flow.readDocument().then(flow.skipHolderClaim), sendAnswersOnly],
  [
    'consent',
    (flow) => flow.readDocument().then(flow.skipHolderClaim),
    (flow) => flow.sendRefusal(),
  ],
])('expiry at %s logs expired and posts nothing', async (step, reachStep, continueFlow) => {
  const flow = createVerifyFlow();
  await flow.openRequest({ claims: [age, holder] });
  await reachStep(flow);
  expect(flow.getFlow().step).toBe(step);
  flow.device.scenario.setState({ clockOffsetMs: HOUR_MS });
  await continueFlow(flow);
  expect(flow.getFlow().outcome).toEqual({ kind: 'expired' });
  expect(await flow.listRows()).toMatchObject([{ status: 'expired' }]);
  expect(flow.getBodies()).toEqual([]);
});

describe('the selfie', () => {
  test('must match before anything can be sent', async () => {
    const flow = await reachSelfie();
    flow.recordFaceResult(otherFace);
    flow.recordFaceResult({ score: 1, liveness: 'no_blink' });
    expect(await sendAnswersOnly(flow)).toEqual([]);

    flow.recordFaceResult(matchingFace);
    const [answer] = await sendAnswersOnly(flow);
    expect(answer.claims[1]).toEqual({ kind: 'holder', result: true });
    expect(await flow.listRows()).toMatchObject([{ status: 'completed', faceMatchScore: 0.8 }]);
  });

  test('keeps its count through Back, reopening and a restart', async () => {
    const first = await reachSelfie();
    first.recordFaceResult(otherFace);
    first.returnToReview();
    await first.readDocument();
    first.recordFaceResult(otherFace);
    await flushTasks();

    const second = createVerifyFlow(first.log.disk);
    await second.openLink(first.link);
    await second.readDocument();
    second.recordFaceResult(otherFace);
    expect(second.getFlow().outcome).toEqual({ kind: 'face_mismatch' });
    const [row] = await second.listRows();
    expect(row).toMatchObject({
      status: 'failed',
      failureReason: 'face_mismatch',
      failedSelfieCount: 3,
    });
    expect(second.getBodies()).toEqual([]);
  });

  test('cannot be approved again after three failures', async () => {
    const flow = await reachSelfie();
    for (let attempt = 0; attempt < 3; attempt += 1) flow.recordFaceResult(otherFace);
    await flushTasks();
    await flow.openLink(flow.link);
    flow.setClaimApproved('holder', true);
    expect(flow.getFlow().session.approvedClaims).toEqual([age]);
  });

  test('is needed again for another read', async () => {
    const flow = await reachSelfie();
    flow.recordFaceResult(matchingFace);
    flow.returnToReview();
    await flow.readDocument(getSpecimenDocument('minor'));
    expect(flow.getFlow().step).toBe('selfie');
  });

  test('can be skipped, which leaves the holder claim out', async () => {
    const flow = await reachSelfie();
    flow.skipHolderClaim();
    expect((await sendAnswersOnly(flow))[0].claims).toEqual([{ ...age, result: true }]);
  });

  test('declines the request when it is skipped with no other claim', async () => {
    const flow = await reachSelfie([holder]);
    flow.skipHolderClaim();
    expect(flow.getFlow().outcome).toEqual({ kind: 'declined' });
  });
});

describe('consent', () => {
  test('sends nothing until the evidence is chosen', async () => {
    const flow = createVerifyFlow();
    await flow.openRequest({ claims: [age, name] });
    await flow.readDocument();
    await flow.sendAnswer();
    await flushTasks();
    expect(flow.getBodies()).toEqual([]);
  });

  test('logs the document and the score although the log was unwritable during the read', async () => {
    const flow = createVerifyFlow();
    await flow.openRequest({ claims: [age, holder] });
    flow.log.scenario.setState({ areWritesFailing: true });
    await flow.readDocument();
    flow.recordFaceResult(matchingFace);
    await flushTasks();
    flow.log.scenario.setState({ areWritesFailing: false });
    await sendAnswersOnly(flow);
    expect(await flow.listRows()).toMatchObject([
      { status: 'completed', documentKind: 'passport', faceMatchScore: 0.8 },
    ]);
  });

  test('reports a delivered answer whose final status could not be logged', async () => {
    const flow = createVerifyFlow();
    await flow.openRequest();
    await flow.readDocument();
    flow.business.scenario.subscribe(() => flow.log.scenario.setState({ areWritesFailing: true }));
    await sendAnswersOnly(flow);
    expect(flow.getFlow()).toMatchObject({
      outcome: { delivery: { status: 'completed' } },
      hasLogFailed: true,
    });
  });

  test('sends once for two calls, and no refusal after them', async () => {
    const flow = createVerifyFlow();
    await flow.openRequest();
    await flow.readDocument();
    flow.chooseEvidence('answers_only');
    await Promise.all([flow.sendAnswer(), flow.sendAnswer(), flow.sendRefusal()]);
    await flushTasks();
    expect(flow.getBodies()).toHaveLength(1);
  });

  test.each([
    [
      'unknown_issuer',
      { passiveAuth: 'unknown_issuer' },
      () => getSpecimenDocument('unknownIssuer'),
    ],
    [
      'chip_check_incomplete',
      { chipAuthenticity: 'incomplete' },
      () => ({ ...getSpecimenDocument('passport'), signChallenge: undefined }),
    ],
  ])('needs %s confirmed, and flags it', async (warning, flags, getSpecimen) => {
    const flow = createVerifyFlow();
    await flow.openRequest();
    await flow.readDocument(getSpecimen());
    expect(await sendAnswersOnly(flow)).toEqual([]);

    flow.setWarningConfirmed(warning, true);
    expect(await sendAnswersOnly(flow)).toMatchObject([flags]);
    expect(await flow.listRows()).toMatchObject([flags]);
  });
});
