import fc from 'fast-check';

import { buildIdCard } from '../../../dev/specimens/specimenDocuments';
import { arbitraryCorruption } from '../../../test/support/mutateBytes';
import { MalformedDataError } from '../tlv/malformedDataError';
import { UnsupportedAlgorithmError } from '../x509/unsupportedAlgorithmError';
import { parseCardSecurity } from './cardSecurity';
import { parseDg1 } from './dg1';
import { parseDg11 } from './dg11';
import { parseDg15 } from './dg15';
import { parseDg2 } from './dg2';
import { listPaceInfos, parseDg14 } from './securityInfos';
import { parseSod } from './sod';

const STRUCTURE_BYTE_COUNT = 90;

const { sod, dataGroups, cardSecurity } = buildIdCard({
  hasCardSecurity: true,
  activeAuthentication: { kind: 'ec', curve: 'P-192' },
  additionalDetails: { fullName: 'RUIZ<<ANA', fullBirthDate: '19900314' },
});

it.each<[string, (file: Uint8Array) => unknown, Uint8Array, number?]>([
  ['EF.SOD', parseSod, sod, undefined],
  ['EF.CardSecurity', parseCardSecurity, cardSecurity!, undefined],
  ['DG1', parseDg1, dataGroups.get(1)!, undefined],
  ['DG2', parseDg2, dataGroups.get(2)!, STRUCTURE_BYTE_COUNT],
  ['DG11', parseDg11, dataGroups.get(11)!, undefined],
  ['DG14', (file) => listPaceInfos(parseDg14(file)), dataGroups.get(14)!, undefined],
  ['DG15', parseDg15, dataGroups.get(15)!, undefined],
])('throws only typed errors for a corrupted %s', (_, parse, file, mutatedByteCount) => {
  fc.assert(
    fc.property(arbitraryCorruption(file, file.subarray(0, mutatedByteCount)), (corrupted) => {
      try {
        return parse(corrupted) !== undefined;
      } catch (error) {
        return error instanceof MalformedDataError || error instanceof UnsupportedAlgorithmError;
      }
    }),
    { seed: 1, numRuns: 400 },
  );
});
