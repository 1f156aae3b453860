import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { hex } from '@scure/base';

import { specimenPassport } from '../../dev/specimens/identities';
import { getSpecimenDocument } from '../../dev/specimens/specimenDocuments';
import { getTestCsca } from '../../dev/specimens/testAuthority';
import { flipByte } from '../../test/support/mutateBytes';
import { activeAuthenticationRunners } from './activeAuthenticationRunners';
import { dataGroupRunners } from './dataGroupRunners';
import { runVectors } from './runVectors';
import { signedFileRunners } from './signedFileRunners';

const passport = getSpecimenDocument('passport');
const lines = specimenPassport.mrzLines;
let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'sigilo-vectors-'));
  mkdirSync(path.join(directory, 'nested'));
});

afterEach(() => rmSync(directory, { recursive: true }));

async function getFailures(content: object | string) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  writeFileSync(path.join(directory, 'nested/any-name.json'), text);
  const runners = [...signedFileRunners, ...dataGroupRunners, ...activeAuthenticationRunners];
  return (await runVectors(directory, runners)).map(({ failure }) => failure);
}

describe('runVectors', () => {
  it("runs each case with its file's fields and names the value that differs", async () => {
    const cases = [{ expected: { surname: 'RUIZ' } }, { expected: { surname: 'DIAZ' } }];
    expect(await getFailures({ lines, cases })).toEqual([
      undefined,
      'MRZ: expected.surname is "DIAZ", got "RUIZ"',
    ]);
  });

  it('fails a security object whose signature does not verify as the vector claims', async () => {
    const cases = [passport.sod, flipByte(passport.sod, -1)].map((sod) => ({
      sod: hex.encode(sod),
    }));
    const csca = hex.encode(getTestCsca().certificate);
    const failures = await getFailures({ csca, expected: { signatureValid: true }, cases });
    expect(failures).toEqual([undefined, expect.stringContaining('got "tampered"')]);
  });

  it('passes a vector that expects an invalid Active Authentication signature', async () => {
    const dg15 = hex.encode(passport.dataGroups.get(15)!);
    const vector = { dg15, challenge: '00', signature: '01', expected: { valid: false } };
    expect(await getFailures(vector)).toEqual([undefined]);
  });

  it('fails a vector that no runner accepts', async () => {
    expect(await getFailures({ protocol: 'EAC' })).toEqual([
      'no runner accepts the fields protocol',
    ]);
  });

  it('fails a file that is not JSON', async () => {
    expect(await getFailures('{')).toEqual([expect.stringContaining('not valid JSON')]);
  });

  it('reads a file with a byte order mark', async () => {
    expect(
      await getFailures(`\uFEFF${JSON.stringify({ lines, expected: { format: 'TD3' } })}`),
    ).toEqual([undefined]);
  });

  it('refuses a directory without vectors', async () => {
    await expect(runVectors(directory, [])).rejects.toThrow('holds no JSON file');
  });
});
