import { screen } from '@testing-library/react-native';

import { acceptCrop, openEditor, openPreview, shareCopy } from '../support/coverSteps';
import { pressButton, renderApp, setScenario } from '../support/renderApp';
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

async function reachEditor() {
  const app = await renderApp();
  await openEditor(app);
  writeCachedPhoto(app);
  return app;
}

async function discardCopy() {
  await pressButton('Back');
  await pressButton('Discard');
}

/** Makes a system screen send the app to the background before it does its work, as on Android. */
function runInBackground({ device }, target, methodName) {
  const method = target[methodName];
  jest.spyOn(target, methodName).mockImplementation(async (...parameters) => {
    device.scenario.setState({ lifecycleState: 'background' });
    await new Promise((resolve) => setTimeout(resolve));
    const result = await method(...parameters);
    device.scenario.setState({ lifecycleState: 'active' });
    return result;
  });
}

test('an export leaves only the covered copy, until the next launch, and posts nothing', async () => {
  const app = await reachEditor();
  await openPreview();
  const { uri } = await shareCopy(app);
  await pressButton('Done');
  await expectNoLeak(app);
  expect([...app.log.files.keys()]).toEqual([uri]);
  expect(getPostedUrls(app)).toEqual([]);
  expect((await killAndLaunch(app)).log.files.size).toBe(0);
});

test('a failed export leaves no photo', async () => {
  const app = await reachEditor();
  await openPreview();
  await setScenario(app.cover, { failingPart: 'shareSheet' });
  await pressButton('Share');
  await screen.findByText('The share sheet did not open');
  await pressButton('Close');
  await pressButton('Back');
  await discardCopy();
  await expectNoLeak(app);
});

test('a discarded copy leaves no photo', async () => {
  const app = await reachEditor();
  await discardCopy();
  await expectNoLeak(app);
});

test('an editor left in the background leaves no photo', async () => {
  await expectNoLeakAfterBackground(await reachEditor());
});

test('an editor that is killed leaves no photo after the next launch', async () => {
  await expectNoLeak(await killAndLaunch(await reachEditor()));
});

test('going to the background for the picker and the share sheet breaks no flow', async () => {
  const app = await renderApp();
  await setScenario(app.cover, { pickedPhoto: 'idCardFront' });
  runInBackground(app, app.services.photoPicker, 'pickPhoto');
  runInBackground(app, app.services.shareSheet, 'shareFile');

  await pressButton(/Cover a copy/);
  await pressButton('Library');
  await screen.findByRole('button', { name: 'Rotate' });
  await acceptCrop(app);
  await openPreview();
  await pressButton('Share');

  await screen.findByText('Copy exported');
  expect(app.cover.scenario.getState().sharedFiles).toHaveLength(1);
  expect(await listRows(app)).toMatchObject([{ type: 'cover', status: 'completed' }]);
});
