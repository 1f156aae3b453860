import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClaimKind, RequestedClaim } from '../../services/claims/claim';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { SwitchRow } from '../common/SwitchRow';
import { getClaimValues } from './claimText';

const claimIcons: Record<ClaimKind, IconName> = {
  age_over: 'cake-variant-outline',
  name_match: 'account-outline',
  holder: 'face-recognition',
};

interface ClaimToggleProps {
  claim: RequestedClaim;
  isApproved: boolean;
  /** False for a holder claim with no selfie attempts left. */
  canApprove: boolean;
  onChange: (isApproved: boolean) => void;
}

export function ClaimToggle({
  claim,
  isApproved,
  canApprove,
  onChange,
}: ClaimToggleProps): ReactElement {
  const { t } = useTranslation();
  const approvedHint = claim.kind === 'holder' ? 'selfieStays' : 'yesOrNo';
  const declinedHint = canApprove ? 'declined' : 'noSelfieAttempts';
  return (
    <SwitchRow
      leading={<IconTile icon={claimIcons[claim.kind]} tone={isApproved ? 'primary' : 'neutral'} />}
      title={t(`verify.review.${claim.kind}`, getClaimValues(claim))}
      description={t(`verify.review.${isApproved ? approvedHint : declinedHint}`)}
      isOn={isApproved}
      isDisabled={!canApprove}
      onChange={onChange}
    />
  );
}
