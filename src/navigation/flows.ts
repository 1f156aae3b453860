import type { NavigationState } from '@react-navigation/native';

import { chipScreens } from './routes/chipRoutes';
import { coverScreens } from './routes/coverRoutes';
import { verifyScreens } from './routes/verifyRoutes';

export type FlowName = 'chip' | 'cover' | 'verify';

const screensByFlow: Record<FlowName, object> = {
  chip: chipScreens,
  cover: coverScreens,
  verify: verifyScreens,
};

/** The flows that have a screen in the stack. */
export function getOpenFlows(state: NavigationState | undefined): FlowName[] {
  const flowNames = Object.keys(screensByFlow) as FlowName[];
  return flowNames.filter((flow) =>
    state?.routes.some((route) => route.name in screensByFlow[flow]),
  );
}
