import type { ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';

import { HighlightBox } from './HighlightBox';
import { illustrationPalette as palette } from './illustrationPalette';

const FIELD_WIDTH = 78;

interface PrintedFieldProps {
  /** The left end of the label's baseline. */
  x: number;
  y: number;
  label: string;
  value: string;
  isHighlighted?: boolean;
  isCovered?: boolean;
}

export function PrintedField({
  x,
  y,
  label,
  value,
  isHighlighted = false,
  isCovered = false,
}: PrintedFieldProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      {isHighlighted && <HighlightBox x={-6} y={-11} width={FIELD_WIDTH + 10} height={30} />}
      <Text fontFamily="Inter-Regular" fontSize={6.5} fill={palette.label}>
        {label}
      </Text>
      {isCovered ? (
        <Rect x={-1} y={3} width={FIELD_WIDTH} height={13} fill={palette.cover} />
      ) : (
        <Text y={13} fontFamily="Inter-SemiBold" fontSize={11.5} fill={palette.value}>
          {value}
        </Text>
      )}
    </G>
  );
}
