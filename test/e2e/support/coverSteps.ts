import type { AppDriver } from './appDriver';

export async function openCapture(app: AppDriver) {
  await app.pressButton(app.t('home.cover.title'));
  await app.getText(app.t('cover.capture.found')).waitFor();
}

export async function takePhoto(app: AppDriver) {
  await app.pressButton(app.t('cover.capture.shutter'));
  await app.getControl('button', app.t('cover.crop.rotate')).waitFor();
}

export async function acceptCrop(app: AppDriver) {
  await app.pressButton(app.t('common.continue'));
  await app.getControl('img', app.t('cover.editor.page')).waitFor();
}

export async function openEditor(app: AppDriver) {
  await openCapture(app);
  await takePhoto(app);
  await acceptCrop(app);
}

export function getFieldSwitch(app: AppDriver, label: string) {
  return app.getControl(
    'switch',
    app.t('cover.hideField', { field: app.t(`cover.fields.${label}`) }),
  );
}

export async function nameRecipient(app: AppDriver, recipient = 'Hotel Miramón') {
  await app.getControl('textbox', app.t('cover.recipient.label')).fill(recipient);
  await app.pressButton(app.t('common.continue'));
}

export async function openPreview(app: AppDriver) {
  await app.pressButton(app.t('cover.editor.preview'));
  await nameRecipient(app);
  await app.getControl('img', app.t('cover.preview.image')).waitFor();
}

export async function shareCopy(app: AppDriver) {
  await app.pressButton(app.t('cover.preview.share'));
  await app.getText(app.t('cover.result.heading')).waitFor();
}

/** Presses at `start` and moves to `end`, given as fractions of `locator`. It does not release. */
export async function startDrag(app: AppDriver, locator, start: number[], end: number[]) {
  const { x, y, width, height } = await locator.boundingBox();
  await app.page.mouse.move(x + start[0] * width, y + start[1] * height);
  await app.page.mouse.down();
  await app.page.mouse.move(x + end[0] * width, y + end[1] * height, { steps: 6 });
}

export async function drawBox(app: AppDriver, start: number[], end: number[]) {
  await startDrag(app, app.getControl('img', app.t('cover.editor.page')), start, end);
  await app.page.mouse.up();
}

/** The highest channel value inside `box`, as the browser decodes `jpeg`. */
export function getBrightestLevel(app: AppDriver, jpeg: Buffer, box) {
  return app.page.evaluate(
    async ([base64, { x, y, width, height }]) => {
      const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(await createImageBitmap(blob), -x, -y);
      const { data } = context.getImageData(0, 0, width, height);
      return data.reduce((max, value, index) => (index % 4 === 3 ? max : Math.max(max, value)), 0);
    },
    [jpeg.toString('base64'), box],
  );
}
