import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from './ThemedText';

interface LabelledValueProps {
  label: string;
  value: string;
  className?: string;
}

export function LabelledValue({ label, value, className = '' }: LabelledValueProps): ReactElement {
  return (
    <View accessible className={`gap-0.5 ${className}`}>
      <ThemedText variant="caption">{label}</ThemedText>
      <ThemedText variant="rowTitle">{value}</ThemedText>
    </View>
  );
}
