import type { ReactElement } from 'react';

import type { ColorName } from '../../config/palette';
import { usePalette } from '../../hooks/usePalette';
import { useSinglePress } from '../../hooks/useSinglePress';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const colorsByTone = {
  primary: { accent: 'primary', onAccent: 'onPrimary', surface: 'card' },
  danger: { accent: 'danger', onAccent: 'card', surface: 'card' },
  onBackdrop: { accent: 'onBackdrop', onAccent: 'backdrop', surface: 'backdrop' },
} satisfies Record<string, Record<'accent' | 'onAccent' | 'surface', ColorName>>;

interface PillButtonProps {
  label: string;
  /** When it returns a promise, the button is busy and ignores presses until that settles. */
  onPress: () => unknown;
  variant?: 'solid' | 'outlined' | 'text';
  tone?: keyof typeof colorsByTone;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function PillButton({
  label,
  onPress,
  variant = 'solid',
  tone = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: PillButtonProps): ReactElement {
  const palette = usePalette();
  const { handlePress, isPending } = useSinglePress(onPress);
  const { accent, onAccent, surface } = colorsByTone[tone];
  const contentColor = variant === 'solid' ? onAccent : accent;
  const showsSpinner = isBusy || isPending;
  const variantStyles = {
    solid: { backgroundColor: palette[accent] },
    outlined: { backgroundColor: palette[surface], borderWidth: 1, borderColor: palette[accent] },
    text: {},
  };

  return (
    <Touchable
      onPress={handlePress}
      isDisabled={isDisabled || showsSpinner}
      aria-busy={showsSpinner}
      style={{ borderRadius: 26, opacity: isDisabled ? 0.45 : 1, ...variantStyles[variant] }}
      className={`flex-row items-center justify-center gap-2 px-5 py-2 ${variant === 'text' ? 'min-h-12' : 'min-h-[52px]'}`}
    >
      {showsSpinner && <Spinner color={contentColor} />}
      {icon && !showsSpinner && <Icon name={icon} size={20} color={contentColor} />}
      <ThemedText variant="rowTitle" color={contentColor} className="shrink text-center">
        {label}
      </ThemedText>
    </Touchable>
  );
}
