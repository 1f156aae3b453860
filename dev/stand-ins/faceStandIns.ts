import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  FaceMatcher,
  FramingProblem,
  SelfieAttempt,
  SelfieProgress,
} from '../../src/ports/faceMatcher';
import type { Services } from '../../src/ports/services';
import { createSelfieAttempt } from '../../src/services/face/createSelfieAttempt';
import type { FaceEmbedding } from '../../src/services/face/faceEmbedding';
import type { FaceSample, FrameObservation } from '../../src/services/face/observeFrame';
import type { StandInContext } from './standInContext';

/** Who, or what, the front camera sees. A `still_photo` shows the holder and never blinks. */
export type SelfieSubject = 'holder' | 'other_person' | 'still_photo' | FramingProblem;

export interface FaceScenario {
  subject: SelfieSubject;
  /** `pending` delays `enrollPortrait` until another value is chosen; `no_face` is about the portrait. */
  modelState: 'ready' | 'pending' | 'no_face' | 'model_failure';
  /** The stage at which the subject and the attempt's clock stop, so that it can be inspected. */
  pausedStage: 'none' | 'hold_still' | 'close_eyes' | 'open_eyes';
}

export interface FaceStandIns {
  scenario: StoreApi<FaceScenario>;
  services: Pick<Services, 'faceMatcher'>;
}

const PORTRAIT_EMBEDDING = [1, 0];
const HOLDER_EMBEDDING = [0.8, 0.6];
const OTHER_PERSON_EMBEDDING = [0.28, -0.96];
const FRAME_INTERVAL_MS = 1000;

function createSample(embedding: FaceEmbedding, areEyesClosed: boolean): FaceSample {
  return { embedding, eyeAspectRatio: areEyesClosed ? 0.12 : 0.34, faceAspectRatio: 0.75 };
}

function observeSubject(subject: SelfieSubject, isBlinkPrompted: boolean): FrameObservation {
  switch (subject) {
    case 'holder':
      return createSample(HOLDER_EMBEDDING, isBlinkPrompted);
    case 'other_person':
      return createSample(OTHER_PERSON_EMBEDDING, isBlinkPrompted);
    case 'still_photo':
      return createSample(HOLDER_EMBEDDING, false);
    default:
      return { problem: subject };
  }
}

/** Replaces the models with scripted observations; the blink challenge and scoring are the app's. */
export function createFaceStandIns({ randomBytes, hasLatency }: StandInContext): FaceStandIns {
  const scenario = createStore<FaceScenario>(() => ({
    subject: 'holder',
    modelState: 'ready',
    pausedStage: 'none',
  }));

  function waitWhile(isPaused: (state: FaceScenario) => boolean): Promise<void> {
    return new Promise((resolve) => {
      if (!isPaused(scenario.getState())) return resolve();
      const unsubscribe = scenario.subscribe((state) => {
        if (isPaused(state)) return;
        unsubscribe();
        resolve();
      });
    });
  }

  function assertModelsRun(): void {
    if (scenario.getState().modelState === 'model_failure')
      throw new Error('Scripted model failure');
  }

  function startAttempt(): SelfieAttempt {
    let elapsedMs = 0;

    async function getObservation(
      _frame: Uint8Array,
      stage: SelfieProgress['stage'],
    ): Promise<FrameObservation> {
      if (hasLatency) await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS / 2));
      await waitWhile(({ pausedStage }) => pausedStage === stage);
      assertModelsRun();
      elapsedMs += FRAME_INTERVAL_MS;
      return observeSubject(scenario.getState().subject, stage === 'close_eyes');
    }

    const clock = { getNow: () => new Date(elapsedMs) };
    return createSelfieAttempt({
      portrait: PORTRAIT_EMBEDDING,
      getObservation,
      clock,
      randomBytes,
    });
  }

  const faceMatcher: FaceMatcher = {
    async enrollPortrait() {
      await waitWhile(({ modelState }) => modelState === 'pending');
      assertModelsRun();
      return scenario.getState().modelState === 'no_face' ? undefined : { startAttempt };
    },
  };

  return { scenario, services: { faceMatcher } };
}
