import type { ComponentType } from 'react';

/** The component of each route. Screens read their parameters with `useRouteParams`. */
export type ScreenMap<ParamList> = Record<keyof ParamList, ComponentType>;
