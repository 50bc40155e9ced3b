import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { CountProgressRow } from '@/features/goals/components/CountProgressRow';
import { spacing } from '@/theme';

import type { RequirementProgress } from '../types';

const GROUP_NAMES = ['unmet', 'met', 'optional'] as const;

function getGroupName(requirement: RequirementProgress): (typeof GROUP_NAMES)[number] {
  if (requirement.is_met) return 'met';
  return requirement.is_mandatory ? 'unmet' : 'optional';
}

function RemainderPill({ requirement }: { requirement: RequirementProgress }): ReactElement {
  const { t } = useTranslation();
  if (requirement.is_met) return <Pill tone="success" icon="checkmark" label={t('goals.met')} />;
  const label = t('graduation.remaining', { count: requirement.remaining_count });
  return <Pill tone={requirement.is_mandatory ? 'info' : 'neutral'} label={label} />;
}

function RequirementRow({ requirement }: { requirement: RequirementProgress }): ReactElement {
  const { t } = useTranslation();
  const { alternative, prior_count: priorCount, pending_count: pendingCount } = requirement;
  return (
    <CountProgressRow
      title={requirement.title}
      count={requirement.total_count}
      targetCount={requirement.target_count}
      pendingCount={pendingCount}
      isMet={requirement.is_met}
      details={joinDetails(
        t('goals.approved', { count: requirement.approved_count }),
        priorCount > 0 && t('graduation.priorCount', { priorCount }),
        pendingCount > 0 && t('goals.pending', { count: pendingCount }),
      )}
      pill={<RemainderPill requirement={requirement} />}
    >
      {alternative && requirement.total_count < requirement.target_count && (
        <Text variant="caption" color="textSecondary">
          {t('graduation.alternativeProgress', { replace: alternative })}
        </Text>
      )}
    </CountProgressRow>
  );
}

export function RequirementTotals(props: { requirements: RequirementProgress[] }): ReactElement {
  const { t } = useTranslation();
  const groups = GROUP_NAMES.map((name) => ({
    name,
    items: props.requirements.filter((requirement) => getGroupName(requirement) === name),
  })).filter(({ items }) => items.length > 0);
  return (
    <>
      {groups.map(({ name, items }) => (
        <Column key={name} gap="sm">
          <Text variant="label" color="textSecondary" role="heading" style={styles.heading}>
            {t(`graduation.groups.${name}`)}
          </Text>
          <RowCard>
            {items.map((requirement) => (
              <RequirementRow key={requirement.id} requirement={requirement} />
            ))}
          </RowCard>
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: spacing.xs } });
