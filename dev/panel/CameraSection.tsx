import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelChoice, PanelGroup, type SectionProps } from './controls';

export function CameraSection({ standIns }: SectionProps): ReactElement {
  const { setState } = standIns.camera.scenario;
  const camera = useStore(standIns.camera.scenario);

  async function pickScene(): Promise<void> {
    const scene = await standIns.host.pickFile();
    if (scene) setState({ scene });
  }

  return (
    <>
      <PanelChoice
        label="The rear camera sees"
        options={{
          'What the screen needs': 'automatic',
          'ID card front': 'idCardFront',
          'ID card back': 'idCardBack',
          'Passport page': 'passport',
          Nothing: 'empty',
        }}
        value={camera.scene}
        onChange={(scene) => setState({ scene })}
      />
      <PanelGroup label="Or your own picture">
        <PanelButton label="Choose a file" onPress={pickScene} />
      </PanelGroup>
      <PanelChoice
        label="Camera permission"
        options={{ Granted: 'granted', Denied: 'denied', 'Denied for good': 'blocked' }}
        value={camera.permission}
        onChange={(permission) => setState({ permission })}
      />
      <PanelChoice
        label="Camera hardware"
        options={{ Working: true, Unavailable: false }}
        value={camera.isAvailable}
        onChange={(isAvailable) => setState({ isAvailable })}
      />
    </>
  );
}
