import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import { listEnrollments } from '@/api/people';
import * as requests from '@/api/setup';
import type { Internship, Schemas, Template } from '@/api/types';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { useSession } from '@/providers/sessionContext';

import type { Course, Goal } from '../types';

const INLINE_ERROR = { isErrorShownInline: true };

export interface SetupOverview {
  courses: Course[];
  internships: Internship[];
}

export interface InternshipSetup {
  internship: Internship;
  goals: Goal[];
  templates: Template[];
  activeEnrollmentCount: number;
  completedEnrollmentCount: number;
  hasOtherInternships: boolean;
}

export function useSetupOverview(): UseQueryResult<SetupOverview> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['setup'],
    queryFn: async () => {
      const [courses, internships] = await Promise.all([
        requests.listCourses(api),
        requests.listInternships(api),
      ]);
      return { courses, internships };
    },
  });
}

export function useInternshipSetup(internshipId: string): UseQueryResult<InternshipSetup> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['setup', internshipId],
    queryFn: async () => {
      const [internships, goals, templates, enrollments] = await Promise.all([
        requests.listInternships(api),
        requests.listGoals(api, internshipId),
        requests.listTemplates(api, internshipId),
        listEnrollments(api, { internship_id: internshipId }),
      ]);
      const internship = internships.find(({ id }) => id === internshipId);
      if (!internship) throw new ApiError('forbidden', 403);
      return {
        internship,
        goals,
        templates,
        activeEnrollmentCount: enrollments.filter(({ status }) => status === 'active').length,
        completedEnrollmentCount: enrollments.filter(({ status }) => status === 'completed').length,
        hasOtherInternships: internships.length > 1,
      };
    },
  });
}

/** Creates a course unless `courseId` is given. */
export function useCourseSave(
  courseId?: string,
): ApiMutation<Schemas['CourseCreate'] & { active?: boolean }, Course> {
  return useApiMutation(
    (api, { active, ...body }) =>
      courseId
        ? requests.updateCourse(api, courseId, { ...body, active })
        : requests.createCourse(api, body),
    INLINE_ERROR,
  );
}

export type InternshipFormMode = 'create' | 'edit' | 'copy';

export function useInternshipSave(
  mode: InternshipFormMode,
  internshipId?: string,
): ApiMutation<Schemas['InternshipCreate'] & { active: boolean }, Internship> {
  return useApiMutation((api, { active, ...body }) => {
    if (!internshipId) return requests.createInternship(api, body);
    return mode === 'copy'
      ? requests.copyInternship(api, internshipId, body)
      : requests.updateInternship(api, internshipId, { ...body, active });
  }, INLINE_ERROR);
}

export function useInternshipClose(
  internshipId: string,
): ApiMutation<Schemas['InternshipClose'], Internship> {
  return useApiMutation(
    (api, body) => requests.closeInternship(api, internshipId, body),
    INLINE_ERROR,
  );
}

/** Creates a goal unless `goalId` is given. */
export function useGoalSave(
  internshipId: string,
  goalId?: string,
): ApiMutation<Omit<Schemas['GoalCreate'], 'internship_id'> & { active: boolean }, Goal> {
  return useApiMutation(
    (api, { active, ...body }) =>
      goalId
        ? requests.updateGoal(api, goalId, { ...body, active })
        : requests.createGoal(api, { ...body, internship_id: internshipId }),
    INLINE_ERROR,
  );
}
