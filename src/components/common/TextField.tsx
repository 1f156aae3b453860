import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE } from '../../config/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { ThemedText } from './ThemedText';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Shown opposite the label, such as "34/60". */
  counter?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Autofill and autocorrection are off, so that the keyboard learns no document data. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? palette.primary : palette.outline;
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <View className="flex-row justify-between gap-3 px-1">
          <ThemedText variant="label" className="shrink">
            {label}
          </ThemedText>
          {counter ? <ThemedText variant="caption">{counter}</ThemedText> : null}
        </View>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-xl bg-card ${isFocused ? 'border-2 px-[13px]' : 'border px-3.5 py-px'}`}
        style={{ borderColor: error ? palette.danger : restingBorderColor }}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.secondary}
          cursorColor={palette.primary}
          className="min-h-12 min-w-0 flex-1 py-3 outline-none"
          style={{ fontFamily: fontFamilies.regular, fontSize: 16, color: palette.body }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {message ? (
        <ThemedText variant="caption" color={error ? 'danger' : 'secondary'} className="px-1">
          {message}
        </ThemedText>
      ) : null}
    </View>
  );
}
