import type { RouteDefinition } from '../types';

declare module '../types' {
  interface StackParams {
    ProblemInbox: undefined;
    AuditLog: undefined;
    Person: { userId: string };
  }
}

export const routes: RouteDefinition[] = [];
