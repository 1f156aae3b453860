import { createTestLog, editStoredValue } from '../../../test/support/createTestLog';
import { createSettingsStore } from './settingsStore';

function launch(options) {
  const log = createTestLog(options);
  return { ...log, getState: createSettingsStore(log).getState };
}

async function launchLocked() {
  const { disk, getState, validationLog } = launch();
  await validationLog.addValidation({ type: 'cover', status: 'completed' });
  await getState().setAppLock(true, 'Enable');
  return launch({ disk });
}

test('the lock is off on a new install and stays open on background', () => {
  const { getState } = launch();
  getState().relock();
  expect(getState()).toMatchObject({ isAppLockEnabled: false, isLocked: false });
});

test('an enabled lock is locked at launch', async () => {
  expect((await launchLocked()).getState().isLocked).toBe(true);
});

test('a malformed setting counts as enabled', async () => {
  const { disk } = await launchLocked();
  editStoredValue(disk, 'appLock', () => 'fal');
  expect(launch({ disk }).getState().isLocked).toBe(true);
});

test('an unreadable setting counts as enabled', () => {
  const log = createTestLog();
  log.secureStorage.openStore = () => {
    throw new Error('Failed to create MMKV instance!');
  };
  expect(createSettingsStore(log).getState().isLocked).toBe(true);
});

test('a background event caused by the prompt itself does not undo the unlock', async () => {
  const { getState } = await launchLocked();
  const unlocking = getState().unlock('Unlock');
  getState().relock();
  await unlocking;
  expect(getState().isLocked).toBe(false);
});

test('a double tap shows one prompt', async () => {
  const { getState, scenario } = await launchLocked();
  await Promise.all([getState().unlock('Unlock'), getState().unlock('Unlock')]);
  expect(scenario.getState().promptMessages).toEqual(['Unlock']);
});

test('a setting that cannot be saved is reported and not applied', async () => {
  const { getState, scenario } = launch();
  scenario.setState({ areWritesFailing: true });
  expect(await getState().setAppLock(true, 'Enable')).toBe('not_saved');
  expect(getState().isAppLockEnabled).toBe(false);
});

test('Clear all data deletes rows, exports and cache files, and keeps the lock', async () => {
  const { getState, validationLog, temporaryFiles, files, disk } = await launchLocked();
  await temporaryFiles.writeExport('copy.jpg', Uint8Array.of(1));
  files.set('file:///cache/Camera/still.jpg', Uint8Array.of(2));
  expect(await getState().clearAllData('Clear')).toBe('succeeded');
  expect((await validationLog.listPage({ limit: 1 })).entries).toEqual([]);
  expect(files.size).toBe(0);
  expect(launch({ disk }).getState().isAppLockEnabled).toBe(true);
});

describe.each(['cancelled', 'not_enrolled', 'locked_out', 'failed'])('after %s', (outcome) => {
  async function launchFailing() {
    const app = await launchLocked();
    app.scenario.setState({ authenticationOutcome: outcome });
    return app;
  }

  test('the log stays locked', async () => {
    const { getState } = await launchFailing();
    await getState().unlock('Unlock');
    expect(getState()).toMatchObject({ isLocked: true, unlockFailure: outcome });
  });

  test('the lock stays enabled', async () => {
    const { getState } = await launchFailing();
    expect(await getState().setAppLock(false, 'Disable')).toBe(outcome);
    expect(getState().isAppLockEnabled).toBe(true);
  });

  test('Clear all data deletes nothing', async () => {
    const { getState, validationLog } = await launchFailing();
    expect(await getState().clearAllData('Clear')).toBe(outcome);
    expect((await validationLog.listPage({ limit: 1 })).entries).toHaveLength(1);
  });
});
