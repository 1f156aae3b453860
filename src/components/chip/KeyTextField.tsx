import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { KeyFormControl } from '../../hooks/chip/useKeyForm';
import type { KeyField, KeyProblem } from '../../services/chip-key/keyForm';
import { TextField } from '../common/TextField';

/** Well above the longest way to write a date or a number. */
const MAX_TEXT_LENGTH = 64;

export type MrzKeyField = Exclude<KeyField, 'can'>;

export interface KeyTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  control: KeyFormControl;
  name: MrzKeyField;
}

/** Numbers and dates both mix digits with letters, so each keyboard offers the two together. */
function getKeyboardType(name: MrzKeyField): KeyTextFieldProps['keyboardType'] {
  if (Platform.OS === 'android') return 'visible-password';
  return name === 'documentNumber' ? 'ascii-capable' : 'numbers-and-punctuation';
}

export function KeyTextField({ control, name, ...fieldProps }: KeyTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      label={t(`chip.key.${name}`)}
      value={value}
      error={error && t(`chip.key.problems.${error.type as KeyProblem}`)}
      keyboardType={getKeyboardType(name)}
      maxLength={MAX_TEXT_LENGTH}
      autoCapitalize="characters"
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={onChange}
      // A field that was only passed through is reported on Continue.
      onBlur={value === '' ? undefined : onBlur}
      {...fieldProps}
    />
  );
}
