import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '../../config/palette';
import { usePalette } from '../../hooks/usePalette';
import type { ChoiceProps } from './choice';
import { ThemedText } from './ThemedText';

type ChipColors = Record<'selected' | 'unselected', { fill: ColorName; text: ColorName }>;

const pageColors: ChipColors = {
  selected: { fill: 'primary', text: 'onPrimary' },
  unselected: { fill: 'card', text: 'primary' },
};
const backdropColors: ChipColors = {
  selected: { fill: 'onBackdrop', text: 'heroStart' },
  unselected: { fill: 'backdropControl', text: 'onBackdrop' },
};

/** Pills that wrap on to further lines. Each is 36 high inside a touch target of 48. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOnBackdrop = false,
}: ChoiceProps<Value> & { isOnBackdrop?: boolean }): ReactElement {
  const palette = usePalette();
  const colors = isOnBackdrop ? backdropColors : pageColors;
  return (
    <View role="radiogroup" aria-label={label} className="-my-1.5 flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const { fill, text } = isSelected ? colors.selected : colors.unselected;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="max-w-full py-1.5 active:opacity-70"
          >
            <View
              className="min-h-9 min-w-12 items-center justify-center rounded-full px-3.5 py-1"
              style={{ backgroundColor: palette[fill] }}
            >
              <ThemedText variant="label" color={text}>
                {option.label}
              </ThemedText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
