import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '../src/App';
import type { AppStores } from '../src/store/appStores';
import { PanelLayout } from './panel/PanelLayout';
import { ScenarioPanel } from './panel/ScenarioPanel';
import type { StandIns } from './stand-ins/createStandIns';

export interface DevSession {
  standIns: StandIns;
  stores: AppStores;
  hasPanel: boolean;
}

function SessionView({ standIns, stores, hasPanel }: DevSession): ReactElement {
  const { isTablet, platform, languageTags } = useStore(standIns.device.scenario);
  const hasReader = useStore(standIns.chip.scenario, (chip) => chip.availability !== 'unsupported');
  // The app reads these once, as it would on a phone, so a change mounts it again.
  const deviceKey = [isTablet, hasReader, platform, ...languageTags].join();
  const app = <App key={deviceKey} services={standIns.services} stores={stores} />;
  if (!hasPanel) return app;
  return (
    <PanelLayout isTablet={isTablet} panel={<ScenarioPanel standIns={standIns} stores={stores} />}>
      {app}
    </PanelLayout>
  );
}

export function DevApp({ session }: { session: Promise<DevSession> }): ReactElement | null {
  const [loadedSession, setLoadedSession] = useState<DevSession>();
  useEffect(() => void session.then(setLoadedSession), [session]);
  return loadedSession ? <SessionView {...loadedSession} /> : null;
}
