import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { InternshipSetup } from '../hooks/useSetup';
import { DeactivatedPill } from './InternshipPhasePill';

export function GoalSection({
  setup: { internship, goals, templates },
}: {
  setup: InternshipSetup;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGoal = (goalId?: string): void =>
    navigation.navigate('GoalForm', { internshipId: internship.id, ...(goalId && { goalId }) });
  const linkedGoalIds = new Set(
    templates.flatMap(({ active, goal_rules }) =>
      active ? goal_rules.map((rule) => rule.goal_id) : [],
    ),
  );
  return (
    <>
      <SectionHeading
        title={t('setup.goals')}
        action={{ label: t('setup.goal.add'), onPress: openGoal }}
      />
      <RowCard>
        {goals.map((goal) => (
          <ListRow
            key={goal.id}
            leading={<IconTile name="flag" tone={goal.active ? 'success' : 'neutral'} />}
            title={goal.title}
            subtitle={t('setup.goal.targetValue', { target: goal.target_count })}
            footnote={
              goal.active &&
              !linkedGoalIds.has(goal.id) && (
                <Text variant="caption" tone="warning">
                  {t('setup.goal.unlinked')}
                </Text>
              )
            }
            trailing={goal.active ? undefined : <DeactivatedPill />}
            onPress={() => openGoal(goal.id)}
          />
        ))}
        {goals.length === 0 && (
          <ListRow
            leading={<IconTile name="flag" tone="neutral" />}
            title={t('setup.goal.empty')}
            subtitle={t('setup.goal.emptyMessage')}
          />
        )}
      </RowCard>
    </>
  );
}
