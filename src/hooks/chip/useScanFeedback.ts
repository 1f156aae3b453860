import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { HapticPattern } from '../../ports/feedback';
import type { ChipFlow } from '../../store/chip/chipFlow';
import { useAnnouncement } from '../useAnnouncement';
import { useServices } from '../useServices';

function getHapticPattern(flow: ChipFlow): HapticPattern | undefined {
  switch (flow.phase) {
    case 'scanning':
      return flow.stage === 'connecting' ? undefined : 'tick';
    case 'interrupted':
      return flow.failure === 'cancelled' ? undefined : 'error';
    case 'entering_key':
      return flow.rejection && 'error';
    case 'inspected':
      return flow.document.passiveAuth === 'genuine' ? 'success' : 'warning';
    case 'idle':
      return undefined;
  }
}

/** Marks each stage and the outcome with a haptic, and announces the stages. */
export function useScanFeedback(flow: ChipFlow): void {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const pattern = getHapticPattern(flow);
  const stage = flow.phase === 'scanning' ? flow.stage : undefined;

  useAnnouncement(stage && t(`chip.scan.stages.${stage}`));
  useEffect(() => {
    if (pattern) feedback.playHaptic(pattern);
  }, [feedback, pattern, stage]);
}
