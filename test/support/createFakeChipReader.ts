import { createChipRead } from '../../dev/specimens/createChipRead';
import { getSpecimenDocument, type SpecimenName } from '../../dev/specimens/specimenDocuments';
import type { ChipReader } from '../../src/ports/chipReader';

/**
 * Replays the files of a specimen for any key, without running the protocol. `idCard` is genuine,
 * and the DG1 of `alteredDg1` does not match its hash.
 */
export function createFakeChipReader(specimenName: SpecimenName = 'idCard'): ChipReader {
  return {
    getAvailability: async () => 'ready',
    openNfcSettings: async () => undefined,
    createSession: ({ activeAuthChallenge }) => ({
      runAttempt: async () => ({
        status: 'read',
        chipRead: createChipRead(getSpecimenDocument(specimenName), activeAuthChallenge),
      }),
    }),
  };
}
