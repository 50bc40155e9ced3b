import type { RouteDefinition } from '../types';

declare module '../types' {
  interface StackParams {
    StudentList: undefined;
    StudentDetail: { studentId: string };
  }
}

export const routes: RouteDefinition[] = [];
