import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Validation } from '../../services/validations/validation';
import { Icon } from '../common/Icon';
import { LabelledValue } from '../common/LabelledValue';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';
import { OutcomeBadge } from './OutcomeBadge';
import { getTitle, listFacts, listSentItems, type SentItem } from './validationText';

function SentItems({ items }: { items: SentItem[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 p-4">
      <ThemedText role="heading" variant="caption">
        {t('validations.detail.sent')}
      </ThemedText>
      {items.length === 0 && <ThemedText>{t('validations.detail.nothingSent')}</ThemedText>}
      {items.map(({ text, isNegative }) => (
        <View key={text} className="flex-row gap-2">
          <Icon
            name={isNegative ? 'close' : 'check'}
            size={20}
            color={isNegative ? 'danger' : 'success'}
          />
          <ThemedText className="flex-1">{text}</ThemedText>
        </View>
      ))}
    </View>
  );
}

export function ValidationFactsCard({ validation }: { validation: Validation }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <RowCard>
      <View className="gap-0.5 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <LabelledValue
            label={t(`validations.detail.${validation.businessName ? 'business' : 'type'}`)}
            value={getTitle(validation, t)}
            className="shrink grow basis-[150px]"
          />
          <OutcomeBadge validation={validation} />
        </View>
        {validation.callbackHost ? (
          <ThemedText variant="caption">{validation.callbackHost}</ThemedText>
        ) : null}
      </View>
      {validation.type === 'verify' && <SentItems items={listSentItems(validation, t)} />}
      <View className="flex-row flex-wrap gap-x-2 gap-y-3.5 p-4">
        {listFacts(validation, t, formatters).map((fact) => (
          <LabelledValue key={fact.label} {...fact} className="min-w-[150px] grow basis-[45%]" />
        ))}
      </View>
    </RowCard>
  );
}
