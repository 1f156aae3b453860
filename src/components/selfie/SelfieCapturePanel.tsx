import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selfieLimits } from '../../config/limits';
import type { CameraControl } from '../../hooks/camera/useCamera';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FramingProblem, SelfieProgress } from '../../ports/faceMatcher';
import { CameraViewport } from '../camera/CameraViewport';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { ThemedText } from '../common/ThemedText';
import { FaceOval } from './FaceOval';

type Prompt = FramingProblem | 'preparing' | 'hold_still' | 'close_eyes' | 'open_eyes' | 'checking';

const ringFractionByStage: Record<SelfieProgress['stage'], number> = {
  framing: 0,
  hold_still: 0.25,
  close_eyes: 0.5,
  open_eyes: 0.75,
  finished: 1,
};

interface SelfieCapturePanelProps {
  camera: CameraControl;
  progress: SelfieProgress | undefined;
  attemptNumber: number;
}

function selectPrompt(progress: SelfieProgress | undefined): Prompt {
  if (!progress) return 'preparing';
  if (progress.stage === 'framing') return progress.problem;
  return progress.stage === 'finished' ? 'checking' : progress.stage;
}

export function SelfieCapturePanel({
  camera,
  progress,
  attemptNumber,
}: SelfieCapturePanelProps): ReactElement {
  const { t } = useTranslation();
  const prompt = selectPrompt(progress);
  const title = t(`selfie.prompts.${prompt}.title`);
  // The blink prompts are spoken to everyone, so a screen reader would repeat them.
  useAnnouncement(prompt === 'close_eyes' || prompt === 'open_eyes' ? undefined : title);

  return (
    <>
      <View className="-mb-3 max-h-6 grow" />
      <FaceOval
        fraction={progress ? ringFractionByStage[progress.stage] : 0}
        label={t('selfie.progress')}
      >
        <CameraViewport camera={camera} />
        {!progress && (
          <View className="absolute inset-0 items-center justify-center bg-scrim">
            <Spinner size="large" color="onBackdrop" />
          </View>
        )}
      </FaceOval>
      <View className="-mb-3 max-h-5 grow" />
      {/* The height fits two lines of body text, so that the oval keeps its size between prompts. */}
      <View className="min-h-[78px] items-center gap-2">
        <ThemedText role="heading" variant="title" color="onBackdrop" className="text-center">
          {title}
        </ThemedText>
        <ThemedText color="onBackdropMuted" className="max-w-[290px] text-center">
          {t(`selfie.prompts.${prompt}.body`)}
        </ThemedText>
      </View>
      <View className="self-center rounded-full bg-backdrop-control px-3 py-1">
        <ThemedText variant="badge" color="onBackdrop">
          {t('selfie.attempt', { number: attemptNumber, total: selfieLimits.maxAttemptCount })}
        </ThemedText>
      </View>
      <View className="grow-[2] flex-row items-end justify-center gap-1.5">
        <Icon name="lock" size={16} color="onBackdropMuted" />
        <ThemedText variant="caption" color="onBackdropMuted" className="shrink">
          {t('selfie.privacy')}
        </ThemedText>
      </View>
    </>
  );
}
