import type { VectorRunner } from './vectorRunner';

export const protocolRunners: VectorRunner[] = [];
