import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ThemedText } from '../../src/components/common/ThemedText';
import type { AppStores } from '../../src/store/appStores';
import type { StandIns } from '../stand-ins/createStandIns';

export interface SectionProps {
  standIns: StandIns;
  stores: AppStores;
}

/** A labelled row of controls that wraps. */
export function PanelGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <ThemedText variant="label" color="onBackdropMuted">
        {label}
      </ThemedText>
      <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  /** Set on the options of a choice, and absent on an action. */
  isSelected?: boolean;
}

export function PanelButton({ label, onPress, isSelected }: PanelButtonProps): ReactElement {
  const isAction = isSelected === undefined;
  const optionClassName = isSelected ? 'bg-on-backdrop' : 'bg-backdrop-control';
  return (
    <Pressable
      role={isAction ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className={`px-3 py-2 active:opacity-70 ${isAction ? 'rounded-lg bg-hero-end' : `rounded-full ${optionClassName}`}`}
    >
      <ThemedText variant="badge" color={isSelected ? 'backdrop' : 'onBackdrop'}>
        {label}
      </ThemedText>
    </Pressable>
  );
}

interface PanelChoiceProps<Value> {
  label: string;
  /** Option values by their labels. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelChoice<const Value>({
  label,
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  return (
    <PanelGroup label={label}>
      {Object.entries(options).map(([optionLabel, optionValue]) => (
        <PanelButton
          key={optionLabel}
          label={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </PanelGroup>
  );
}

/** Selectable text, such as a key or a payload. */
export function PanelOutput({ children }: { children: string }): ReactElement {
  return (
    <View className="w-full rounded-lg border border-backdrop-control p-2.5">
      <ThemedText selectable variant="caption" color="onBackdrop">
        {children}
      </ThemedText>
    </View>
  );
}
