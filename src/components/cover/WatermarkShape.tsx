import type { SkFont } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { ClipPath, Defs, G, Rect, Text } from 'react-native-svg';

import { fontFamilies } from '../../config/typography';
import type { Size } from '../../services/imaging/geometry';
import { getWatermarkOrigins, watermarkStyle } from '../../services/redaction/watermark';
import { normalizeWatermarkText } from '../../services/redaction/watermarkText';

interface WatermarkShapeProps {
  font: SkFont;
  text: string;
  pageSize: Size;
}

/** The export's watermark as SVG, in page pixels, so that it follows each keystroke. */
export const WatermarkShape = memo(function WatermarkShape({
  font,
  text,
  pageSize,
}: WatermarkShapeProps): ReactElement {
  const { color, opacity, angleDegrees, fontSize } = watermarkStyle;
  const normalizedText = normalizeWatermarkText(text);
  const center = `${pageSize.width / 2} ${pageSize.height / 2}`;
  return (
    <G clipPath="url(#watermark-page)">
      <Defs>
        <ClipPath id="watermark-page">
          <Rect {...pageSize} />
        </ClipPath>
      </Defs>
      <G transform={`translate(${center}) rotate(${angleDegrees})`}>
        {getWatermarkOrigins(font, normalizedText, pageSize).map(({ x, y }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            fill={color}
            fillOpacity={opacity}
            fontFamily={fontFamilies.semiBold}
            fontSize={fontSize}
          >
            {normalizedText}
          </Text>
        ))}
      </G>
    </G>
  );
});
