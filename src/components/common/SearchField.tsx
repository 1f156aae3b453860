import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoCapitalize?: 'none' | 'characters';
}

export function SearchField({
  label,
  value,
  onChange,
  autoCapitalize = 'none',
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize={autoCapitalize}
      returnKeyType="search"
      leading={<Icon name="magnify" size={22} color="secondary" />}
      trailing={
        value !== '' && (
          <View className="-mr-3">
            <IconButton
              icon="close"
              color="secondary"
              label={t('settings.clearSearch')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}
