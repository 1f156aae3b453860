import { randomBytes } from '@noble/hashes/utils.js';

import { createChipRead } from '../../dev/specimens/createChipRead';
import { createSampleLink, type SampleRequest } from '../../dev/specimens/sampleRequests';
import { getSpecimenDocument } from '../../dev/specimens/specimenDocuments';
import { createTestTrustStore } from '../../dev/specimens/testAuthority';
import { createDeviceStandIns } from '../../dev/stand-ins/deviceStandIns';
import { createVerifyStandIns } from '../../dev/stand-ins/verifyStandIns';
import { inspectDocument } from '../../src/services/document/inspectDocument';
import { createChipStore } from '../../src/store/chip/chipStore';
import { createVerifyStore } from '../../src/store/verify/verifyStore';
import { createTestLog } from './createTestLog';

const trustStore = createTestTrustStore();

export const matchingFace = { score: 0.8, liveness: 'passed' } as const;
export const otherFace = { score: 0.79, liveness: 'passed' } as const;

/** Lets the log writes and POSTs that an action started finish. */
export function flushTasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The verify store without screens. Pass the `log.disk` of an earlier call to simulate a restart. */
export function createVerifyFlow(disk?) {
  const device = createDeviceStandIns();
  const log = createTestLog({ disk, clock: device.services.clock });
  const business = createVerifyStandIns({ hasLatency: false });
  const services = {
    ...device.services,
    ...business.services,
    randomBytes,
    trustStore,
    validationLog: log.validationLog,
    chipReader: { getAvailability: async () => 'ready' },
  };
  const chipStore = createChipStore(services);
  const store = createVerifyStore(services, chipStore);
  const actions = store.getState();

  return {
    ...actions,
    device,
    log,
    business,
    chipStore,
    getFlow: () => store.getState().flow,
    getBodies: () => business.scenario.getState().receivedPosts.map(({ body }) => body),

    async openRequest(sample?: SampleRequest) {
      const link = createSampleLink(services, sample);
      await actions.openLink(link);
      return link;
    },

    /** From review, reads `specimen` with the challenge that the flow gave the chip store. */
    async readDocument(specimen = getSpecimenDocument('passport')) {
      actions.startChipRead();
      const chipRead = createChipRead(specimen, chipStore.getState().job.activeAuthChallenge);
      actions.acceptDocument(await inspectDocument(chipRead, trustStore));
    },

    /** Newest first. */
    async listRows() {
      await flushTasks();
      const { entries } = await log.validationLog.listPage({ limit: 100 });
      return entries.map((entry) => entry.validation);
    },
  };
}
