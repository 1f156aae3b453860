import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { readIdCard, typeCan } from '../../test/support/chipSteps';
import { pressButton, pressControl, renderApp, setScenario } from '../../test/support/renderApp';
import { openRequest } from '../../test/support/verifySteps';
import { BACKGROUND_RETENTION_MS } from '../config/limits';

async function openChipResult() {
  const app = await renderApp();
  await pressButton('Read my chip');
  await readIdCard();
  await screen.findByText('Ana Ruiz');
  return app;
}

async function stayInBackground({ device }, durationMs) {
  await setScenario(device, { lifecycleState: 'background' });
  await setScenario(device, { clockOffsetMs: durationMs });
  await setScenario(device, { lifecycleState: 'active' });
}

test('a flow survives a short stay in the background', async () => {
  const app = await openChipResult();

  await stayInBackground(app, BACKGROUND_RETENTION_MS / 2);

  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});

test('chip data leaves memory after five minutes in the background', async () => {
  const app = await openChipResult();
  const serialiseChipState = () => JSON.stringify(app.stores.chip.getState());
  expect(serialiseChipState()).toContain('RUIZ');

  await stayInBackground(app, BACKGROUND_RETENTION_MS);

  expect(screen.getByRole('button', { name: 'Read my chip' })).toBeOnTheScreen();
  expect(serialiseChipState()).not.toContain('RUIZ');
});

test('a screen that throws shows a way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    prepare({ services }) {
      services.camera.Preview = () => {
        throw new Error('Preview failed');
      };
    },
  });
  await pressButton('Cover a copy');

  await pressButton('Back to Home');

  expect(screen.getByRole('button', { name: 'Cover a copy' })).toBeOnTheScreen();
});

test('closing the flows keeps the selected tab', async () => {
  const app = await renderApp();
  await pressControl('tab', 'Settings');

  await stayInBackground(app, BACKGROUND_RETENTION_MS);

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('a dialog that opens over another gives way to it when dismissed', async () => {
  const app = await renderApp();
  await pressButton('Read my chip');
  await typeCan();
  await pressButton('Back');
  await openRequest(app);

  await pressButton('Carry on here');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Discard what you entered?' })).toBeOnTheScreen();
});
