import type { RouteDefinition } from '../types';

export const routes: RouteDefinition[] = [];
