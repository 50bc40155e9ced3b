import type { Role } from '@/api/types';

import type { RouteDefinition, TabDefinition } from '../types';
import * as account from './account';
import * as graduation from './graduation';
import * as management from './management';
import * as reporting from './reporting';
import * as review from './review';
import * as student from './student';

const AREAS: { tabs?: TabDefinition[]; routes: RouteDefinition[] }[] = [
  account,
  student,
  review,
  management,
  reporting,
  graduation,
];

export function listTabs(role: Role): TabDefinition[] {
  return AREAS.flatMap((area) => area.tabs ?? [])
    .filter((tab) => tab.roles.includes(role))
    .sort((a, b) => a.sortIndex - b.sortIndex);
}

export function listRoutes(role: Role): RouteDefinition[] {
  return AREAS.flatMap((area) => area.routes).filter((route) => route.roles.includes(role));
}
