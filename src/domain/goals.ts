import type { Answers, GoalProgress, GoalRule } from '@/api/types';

import { joinDetails } from './text';

function containsCondition(answer: unknown, condition: unknown): boolean {
  if (!Array.isArray(condition)) return answer === condition;
  return Array.isArray(answer) && condition.every((option) => answer.includes(option));
}

/** Previews offline what the database will match. Stored counts always come from the server. */
export function matchGoalIds(rules: GoalRule[], answers: Answers): string[] {
  return rules
    .filter((rule) =>
      Object.entries(rule.conditions ?? {}).every(([key, condition]) =>
        containsCondition(answers[key], condition),
      ),
    )
    .map((rule) => rule.goal_id);
}

/** A title may contain commas, so a comma cannot be the separator. */
export function joinGoalTitles(goals: GoalProgress[]): string {
  return joinDetails(...goals.map(({ title }) => title));
}

export function sortUnmetFirst(goals: GoalProgress[]): GoalProgress[] {
  return [...goals].sort((a, b) => Number(a.is_met) - Number(b.is_met));
}

export interface GoalSummary {
  metCount: number;
  goalCount: number;
  /** The mean of the capped percentages, rounded down. */
  progressPercent: number;
}

export function summarizeGoals(goals: GoalProgress[]): GoalSummary {
  const percentSum = goals.reduce((sum, goal) => sum + goal.progress_percent, 0);
  return {
    metCount: goals.filter((goal) => goal.is_met).length,
    goalCount: goals.length,
    progressPercent: Math.floor(percentSum / Math.max(1, goals.length)),
  };
}
