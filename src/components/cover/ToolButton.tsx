import type { ReactElement } from 'react';

import { Icon, type IconName } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** An icon above its label, on the dark backdrop. It grows to share its row with its siblings. */
export function ToolButton({ icon, label, onPress, isDisabled }: ToolButtonProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled}
      style={{ flexGrow: 1, borderRadius: 12, opacity: isDisabled ? 0.4 : 1 }}
      className="min-h-14 items-center justify-center gap-0.5 p-1"
    >
      <Icon name={icon} color="onBackdrop" />
      <ThemedText variant="label" color="onBackdrop" className="max-w-full text-center">
        {label}
      </ThemedText>
    </Touchable>
  );
}
