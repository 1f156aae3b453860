import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useDocumentValues } from '../../hooks/chip/useDocumentValues';
import type { AnswerDraft } from '../../services/answer/answerDraft';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';
import { formatClaim, getClaimValues } from './claimText';

interface SummaryRowProps {
  label: string;
  value: string;
  /** Makes the row a warning. */
  reason?: string;
}

function SummaryRow({ label, value, reason }: SummaryRowProps): ReactElement {
  const sentence = `${label}: ${value.toLowerCase()}.`;
  return (
    <View
      accessible
      role="group"
      aria-label={reason ? `${sentence} ${reason}` : sentence}
      className="gap-0.5"
    >
      <View className="flex-row items-center justify-between gap-3">
        <ThemedText className="min-w-0 flex-1">{label}</ThemedText>
        <Badge
          label={value}
          tone={reason ? 'warning' : 'success'}
          icon={reason ? 'close' : 'check'}
        />
      </View>
      {reason && <ThemedText variant="caption">{reason}</ThemedText>}
    </View>
  );
}

/** The recipient and each value that is sent whatever evidence the holder chooses. */
export function AnswerSummary({ draft }: { draft: AnswerDraft }): ReactElement {
  const { t } = useTranslation();
  const { name, expiryDate } = useDocumentValues(draft.document);
  return (
    <Card>
      <View accessible className="flex-row items-center gap-3 px-4 py-2">
        <IconTile icon="storefront-outline" size={36} />
        <View className="min-w-0 flex-1">
          <ThemedText variant="rowTitle" numberOfLines={2}>
            {draft.request.businessName}
          </ThemedText>
          <ThemedText variant="caption">
            {t('verify.consent.goingTo', { host: draft.request.callbackHost })}
          </ThemedText>
        </View>
      </View>
      <Divider bold horizontalInset />
      <View className="gap-2 px-4 py-2.5">
        {draft.claims.map((claim) => (
          <SummaryRow
            key={claim.kind}
            label={formatClaim(t, claim)}
            value={t(claim.result ? 'common.yes' : 'common.no')}
            reason={
              claim.result
                ? undefined
                : t(`verify.consent.falseReasons.${claim.kind}`, { ...getClaimValues(claim), name })
            }
          />
        ))}
        <SummaryRow
          label={t('verify.consent.issuerSignature')}
          value={t('verify.consent.attached')}
        />
        {draft.documentExpired && (
          <SummaryRow
            label={t('verify.consent.document')}
            value={t('verify.consent.expired')}
            reason={t('verify.consent.falseReasons.expired', { date: expiryDate })}
          />
        )}
      </View>
    </Card>
  );
}
