import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KeyFormState } from '../../hooks/chip/useKeyForm';
import { PillButton } from '../common/PillButton';
import { ThemedText } from '../common/ThemedText';
import { CanInput } from './CanInput';
import { KeyIllustration } from './KeyIllustration';

interface CanKeyPanelProps {
  form: KeyFormState;
  onScan: () => void;
}

export function CanKeyPanel({ form, onScan }: CanKeyPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <KeyIllustration documentType="national_id" highlight="can" />
      <View className="gap-1">
        <ThemedText role="heading" variant="title">
          {t('chip.key.can.heading')}
        </ThemedText>
        <ThemedText color="secondary">{t('chip.key.can.body')}</ThemedText>
      </View>
      <CanInput control={form.control} onSubmit={form.submit} />
      <View className="mt-2 gap-1.5">
        <PillButton
          variant="outlined"
          icon="line-scan"
          label={t('chip.key.scanInstead')}
          onPress={onScan}
        />
        <PillButton
          variant="text"
          label={t('chip.key.typeDetails')}
          onPress={() => form.selectIdCardKeyKind('mrz')}
        />
      </View>
    </>
  );
}
