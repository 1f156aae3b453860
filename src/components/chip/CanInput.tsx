import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import type { KeyFormControl } from '../../hooks/chip/useKeyForm';
import { CAN_LENGTH, normalizeCan } from '../../services/chip-key/keyForm';
import { ThemedText } from '../common/ThemedText';

// iOS sends no touches to a view whose opacity is 0.01 or less. The text is tiny so that a tap on
// any box puts the caret after the last digit.
const hiddenInputStyle = { opacity: 0.02, color: 'transparent', fontSize: 1 };

interface CanInputProps {
  control: KeyFormControl;
  onSubmit: () => void;
}

/** One text input drawn as six boxes, so that pasting, deleting and screen readers work as usual. */
export function CanInput({ control, onSubmit }: CanInputProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid: isInvalid },
  } = useController({ control, name: 'can' });
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CAN_LENGTH - 1) : undefined;
  const restingBorder = isInvalid ? 'border border-danger' : 'border border-outline';

  return (
    <View className="gap-1.5">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CAN_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-[60px] flex-1 items-center justify-center rounded-xl bg-card ${index === activeIndex ? 'border-2 border-primary' : restingBorder}`}
            >
              <ThemedText variant="display" color="body">
                {value[index]}
              </ThemedText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('chip.key.can.label')}
          value={value}
          inputMode="numeric"
          autoComplete="off"
          importantForAutofill="no"
          caretHidden
          selectionColor="transparent"
          className="absolute inset-0 outline-none"
          style={hiddenInputStyle}
          onChangeText={(text) => onChange(normalizeCan(text).slice(0, CAN_LENGTH))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            if (value !== '') onBlur();
          }}
        />
      </View>
      {isInvalid && (
        <ThemedText role="alert" variant="caption" color="danger" className="px-1">
          {t('chip.key.problems.can_length')}
        </ThemedText>
      )}
    </View>
  );
}
