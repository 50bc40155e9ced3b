import type { TFunction } from 'i18next';
import * as z from 'zod/mini';

import {
  buildEmailSchema,
  buildOptionalYearSchema,
  buildTextSchema,
  MAX_CODE_LENGTH,
} from '@/domain/inputSchemas';

export interface PersonValues<Year = string> {
  full_name: string;
  email: string;
  student_number: string;
  graduation_year: Year;
}

export interface EnrollmentValues<Year = string> extends PersonValues<Year> {
  internship_code: string;
  consultant_email: string;
}

interface StaffValues {
  full_name: string;
  email: string;
  role: 'consultant' | 'head';
}

type Shape<Output, Input> = {
  [Name in keyof Output & keyof Input]: z.ZodMiniType<Output[Name], Input[Name]>;
};

function buildPersonShape(
  t: TFunction,
  isStudent: boolean,
): Shape<PersonValues<number | null>, PersonValues> {
  return {
    full_name: buildTextSchema(t),
    email: buildEmailSchema(t),
    student_number: isStudent ? buildTextSchema(t, MAX_CODE_LENGTH) : z.string(),
    graduation_year: buildOptionalYearSchema(t),
  };
}

export function buildPersonSchema(
  t: TFunction,
  isStudent: boolean,
): z.ZodMiniType<PersonValues<number | null>, PersonValues> {
  return z.object(buildPersonShape(t, isStudent));
}

export function buildEnrollmentSchema(
  t: TFunction,
): z.ZodMiniType<EnrollmentValues<number | null>, EnrollmentValues> {
  return z.object({
    ...buildPersonShape(t, true),
    internship_code: z.string().check(z.minLength(1, t('validation.choose'))),
    consultant_email: z.string(),
  });
}

export function buildStaffSchema(t: TFunction): z.ZodMiniType<StaffValues, StaffValues> {
  const { full_name, email } = buildPersonShape(t, false);
  return z.object({ full_name, email, role: z.enum(['consultant', 'head']) });
}

export function toPersonValues(person?: {
  full_name: string;
  email: string;
  student_number: string | null;
  graduation_year: number | null;
}): PersonValues {
  return {
    full_name: person?.full_name ?? '',
    email: person?.email ?? '',
    student_number: person?.student_number ?? '',
    graduation_year: String(person?.graduation_year ?? ''),
  };
}
