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
  failedStage: ExportStage | undefined;
  dismissFailure: () => void;
  /** Exports `copy` and opens the result. */
  shareCopy: (copy: FlattenedCopy, format: ExportFormat) => Promise<void>;
}

export function useCopyExport(): CopyExport {
  const { feedback } = useServices();
  const { cover } = useStores();
  const resetStack = useResetStack();
  const [isExporting, setIsExporting] = useState(false);
  const [failedStage, setFailedStage] = useState<ExportStage>();
  // Going back would let the share sheet open over the editor, with a copy that is being changed.
  useBackInterception(isExporting, () => undefined);

  async function shareCopy(copy: FlattenedCopy, format: ExportFormat): Promise<void> {
    const { jobId, exportCopy } = cover.getState();
    setIsExporting(true);
    try {
      await exportCopy(copy, format);
      if (cover.getState().jobId !== jobId) return;
      feedback.playHaptic('success');
      resetStack([{ name: 'CoverResult' }]);
    } catch (error) {
      feedback.playHaptic('error');
      setIsExporting(false);
      setFailedStage(error instanceof ExportError ? error.stage : 'file');
    }
  }

  return { failedStage, dismissFailure: () => setFailedStage(undefined), shareCopy };
}
