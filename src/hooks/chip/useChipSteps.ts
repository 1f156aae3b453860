import type { StepProgress } from '../../components/common/ScreenHeader';
import { useChipStore } from '../useStores';

const READ_STEP_COUNT = 2;
const VERIFY_STEP_INDEX = 1;

/** The header's progress. In a request, the chip screens together are the step after its review. */
export function useChipSteps(screen: 'key' | 'scan'): StepProgress {
  const job = useChipStore((state) => state.job);
  if (job.purpose === 'verify') return { index: VERIFY_STEP_INDEX, count: job.stepCount };
  return { index: screen === 'key' ? 0 : 1, count: READ_STEP_COUNT };
}
