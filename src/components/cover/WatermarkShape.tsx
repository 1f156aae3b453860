import { memo, type ReactElement } from 'react';
import { ClipPath, Defs, G, Rect, Text } from 'react-native-svg';

import { fontFamilies } from '../../config/typography';
import type { Size } from '../../services/imaging/geometry';
import { getWatermarkOrigins, watermarkStyle } from '../../services/redaction/watermark';

export interface Watermark {
  text: string;
  /** In page pixels. */
  textWidth: number;
}

/** The export's watermark as SVG, in page pixels, so that it follows each keystroke. */
export const WatermarkShape = memo(function WatermarkShape({
  text,
  textWidth,
  pageSize,
}: Watermark & { pageSize: Size }): ReactElement {
  const { color, opacity, angleDegrees, fontSize } = watermarkStyle;
  const center = `${pageSize.width / 2} ${pageSize.height / 2}`;
  return (
    <G clipPath="url(#watermark-page)">
      <Defs>
        <ClipPath id="watermark-page">
          <Rect {...pageSize} />
        </ClipPath>
      </Defs>
      <G transform={`translate(${center}) rotate(${angleDegrees})`}>
        {getWatermarkOrigins(textWidth, pageSize).map(({ x, y }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            fill={color}
            fillOpacity={opacity}
            fontFamily={fontFamilies.semiBold}
            fontSize={fontSize}
          >
            {text}
          </Text>
        ))}
      </G>
    </G>
  );
});
