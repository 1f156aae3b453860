import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ChoiceProps } from './choice';
import { ThemedText } from './ThemedText';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-3xl bg-track">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-1 p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-[20px] px-2 py-1 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
            >
              <ThemedText
                variant="label"
                color={isSelected ? 'onPrimary' : 'primary'}
                className="text-center"
              >
                {option.label}
              </ThemedText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
