import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton, pressControl, type RenderedApp } from './renderApp';

const PAGE_MARGIN = 8;
/** The editor's canvas is laid out so that this many page pixels fill one dp. */
const PIXELS_PER_DP = 4;

export async function takePhoto() {
  await screen.findByText('Edges found. Take the photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Rotate' });
}

export async function acceptCrop(app: RenderedApp) {
  await pressButton('Continue');
  const canvas = await screen.findByRole('img', { name: /^Your document/ });
  const { sides, activeSideName } = app.stores.cover.getState();
  const { size } = sides[activeSideName].crop;
  const [width, height] = [size.width, size.height].map(
    (length) => length / PIXELS_PER_DP + 2 * PAGE_MARGIN,
  );
  await act(async () =>
    fireEvent(canvas, 'layout', { nativeEvent: { layout: { width, height } } }),
  );
}

export async function openEditor(app: RenderedApp) {
  await pressButton(/Cover a copy/);
  await takePhoto();
  await acceptCrop(app);
}

function toCanvasPoint({ x, y }) {
  return { x: x / PIXELS_PER_DP + PAGE_MARGIN, y: y / PIXELS_PER_DP + PAGE_MARGIN };
}

export async function fireGesture(testId: string, events: object[]) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Points are in page pixels, as the page shows without zoom. */
export function tapPage(point) {
  return fireGesture('page-tap', [{ state: State.ACTIVE, ...toCanvasPoint(point) }]);
}

export function dragOnPage(start, end) {
  return fireGesture('page-drag', [
    { state: State.BEGAN, ...toCanvasPoint(start) },
    { state: State.ACTIVE, ...toCanvasPoint(end) },
    { state: State.END, ...toCanvasPoint(end) },
  ]);
}

export function pinchPage(center, scale: number) {
  const { x: focalX, y: focalY } = toCanvasPoint(center);
  return fireGesture('page-pinch', [
    { state: State.ACTIVE, focalX, focalY, scale: 1 },
    { state: State.ACTIVE, focalX, focalY, scale },
  ]);
}

/** Moves two fingers by `offset`, in page pixels as the page shows without zoom. */
export function panPage({ x, y }) {
  const [translationX, translationY] = [x / PIXELS_PER_DP, y / PIXELS_PER_DP];
  return fireGesture('page-pan', [
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX, translationY },
  ]);
}

export function toggleField(name: string) {
  return pressControl('switch', `Hide: ${name}`);
}

export async function openPreview(recipient = 'Hotel Miramón') {
  await pressButton('Preview');
  fireEvent.changeText(await screen.findByLabelText('Recipient'), recipient);
  await pressButton('Continue');
  await screen.findByRole('img', { name: /^The covered copy/ });
}

/** Returns the file that the share sheet received. */
export async function shareCopy(app: RenderedApp, format = 'JPEG') {
  await pressControl('radio', format);
  await pressButton('Share');
  await screen.findByText('Copy exported');
  return app.cover.scenario.getState().sharedFiles.at(-1);
}
