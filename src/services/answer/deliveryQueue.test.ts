import { createVerifyStandIns } from '../../../dev/stand-ins/verifyStandIns';
import {
  createFakeCallbackClient,
  type ScriptedReply,
} from '../../../test/support/createFakeCallbackClient';
import { createTestLog } from '../../../test/support/createTestLog';
import { buildRefusal } from './buildAnswer';
import { createDeliveryQueue } from './deliveryQueue';

const START_MS = Date.parse('2027-01-10T18:00:00Z');
const claims = [{ kind: 'age_over', param: 18, result: true }];
const approvedAnswer = { outcome: 'approved', claims, sod: 'AA==', dataGroups: { 1: 'AA==' } };

function createTestQueue(replies: ScriptedReply[] = [{ outcome: 200 }], disk?) {
  const { callbackClient, posts } = createFakeCallbackClient(replies);
  const { scenario, services } = createVerifyStandIns({ hasLatency: false });
  const log = createTestLog({ disk });
  const { validationLog } = log;
  const clock = { getNow: () => new Date() };
  const queue = createDeliveryQueue({ ...services, callbackClient, clock, validationLog });

  async function createDelivery({
    requestId = 'r-1',
    lifetimeMs = 600_000,
    isRefusal = false,
  } = {}) {
    const request = {
      requestId,
      callbackUrl: 'https://mirador.example/a',
      callbackHost: 'mirador.example',
      expiresAt: new Date(START_MS + lifetimeMs).toISOString(),
    };
    const { id } = await validationLog.addValidation({ type: 'verify', status: 'refused' });
    const states = [];
    const answer = isRefusal ? buildRefusal(request) : approvedAnswer;
    const delivery = {
      request,
      answer,
      validationId: id,
      onStateChange: (state) => states.push(state),
    };
    return { id, states, delivery, getRow: () => validationLog.getValidation(id) };
  }

  async function enqueue(options?) {
    const job = await createDelivery(options);
    const failure = await queue.enqueue(job.delivery);
    await jest.advanceTimersByTimeAsync(0);
    return { ...job, failure };
  }

  async function setOnline(isOnline) {
    scenario.setState({ isOnline });
    await jest.advanceTimersByTimeAsync(0);
  }

  const getPostTimes = () => posts.map(({ timeMs }) => timeMs - START_MS);
  return { queue, log, posts, getPostTimes, createDelivery, enqueue, setOnline };
}

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

test.each([
  [200, { status: 'completed' }],
  [204, { status: 'completed' }],
  [302, { status: 'failed', failureReason: 'redirected' }],
  [400, { status: 'failed', failureReason: 'rejected' }],
  [429, { status: 'failed', failureReason: 'rejected' }],
])('status %i decides the row after one POST', async (outcome, expected) => {
  const { enqueue, posts } = createTestQueue([{ outcome }]);
  const { getRow } = await enqueue();
  await jest.runAllTimersAsync();
  expect(posts).toHaveLength(1);
  expect(await getRow()).toMatchObject({
    ...expected,
    claimsSent: claims,
    evidenceSent: ['sod', 'dg1'],
  });
  expect((await getRow()).deliveryPhase).toBeUndefined();
});

test.each([500, 'timeout', 'network_error'])(
  '%s is retried after 2, 4 and 8 s with identical bytes',
  async (outcome) => {
    const { enqueue, posts, getPostTimes } = createTestQueue([{ outcome }]);
    const { getRow } = await enqueue();
    await jest.runAllTimersAsync();
    expect(getPostTimes()).toEqual([0, 2000, 6000, 14_000]);
    expect(new Set(posts.map(({ payload }) => payload)).size).toBe(1);
    expect(await getRow()).toMatchObject({ status: 'failed', failureReason: 'unreachable' });
  },
);

test('a retry that succeeds completes the row', async () => {
  const { enqueue } = createTestQueue([{ outcome: 503 }, { outcome: 200 }]);
  const { states, getRow } = await enqueue();
  expect(states.at(-1)).toEqual({ status: 'retrying', retryNumber: 1 });
  await jest.runAllTimersAsync();
  expect(await getRow()).toMatchObject({ status: 'completed' });
});

test('the row is pending while the POST is in flight', async () => {
  const { getRow } = await createTestQueue([{ outcome: 200, delayMs: 1000 }]).enqueue();
  expect(await getRow()).toMatchObject({ status: 'pending', deliveryPhase: 'sending' });
});

test('a lost connection returns to the queue and uses no retry', async () => {
  const loseConnection = { outcome: 'network_error', onSend: () => setOnline(false) };
  const { enqueue, setOnline, posts } = createTestQueue([loseConnection, { outcome: 500 }]);
  const { getRow } = await enqueue();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await getRow()).toMatchObject({ status: 'pending', deliveryPhase: 'queued' });

  await setOnline(true);
  await jest.runAllTimersAsync();
  expect(posts).toHaveLength(5);
});

