import type { Clock } from '../../ports/clock';
import type { FaceMatchResult } from '../../ports/faceMatcher';
import { deriveActiveAuthChallenge } from '../../services/answer/activeAuthChallenge';
import { isSendable } from '../../services/answer/answerDraft';
import type { InspectedDocument } from '../../services/document/inspectedDocument';
import { getLocalDate, isDocumentExpired } from '../../services/document/mrzDates';
import { isHolderConfirmed } from '../../services/face/matchScore';
import { getDocumentFields } from '../../services/validations/documentFields';
import type { ChipStore } from '../chip/chipStore';
import type { FlowContext } from './flowContext';
import { canApproveClaim, enterConsent, setApproval } from './transitions';
import { countSteps, needsSelfie } from './verifyFlow';

export interface DocumentActions {
  /** review → chip, if a claim is approved. Returns whether the chip screens should open. */
  startChipRead: () => boolean;
  /** chip → selfie or consent. A tampered document finishes the flow. */
  acceptDocument: (document: InspectedDocument) => void;
  /** Counts one selfie attempt: a match leads to consent, and the last failure finishes the flow. */
  recordFaceResult: (faceResult: FaceMatchResult) => void;
  /** selfie → consent without the holder claim. With no other claim, it declines the request. */
  skipHolderClaim: () => void;
}

export function createDocumentActions(
  { getStep, setFlow, updateRow, finishFlow }: FlowContext,
  clock: Clock,
  chipStore: ChipStore,
): DocumentActions {
  return {
    startChipRead() {
      const session = getStep('review')?.session;
      if (!session?.approvedClaims.length) return false;
      chipStore.getState().startJob({
        purpose: 'verify',
        needsPortrait: needsSelfie(session),
        activeAuthChallenge: deriveActiveAuthChallenge(session.request),
        stepCount: countSteps(session),
      });
      setFlow({ step: 'chip', session });
      return true;
    },

    acceptDocument(document) {
      const session = getStep('chip')?.session;
      if (!session) return;
      const now = clock.getNow();
      const fields = {
        ...getDocumentFields(document),
        documentExpired: isDocumentExpired(document.mrz, getLocalDate(now)),
        faceMatchScore: undefined,
      };
      if (!isSendable(document)) {
        const changes = { ...fields, status: 'failed', failureReason: 'tampered' } as const;
        return finishFlow(session, { kind: 'tampered' }, changes);
      }
      void updateRow(session, fields);
      setFlow(
        needsSelfie(session)
          ? { step: 'selfie', session, document }
          : enterConsent(session, document, now),
      );
    },

    recordFaceResult(faceResult) {
      const flow = getStep('selfie');
      if (!flow) return;
      const faceMatchScore = faceResult.score;
      if (isHolderConfirmed(faceResult)) {
        void updateRow(flow.session, { faceMatchScore });
        return setFlow(enterConsent(flow.session, flow.document, clock.getNow(), faceResult));
      }

      const failedSelfieCount = flow.session.failedSelfieCount + 1;
      const session = { ...flow.session, failedSelfieCount };
      if (canApproveClaim(session, 'holder')) {
        void updateRow(session, { failedSelfieCount });
        return setFlow({ ...flow, session });
      }
      finishFlow(
        session,
        { kind: 'face_mismatch' },
        { status: 'failed', failureReason: 'face_mismatch', faceMatchScore, failedSelfieCount },
      );
    },

    skipHolderClaim() {
      const flow = getStep('selfie');
      if (!flow) return;
      const session = setApproval(flow.session, 'holder', false);
      if (session.approvedClaims.length === 0) return finishFlow(session, { kind: 'declined' });
      setFlow(enterConsent(session, flow.document, clock.getNow()));
    },
  };
}
