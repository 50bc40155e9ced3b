import type { Scene } from './types';

export const scenes: Scene[] = [];
