import type { TFunction } from 'i18next';
import type { AccessibilityProps } from 'react-native';

import type { Box } from '../../services/imaging/geometry';

/** What each action adds to a box, in steps. */
const nudges = {
  left: { x: -1 },
  right: { x: 1 },
  up: { y: -1 },
  down: { y: 1 },
  wider: { width: 1 },
  narrower: { width: -1 },
  taller: { height: 1 },
  shorter: { height: -1 },
} satisfies Record<string, Partial<Box>>;

type NudgeName = keyof typeof nudges;

export const MOVE_NUDGES: NudgeName[] = ['left', 'right', 'up', 'down'];
export const BOX_NUDGES = Object.keys(nudges) as NudgeName[];

/** Screen reader actions that stand in for a drag. `onNudge` receives the amounts to add. */
export function createNudgeActions(
  t: TFunction,
  names: NudgeName[],
  stepLength: number,
  onNudge: (change: Box) => void,
): AccessibilityProps {
  return {
    accessibilityActions: names.map((name) => ({ name, label: t(`cover.moves.${name}`) })),
    onAccessibilityAction({ nativeEvent }) {
      const nudge: Partial<Box> = nudges[nativeEvent.actionName as NudgeName];
      const { x = 0, y = 0, width = 0, height = 0 } = nudge;
      onNudge({
        x: x * stepLength,
        y: y * stepLength,
        width: width * stepLength,
        height: height * stepLength,
      });
    },
  };
}
