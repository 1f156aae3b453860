import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_SHADOW } from '../../config/layout';

/** Has no padding of its own. */
export function Card({ className = '', style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card bg-card ${className}`}
      style={[{ boxShadow: CARD_SHADOW }, style]}
      {...viewProps}
    />
  );
}
