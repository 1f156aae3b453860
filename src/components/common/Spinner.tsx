import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../config/palette';
import { usePalette } from '../../hooks/usePalette';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

/** Decorative: nearby text says what is in progress. */
export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps): ReactElement {
  const palette = usePalette();
  return <ActivityIndicator aria-hidden size={size} color={palette[color]} />;
}
