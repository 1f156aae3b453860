import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visibility } from '../../services/redaction/fields';
import { Icon, type IconName } from '../common/Icon';
import { SwitchIndicator } from '../common/SwitchRow';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

export const FIELD_ROW_CLASS_NAME = 'min-h-12 flex-row items-center gap-3 px-4 py-1.5';

const visibilityIcons: Record<Visibility, IconName> = {
  hidden: 'eye-off',
  partlyHidden: 'eye-minus-outline',
  readable: 'eye-outline',
};

interface FieldRowProps {
  title: string;
  visibility: Visibility;
  onChange: (isHidden: boolean) => void;
}

export function FieldRow({ title, visibility, onChange }: FieldRowProps): ReactElement {
  const { t } = useTranslation();
  const isHidden = visibility === 'hidden';
  return (
    <Touchable
      role="switch"
      aria-label={t('cover.hideField', { field: title })}
      aria-checked={isHidden}
      onPress={() => onChange(!isHidden)}
      className={FIELD_ROW_CLASS_NAME}
    >
      <Icon name={visibilityIcons[visibility]} size={22} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <ThemedText className="shrink">{title}</ThemedText>
        <ThemedText variant="caption">{t(`cover.visibility.${visibility}`)}</ThemedText>
      </View>
      <SwitchIndicator isOn={isHidden} />
    </Touchable>
  );
}
