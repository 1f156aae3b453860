import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { HighlightBox } from './HighlightBox';
import { illustrationPalette as palette } from './illustrationPalette';

const MARGIN = 18;

interface MrzShapeProps {
  lines: readonly string[];
  /** The top of the zone. */
  y: number;
  sheetWidth: number;
  isHighlighted: boolean;
}

/** Positions each character itself, because the bundled typeface is not monospaced. */
export function MrzShape({ lines, y, sheetWidth, isHighlighted }: MrzShapeProps): ReactElement {
  const pitch = (sheetWidth - 2 * MARGIN) / lines[0].length;
  const lineHeight = pitch * 2;
  const columnPositions = Array.from(lines[0], (_, index) => MARGIN + index * pitch).join(' ');
  return (
    <>
      {isHighlighted && (
        <HighlightBox
          x={MARGIN / 2}
          y={y - 4}
          width={sheetWidth - MARGIN}
          height={lines.length * lineHeight + 12}
        />
      )}
      {lines.map((line, index) => (
        <Text
          key={line}
          x={columnPositions}
          y={y + (index + 0.85) * lineHeight}
          fontFamily="Inter-SemiBold"
          fontSize={pitch * 1.25}
          fill={palette.value}
        >
          {line}
        </Text>
      ))}
    </>
  );
}
