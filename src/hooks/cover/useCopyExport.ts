import { useState } from 'react';

import { useBackInterception } from '../../navigation/useBackInterception';
import { useResetStack } from '../../navigation/useResetStack';
import {
  ExportError,
  type ExportFormat,
  type ExportStage,
} from '../../services/redaction/exportCopy';
import type { FlattenedCopy } from '../../services/redaction/flattenCopy';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

export interface CopyExport {
  isBusy: boolean;
  isConfirming: boolean;
  failedStage: ExportStage | undefined;
  /** Exports, or first asks when `needsConfirmation`. */
  requestExport: () => Promise<void>;
  confirmExport: () => Promise<void>;
  dismissDialog: () => void;
}

type ExportStatus = 'idle' | 'confirming' | 'exporting' | { failedStage: ExportStage };

/** Exports the copy on show and opens the result. */
export function useCopyExport(
  copy: FlattenedCopy | undefined,
  format: ExportFormat,
  needsConfirmation: boolean,
): CopyExport {
  const { feedback } = useServices();
  const { cover } = useStores();
  const resetStack = useResetStack();
  const [status, setStatus] = useState<ExportStatus>('idle');
  // Going back would let the share sheet open over the editor, with a copy that is being changed.
  useBackInterception(status === 'exporting', () => undefined);

  async function confirmExport(): Promise<void> {
    if (!copy) return setStatus('idle');
    const { jobId, exportCopy } = cover.getState();
    setStatus('exporting');
    try {
      await exportCopy(copy, format);
      if (cover.getState().jobId !== jobId) return;
      feedback.playHaptic('success');
      resetStack([{ name: 'CoverResult' }]);
    } catch (error) {
      feedback.playHaptic('error');
      setStatus({ failedStage: error instanceof ExportError ? error.stage : 'file' });
    }
  }

  return {
    isBusy: status === 'exporting',
    isConfirming: status === 'confirming' && needsConfirmation,
    failedStage: typeof status === 'object' ? status.failedStage : undefined,
    requestExport: async () => (needsConfirmation ? setStatus('confirming') : confirmExport()),
    confirmExport,
    dismissDialog: () => setStatus('idle'),
  };
}
