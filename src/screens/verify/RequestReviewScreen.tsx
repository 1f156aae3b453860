import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/common/PillButton';
import { RowCard } from '../../components/common/RowCard';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SectionLabel } from '../../components/common/SectionLabel';
import { ThemedText } from '../../components/common/ThemedText';
import { BusinessCard } from '../../components/verify/BusinessCard';
import { ClaimToggle } from '../../components/verify/ClaimToggle';
import { ExpiryNote } from '../../components/verify/ExpiryNote';
import { useVerifyStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { canApproveClaim } from '../../store/verify/transitions';
import { countSteps, isActiveFlow } from '../../store/verify/verifyFlow';

export function RequestReviewScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { flow, setClaimApproved, startChipRead, declineRequest, returnToReview } = useVerifyStore(
    (state) => state,
  );
  useFocusEffect(returnToReview);
  if (!isActiveFlow(flow)) return null;

  const { session } = flow;
  const hasApprovedClaim = session.approvedClaims.length > 0;

  function continueToChip(): void {
    if (startChipRead()) navigation.navigate('ChipKey');
  }

  return (
    <ScreenLayout
      title={t('verify.review.title')}
      headerButton={{ kind: 'close', onPress: navigation.goBack }}
      steps={{ index: 0, count: countSteps(session) }}
      footer={
        <>
          {hasApprovedClaim ? (
            <PillButton label={t('common.continue')} onPress={continueToChip} />
          ) : (
            <ThemedText variant="caption" className="text-center">
              {t('verify.review.nothingApproved')}
            </ThemedText>
          )}
          <PillButton
            variant={hasApprovedClaim ? 'text' : 'solid'}
            label={t('verify.review.decline')}
            onPress={declineRequest}
          />
        </>
      }
    >
      <BusinessCard request={session.request} />
      <SectionLabel>{t('verify.review.claimsLabel')}</SectionLabel>
      <RowCard>
        {session.request.claims.map((claim) => (
          <ClaimToggle
            key={claim.kind}
            claim={claim}
            isApproved={session.approvedClaims.includes(claim)}
            canApprove={canApproveClaim(session, claim.kind)}
            onChange={(isApproved) => setClaimApproved(claim.kind, isApproved)}
          />
        ))}
      </RowCard>
      <ExpiryNote request={session.request} />
    </ScreenLayout>
  );
}
