import { act, screen } from '@testing-library/react-native';

import { getSpecimenPortrait } from '../../dev/specimens/portraits';
import { CACHE_DIRECTORY_URI, getFiles } from '../../dev/stand-ins/temporaryFilesStandIn';
import { BACKGROUND_RETENTION_MS } from '../../src/config/limits';
import { dumpDisk } from '../support/createTestLog';
import { createMemoryDisk } from '../support/memoryDisk';
import { renderApp, setScenario, type RenderedApp } from '../support/renderApp';
import { scanDisk, scanMemory } from './leakScanner';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Fails any test of the calling file that reaches the network other than through the callback. */
export function forbidNetworkGlobals() {
  const calledNames = [];
  beforeAll(() => {
    for (const name of NETWORK_GLOBALS) {
      const value = jest.fn(() => void calledNames.push(name));
      Object.defineProperty(globalThis, name, { value, configurable: true });
    }
  });
  afterEach(() => expect(calledNames.splice(0)).toEqual([]));
}

/** Leaves a photo in the cache, as a library does when its caller is interrupted. */
export function writeCachedPhoto(app: RenderedApp) {
  app.log.files.set(`${CACHE_DIRECTORY_URI}Camera/still.jpg`, getSpecimenPortrait('jpeg'));
  expect(scanDisk(app)).not.toEqual([]);
}

export async function expectNoLeak(app: RenderedApp) {
  await act(async () => {});
  expect([...scanDisk(app), ...scanMemory(app)]).toEqual([]);
}

export function getPostedUrls(app: RenderedApp) {
  return app.verify.scenario.getState().receivedPosts.map((post) => post.url);
}

/** The disk is clean at once; memory is clean once the retention period has passed. */
export async function expectNoLeakAfterBackground(app: RenderedApp) {
  expect(scanMemory(app)).not.toEqual([]);
  await setScenario(app.device, { lifecycleState: 'background' });
  expect(scanDisk(app)).toEqual([]);
  await setScenario(app.device, { clockOffsetMs: BACKGROUND_RETENTION_MS });
  await setScenario(app.device, { lifecycleState: 'active' });
  await expectNoLeak(app);
}

/** Copies the disk before unmounting, since a killed process runs no clean-up. */
export async function killAndLaunch(app: RenderedApp) {
  const disk = createMemoryDisk(dumpDisk(app.host.disk));
  for (const [uri, bytes] of app.log.files) getFiles(disk).set(uri, bytes);
  screen.unmount();
  return renderApp({ host: { ...app.host, disk } });
}
