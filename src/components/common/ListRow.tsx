import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export const ROW_CLASS_NAME = 'min-h-12 flex-row items-center gap-3 px-4 py-3.5';

export interface RowContentProps {
  title: string;
  description?: string;
  /** Usually an `IconTile` or an `Icon`. */
  leading?: ReactNode;
}

export function RowContent({ title, description, leading }: RowContentProps): ReactElement {
  return (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <ThemedText variant="rowTitle">{title}</ThemedText>
        {description ? <ThemedText variant="caption">{description}</ThemedText> : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** A row with `onPress` shows a chevron by default. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({ trailing, onPress, isDisabled, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS_NAME}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled}
      style={{ opacity: isDisabled ? 0.5 : 1 }}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      {trailing ?? <Icon name="chevron-right" color="secondary" />}
    </Touchable>
  );
}
