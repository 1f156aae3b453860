import { act, screen, waitFor } from '@testing-library/react-native';

import { replaceDataGroup } from '../../../dev/specimens/buildDocument';
import { buildMrzLines } from '../../../dev/specimens/buildMrzLines';
import { buildIdCard, getSpecimenDocument } from '../../../dev/specimens/specimenDocuments';
import { readIdCard, typeCan, typeInField, typePassportKey } from '../../../test/support/chipSteps';
import { pressButton, renderApp, setScenario } from '../../../test/support/renderApp';

async function openKeyEntry(scenarios = {}) {
  const app = await renderApp({
    prepare: (standIns) =>
      Object.entries(scenarios).forEach(([area, state]) => standIns[area].scenario.setState(state)),
  });
  await pressButton(/Read my chip/);
  return app;
}

async function openResult(scenarios) {
  const app = await openKeyEntry(scenarios);
  await readIdCard();
  await screen.findByText('Your chip');
  return app;
}

async function countRows(app) {
  return (await app.services.validationLog.listPage({ limit: 10 })).entries.length;
}

describe('Chip key entry', () => {
  it('enables Continue at the sixth digit, however the number is spaced', async () => {
    await openKeyEntry();
    await typeCan('482 91');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    await typeCan('482 913');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('names the problem of each field and clears it once it is corrected', async () => {
    await openKeyEntry();
    await pressButton('Type the document details');
    await typeInField('Document number', '99999999R');
    await typeInField('Date of birth', '31 02 1990');
    await pressButton('Continue');
    expect(screen.getByText(/That is your DNI or NIE number/)).toBeOnTheScreen();
    expect(screen.getByText(/That date does not exist/)).toBeOnTheScreen();
    expect(screen.getByText('Enter the date.')).toBeOnTheScreen();

    await typeInField('Date of birth', '14 mar 90');
    expect(screen.getByText('Read as 14 March 1990')).toBeOnTheScreen();
  });

  it('offers the other reading of six digits, and warns when that date has passed', async () => {
    await openKeyEntry();
    await typePassportKey({ expiryDate: '300124' });
    expect(screen.getByText('Read as 24 January 2030')).toBeOnTheScreen();
    await pressButton('I meant 30 January 2024');
    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('30 01 2024');
    expect(screen.getByText(/This document has expired/)).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    const { stores } = await openKeyEntry();
    await typeCan('48');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Card access number')).toHaveDisplayValue('48');
    await pressButton('Back');
    await pressButton('Discard');
    expect(stores.chip.getState().flow).toEqual({ phase: 'idle' });
  });

  it('switches to the details when the chip takes no card access number', async () => {
    await openKeyEntry({ chip: { document: 'passport' } });
    await readIdCard();
    await screen.findByText('This chip does not take a 6-digit number');
    expect(screen.getByLabelText('Document number')).toBeOnTheScreen();
  });
});

describe('MRZ scan', () => {
  it('puts the key that the camera read in editable fields', async () => {
    await openKeyEntry();
    await pressButton('Scan the back instead');
    expect(await screen.findByLabelText('Document number')).toHaveDisplayValue('ABC123456');
    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('02 06 2031');
  });

  it('offers Settings and typing when the camera is denied', async () => {
    const { device } = await openKeyEntry({ camera: { permission: 'blocked' } });
    await pressButton('Scan the back instead');
    await pressButton('Open Settings');
    expect(device.scenario.getState().settingsOpenCount).toBe(1);
    await pressButton('Type it instead');
    expect(screen.getByLabelText('Card access number')).toBeOnTheScreen();
  });

  it('drops the frame in progress in the background, and scans again on return', async () => {
    const { services, device } = await openKeyEntry();
    const frameResolvers = [];
    const readFrame = () => new Promise((resolve) => frameResolvers.push(resolve));
    jest.spyOn(services.mrzScanner, 'createScan').mockReturnValue({ readFrame });
    const { mrzKey: key } = getSpecimenDocument('idCard');
    const result = { status: 'read', key, format: 'TD1', documentKind: 'national_id' };
    await pressButton('Scan the back instead');
    await waitFor(() => expect(frameResolvers).toHaveLength(1));

    await setScenario(device, { lifecycleState: 'background' });
    await act(async () => frameResolvers[0](result));
    expect(screen.queryByLabelText('Document number')).toBeNull();

    await setScenario(device, { lifecycleState: 'active' });
    await waitFor(() => expect(frameResolvers).toHaveLength(2));
    await act(async () => frameResolvers[1](result));
    expect(screen.getByLabelText('Document number')).toHaveDisplayValue('ABC123456');
  });
});

describe('Chip scan', () => {
  it('keeps the key when the scan is cancelled', async () => {
    await openKeyEntry({ chip: { document: 'none' } });
    await readIdCard();
    await pressButton('Cancel');
    expect(screen.getByLabelText('Card access number')).toHaveDisplayValue('482913');
  });

  it('says how much was read after tag loss, and finishes on the next try', async () => {
    const { chip, device } = await openKeyEntry({ chip: { tagLossFraction: 0.3 } });
    await readIdCard();
    await screen.findByText(/We have read \d+%/);
    expect(chip.scenario.getState().sheetMessage).toBe('The document moved');
    await pressButton('Try again');
    await screen.findByText('Genuine');
    const haptics = device.scenario.getState().playedHaptics;
    expect(haptics.filter((pattern) => pattern !== 'tick')).toEqual(['error', 'success']);
  });

  it('starts reading by itself after NFC is switched on in the settings', async () => {
    const { device } = await openKeyEntry({ chip: { availability: 'disabled' } });
    await readIdCard();
    await pressButton('Open NFC settings');
    await setScenario(device, { lifecycleState: 'background' });
    await setScenario(device, { lifecycleState: 'active' });
    expect(await screen.findByText('Genuine')).toBeOnTheScreen();
  });
});

describe('Chip result', () => {
  it('logs the read once and goes to Home when it is closed', async () => {
    const app = await openResult();
    await setScenario(app.device, { lifecycleState: 'background' });
    expect(await countRows(app)).toBe(1);
    await setScenario(app.device, { lifecycleState: 'active' });
    await pressButton('Close');
    await screen.findByText('What do you need to do?');
    expect(await countRows(app)).toBe(1);
  });

  it('stays open and says so when the row cannot be written', async () => {
    const app = await openResult({ log: { areWritesFailing: true } });
    await pressButton('Close');
    await screen.findByText('The read was not saved');
    await setScenario(app.log, { areWritesFailing: false });
    await pressButton('Try again');
    await waitFor(() => expect(screen.queryByText('Your chip')).toBeNull());
    expect(await countRows(app)).toBe(1);
  });

  it('blocks screenshots while it is open', async () => {
    const app = await openKeyEntry();
    const blockCapture = jest.spyOn(app.services.screenProtection, 'blockCapture');
    await readIdCard();
    await screen.findByText('Your chip');
    expect(blockCapture).toHaveBeenCalled();
  });

  it('shows a partly unknown birth date, an expiry and an incomplete clone check', async () => {
    const mrzLines = buildMrzLines('TD1', { birthDate: '9003<<', expiryDate: '240602' });
    const document = { ...buildIdCard({ mrzLines }), chipAuthenticationPrivateKey: undefined };
    await openResult({ chip: { document } });
    expect(screen.getByText('March 1990, day unknown')).toBeOnTheScreen();
    expect(screen.getByText('This document has expired')).toBeOnTheScreen();
    expect(screen.getByText('The copy check did not finish')).toBeOnTheScreen();
  });

  it.each([
    ['DG1 when it is whole', 'RUIZ<<ANA', 'RUIZ', 'Ana Ruiz'],
    [
      'DG11 when DG1 truncates it',
      'FERNANDEZ<VILLALOBOS<<INMACULA',
      'FERNÁNDEZ<VILLALOBOS<<INMACULADA',
      'Inmaculada Fernández Villalobos',
    ],
  ])('takes the name from %s', async (_, name, fullName, expected) => {
    const mrzLines = buildMrzLines('TD1', { name, birthDate: '100314' });
    const document = buildIdCard({ mrzLines, additionalDetails: { fullName } });
    await openResult({ chip: { document } });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows and logs a chip whose DG1 was altered beyond parsing', async () => {
    const dg1 = Uint8Array.of(0x61, 0x02, 0x04, 0x00);
    const document = replaceDataGroup(getSpecimenDocument('idCard'), 1, dg1);
    const app = await openResult({ chip: { document } });
    expect(screen.getByText('Tampered')).toBeOnTheScreen();
    expect(screen.getAllByText('Not stated')).toHaveLength(5);
    await pressButton('Close');
    expect(await countRows(app)).toBe(1);
  });
});
