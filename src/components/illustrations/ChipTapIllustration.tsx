import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { DeviceInfo } from '../../ports/device';
import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import { IdCardIllustration } from './IdCardIllustration';
import { PassportCoverIllustration } from './PassportCoverIllustration';
import { PhoneIllustration } from './PhoneIllustration';

const SLIDE_MS = 900;
const HOLD_MS = 1600;

/** Shares of `size`. The document lies under the antenna: an iPhone's top, an Android's middle. */
const documentTops = {
  ios: { national_id: 0.06, passport: 0.03 },
  android: { national_id: 0.28, passport: 0.15 },
};
const phoneTops = { ios: 0.22, android: 0.13 };

interface ChipTapIllustrationProps {
  size: number;
  documentType: KeyDocumentType;
  platform: DeviceInfo['platform'];
  /** Whether the phone keeps sliding on to the document, or rests on it. */
  isSearching: boolean;
}

export function ChipTapIllustration({
  size,
  documentType,
  platform,
  isSearching,
}: ChipTapIllustrationProps): ReactElement {
  const isMoving = !useReducedMotion() && isSearching;
  const distance = useSharedValue(0);
  const phoneStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: distance.get() * size * 0.3 },
      { rotate: `${distance.get() * 10}deg` },
    ],
  }));

  useEffect(() => {
    const slideAway = withDelay(HOLD_MS, withTiming(1, { duration: SLIDE_MS / 2 }));
    const slideOn = withTiming(0, { duration: SLIDE_MS });
    distance.set(isMoving ? withRepeat(withSequence(slideAway, slideOn), -1) : withTiming(0));
    return () => cancelAnimation(distance);
  }, [isMoving, distance]);

  return (
    <View aria-hidden className="self-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0 rounded-full bg-hero-end opacity-10" />
      <View className="absolute inset-[14%] rounded-full bg-hero-end opacity-10" />
      <View
        className="absolute"
        style={{
          top: size * documentTops[platform][documentType],
          left: documentType === 'passport' ? size * 0.1 : 0,
          transform: [{ rotate: '-8deg' }],
        }}
      >
        {documentType === 'passport' ? (
          <PassportCoverIllustration width={size * 0.52} />
        ) : (
          <IdCardIllustration width={size * 0.8} />
        )}
      </View>
      <Animated.View
        style={[
          { position: 'absolute', left: size * 0.4, top: size * phoneTops[platform] },
          phoneStyle,
        ]}
      >
        <PhoneIllustration width={size * 0.43} platform={platform} />
      </Animated.View>
    </View>
  );
}
