import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

// Visible on white, navy and dark surfaces alike.
const PRESSED_COLOR = 'rgba(124, 150, 210, 0.24)';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** Shape and position of the pressable area. */
  style?: ViewStyle;
  /** Layout of the children. */
  className?: string;
  children: ReactNode;
}

/** Paper's press feedback around a NativeWind layout, since Paper ignores `className`. */
export function Touchable({
  isDisabled = false,
  className,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={isDisabled}
      rippleColor={PRESSED_COLOR}
      underlayColor={PRESSED_COLOR}
      {...pressableProps}
    >
      <View className={className}>{children}</View>
    </TouchableRipple>
  );
}
