import { hex } from '@scure/base';
import { z } from 'zod';

import type { ChipContents } from '../../dev/chip-simulator/chipProfile';
import { createSimulatedRead } from '../../dev/chip-simulator/createSimulatedRead';
import { dataGroupNumbers } from '../../src/emrtd/iso7816/chipFiles';
import { parseDg1 } from '../../src/emrtd/lds/dg1';
import { hexBytesSchema } from '../support/hexBytesSchema';
import { assertMatches } from './assertMatches';
import { describeFace } from './describeFace';
import { defineRunner } from './vectorRunner';

/** PACE ECDH-GM with AES-128 on brainpoolP256r1. */
const CARD_ACCESS = hex.decode('31143012060a04007f0007020204020202010202010d');

const documentVectorSchema = z.object({
  sod: hexBytesSchema,
  dataGroups: z.object({ 1: hexBytesSchema, 2: hexBytesSchema }).catchall(hexBytesSchema),
  expected: z.object({ face: z.looseObject({}) }),
});

/** Loads a reference document into the simulator and reads it over BAC and over PACE. */
export const simulatedReadRunner = defineRunner(
  'simulated read',
  documentVectorSchema,
  async (vector) => {
    const contents: ChipContents = {
      sod: vector.sod,
      dataGroups: new Map(
        Object.entries(vector.dataGroups).map(([number, file]) => [Number(number), file]),
      ),
      mrzKey: { kind: 'mrz', ...parseDg1(vector.dataGroups[1]) },
    };
    for (const cardAccess of [undefined, CARD_ACCESS]) {
      const { sod, dataGroups } = await createSimulatedRead({ ...contents, cardAccess }).readChip();
      assertMatches(sod, hex.encode(vector.sod), 'sod');
      assertMatches(
        dataGroups.get(dataGroupNumbers.mrz),
        hex.encode(vector.dataGroups[1]),
        'dataGroups.1',
      );
      const dg2 = dataGroups.get(dataGroupNumbers.portrait) ?? new Uint8Array();
      assertMatches(await describeFace(dg2), vector.expected.face, 'expected.face');
    }
  },
);
