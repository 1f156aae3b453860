import { screen } from '@testing-library/react-native';

import { readIdCard, readPassport, typePassportKey } from '../support/chipSteps';
import { openTab } from '../support/logSteps';
import { pressButton, renderApp } from '../support/renderApp';
import { listRows } from '../support/verifySteps';
import {
  expectNoLeak,
  expectNoLeakAfterBackground,
  forbidNetworkGlobals,
  getPostedUrls,
  killAndLaunch,
  writeCachedPhoto,
} from './flowEndings';

forbidNetworkGlobals();

async function startRead(chipScenario = {}) {
  const app = await renderApp({ prepare: ({ chip }) => chip.scenario.setState(chipScenario) });
  await pressButton(/Read my chip/);
  writeCachedPhoto(app);
  return app;
}

async function reachChipResult() {
  const app = await startRead();
  await readPassport(app);
  await screen.findByText('Genuine');
  return app;
}

async function discardKey() {
  await pressButton('Back');
  await pressButton('Discard');
}

test('a saved read leaves no document data, and neither it nor the log posts anything', async () => {
  const app = await reachChipResult();
  await pressButton('Save to log');
  await screen.findByText('Copy locator');
  await expectNoLeak(app);
  await pressButton('Back');
  await openTab('Validations');
  expect(await listRows(app)).toHaveLength(1);
  expect(getPostedUrls(app)).toEqual([]);
});

test('a read that fails on a wrong key leaves no document data', async () => {
  const app = await startRead({ document: 'passport' });
  await typePassportKey({ expiryDate: '330921' });
  await pressButton('Continue');
  await screen.findByText(/^Wrong key/);
  await discardKey();
  await expectNoLeak(app);
});

test('a cancelled read leaves no document data', async () => {
  const app = await startRead({ document: 'none' });
  await readIdCard();
  await pressButton('Cancel');
  await discardKey();
  await expectNoLeak(app);
});

test('a read left in the background leaves no document data', async () => {
  await expectNoLeakAfterBackground(await reachChipResult());
});

test('a read that is killed leaves no document data after the next launch', async () => {
  await expectNoLeak(await killAndLaunch(await reachChipResult()));
});
