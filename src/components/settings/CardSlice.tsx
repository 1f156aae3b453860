import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

interface CardSliceProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualised list whose rows together look like a `RowCard`. */
export function CardSlice({ index, rowCount, children }: CardSliceProps): ReactElement {
  const topClassName = index === 0 ? 'rounded-t-card' : '';
  const bottomClassName = index === rowCount - 1 ? 'rounded-b-card' : '';
  return (
    <View className={`overflow-hidden bg-card ${topClassName} ${bottomClassName}`}>
      {index > 0 && <Divider bold horizontalInset />}
      {children}
    </View>
  );
}
