import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalProgress } from '@/api/types';
import { Pill } from '@/components/ui/Pill';
import { joinDetails } from '@/domain/text';

import { CountProgressRow } from './CountProgressRow';

function PacePill({ goal }: { goal: GoalProgress }): ReactElement | null {
  const { t } = useTranslation();
  if (goal.is_met) return <Pill tone="success" icon="checkmark" label={t('goals.met')} />;
  if (goal.weekly_pace === null) return null;
  if (goal.weekly_pace === 0) return <Pill tone="info" label={t('goals.awaitingApproval')} />;
  const remainingCount = goal.target_count - goal.approved_count - goal.pending_count;
  // The pace is rounded up, so 1 also stands for a single form in 20 weeks.
  const pace =
    goal.weekly_pace === 1
      ? t('goals.remaining', { formCount: remainingCount })
      : t('goals.pace', { formCount: goal.weekly_pace });
  return goal.is_behind_schedule ? (
    <Pill tone="warning" label={joinDetails(t('goals.behind'), pace)} />
  ) : (
    <Pill tone="info" label={pace} />
  );
}

export function GoalProgressRow({ goal }: { goal: GoalProgress }): ReactElement {
  const { t } = useTranslation();
  return (
    <CountProgressRow
      title={goal.title}
      count={goal.approved_count}
      targetCount={goal.target_count}
      pendingCount={goal.pending_count}
      isMet={goal.is_met}
      details={joinDetails(
        t('common.percent', { percent: goal.progress_percent }),
        goal.pending_count > 0 && t('goals.pending', { count: goal.pending_count }),
      )}
      pill={<PacePill goal={goal} />}
    />
  );
}
