import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { isTrustListOutdated } from '../../services/settings/trustListAge';
import type { TrustListSummary } from '../../services/trust/trustStore';
import { Card } from '../common/Card';
import { LabelledValue } from '../common/LabelledValue';
import { Notice } from '../common/Notice';
import { ThemedText } from '../common/ThemedText';

export function TrustListOverview({ summary }: { summary: TrustListSummary }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  return (
    <>
      <Card className="gap-3 p-4">
        <ThemedText>{t('settings.trustList.introduction')}</ThemedText>
        <View className="flex-row flex-wrap gap-x-8 gap-y-3">
          <LabelledValue
            label={t('settings.trustList.version')}
            value={summary.version}
            className="shrink"
          />
          <LabelledValue
            label={t('settings.trustList.updated')}
            value={formatDate(new Date(summary.updatedAt), 'short')}
          />
        </View>
      </Card>
      {isTrustListOutdated(summary.updatedAt, clock.getNow()) && (
        <Notice
          tone="warning"
          title={t('settings.trustList.outdated.title')}
          message={t('settings.trustList.outdated.message')}
        />
      )}
    </>
  );
}
