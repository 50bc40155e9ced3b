import type { Enrollment, GoalProgress, Internship, Template } from '@/api/types';

import type { Catalog } from './types';

/** An enrollment together with its internship, goals and current templates. */
export interface Placement {
  enrollment: Enrollment;
  internship: Internship;
  goals: GoalProgress[];
  templates: Template[];
  phase: 'running' | 'upcoming' | 'ended';
  /** Whether work that was started in time can still be sent. */
  acceptsUploads: boolean;
}

const PHASE_ORDER: Placement['phase'][] = ['running', 'upcoming', 'ended'];

function getPhase(
  enrollment: Enrollment,
  internship: Internship,
  today: string,
): Placement['phase'] {
  if (enrollment.status !== 'active' || !internship.active || today > internship.end_date) {
    return 'ended';
  }
  return today < internship.start_date ? 'upcoming' : 'running';
}

/** Lists running placements first, then upcoming and ended ones, each newest first. */
export function listPlacements(catalog: Catalog, today: string): Placement[] {
  return catalog.internships
    .flatMap((internship) =>
      catalog.enrollments
        .filter((enrollment) => enrollment.internship_id === internship.id)
        .map((enrollment) => ({
          enrollment,
          internship,
          goals: catalog.goals.filter((goal) => goal.enrollment_id === enrollment.id),
          templates: catalog.templates.filter(
            (template) =>
              template.internship_id === internship.id && template.is_current && template.active,
          ),
          phase: getPhase(enrollment, internship, today),
          acceptsUploads:
            enrollment.status !== 'withdrawn' && today <= internship.late_upload_until,
        })),
    )
    .sort((a, b) => PHASE_ORDER.indexOf(a.phase) - PHASE_ORDER.indexOf(b.phase));
}
