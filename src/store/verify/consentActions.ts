import type { DocumentWarning, Evidence } from '../../services/answer/answerDraft';
import { buildAnswer, buildRefusal } from '../../services/answer/buildAnswer';
import type { Delivery, DeliveryQueue } from '../../services/answer/deliveryQueue';
import type { FlowContext } from './flowContext';
import { hasUnconfirmedWarning } from './transitions';
import { isSubmitting, type ConsentFlow } from './verifyFlow';

export interface ConsentActions {
  chooseEvidence: (evidence: Evidence) => void;
  setWarningConfirmed: (warning: DocumentWarning, isConfirmed: boolean) => void;
  /** consent → finished. It stays at consent, with nothing posted, when the queue refuses. */
  sendAnswer: () => Promise<void>;
  /** consent → finished, posting a refusal. */
  sendRefusal: () => Promise<void>;
}

export function createConsentActions(context: FlowContext, queue: DeliveryQueue): ConsentActions {
  const { getFlow, getStep, setFlow, updateRow, finishFlow, updateResult } = context;

  function getEditableFlow(): ConsentFlow | undefined {
    const flow = getStep('consent');
    return flow && isSubmitting(flow) ? undefined : flow;
  }

  return {
    chooseEvidence(evidence) {
      const flow = getEditableFlow();
      if (flow) setFlow({ ...flow, evidence });
    },

    setWarningConfirmed(warning, isConfirmed) {
      const flow = getEditableFlow();
      if (!flow) return;
      const others = flow.confirmedWarnings.filter((other) => other !== warning);
      setFlow({ ...flow, confirmedWarnings: isConfirmed ? [...others, warning] : others });
    },

    async sendAnswer() {
      const flow = getEditableFlow();
      if (!flow?.evidence || hasUnconfirmedWarning(flow)) return;
      const { session } = flow;
      const submittingFlow = { ...flow, submission: 'submitting' } as const;
      setFlow(submittingFlow);

      const delivery: Delivery = {
        request: session.request,
        answer: buildAnswer(flow.draft, flow.evidence),
        validationId: session.row.id,
        onStateChange: (state) => {
          const outcome = { kind: 'answered', delivery: state } as const;
          if (getFlow() === submittingFlow) finishFlow(session, outcome);
          else updateResult(session, { outcome });
        },
        onLogFailure: () => updateResult(session, { hasLogFailed: true }),
      };
      // The row has to hold the document's verdicts before the answer is posted.
      const failure = (await updateRow(session))
        ? await queue.enqueue(delivery)
        : 'log_unavailable';
      if (failure && getFlow() === submittingFlow) setFlow({ ...flow, submission: failure });
    },

    async sendRefusal() {
      const session = getEditableFlow()?.session;
      if (!session) return;
      finishFlow(session, { kind: 'refused', delivery: { status: 'sending' } });

      const failure = await queue.enqueue({
        request: session.request,
        answer: buildRefusal(session.request),
        validationId: session.row.id,
        onStateChange: (delivery) =>
          updateResult(session, { outcome: { kind: 'refused', delivery } }),
      });
      if (failure) updateResult(session, { outcome: { kind: 'declined' } });
    },
  };
}
