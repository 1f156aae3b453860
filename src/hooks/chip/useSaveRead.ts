import { useEffect, useState } from 'react';

import { useBackInterception } from '../../navigation/useBackInterception';
import { useResetStack } from '../../navigation/useResetStack';
import { useLifecycleState } from '../useLifecycleState';
import { useChipStore } from '../useStores';

interface SaveRead {
  hasFailed: boolean;
  saveAndOpen: () => Promise<void>;
  dismissFailure: () => void;
  leaveWithoutSaving: () => void;
}

/** Every read is logged: on Save, on going back, and in the background, where the app may be ended. */
export function useSaveRead(): SaveRead {
  const resetStack = useResetStack();
  const saveRead = useChipStore((state) => state.saveRead);
  const isInBackground = useLifecycleState() === 'background';
  const [hasFailed, setHasFailed] = useState(false);

  useBackInterception(true, async () => {
    if (await saveRead()) resetStack([]);
    else setHasFailed(true);
  });

  useEffect(() => {
    if (isInBackground) void saveRead();
  }, [isInBackground, saveRead]);

  return {
    hasFailed,
    async saveAndOpen() {
      const validation = await saveRead();
      setHasFailed(!validation);
      if (!validation) return;
      resetStack([{ name: 'ValidationDetail', params: { id: validation.id } }], 'Validations');
    },
    dismissFailure: () => setHasFailed(false),
    leaveWithoutSaving: () => resetStack([]),
  };
}
