import type { Services } from '../../ports/services';
import { isRequestExpired } from '../../services/request/verificationRequest';
import type { ValidationDraft } from '../../services/validations/validation';
import {
  isActiveFlow,
  isSubmitting,
  narrowFlow,
  type ActiveFlow,
  type FinishedFlow,
  type FlowAtStep,
  type FlowOutcome,
  type Session,
  type VerifyFlow,
} from './verifyFlow';

type RowChanges = Partial<ValidationDraft>;

/** What the actions of the verify store share. */
export interface FlowContext {
  getFlow(): VerifyFlow;
  setFlow(flow: VerifyFlow): void;
  /** Finishes an active flow whose request has expired, unless its answer is being submitted. */
  finishIfExpired(): void;
  /** The flow if it is at `step` and has not expired. A late or repeated action gets nothing. */
  getStep<Step extends ActiveFlow['step']>(step: Step): FlowAtStep<Step> | undefined;
  /** Resolves to whether the row was written. Changes that were not are added to its next write. */
  updateRow(session: Session, changes?: RowChanges): Promise<boolean>;
  /** Drops the chip data and shows `outcome`. */
  finishFlow(session: Session, outcome: FlowOutcome, changes?: RowChanges): void;
  /** Does nothing once the result of `session` has been closed. */
  updateResult(session: Session, changes: Partial<FinishedFlow>): void;
}

export function createFlowContext(
  { clock, validationLog }: Services,
  { getFlow, setFlow }: Pick<FlowContext, 'getFlow' | 'setFlow'>,
): FlowContext {
  const unsavedChangesByRow = new WeakMap<Session['row'], RowChanges>();

  const context: FlowContext = {
    getFlow,
    setFlow,

    finishIfExpired() {
      const flow = getFlow();
      if (!isActiveFlow(flow) || !isRequestExpired(flow.session.request, clock.getNow())) return;
      if (isSubmitting(flow)) return;
      context.finishFlow(flow.session, { kind: 'expired' }, { status: 'expired' });
    },

    getStep(step) {
      context.finishIfExpired();
      return narrowFlow(getFlow(), step);
    },

    async updateRow({ row }, changes) {
      const allChanges = { ...unsavedChangesByRow.get(row), ...changes };
      unsavedChangesByRow.set(row, allChanges);
      const isWritten = await validationLog
        .updateValidation(row.id, allChanges)
        .then(Boolean, () => false);
      if (isWritten && unsavedChangesByRow.get(row) === allChanges) unsavedChangesByRow.delete(row);
      return isWritten;
    },

    finishFlow(session, outcome, changes) {
      const { link, request, row } = session;
      setFlow({ step: 'finished', link, request, row, outcome, hasLogFailed: false });
      if (!changes) return;
      void context
        .updateRow(session, changes)
        .then((isWritten) => isWritten || context.updateResult(session, { hasLogFailed: true }));
    },

    updateResult(session, changes) {
      const flow = getFlow();
      if (flow.step !== 'finished' || flow.row?.id !== session.row.id) return;
      setFlow({ ...flow, ...changes });
    },
  };
  return context;
}
