import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createStandIns, type StandIns } from '../../dev/stand-ins/createStandIns';
import type { Host } from '../../dev/stand-ins/standInContext';
import { App } from '../../src/App';
import { createAppStores } from '../../src/store/appStores';
import { createTestHost } from './createTestHost';

interface RenderOptions {
  /** Sets scenarios before the app starts. */
  prepare?: (standIns: StandIns) => unknown;
  /** The host of an earlier run, to launch again on the same disk. */
  host?: Host;
}

/** React Navigation's tab view sets state 32 ms after it mounts or changes tab. */
export function waitForTabTransition() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 40)));
}

/** Starts the whole app on the dev entry's stand-ins. */
export async function renderApp({ prepare, host }: RenderOptions = {}) {
  const standIns = createStandIns(host ?? (await createTestHost()));
  await prepare?.(standIns);
  const stores = createAppStores(standIns.services);
  render(<App services={standIns.services} stores={stores} />);
  await waitForTabTransition();
  return { ...standIns, stores };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Waits for an enabled control and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await waitFor(() => screen.getByRole(role, { name, disabled: false }));
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Changes a scenario while the app is running. */
export async function setScenario({ scenario }, changes) {
  await act(async () => scenario.setState(changes));
}
