import type { StepProgress } from '../../components/common/ScreenHeader';

const STEP_COUNT = 3;

export const coverProgress = {
  photo: { index: 0, count: STEP_COUNT },
  editor: { index: 1, count: STEP_COUNT },
  preview: { index: 2, count: STEP_COUNT },
} satisfies Record<string, StepProgress>;
