import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The row around it takes the press and has the `switch` role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <View className={`w-[50px] rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      isDisabled={isDisabled}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}
