import { createChipStandIns } from '../../../dev/stand-ins/chipStandIns';
import { specimenIdCard } from '../../../dev/specimens/identities';
import { buildPassport, getSpecimenDocument } from '../../../dev/specimens/specimenDocuments';
import { createFakeChipReader } from '../../../test/support/createFakeChipReader';
import { createTestHost } from '../../../test/support/createTestHost';
import { UnsupportedAlgorithmError } from '../../emrtd/x509/unsupportedAlgorithmError';
import { createChipStore } from './chipStore';

const canKey = { kind: 'can', can: specimenIdCard.can };
const passportKey = getSpecimenDocument('passport').mrzKey;
const verifyJob = {
  purpose: 'verify',
  needsPortrait: false,
  activeAuthChallenge: Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8),
  stepCount: 3,
};

async function createHarness({ job = { purpose: 'read' }, scenario = {}, services = {} } = {}) {
  const host = await createTestHost();
  const clock = { getNow: () => new Date(2027, 0, 10) };
  const chip = createChipStandIns({ ...host, clock });
  const addValidation = jest.fn(async (draft) => ({ id: 'row-1', ...draft }));
  const store = createChipStore({
    ...chip.services,
    skia: host.skia,
    clock,
    validationLog: { addValidation },
    ...services,
  });
  const flows = [];
  store.subscribe(({ flow }) => flows.push(flow));
  chip.scenario.setState(scenario);
  store.getState().startJob(job);

  function startScan(key = canKey, documentType = 'national_id') {
    const sheetMessages = { getSheetMessage: ({ stage }) => stage };
    store.getState().startScan({ key, documentType, sheetMessages });
  }

  function waitForOutcome() {
    return new Promise((resolve) => {
      store.subscribe(({ flow }) => flow.phase !== 'scanning' && resolve(flow));
    });
  }

  function runScan(key, documentType) {
    startScan(key, documentType);
    return waitForOutcome();
  }

  function retryScan() {
    store.getState().retryScan();
    return waitForOutcome();
  }

  return { ...store.getState(), store, chip, flows, addValidation, startScan, runScan, retryScan };
}

