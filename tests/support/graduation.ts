import { createPriorCredit, createRequirement } from '@/api/graduation';

import type { Department } from './department';

/** Creates "Births conducted", links the department's goal to it, and credits its student. */
export async function createLinkedRequirement(
  { head, goal, student }: Department,
  targetCount: number,
  priorCount = 0,
) {
  const requirement = await createRequirement(head.api, {
    title: 'Births conducted',
    target_count: targetCount,
  });
  await head.api.patch(`/goals/${goal.id}`, { requirement_id: requirement.id });
  if (priorCount > 0) {
    const credit = { requirement_id: requirement.id, credit_count: priorCount, note: 'Transfer' };
    await createPriorCredit(head.api, student.profile.id, credit);
  }
  return requirement;
}
