import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import { buildPassport, getSpecimenDocument } from '../../../dev/specimens/specimenDocuments';
import { createTestTrustStore } from '../../../dev/specimens/testAuthority';
import { inspectDocument } from '../../services/document/inspectDocument';
import { listFindings } from './checkFindings';

const trustStore = createTestTrustStore();

async function readFindings(document) {
  const chipRead = await createSimulatedRead(document).readChip();
  return listFindings(await inspectDocument(chipRead, trustStore));
}

describe('listFindings', () => {
  it.each([
    ['idCard', ['signature_trusted', 'hashes_valid', 'clone_chip_authentication']],
    ['passport', ['signature_trusted', 'hashes_valid', 'clone_active_authentication']],
    ['alteredDg1', ['hashes_invalid', 'signature_trusted', 'clone_unproven']],
    ['unknownIssuer', ['signature_untrusted', 'hashes_unproven', 'clone_unproven']],
    ['clonedChip', ['clone_failed', 'signature_trusted', 'hashes_valid']],
  ])('explains the %s specimen as %j', async (name, expected) => {
    expect(await readFindings(getSpecimenDocument(name))).toEqual(expected);
  });

  it('says that a chip has no clone check', async () => {
    const document = buildPassport({ activeAuthentication: undefined });
    expect(await readFindings(document)).toContain('clone_not_supported');
  });

  it('says that a chip refused its clone check', async () => {
    const document = { ...getSpecimenDocument('passport'), signChallenge: undefined };
    expect(await readFindings(document)).toContain('clone_incomplete');
  });
});
