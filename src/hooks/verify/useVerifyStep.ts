import { narrowFlow, type FlowAtStep, type VerifyFlow } from '../../store/verify/verifyFlow';
import { useVerifyStore } from '../useStores';

/** The flow while it is at `step`. A screen gets `undefined` just before it leaves the stack. */
export function useVerifyStep<Step extends VerifyFlow['step']>(
  step: Step,
): FlowAtStep<Step> | undefined {
  return useVerifyStore((state) => narrowFlow(state.flow, step));
}
