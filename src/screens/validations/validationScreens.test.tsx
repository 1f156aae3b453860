import { act, screen } from '@testing-library/react-native';

import { getSampleDraft } from '../../../dev/specimens/sampleValidations';
import { typeInField } from '../../../test/support/chipSteps';
import { addRow, EMPTY_LOG_TEXT, leaveAndReturn, openTab } from '../../../test/support/logSteps';
import { pressButton, pressControl, renderApp, setScenario } from '../../../test/support/renderApp';
import { openRequest } from '../../../test/support/verifySteps';
import { formatLocator } from '../../services/validations/locator';

const coverDraft = { type: 'cover', status: 'completed' };
const hotelDraft = getSampleDraft(5);
const DAY_MS = 24 * 60 * 60_000;

async function openList(...drafts) {
  const app = await renderApp();
  const rows = [];
  for (const draft of drafts) rows.push(await addRow(app, draft));
  await openTab('Validations');
  return { app, rows };
}

async function openDetail(draft) {
  const { app, rows } = await openList(draft);
  await pressButton(/Hotel Mirador/);
  await screen.findByText('Copy locator');
  return { app, row: rows[0] };
}

function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

describe('list', () => {
  test('rows are newest first under the heading of their day', async () => {
    const app = await renderApp({
      prepare: ({ device }) => device.scenario.setState({ clockOffsetMs: -DAY_MS }),
    });
    await addRow(app, coverDraft);
    await setScenario(app.device, { clockOffsetMs: 0 });
    await addRow(app, hotelDraft);
    await openTab('Validations');
    expect(listTexts(/^(Today|Yesterday|Hotel Mirador|Covered copy)$/)).toEqual([
      'Today',
      'Hotel Mirador',
      'Yesterday',
      'Covered copy',
    ]);
  });

  test('Today becomes Yesterday when the app returns a day later', async () => {
    const { app } = await openList(coverDraft);
    await setScenario(app.device, { clockOffsetMs: DAY_MS });
    await leaveAndReturn(app);
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('a filter shows one type, and its empty state leads back to all', async () => {
    await openList(coverDraft, hotelDraft);
    await pressControl('radio', 'Copies');
    expect(listTexts(/^(Hotel Mirador|Covered copy)$/)).toEqual(['Covered copy']);
    await pressControl('radio', 'Reads');
    expect(screen.getByText('No chip reads')).toBeOnTheScreen();
    await pressButton('Show all');
    expect(screen.getByText('Hotel Mirador')).toBeOnTheScreen();
  });

  test('a locator hidden by the filter is found after searching all types', async () => {
    const { rows } = await openList(coverDraft, hotelDraft);
    await pressControl('radio', 'Copies');
    await typeInField('Search by locator', formatLocator(rows[1].locator).toLowerCase());
    expect(screen.getByText('No matching locator')).toBeOnTheScreen();
    await pressButton('Search all types');
    expect(listTexts(/^(Hotel Mirador|Covered copy)$/)).toEqual(['Hotel Mirador']);
  });

  test('a status changes while the list is open', async () => {
    const { app, rows } = await openList({
      ...hotelDraft,
      status: 'pending',
      deliveryPhase: 'queued',
    });
    expect(screen.getByText('Send when online')).toBeOnTheScreen();
    await act(() =>
      app.services.validationLog.updateValidation(rows[0].id, { status: 'completed' }),
    );
    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  test('a read of a tampered chip is marked in the list', async () => {
    await openList({ type: 'read', status: 'completed', passiveAuth: 'tampered' });
    expect(screen.getByText('Tampered')).toBeOnTheScreen();
  });

  test('a damaged row is listed beside the others and can be deleted', async () => {
    const app = await renderApp({ prepare: ({ log }) => log.addUnreadableRow('{') });
    await addRow(app, hotelDraft);
    await openTab('Validations');
    await pressButton(/Damaged entry/);
    await pressButton('Delete entry');
    expect(listTexts(/^(Hotel Mirador|Damaged entry)$/)).toEqual(['Hotel Mirador']);
  });

  test('a dialog does not stay above a request that a link opens', async () => {
    const app = await renderApp({ prepare: ({ log }) => log.addUnreadableRow('{') });
    await openTab('Validations');
    await pressButton(/Damaged entry/);
    await openRequest(app);
    expect(screen.queryByText('Delete entry', { includeHiddenElements: true })).toBeNull();
  });

  test('a log that is still opening says so', async () => {
    const app = await renderApp();
    jest.spyOn(app.services.validationLog, 'listPage').mockReturnValue(new Promise(() => {}));
    await openTab('Validations');
    expect(screen.getByText('Opening your validations')).toBeOnTheScreen();
  });
});

describe('storage that does not open', () => {
  async function relaunchAfter(injectFault) {
    const { app } = await openList(hotelDraft);
    screen.unmount();
    injectFault(app.log);
    const relaunchedApp = await renderApp({ host: app.host });
    await openTab('Validations');
    return relaunchedApp;
  }

  test('Try again shows the rows once the keystore works', async () => {
    const app = await relaunchAfter((log) => log.requestKeystoreFailure());
    expect(screen.getByText('Your log could not be opened')).toBeOnTheScreen();
    await setScenario(app.log, { isKeystoreFailing: false });
    await pressButton('Try again');
    expect(screen.getByText('Hotel Mirador')).toBeOnTheScreen();
  });

  test('Try again shows the rows after a file error', async () => {
    const app = await renderApp();
    await addRow(app, hotelDraft);
    jest.spyOn(app.services.validationLog, 'listPage').mockRejectedValueOnce(new Error('ENOSPC'));
    await openTab('Validations');
    expect(screen.getByText('Your log could not be read')).toBeOnTheScreen();
    await pressButton('Try again');
    expect(screen.getByText('Hotel Mirador')).toBeOnTheScreen();
  });

  test('a lost key is replaced only after a confirmation', async () => {
    const app = await relaunchAfter((log) => log.loseKey());
    await pressButton('Start a new log');
    expect(await app.services.secureStorage.keystore.readSecret('log-key')).toBeUndefined();
    await pressButton('Delete and start again');
    expect(await screen.findByText(EMPTY_LOG_TEXT)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('it shows the business, the host, the document and what was sent', async () => {
    await openDetail(hotelDraft);
    const texts = ['checkin.mirador.example', /ID card ····\s3456/, 'Age ≥ 18: yes'];
    for (const text of [...texts, 'Issuer signature', /^Data group 1:/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('QR code of the locator')).toBeOnTheScreen();
  });

  test('Copy locator puts the hyphenated locator on the clipboard', async () => {
    const { app, row } = await openDetail(hotelDraft);
    await pressButton('Copy locator');
    expect(app.device.scenario.getState().clipboardText).toBe(formatLocator(row.locator));
  });

  test('a failed row gives its reason', async () => {
    await openDetail({ ...hotelDraft, status: 'failed', failureReason: 'delivery_unknown' });
    expect(screen.getByText(/closed before the business confirmed/)).toBeOnTheScreen();
  });

  test('the receipt identifies the answer and names no document details', async () => {
    const { app, row } = await openDetail(hotelDraft);
    const shareText = jest.spyOn(app.services.shareSheet, 'shareText');
    await pressButton('Share receipt');
    const [[receipt]] = shareText.mock.calls;
    expect(receipt.split('\n')).toEqual(
      expect.arrayContaining([
        `Locator: ${formatLocator(row.locator)}`,
        'Status: Completed',
        'Address: checkin.mirador.example',
        'Request reference: sample-5',
        '- Age ≥ 18: yes',
      ]),
    );
    expect(receipt).not.toMatch(/ID card|Spain|····/);
  });

  test('a share sheet that fails is reported', async () => {
    const { app } = await openDetail(hotelDraft);
    jest.spyOn(app.services.shareSheet, 'shareText').mockRejectedValue(new Error('No activity'));
    await pressButton('Share receipt');
    expect(screen.getByText(/share sheet did not open/)).toBeOnTheScreen();
  });

  test('cancelling the confirmation keeps the row', async () => {
    const { app, row } = await openDetail(hotelDraft);
    await pressButton('Delete');
    await pressButton('Cancel');
    expect(await app.services.validationLog.getValidation(row.id)).toEqual(row);
  });

  test('a deletion returns to the same list, and so keeps its scroll position', async () => {
    await openList(coverDraft, hotelDraft);
    const searchField = screen.getByLabelText('Search by locator');
    await pressButton(/Hotel Mirador/);
    await pressButton('Delete');
    await pressButton('Delete entry');
    expect(searchField).toBeOnTheScreen();
    expect(listTexts(/^(Hotel Mirador|Covered copy)$/)).toEqual(['Covered copy']);
  });

  test('a deletion that fails is reported', async () => {
    const { app } = await openDetail(hotelDraft);
    await setScenario(app.log, { areWritesFailing: true });
    await pressButton('Delete');
    await pressButton('Delete entry');
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });

  test('a row deleted while it is open is reported as gone', async () => {
    const { app } = await openDetail(hotelDraft);
    await act(() => app.services.validationLog.clearLog());
    expect(screen.getByText('This entry is gone')).toBeOnTheScreen();
  });
});
