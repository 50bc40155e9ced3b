import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { CountProgressRow } from '@/features/goals/components/CountProgressRow';

import type { RequirementProgress } from '../types';

function RemainderPill({ requirement }: { requirement: RequirementProgress }): ReactElement {
  const { t } = useTranslation();
  if (requirement.is_met) return <Pill tone="success" icon="checkmark" label={t('goals.met')} />;
  if (!requirement.is_mandatory) return <Pill label={t('requirements.optional')} />;
  const label = t('graduation.remaining', { count: requirement.remaining_count });
  return <Pill tone="info" label={label} />;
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
  return (
    <RowCard>
      {props.requirements.map((requirement) => (
        <RequirementRow key={requirement.id} requirement={requirement} />
      ))}
    </RowCard>
  );
}
