import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';

const CHECK_SIZE = 48;

/** A check mark that draws in from the left. Reanimated skips the motion when it is reduced. */
export function SuccessMark(): ReactElement {
  const palette = usePalette();
  const visibleWidth = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({ width: visibleWidth.get() }));

  useEffect(() => {
    visibleWidth.set(withDelay(150, withTiming(CHECK_SIZE, { duration: 380 })));
  }, [visibleWidth]);

  return (
    <View
      aria-hidden
      className="rounded-full p-4"
      style={{ backgroundColor: `${palette.success}22` }}
    >
      <View className="rounded-full bg-success p-6">
        <View style={{ width: CHECK_SIZE, height: CHECK_SIZE }}>
          <Animated.View style={[{ overflow: 'hidden' }, revealStyle]}>
            <Svg width={CHECK_SIZE} height={CHECK_SIZE} viewBox="0 0 48 48">
              <Path
                d="M7 25 19 37 42 12"
                fill="none"
                stroke={palette.card}
                strokeWidth={6}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </Animated.View>
        </View>
      </View>
    </View>
  );
}
