import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentValues } from '../../hooks/chip/useDocumentValues';
import type { PassiveAuthVerdict } from '../../services/document/inspectedDocument';
import { Card } from '../common/Card';
import { HeroGradient } from '../common/HeroGradient';
import { LabelledValue } from '../common/LabelledValue';
import { ThemedText } from '../common/ThemedText';
import { ChipPortrait } from './ChipPortrait';
import { VerdictBadge } from './VerdictBadge';

interface DocumentCardProps {
  values: DocumentValues;
  verdict: PassiveAuthVerdict;
  portraitUri: string | undefined;
}

export function DocumentCard({ values, verdict, portraitUri }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <HeroGradient />
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
          <ThemedText role="heading" variant="rowTitle" color="onBackdrop" className="shrink">
            {values.heading}
          </ThemedText>
          <VerdictBadge verdict={verdict} />
        </View>
      </View>
      <View className="gap-3 p-4">
        <View className="flex-row gap-4">
          <ChipPortrait uri={portraitUri} />
          <View className="flex-1 justify-between gap-2">
            <LabelledValue label={t('chip.result.name')} value={values.name} />
            <LabelledValue label={t('chip.result.birthDate')} value={values.birthDate} />
            <LabelledValue label={t('chip.result.nationality')} value={values.nationality} />
          </View>
        </View>
        <View className="flex-row flex-wrap gap-3 border-t border-divider pt-3">
          <LabelledValue
            className="shrink grow"
            label={t('chip.result.documentNumber')}
            value={values.documentNumber}
          />
          <LabelledValue
            className="shrink grow"
            label={t(values.isExpired ? 'chip.result.expired' : 'chip.result.expires')}
            value={values.expiryDate}
          />
        </View>
      </View>
    </Card>
  );
}
