import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelfieProgress } from '../../ports/faceMatcher';
import { useServices } from '../useServices';

/** Gives the holder, whose eyes may be closed, each turn of the blink by haptic and by voice. */
export function useBlinkCues(progress: SelfieProgress | undefined): void {
  const { feedback } = useServices();
  const { t, i18n } = useTranslation();
  const stage = progress?.stage;
  const previousStageRef = useRef(stage);

  const playCue = useEffectEvent((previousStage: typeof stage) => {
    const wereEyesClosed = previousStage === 'close_eyes';
    if (progress?.stage === 'close_eyes') {
      feedback.playHaptic('tick');
      feedback.speakText(t('selfie.spoken.closeEyes'), i18n.language);
    } else if (progress?.stage === 'framing' && wereEyesClosed) {
      const guidance = t(`selfie.prompts.${progress.problem}.title`);
      feedback.playHaptic('warning');
      feedback.speakText(t('selfie.spoken.interrupted', { guidance }), i18n.language);
    } else if (progress && wereEyesClosed) {
      feedback.playHaptic(progress.stage === 'open_eyes' ? 'success' : 'warning');
      feedback.speakText(t('selfie.spoken.openEyes'), i18n.language);
    }
  });

  useEffect(() => {
    playCue(previousStageRef.current);
    previousStageRef.current = stage;
  }, [stage]);
}
