import { hex } from '@scure/base';

import { getSpecimenDocument } from '../../dev/specimens/specimenDocuments';
import { createTestTrustStore } from '../../dev/specimens/testAuthority';
import { flipByte } from '../../test/support/mutateBytes';
import { chipFilesSchema, inspectChipFiles } from './inspectChipFiles';

const document = getSpecimenDocument('passport');
const sod = hex.encode(document.sod);
const dg1 = hex.encode(document.dataGroups.get(1)!);

const inspectInput = (input: object) =>
  inspectChipFiles(chipFilesSchema.parse(input), createTestTrustStore());

describe('inspectChipFiles', () => {
  it.each([
    ['upper case', { sod: sod.toUpperCase(), country: 'ESP' }],
    ['spaces and line breaks', { sod: `${sod.replace(/../g, '$& ')}\r\n` }],
    ['no outer tag', { sod: sod.slice(8) }],
    ['a 0x prefix', { sod: `0x${sod}` }],
    ['a two-letter country in lower case', { sod, country: ' es ' }],
    ['null for the optional fields', { sod, country: null, dataGroups: null }],
    ['DG1 as a key', { sod, dataGroups: { DG1: dg1 } }],
  ])('accepts input with %s', async (_, input) => {
    expect((await inspectInput(input)).passiveAuth).toBe('genuine');
  });

  it.each([
    [{ sod, country: 'FRA' }, 'unknown_issuer', 'No trusted key of FRA'],
    [{ sod, country: 'FRA', dataGroups: { 1: dg1 } }, 'unknown_issuer', 'DG1 names ESP'],
    [{ sod: hex.encode(flipByte(document.sod, -1)) }, 'tampered', 'signature'],
    [{ sod, dataGroups: { 2: dg1 } }, 'tampered', 'data group 2 differs'],
    [{ sod, dataGroups: { 7: dg1 } }, 'tampered', 'not listed'],
  ])('gives the reason for verdict %#', async (input, passiveAuth, reason) => {
    expect(await inspectInput(input)).toMatchObject({
      passiveAuth,
      reason: expect.stringContaining(reason),
    });
  });

  it.each([
    [{ sod: 'zz' }, 'not hexadecimal'],
    [{ sod: '778' }, 'odd number'],
    [{ sod: '00'.repeat(65_537) }, 'exceeds 65536 bytes'],
    [{ sod, dataGroups: { 17: dg1 } }, 'not a data group'],
    [{ sod, dataGroups: { 1: dg1, DG1: dg1 } }, 'given twice'],
    [{ sod, country: 'Spain' }, 'country code'],
  ])('names the cause of bad input %#', (input, cause) => {
    expect(chipFilesSchema.safeParse(input).error?.issues[0].message).toContain(cause);
  });
});
