import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelChoice, PanelGroup, type SectionProps } from './controls';

const MINUTE_MS = 60_000;

export function DeviceSection({ standIns }: SectionProps): ReactElement {
  const { setState } = standIns.device.scenario;
  const device = useStore(standIns.device.scenario);
  return (
    <>
      <PanelChoice
        label="Device (restarts the app)"
        options={{ Phone: false, Tablet: true }}
        value={device.isTablet}
        onChange={(isTablet) => setState({ isTablet })}
      />
      <PanelChoice
        label="System (restarts the app)"
        options={{ iOS: 'ios', Android: 'android' }}
        value={device.platform}
        onChange={(platform) => setState({ platform })}
      />
      <PanelChoice
        label="Language (restarts the app)"
        options={{ English: 'en-GB', Español: 'es-ES' }}
        value={device.languageTags[0].startsWith('es') ? 'es-ES' : 'en-GB'}
        onChange={(languageTag) => setState({ languageTags: [languageTag] })}
      />
      <PanelChoice
        label="App state"
        options={{ Foreground: 'active', Background: 'background' }}
        value={device.lifecycleState}
        onChange={(lifecycleState) => setState({ lifecycleState })}
      />
      <PanelGroup label={`Clock (${device.clockOffsetMs / MINUTE_MS} minutes ahead)`}>
        <PanelButton
          label="Skip 10 minutes"
          onPress={() => setState({ clockOffsetMs: device.clockOffsetMs + 10 * MINUTE_MS })}
        />
        <PanelButton label="Reset" onPress={() => setState({ clockOffsetMs: 0 })} />
      </PanelGroup>
    </>
  );
}
