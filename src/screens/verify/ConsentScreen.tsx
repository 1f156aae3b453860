import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '../../components/common/ScreenLayout';
import { AnswerSummary } from '../../components/verify/AnswerSummary';
import { ConsentFooter } from '../../components/verify/ConsentFooter';
import { EvidenceChoice } from '../../components/verify/EvidenceChoice';
import { LeaveStepDialog } from '../../components/verify/LeaveStepDialog';
import { PayloadLink } from '../../components/verify/PayloadLink';
import { WarningConfirmation } from '../../components/verify/WarningConfirmation';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useVerifyStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { listDocumentWarnings } from '../../services/answer/answerDraft';
import { countSteps } from '../../store/verify/verifyFlow';

export function ConsentScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { flow, chooseEvidence, setWarningConfirmed, sendAnswer, sendRefusal } = useVerifyStore(
    (state) => state,
  );
  const leaveConfirmation = useLeaveConfirmation(flow.step === 'consent');
  useCaptureBlock();
  if (flow.step !== 'consent') return null;

  const stepCount = countSteps(flow.session);
  return (
    <ScreenLayout
      title={t('verify.consent.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      steps={{ index: stepCount - 1, count: stepCount }}
      footer={<ConsentFooter flow={flow} onSend={sendAnswer} onCancel={sendRefusal} />}
    >
      <AnswerSummary draft={flow.draft} />
      {listDocumentWarnings(flow.draft).map((warning) => (
        <WarningConfirmation
          key={warning}
          warning={warning}
          isConfirmed={flow.confirmedWarnings.includes(warning)}
          onChange={(isConfirmed) => setWarningConfirmed(warning, isConfirmed)}
        />
      ))}
      <EvidenceChoice draft={flow.draft} evidence={flow.evidence} onChange={chooseEvidence} />
      <PayloadLink onPress={() => navigation.navigate('AnswerDetails')} />
      <LeaveStepDialog {...leaveConfirmation} />
    </ScreenLayout>
  );
}
