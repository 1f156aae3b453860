import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  dragOnPage,
  openEditor,
  panPage,
  pinchPage,
  tapPage,
  toggleField,
} from '../../../test/support/coverSteps';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { projectRegions } from '../../services/redaction/region';

let app;

function listDrawnBoxes() {
  const { history, sides } = app.stores.cover.getState();
  return projectRegions(history.present.regions, 'front', sides.front.crop)
    .filter((region) => region.label === 'drawn')
    .map(({ box }) => [box.x, box.y, box.width, box.height].map(Math.round));
}

beforeEach(async () => {
  app = await renderApp();
  await openEditor(app);
});

test('a box is drawn, moved, resized and deleted, and each step can be undone', async () => {
  await dragOnPage({ x: 1000, y: 300 }, { x: 1400, y: 400 });
  await dragOnPage({ x: 1200, y: 350 }, { x: 1240, y: 370 });
  await dragOnPage({ x: 1440, y: 420 }, { x: 1480, y: 460 });
  expect(listDrawnBoxes()).toEqual([[1040, 320, 440, 140]]);

  await pressButton('Delete box');
  expect(listDrawnBoxes()).toEqual([]);

  for (const name of ['Undo', 'Undo', 'Undo', 'Redo']) await pressButton(name);
  expect(listDrawnBoxes()).toEqual([[1040, 320, 400, 100]]);
});

test('a box drawn while zoomed and panned lands on the pixels under the finger', async () => {
  await pinchPage({ x: 1000, y: 300 }, 4);
  await panPage({ x: 400, y: -80 });

  await dragOnPage({ x: 1000, y: 300 }, { x: 1400, y: 500 });

  expect(listDrawnBoxes()).toEqual([[900, 320, 100, 50]]);
});

test('a pinch cancels the tap, so that it reveals no field', () => {
  const [pinch, tap] = ['page-pinch', 'page-tap'].map(getByGestureTestId);

  expect(pinch.config.simultaneousWith).not.toContain(tap);
});

test('the page image is laid out at one size, at which iOS decodes all of its pixels', async () => {
  const getWidth = () => screen.UNSAFE_getByType(Image).props.style.width;
  const unzoomedWidth = getWidth();

  await pinchPage({ x: 1000, y: 300 }, 4);

  expect([unzoomedWidth, getWidth()]).toEqual([800, 800]);
});

test('a screen reader can add a box and move it', async () => {
  await pressButton('Add a box');
  const [[x]] = listDrawnBoxes();

  fireEvent(screen.getByTestId('selected-box'), 'accessibilityAction', {
    nativeEvent: { actionName: 'right' },
  });

  expect(listDrawnBoxes()[0][0]).toBe(x + 40);
});

test('a tap and the switch set the same field', async () => {
  await tapPage({ x: 300, y: 600 });
  expect(screen.getByRole('switch', { name: 'Hide: Photo' })).toBeChecked();

  await toggleField('Photo');
  expect(screen.getByRole('switch', { name: 'Hide: Photo' })).not.toBeChecked();
});

test('a watermark without a recipient, or an empty one, does not reach the preview', async () => {
  const field = screen.getByLabelText('Watermark');
  expect(field).toHaveDisplayValue(/^Copy for: ____ – \d+ \w+ \d{4}$/);
  fireEvent.changeText(field, ' ');

  await pressButton('Preview');
  fireEvent.changeText(screen.getByLabelText('Recipient'), '\u200b ');
  await pressButton('Continue');

  expect(screen.getByText('Type who will receive the copy')).toBeOnTheScreen();
});

test('a character that the watermark cannot print is named and blocks the preview', async () => {
  fireEvent.changeText(screen.getByLabelText('Watermark'), 'Hotel 東');
  await screen.findByText('The watermark cannot print: 東');

  await pressButton('Preview');

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('leaving asks first, and drops the photos only when confirmed', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(app.stores.cover.getState().sides.front).toBeDefined();

  await pressButton('Back');
  await pressButton('Discard');
  expect(app.stores.cover.getState().sides).toEqual({});
});
