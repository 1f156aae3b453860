import fc from 'fast-check';

import { icaoZones, simulateZone } from '../../../test/support/simulatedZone';
import { parseMrz } from '../../emrtd/lds/parseMrz';
import { scanImage } from './scanImage';

test('every format is read at any angle', async () => {
  const linesArbitrary = fc.constantFrom(...Object.values(icaoZones));
  await fc.assert(
    fc.asyncProperty(linesArbitrary, fc.integer({ min: 0, max: 359 }), async (lines, degrees) => {
      const { reader } = simulateZone(lines, { angle: (degrees * Math.PI) / 180 });
      const scan = await scanImage(reader);
      expect(scan?.status).toBe('verified');
      expect(scan?.fields).toEqual(parseMrz(lines.join('')));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a dropped character does not shift the fields after it', async () => {
  const { reader } = simulateZone(icaoZones.TD3, {
    isHidden: (row, column) => row === 1 && column === 11,
  });
  expect(await scanImage(reader)).toMatchObject({
    status: 'verified',
    fields: { documentNumber: 'L898902C3', birthDate: '740812', expiryDate: '120415' },
  });
});

test('a passport whose lines end in glare is still a passport', async () => {
  const { reader } = simulateZone(icaoZones.TD3, { isHidden: (_, column) => column >= 36 });
  expect(await scanImage(reader)).toMatchObject({ status: 'verified', fields: { format: 'TD3' } });
});

test('the key is read when the name line was not detected', async () => {
  const { reader } = simulateZone(icaoZones.TD1, { undetectedRows: [2] });
  expect(await scanImage(reader)).toMatchObject({
    status: 'verified',
    fields: { documentNumber: 'D23145890' },
  });
});

test('there is no key when the line of the dates was not detected', async () => {
  const { reader } = simulateZone(icaoZones.TD1, { undetectedRows: [1] });
  expect((await scanImage(reader))?.status).toBe('invalid');
});

test('two dates with a gap between them are no zone', async () => {
  const { reader } = simulateZone(['0206202100002062031'], {
    isHidden: (_, column) => column % 11 >= 8,
  });
  expect(await scanImage(reader)).toBeUndefined();
});

test('long lines of ordinary text are no zone', async () => {
  const { reader } = simulateZone([
    'THEBEAREROFTHISDOCUMENTISENTITLED',
    'TOPASSFREELYWITHOUTLETORHINDRANCE',
  ]);
  expect(await scanImage(reader)).toBeUndefined();
});
