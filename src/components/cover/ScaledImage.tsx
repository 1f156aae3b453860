import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { getBoxCenter, type Size } from '../../services/imaging/geometry';
import { toViewPoint, type Viewport } from '../../services/redaction/viewport';

/** In dp. At a pixel ratio of 2 or more it holds every pixel of a display image. */
const LAYOUT_LONG_SIDE = 800;

export interface ScaledImageProps {
  uri: string | undefined;
  /** The size to which `viewport` refers, after the rotation. */
  size: Size;
  /** Anticlockwise quarter turns. */
  turnCount?: number;
  viewport: Viewport;
}

/**
 * iOS decodes an image once, at the size of its first layout. So the layout is constant, and only
 * the transform follows `viewport`.
 */
export function ScaledImage({
  uri,
  size,
  turnCount = 0,
  viewport,
}: ScaledImageProps): ReactElement {
  const layoutScale = LAYOUT_LONG_SIDE / Math.max(size.width, size.height);
  const sides = [size.width * layoutScale, size.height * layoutScale];
  const [width, height] = turnCount % 2 === 0 ? sides : sides.reverse();
  const center = toViewPoint(viewport, getBoxCenter({ x: 0, y: 0, ...size }));
  const transform = [
    { translateX: center.x - width / 2 },
    { translateY: center.y - height / 2 },
    { scale: viewport.scale / layoutScale },
    { rotate: `${-90 * turnCount}deg` },
  ];
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      style={{ position: 'absolute', left: 0, top: 0, width, height, transform }}
    />
  );
}
