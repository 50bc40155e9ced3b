import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Answers, GoalRule } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinGoalTitles, matchGoalIds } from '@/domain/goals';
import type { Placement } from '@/offline/placements';

interface MatchedGoalsProps {
  control: Control<Answers>;
  placement: Placement;
  rules: GoalRule[];
}

export function MatchedGoals({
  control,
  placement,
  rules,
}: MatchedGoalsProps): ReactElement | null {
  const { t } = useTranslation();
  const titles = useWatch({
    control,
    compute: (values: Answers) => {
      const goalIds = matchGoalIds(rules, values);
      return joinGoalTitles(placement.goals.filter(({ id }) => goalIds.includes(id)));
    },
  });
  if (rules.length === 0) return null;
  return (
    <Row gap="sm">
      <Icon name={titles ? 'flag' : 'flag-outline'} size={16} color="primary" />
      <Text variant="caption" color="textSecondary" aria-live="polite">
        {titles ? t('editor.countsToward', { titles }) : t('editor.countsTowardNothing')}
      </Text>
    </Row>
  );
}
