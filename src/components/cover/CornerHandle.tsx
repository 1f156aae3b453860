import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET } from '../../config/layout';
import type { Point } from '../../services/imaging/geometry';
import { createNudgeActions, MOVE_NUDGES } from './nudges';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const NUDGE_LENGTH = 6;

interface CornerHandleProps {
  cornerIndex: number;
  /** In the view's coordinates, as is the target of `onMove`. */
  position: Point;
  onMove: (target: Point) => void;
}

/** The canvas around it takes the drag; a screen reader moves it with actions. */
export function CornerHandle({ cornerIndex, position, onMove }: CornerHandleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`cover.crop.corners.${CORNER_NAMES[cornerIndex]}`)}
      {...createNudgeActions(t, MOVE_NUDGES, NUDGE_LENGTH, ({ x, y }) =>
        onMove({ x: position.x + x, y: position.y + y }),
      )}
      className="absolute h-12 w-12 items-center justify-center"
      style={{ left: position.x - MIN_TOUCH_TARGET / 2, top: position.y - MIN_TOUCH_TARGET / 2 }}
    >
      <View className="h-6 w-6 rounded-full border-[3px] border-backdrop-accent bg-on-backdrop" />
    </View>
  );
}
