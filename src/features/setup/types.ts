import type { Schemas } from '@/api/types';

export type Course = Schemas['CourseResponse'];
export type Goal = Schemas['GoalResponse'];
