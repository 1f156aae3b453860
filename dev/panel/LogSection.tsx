import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelChoice, PanelGroup, type SectionProps } from './controls';

export function LogSection({ standIns: { log }, stores }: SectionProps): ReactElement {
  const { setState } = log.scenario;
  const scenario = useStore(log.scenario);

  /** The list would otherwise reload after each of many rows, and miss an overwritten one. */
  async function changeLog(change: () => Promise<void>): Promise<void> {
    stores.validations.setState({ list: { status: 'loading' } });
    await Promise.allSettled([change()]);
    await stores.validations.getState().loadFirstPage();
  }

  function addManyRows(): Promise<void> {
    setState({ isMemoryOnly: true });
    return log.addSampleRows(10_000);
  }

  function restartAfter(injectFault: () => void): Promise<void> {
    injectFault();
    return reloadAppAsync();
  }

  return (
    <>
      <PanelGroup label="Add to the log">
        <PanelButton label="Sample rows" onPress={() => changeLog(log.addSampleRows)} />
        <PanelButton label="10,000 rows (until reload)" onPress={() => changeLog(addManyRows)} />
        <PanelButton
          label="Corrupt row"
          onPress={() => changeLog(() => log.addUnreadableRow('{"schemaVer'))}
        />
        <PanelButton
          label="Newer row"
          onPress={() => changeLog(() => log.addUnreadableRow('{"schemaVersion":99}'))}
        />
      </PanelGroup>
      <PanelChoice
        label="Face, fingerprint or passcode"
        options={{
          Succeeds: 'succeeded',
          Cancelled: 'cancelled',
          'Not enrolled': 'not_enrolled',
          'Locked out': 'locked_out',
          Fails: 'failed',
        }}
        value={scenario.authenticationOutcome}
        onChange={(authenticationOutcome) => setState({ authenticationOutcome })}
      />
      <PanelChoice
        label="Writes"
        options={{ Work: false, Fail: true }}
        value={scenario.areWritesFailing}
        onChange={(areWritesFailing) => setState({ areWritesFailing })}
      />
      <PanelGroup label="Keystore">
        {scenario.isKeystoreFailing ? (
          <PanelButton label="Repair" onPress={() => setState({ isKeystoreFailing: false })} />
        ) : (
          <PanelButton
            label="Restart with an error"
            onPress={() => restartAfter(log.requestKeystoreFailure)}
          />
        )}
        <PanelButton label="Restart without the key" onPress={() => restartAfter(log.loseKey)} />
      </PanelGroup>
    </>
  );
}
