import type { TFunction } from 'i18next';
import * as z from 'zod/mini';

import {
  buildDateSchema,
  buildIntegerSchema,
  buildTextSchema,
  MAX_CODE_LENGTH,
} from '@/domain/inputSchemas';

import { MAX_GOAL_TARGET } from './limits';

export interface CourseValues {
  code: string;
  title: string;
  term: string;
}

export interface InternshipValues {
  /** An empty string creates `course`. */
  course_id: string;
  course: CourseValues;
  code: string;
  site_name: string;
  unit: string;
  start_date: string;
  end_date: string;
  late_upload_until: string;
  active: boolean;
}

interface GoalValues<Count> {
  title: string;
  target_count: Count;
  requirement_id: string | null;
  active: boolean;
}

type Schema<Input, Output = Input> = z.ZodMiniType<Output, Input>;

export const EMPTY_COURSE: CourseValues = { code: '', title: '', term: '' };

function buildCourseSchema(t: TFunction): Schema<CourseValues> {
  const code = buildTextSchema(t, MAX_CODE_LENGTH);
  return z.object({ code, title: buildTextSchema(t), term: code });
}

export function buildCourseFormSchema(
  t: TFunction,
): Schema<{ course: CourseValues; active: boolean }> {
  return z.object({ course: buildCourseSchema(t), active: z.boolean() });
}

export function buildInternshipSchema(
  t: TFunction,
  isCourseNew: boolean,
): Schema<InternshipValues> {
  return z
    .object({
      course_id: z.string(),
      course: isCourseNew ? buildCourseSchema(t) : z.custom<CourseValues>(),
      code: buildTextSchema(t, MAX_CODE_LENGTH),
      site_name: buildTextSchema(t),
      unit: buildTextSchema(t),
      start_date: buildDateSchema(t),
      end_date: buildDateSchema(t),
      late_upload_until: z.string(),
      active: z.boolean(),
    })
    .check(
      z.refine((values) => values.start_date <= values.end_date, {
        path: ['end_date'],
        error: t('setup.internship.endBeforeStart'),
      }),
      z.refine((values) => (values.late_upload_until || values.end_date) >= values.end_date, {
        path: ['late_upload_until'],
        error: t('setup.internship.lateBeforeEnd'),
      }),
    );
}

export function buildGoalSchema(t: TFunction): Schema<GoalValues<string>, GoalValues<number>> {
  return z.object({
    title: buildTextSchema(t),
    target_count: buildIntegerSchema(t, 1, MAX_GOAL_TARGET),
    requirement_id: z.nullable(z.string()),
    active: z.boolean(),
  });
}
