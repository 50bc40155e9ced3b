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
  // The pace is rounded up, so 1 also stands for a single form in 20 weeks.
  if (goal.weekly_pace === 1) {
    return goal.is_behind_schedule ? (
      <Pill tone="warning" label={t('goals.behindSchedule')} />
    ) : null;
  }
  return (
    <Pill
      tone={goal.is_behind_schedule ? 'warning' : 'info'}
      label={t(goal.is_behind_schedule ? 'goals.behind' : 'goals.pace', {
        count: goal.weekly_pace,
      })}
    />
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
