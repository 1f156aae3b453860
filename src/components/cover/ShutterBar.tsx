import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { ToolButton } from './ToolButton';

interface ShutterBarProps {
  isCameraReady: boolean;
  isBusy: boolean;
  onCapture: () => void;
  onPick: () => void;
}

export function ShutterBar({
  isCameraReady,
  isBusy,
  onCapture,
  onPick,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1">
        <ToolButton
          icon="image-multiple-outline"
          label={t('cover.capture.library')}
          onPress={onPick}
          isDisabled={isBusy}
        />
      </View>
      <Touchable
        aria-label={t('cover.capture.shutter')}
        onPress={onCapture}
        isDisabled={isBusy || !isCameraReady}
        style={{ borderRadius: 38, opacity: isCameraReady ? 1 : 0.4 }}
        className="h-[76px] w-[76px] rounded-full border-[3px] border-on-backdrop p-1"
      >
        <View className="flex-1 items-center justify-center rounded-full bg-on-backdrop">
          {isBusy && <Spinner color="backdrop" />}
        </View>
      </Touchable>
      <View className="flex-1" />
    </View>
  );
}
