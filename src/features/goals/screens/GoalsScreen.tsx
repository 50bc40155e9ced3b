import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowCard } from '@/components/ui/Card';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { summarizeGoals } from '@/domain/goals';
import { joinDetails } from '@/domain/text';
import { useCatalog, useForms, usePlacements } from '@/features/forms/hooks/useLogbook';
import { FirstSyncPlaceholder } from '@/features/sync/components/FirstSyncPlaceholder';
import type { Placement } from '@/offline/placements';
import { useStudentData } from '@/providers/studentDataContext';

import { GoalProgressRow } from '../components/GoalProgressRow';
import { ProgressHero } from '../components/ProgressHero';

function GoalsHero({ placement }: { placement: Placement }): ReactElement {
  const { t } = useTranslation();
  const { metCount, goalCount, progressPercent } = summarizeGoals(placement.goals);
  const forms = useForms().filter(({ enrollmentId }) => enrollmentId === placement.enrollment.id);
  const countForms = (status: string): number =>
    forms.filter(({ serverCopy }) => serverCopy?.status === status).length;
  const totals = joinDetails(
    t('goals.approved', { count: countForms('approved') }),
    t('goals.pending', { count: countForms('pending') }),
  );
  return (
    <ProgressHero
      percent={progressPercent}
      title={t('goals.metCount', { metCount, count: goalCount })}
      lines={[totals]}
    />
  );
}

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useStudentData();
  const catalog = useCatalog();
  const placements = usePlacements();
  const [selectedId, setSelectedId] = useState<string>();
  const placement =
    placements.find(({ enrollment }) => enrollment.id === selectedId) ?? placements[0];
  const goals = placement?.goals ?? [];
  return (
    <Screen
      title={t('goals.title')}
      subtitle={placement && joinDetails(placement.internship.site_name, placement.internship.unit)}
      hero={placement && goals.length > 0 && <GoalsHero placement={placement} />}
    >
      <ScrollBody onRefresh={() => syncEngine.synchronize()}>
        {placements.length > 1 && (
          <ChipBar>
            {placements.map(({ enrollment, internship }) => (
              <Chip
                key={enrollment.id}
                label={joinDetails(internship.code, internship.unit)}
                isSelected={enrollment === placement?.enrollment}
                onPress={() => setSelectedId(enrollment.id)}
              />
            ))}
          </ChipBar>
        )}
        {!catalog && <FirstSyncPlaceholder />}
        {catalog && goals.length === 0 && (
          <EmptyPlaceholder
            icon="flag-outline"
            title={t('goals.empty.title')}
            message={t('goals.empty.message')}
          />
        )}
        <RowCard>
          {goals.map((goal) => (
            <GoalProgressRow key={goal.id} goal={goal} />
          ))}
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
