import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { AppDriver } from './appDriver';

/** Walks through the app, which is already open, and calls `capture` at each state worth seeing. */
export type Tour = (app: AppDriver, capture: (stateName: string) => Promise<void>) => Promise<void>;

const TOURS_DIRECTORY = path.join(__dirname, '../tours');

/** Each file in tours/ exports `tours`, an object of `Tour`s by name. */
export function listTours(): { title: string; area: string; tour: Tour }[] {
  return readdirSync(TOURS_DIRECTORY).flatMap((fileName) => {
    const area = path.parse(fileName).name;
    const { tours } = require(path.join(TOURS_DIRECTORY, fileName));
    return Object.entries(tours).map(([name, tour]) => ({ title: `${area}: ${name}`, area, tour }));
  });
}
