import type { VectorRunner } from './vectorRunner';

export const requestRunners: VectorRunner[] = [];
