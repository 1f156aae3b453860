import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { getBoxCenter } from '../../services/imaging/geometry';
import type { UprightView } from '../../services/redaction/crop';
import { toViewBox, type Viewport } from '../../services/redaction/viewport';

export interface TurnedPhotoProps {
  uri: string;
  upright: UprightView;
  viewport: Viewport;
}

export function TurnedPhoto({ uri, upright, viewport }: TurnedPhotoProps): ReactElement {
  const box = toViewBox(viewport, { x: 0, y: 0, ...upright.size });
  const center = getBoxCenter(box);
  const isSideways = upright.turnCount % 2 === 1;
  const [width, height] = isSideways ? [box.height, box.width] : [box.width, box.height];
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      style={{
        position: 'absolute',
        left: center.x - width / 2,
        top: center.y - height / 2,
        width,
        height,
        transform: [{ rotate: `${-90 * upright.turnCount}deg` }],
      }}
    />
  );
}
