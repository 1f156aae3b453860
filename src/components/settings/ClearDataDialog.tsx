import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useSettingsStore } from '../../hooks/useStores';
import type { ActionOutcome } from '../../store/settings/settingsStore';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ActionFailureNotice } from './ActionFailureNotice';

interface ClearDataDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onCleared: () => void;
  onDismiss: () => void;
}

/** Confirms, authenticates when the app lock is on, and then deletes all data. */
export function ClearDataDialog({ onCleared, ...props }: ClearDataDialogProps): ReactElement {
  const clearAllData = useSettingsStore((state) => state.clearAllData);
  // A link can open a request over this screen, and a dialog would stay on top of it.
  const isFocused = useIsFocused();
  const [outcome, setOutcome] = useState<ActionOutcome>();

  async function handleConfirm(): Promise<void> {
    const newOutcome = await clearAllData(props.title);
    if (newOutcome === 'succeeded') onCleared();
    else setOutcome(newOutcome);
  }

  return (
    <ConfirmDialog
      {...props}
      isVisible={isFocused}
      icon="trash-can-outline"
      tone="danger"
      onConfirm={handleConfirm}
    >
      <ActionFailureNotice outcome={outcome} />
    </ConfirmDialog>
  );
}