/** A reader whose attempts end only when the test resolves them. */
function createManualReader() {
  const attempts = [];
  const runAttempt = (options) => new Promise((resolve) => attempts.push({ ...options, resolve }));
  return { attempts, chipReader: { createSession: () => ({ runAttempt }) } };
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

describe('scanning', () => {
  it('passes through the four stages in order', async () => {
    const { runScan, flows } = await createHarness();
    await runScan();
    const stages = new Set(flows.flatMap(({ stage }) => stage ?? []));
    expect([...stages]).toEqual(['connecting', 'authenticating', 'reading', 'checking']);
  });

  it('reads no portrait and signs the given challenge in a verify job', async () => {
    const { runScan } = await createHarness({ job: verifyJob, scenario: { document: 'passport' } });
    const { chipRead } = (await runScan(passportKey, 'passport')).document;
    expect(chipRead.dataGroups.has(2)).toBe(false);
    expect(chipRead.cloneCheck.challenge).toEqual(verifyJob.activeAuthChallenge);
  });

  it('finishes a read whose portrait cannot be decoded', async () => {
    const { runScan } = await createHarness({ scenario: { document: 'undecodablePortrait' } });
    expect(await runScan()).toMatchObject({
      portraitUri: undefined,
      document: { passiveAuth: 'genuine' },
    });
  });

  it.each([
    ['wrong_can', 'idCard', { kind: 'can', can: '000000' }],
    ['wrong_details', 'passport', { ...passportKey, birthDate: '900315' }],
    ['can_not_supported', 'passport', canKey],
  ])('returns to key entry with %s', async (rejection, document, key) => {
    const { runScan } = await createHarness({ scenario: { document } });
    expect(await runScan(key)).toEqual({ phase: 'entering_key', rejection });
  });

  it('resumes after tag loss without lowering the progress', async () => {
    const { runScan, retryScan, flows } = await createHarness({
      scenario: { tagLossFraction: 0.3 },
    });
    const interruption = await runScan();
    expect(interruption.failure).toBe('tag_lost');
    expect(interruption.fraction).toBeGreaterThan(0);

    expect((await retryScan()).phase).toBe('inspected');
    const fractions = flows.flatMap(({ fraction }) => fraction ?? []);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });

  it('reads the document that replaces a bank card', async () => {
    const { runScan, retryScan, chip } = await createHarness({
      scenario: { document: 'bankCard' },
    });
    expect((await runScan()).failure).toBe('not_a_document');
    chip.scenario.setState({ document: 'idCard' });
    expect((await retryScan()).phase).toBe('inspected');
  });

  it('reports a signed DG1 that cannot be parsed as malformed, not as a verdict', async () => {
    const document = buildPassport({ dataGroups: { 1: Uint8Array.of(0x61, 0x02, 0x04, 0x00) } });
    const { runScan } = await createHarness({ scenario: { document } });
    expect((await runScan(passportKey, 'passport')).failure).toBe('malformed_data');
  });

  it.each([
    ['unsupported_algorithm', new UnsupportedAlgorithmError('1.2.3')],
    ['unexpected', new Error('The trust list did not load')],
  ])('ends in %s when the inspection rejects', async (failure, error) => {
    const trustStore = { findAnchors: () => Promise.reject(error) };
    const { runScan } = await createHarness({ services: { trustStore } });
    expect(await runScan()).toMatchObject({ phase: 'interrupted', failure });
  });
});

describe('attempts', () => {
  async function listPollingModes(documentType, attemptScripts) {
    const { attempts, chipReader } = createManualReader();
    const { startScan, store } = await createHarness({ services: { chipReader } });
    startScan(canKey, documentType);
    for (const { stage = 'connecting', failure } of attemptScripts) {
      await flushPromises();
      attempts.at(-1).onProgress({ stage, fraction: 0 });
      attempts.at(-1).resolve({ status: 'failed', failure });
      await flushPromises();
      store.getState().retryScan();
    }
    await flushPromises();
    return attempts.map(({ usesPacePolling }) => usesPacePolling);
  }

  it('alternates PACE polling while an ID card is not found', async () => {
    const scripts = [{ failure: 'no_tag' }, { failure: 'cancelled' }];
    expect(await listPollingModes('national_id', scripts)).toEqual([false, true, false]);
  });

  it('keeps the polling mode that found the card', async () => {
    const scripts = [
      { failure: 'no_tag' },
      { stage: 'reading', failure: 'tag_lost' },
      { failure: 'no_tag' },
    ];
    expect(await listPollingModes('national_id', scripts)).toEqual([false, true, true, true]);
  });

  it('never uses PACE polling for a passport', async () => {
    expect(await listPollingModes('passport', [{ failure: 'no_tag' }])).toEqual([false, false]);
  });

  it('starts one attempt when the key is submitted twice', async () => {
    const { attempts, chipReader } = createManualReader();
    const { startScan } = await createHarness({ services: { chipReader } });
    startScan();
    startScan();
    await flushPromises();
    attempts[0].resolve({ status: 'failed', failure: 'no_tag' });
    await flushPromises();
    expect(attempts).toHaveLength(1);
  });

  it('lets a cancelled attempt close before the next starts, and ignores its result', async () => {
    const { attempts, chipReader } = createManualReader();
    const { startScan, closeScan, store } = await createHarness({ services: { chipReader } });
    startScan();
    await flushPromises();
    closeScan();
    startScan();
    await flushPromises();
    expect(attempts.map(({ signal }) => signal.aborted)).toEqual([true]);

    attempts[0].resolve({ status: 'failed', failure: 'wrong_key' });
    await flushPromises();
    expect(attempts).toHaveLength(2);
    expect(store.getState().flow.phase).toBe('scanning');
  });

  it.each(['connecting', 'authenticating', 'reading', 'checking'])(
    'keeps nothing and logs nothing when the flow ends while %s',
    async (stage) => {
      const { runScan, endFlow, store, addValidation } = await createHarness();
      store.subscribe(({ flow }) => flow.stage === stage && queueMicrotask(endFlow));
      await runScan();
      await flushPromises();
      expect(store.getState().flow).toEqual({ phase: 'idle' });
      expect(addValidation).not.toHaveBeenCalled();
    },
  );
});

describe('logging', () => {
  function createReplayHarness(specimenName, job) {
    return createHarness({ job, services: { chipReader: createFakeChipReader(specimenName) } });
  }

  it('writes one row however often the read is saved', async () => {
    const { runScan, saveRead, endFlow, addValidation } = await createReplayHarness();
    await runScan();
    await Promise.all([saveRead(), saveRead()]);
    endFlow();
    expect(addValidation).toHaveBeenCalledTimes(1);
  });

  it('logs an unsaved read when the flow ends, with no personal value', async () => {
    const { runScan, endFlow, addValidation } = await createReplayHarness('expired');
    await runScan();
    endFlow();
    expect(addValidation.mock.calls).toEqual([
      [
        {
          type: 'read',
          status: 'completed',
          documentKind: 'national_id',
          issuingCountry: 'ESP',
          docNumberLast4: '3456',
          passiveAuth: 'genuine',
          chipAuthenticity: 'passed',
          documentExpired: true,
        },
      ],
    ]);
  });

  it('logs a tampered read as completed, with its verdict', async () => {
    const { runScan, saveRead } = await createReplayHarness('alteredDg1');
    await runScan();
    expect(await saveRead()).toMatchObject({ status: 'completed', passiveAuth: 'tampered' });
  });

  it('writes the row on a second save after the first failed', async () => {
    const { runScan, saveRead, addValidation } = await createReplayHarness();
    await runScan();
    addValidation.mockRejectedValueOnce(new Error('The disk is full'));
    expect(await saveRead()).toBeUndefined();
    expect(await saveRead()).toMatchObject({ id: 'row-1' });
  });

  it('leaves the row of a verify job to the request flow', async () => {
    const { runScan, endFlow, addValidation } = await createReplayHarness('idCard', verifyJob);
    await runScan();
    endFlow();
    expect(addValidation).not.toHaveBeenCalled();
  });
});
