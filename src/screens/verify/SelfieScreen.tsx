import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraProblemPanel } from '../../components/camera/CameraProblemPanel';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SelfieCapturePanel } from '../../components/selfie/SelfieCapturePanel';
import { SelfieFailurePanel } from '../../components/selfie/SelfieFailurePanel';
import { SelfieFooter } from '../../components/selfie/SelfieFooter';
import { LeaveStepDialog } from '../../components/verify/LeaveStepDialog';
import { selfieLimits } from '../../config/limits';
import { useSelfieCheck } from '../../hooks/selfie/useSelfieCheck';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useVerifyStore } from '../../hooks/useStores';
import { useVerifyStep } from '../../hooks/verify/useVerifyStep';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { countSteps, type FlowAtStep } from '../../store/verify/verifyFlow';

function SelfieStep({ flow: { document, session } }: { flow: FlowAtStep<'selfie'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const skipHolderClaim = useVerifyStore((state) => state.skipHolderClaim);
  const leaveConfirmation = useLeaveConfirmation(true);
  const check = useSelfieCheck(document.chipRead.dataGroups.get(2), leaveConfirmation.isVisible);
  useCaptureBlock();

  const { camera, failure, progress } = check;
  const isCapturing = !failure && !camera.problem;
  const hasOtherClaims = session.approvedClaims.length > 1;
  return (
    <ScreenLayout
      title={t('selfie.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      steps={{ index: 2, count: countSteps(session) }}
      isOnBackdrop={isCapturing}
      footer={
        <SelfieFooter check={check} hasOtherClaims={hasOtherClaims} onSkip={skipHolderClaim} />
      }
    >
      {isCapturing && (
        <SelfieCapturePanel
          camera={camera}
          progress={progress}
          attemptNumber={session.failedSelfieCount + 1}
        />
      )}
      {failure && (
        <SelfieFailurePanel
          failure={failure}
          remainingAttemptCount={selfieLimits.maxAttemptCount - session.failedSelfieCount}
        />
      )}
      {!failure && camera.problem && <CameraProblemPanel camera={camera} />}
      <LeaveStepDialog {...leaveConfirmation} />
    </ScreenLayout>
  );
}

export function SelfieScreen(): ReactElement | null {
  const flow = useVerifyStep('selfie');
  return flow ? <SelfieStep flow={flow} /> : null;
}
