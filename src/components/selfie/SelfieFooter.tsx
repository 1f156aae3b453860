import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelfieCheck } from '../../hooks/selfie/useSelfieCheck';
import { CameraProblemButton } from '../camera/CameraProblemPanel';
import { PillButton } from '../common/PillButton';

interface SelfieFooterProps {
  check: SelfieCheck;
  /** Without another approved claim, skipping the selfie declines the request. */
  hasOtherClaims: boolean;
  onSkip: () => void;
}

/** The remedy for a failure or a camera problem, if any, and the way to go on without a selfie. */
export function SelfieFooter({ check, hasOtherClaims, onSkip }: SelfieFooterProps): ReactElement {
  const { t } = useTranslation();
  const skipLabel = t(hasOtherClaims ? 'selfie.skip' : 'selfie.decline');
  const { failure, camera, retryCheck } = check;
  if (failure === 'unusable_portrait') return <PillButton label={skipLabel} onPress={onSkip} />;
  if (!failure && !camera.problem) {
    return <PillButton variant="text" tone="onBackdrop" label={skipLabel} onPress={onSkip} />;
  }

  return (
    <>
      {failure ? (
        <PillButton label={t('common.tryAgain')} onPress={retryCheck} />
      ) : (
        <CameraProblemButton camera={camera} />
      )}
      <PillButton variant="text" label={skipLabel} onPress={onSkip} />
    </>
  );
}
