import { memo, type ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { palettes } from '../../config/palette';
import { getBoxCorners, type Box } from '../../services/imaging/geometry';
import { roundBoxOutward } from '../../services/redaction/flattenCopy';
import type { ProjectedRegion } from '../../services/redaction/region';

/** A document is light in both schemes. */
const { primary, backdropAccent, onBackdrop } = palettes.light;

interface RegionShapesProps {
  regions: readonly ProjectedRegion[];
  /** A region that the caller draws itself. */
  omittedId: number | undefined;
  /** Page pixels per dp. */
  unit: number;
}

/** In page pixels: a dashed outline for a readable region, and the export's black for a hidden one. */
export const RegionShapes = memo(function RegionShapes({
  regions,
  omittedId,
  unit,
}: RegionShapesProps): ReactElement {
  const shown = regions.filter((region) => region.id !== omittedId);
  return (
    <G>
      {shown
        .filter((region) => !region.isHidden)
        .map(({ id, box, label }) => (
          <Rect
            key={id}
            {...box}
            rx={2 * unit}
            fill="none"
            stroke={primary}
            strokeOpacity={label === 'text' ? 0.4 : 1}
            strokeWidth={(label === 'text' ? 0.75 : 1.25) * unit}
            strokeDasharray={[4 * unit, 2.5 * unit]}
          />
        ))}
      {shown
        .filter((region) => region.isHidden)
        .map(({ id, box }) => (
          <Rect key={id} {...roundBoxOutward(box)} fill="black" />
        ))}
    </G>
  );
});

interface SelectionShapeProps {
  box: Box;
  /** A dragged box is translucent, to show what it will cover. */
  isDragged: boolean;
  unit: number;
}

export function SelectionShape({ box, isDragged, unit }: SelectionShapeProps): ReactElement {
  const stroke = { stroke: backdropAccent, strokeWidth: 2 * unit };
  return (
    <G>
      <Rect {...box} {...stroke} fill="black" fillOpacity={isDragged ? 0.55 : 0} />
      {getBoxCorners(box).map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={4.5 * unit} fill={onBackdrop} {...stroke} />
      ))}
    </G>
  );
}
