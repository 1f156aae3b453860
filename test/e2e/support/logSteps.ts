import type { AppDriver } from './appDriver';

const DAY_MS = 24 * 60 * 60_000;

export function openTab(app: AppDriver, tab: 'Home' | 'Validations' | 'Settings') {
  return app.getControl('tab', app.t(`common.tabs.${tab}`)).click();
}

/** Calls a method of the log's stand-ins, such as `addSampleRows`. */
export function callLogStandIn(app: AppDriver, methodName: string, argument?: unknown) {
  return app.page.evaluate(
    ([name, value]) => window.sigilo.standIns.log[name](value),
    [methodName, argument],
  );
}

/** Makes every later call of a service's method stay pending or reject. */
export function stubService(
  app: AppDriver,
  methodPath: `${string}.${string}`,
  outcome: 'pending' | 'rejected',
) {
  return app.page.evaluate(
    ([serviceName, methodName, result]) => {
      window.sigilo.standIns.services[serviceName][methodName] = () =>
        result === 'pending'
          ? new Promise(() => {})
          : Promise.reject(new Error('Simulated failure'));
    },
    [...methodPath.split('.'), outcome],
  );
}

/** Adds four rows six days ago and a full set of samples today. */
export async function addRowsOnTwoDays(app: AppDriver) {
  await app.setScenario('device', { clockOffsetMs: -6 * DAY_MS });
  await callLogStandIn(app, 'addSampleRows', 4);
  await app.setScenario('device', { clockOffsetMs: 0 });
  await callLogStandIn(app, 'addSampleRows');
}

export async function sendToBackgroundAndBack(app: AppDriver) {
  await app.setScenario('device', { lifecycleState: 'background' });
  await app.setScenario('device', { lifecycleState: 'active' });
}
