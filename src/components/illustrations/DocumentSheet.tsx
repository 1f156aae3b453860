import type { ReactElement } from 'react';
import { Path, Rect, Text } from 'react-native-svg';

import type { ViewBoxSize } from './IllustrationCanvas';
import { illustrationPalette as palette } from './illustrationPalette';

interface DocumentSheetProps {
  size: ViewBoxSize;
  title?: string;
}

/** The blank card or page, with a title band when `title` is given. */
export function DocumentSheet({ size, title }: DocumentSheetProps): ReactElement {
  const outline = { x: 1, y: 1, width: size.width - 2, height: size.height - 2, rx: 13 };
  return (
    <>
      <Rect {...outline} fill={palette.paper} />
      {title !== undefined && (
        <>
          <Path
            d={`M1 32V14A13 13 0 0 1 14 1H${size.width - 14}a13 13 0 0 1 13 13V32z`}
            fill={palette.band}
          />
          <Text x={16} y={21} fontFamily="Inter-Bold" fontSize={10.5} fill={palette.title}>
            {title}
          </Text>
        </>
      )}
      <Rect {...outline} fill="none" stroke={palette.paperEdge} />
    </>
  );
}
