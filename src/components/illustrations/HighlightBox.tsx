import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { illustrationPalette as palette } from './illustrationPalette';

interface HighlightBoxProps {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function HighlightBox(bounds: HighlightBoxProps): ReactElement {
  return (
    <Rect
      {...bounds}
      rx={6}
      fill={palette.highlightFill}
      stroke={palette.highlight}
      strokeWidth={2.5}
    />
  );
}