test('an answer that is still offline at the expiry is never posted', async () => {
  const { enqueue, setOnline, posts } = createTestQueue();
  await setOnline(false);
  const { states, getRow } = await enqueue({ lifetimeMs: 12_345 });
  await jest.advanceTimersByTimeAsync(12_345);
  await setOnline(true);
  expect(posts).toEqual([]);
  expect(states.at(-1)).toEqual({ status: 'expired', wasPosted: false });
  expect(await getRow()).toMatchObject({ status: 'expired' });
  expect((await getRow()).claimsSent).toBeUndefined();
});

test('no retry is made after the expiry', async () => {
  const { enqueue, getPostTimes } = createTestQueue([{ outcome: 500 }]);
  const { states } = await enqueue({ lifetimeMs: 5000 });
  await jest.runAllTimersAsync();
  expect(getPostTimes()).toEqual([0, 2000]);
  expect(states.at(-1)).toEqual({ status: 'expired', wasPosted: true });
});

test.each([
  ['deleting the row', (validationLog, id) => validationLog.deleteValidation(id)],
  ['clearing the log', (validationLog) => validationLog.clearLog()],
])('%s cancels the delivery', async (_name, removeRow) => {
  const { enqueue, setOnline, posts, log } = createTestQueue();
  await setOnline(false);
  const { id, states, getRow } = await enqueue();
  await removeRow(log.validationLog, id);
  await setOnline(true);
  expect(posts).toEqual([]);
  expect(states.at(-1)).toEqual({ status: 'queued' });
  expect(await getRow()).toBeUndefined();
});

test('nothing is posted when the row cannot be made pending', async () => {
  const { queue, createDelivery, log, posts } = createTestQueue();
  const { delivery } = await createDelivery();
  log.scenario.setState({ areWritesFailing: true });
  expect(await queue.enqueue(delivery)).toBe('log_unavailable');
  await jest.runAllTimersAsync();
  expect(posts).toEqual([]);
});

test('nothing is posted when the log fails while the answer is queued', async () => {
  const { enqueue, setOnline, log, posts } = createTestQueue();
  await setOnline(false);
  const { states } = await enqueue();
  log.scenario.setState({ areWritesFailing: true });
  await setOnline(true);
  expect(posts).toEqual([]);
  expect(states.at(-1)).toEqual({ status: 'failed', reason: 'not_sent' });
});

test('the 21st queued answer is refused until the queue drains', async () => {
  const { enqueue, setOnline, posts } = createTestQueue();
  await setOnline(false);
  for (let index = 0; index < 20; index += 1) await enqueue({ requestId: `r-${index}` });
  expect((await enqueue({ requestId: 'last' })).failure).toBe('queue_full');
  await setOnline(true);
  expect((await enqueue({ requestId: 'last' })).failure).toBeUndefined();
  expect(posts).toHaveLength(21);
});

test('a refusal leaves its row refused, whatever the callback answers', async () => {
  const { getRow } = await createTestQueue([{ outcome: 400 }]).enqueue({ isRefusal: true });
  expect(await getRow()).toMatchObject({ status: 'refused' });
});

test('an answer replaces the queued refusal of the same request', async () => {
  const { enqueue, setOnline, posts } = createTestQueue();
  await setOnline(false);
  await enqueue({ isRefusal: true });
  await enqueue();
  await setOnline(true);
  expect(posts.map(({ payload }) => JSON.parse(payload).outcome)).toEqual(['approved']);
});

describe('at the next launch', () => {
  async function readRowAfterRestart({ log }, id) {
    jest.clearAllTimers();
    const nextRun = createTestQueue(undefined, log.disk);
    await nextRun.queue.failInterruptedRows();
    return nextRun.log.validationLog.getValidation(id);
  }

  test('an answer that was only queued failed as not sent', async () => {
    const run = createTestQueue();
    await run.setOnline(false);
    const { id } = await run.enqueue();
    expect(await readRowAfterRestart(run, id)).toMatchObject({
      status: 'failed',
      failureReason: 'not_sent',
    });
  });

  test('an answer in flight failed as delivery unknown', async () => {
    const run = createTestQueue([{ outcome: 200, delayMs: 1000 }]);
    const { id } = await run.enqueue();
    expect(await readRowAfterRestart(run, id)).toMatchObject({ failureReason: 'delivery_unknown' });
  });

  test('an answer that returned to the queue after a POST failed as delivery unknown', async () => {
    const run = createTestQueue([{ outcome: 'network_error', onSend: () => run.setOnline(false) }]);
    const { id } = await run.enqueue();
    expect(await readRowAfterRestart(run, id)).toMatchObject({ failureReason: 'delivery_unknown' });
  });
});

test('recovery leaves the answers of this run pending', async () => {
  const { enqueue, setOnline, queue } = createTestQueue();
  await setOnline(false);
  const { getRow } = await enqueue();
  await queue.failInterruptedRows();
  expect(await getRow()).toMatchObject({ status: 'pending' });
});
