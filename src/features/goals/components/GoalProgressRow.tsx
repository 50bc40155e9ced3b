import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GoalProgress } from '@/api/types';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { spacing } from '@/theme';

function PacePill({ goal }: { goal: GoalProgress }): ReactElement | null {
  const { t } = useTranslation();
  if (goal.is_met) return <Pill tone="success" icon="checkmark" label={t('goals.met')} />;
  if (goal.weekly_pace === null) return null;
  if (goal.weekly_pace === 0) return <Pill tone="info" label={t('goals.awaitingApproval')} />;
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
  const { approved_count: count, pending_count: pendingCount, target_count: targetCount } = goal;
  return (
    <Column gap="sm" style={styles.row}>
      <Row justify="space-between" align="flex-start">
        <Text variant="strong">{goal.title}</Text>
        <Text variant="strong" style={styles.count}>
          {count}
          <Text variant="caption" color="textSecondary">{` / ${targetCount}`}</Text>
        </Text>
      </Row>
      <ProgressBar {...{ count, pendingCount, targetCount }} />
      <Row justify="space-between" gap="xs" shouldWrap>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            t('common.percent', { percent: goal.progress_percent }),
            pendingCount > 0 && t('goals.pending', { count: pendingCount }),
          )}
        </Text>
        <PacePill goal={goal} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  count: { flexShrink: 0 },
});
