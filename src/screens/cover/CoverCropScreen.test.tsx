import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { acceptCrop, fireGesture, takePhoto } from '../../../test/support/coverSteps';
import { pressButton, renderApp } from '../../../test/support/renderApp';

let app;

function getTopLeftCorner() {
  const [{ x, y }] = app.stores.cover.getState().draft.quad;
  return [Math.round(x), Math.round(y)];
}

beforeEach(async () => {
  app = await renderApp();
  await pressButton(/Cover a copy/);
  await takePhoto();
  // Shows the 1200×1600 photo at a quarter of its size, inside a margin of 24.
  const layout = { width: 348, height: 448 };
  await act(async () =>
    fireEvent(screen.getByTestId('crop-canvas'), 'layout', { nativeEvent: { layout } }),
  );
});

test('a drag moves the nearest corner as far as the finger moved', async () => {
  const [x, y] = getTopLeftCorner();

  await fireGesture('crop-drag', [
    { state: State.BEGAN, x: 60, y: 150 },
    { state: State.ACTIVE, x: 50, y: 130 },
    { state: State.END, x: 50, y: 130 },
  ]);

  expect(getTopLeftCorner()).toEqual([x - 40, y - 80]);
});

test('a screen reader can move a corner', () => {
  const [x, y] = getTopLeftCorner();

  fireEvent(screen.getByRole('img', { name: 'Top left corner' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'up' },
  });

  expect(getTopLeftCorner()).toEqual([x, y - 24]);
});

test('the back can be added from the first crop, and removed again', async () => {
  await pressButton('Add the back');
  await takePhoto();
  await acceptCrop(app);
  expect(screen.getByRole('radio', { name: 'Back' })).toBeChecked();

  await pressButton('Crop, rotate or retake');
  await pressButton('Remove');
  await screen.findByText('Remove the back?');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1)));

  expect(await screen.findByRole('radio', { name: 'Add back' })).toBeOnTheScreen();
});

test('Retake returns to the camera', async () => {
  await pressButton('Retake');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
