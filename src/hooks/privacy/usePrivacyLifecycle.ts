import { useEffect } from 'react';

import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** Locks the log and wipes the cache at launch and on background. Exports go at launch only. */
export function usePrivacyLifecycle(): void {
  const { lifecycle, temporaryFiles } = useServices();
  const { settings } = useStores();

  useEffect(() => {
    function protectData(): void {
      settings.getState().relock();
      void temporaryFiles.wipeCache();
    }

    // A mount also follows a crash, during which a background event would have been missed.
    protectData();
    void temporaryFiles.wipeExports();
    return lifecycle.subscribe((state) => {
      if (state === 'background') protectData();
    });
  }, [lifecycle, temporaryFiles, settings]);
}
