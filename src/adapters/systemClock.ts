import type { Clock } from '../ports/clock';

export const systemClock: Clock = { getNow: () => new Date() };
