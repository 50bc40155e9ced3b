import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormStatus } from '@/api/types';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowCard } from '@/components/ui/Card';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { sortUnmetFirst, summarizeGoals } from '@/domain/goals';
import { joinDetails } from '@/domain/text';
import { useCatalog, useForms, usePlacements } from '@/features/forms/hooks/useLogbook';
import { GraduationHero, OwnGraduation } from '@/features/graduation/components/OwnGraduation';
import { FirstSyncPlaceholder } from '@/features/sync/components/FirstSyncPlaceholder';
import type { ScreenProps, TabParamList } from '@/navigation/types';
import type { Placement } from '@/offline/placements';
import { useSession } from '@/providers/sessionContext';
import { useStudentData } from '@/providers/studentDataContext';

import { GoalProgressRow } from '../components/GoalProgressRow';
import { ProgressHero } from '../components/ProgressHero';

function GoalsHero({ placement }: { placement: Placement }): ReactElement {
  const { t } = useTranslation();
  const { metCount, goalCount, progressPercent } = summarizeGoals(placement.goals);
  const forms = useForms().filter(({ enrollmentId }) => enrollmentId === placement.enrollment.id);
  const countForms = (status: FormStatus): number =>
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

interface InternshipGoalsProps {
  placements: Placement[];
  placement: Placement | undefined;
  onSelect: (enrollmentId: string) => void;
}

function InternshipGoals({ placements, placement, onSelect }: InternshipGoalsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {placements.length > 1 && (
        <ChipBar>
          {placements.map(({ enrollment, internship }) => (
            <Chip
              key={enrollment.id}
              label={joinDetails(internship.code, internship.unit)}
              isSelected={enrollment === placement?.enrollment}
              onPress={() => onSelect(enrollment.id)}
            />
          ))}
        </ChipBar>
      )}
      {placement?.goals.length ? (
        <RowCard>
          {sortUnmetFirst(placement.goals).map((goal) => (
            <GoalProgressRow key={goal.id} goal={goal} />
          ))}
        </RowCard>
      ) : (
        <EmptyPlaceholder
          icon="flag-outline"
          title={t('goals.empty.title')}
          message={t('goals.empty.message')}
        />
      )}
    </>
  );
}

export function GoalsScreen({ route }: ScreenProps<'Goals'>): ReactElement {
  const isGraduation = route.params?.view === 'graduation';
  const { t } = useTranslation();
  const tabNavigation = useNavigation<NavigationProp<TabParamList, 'Goals'>>();
  const { syncEngine } = useStudentData();
  const { department } = useSession().profile;
  const catalog = useCatalog();
  const placements = usePlacements();
  const [selectedId, setSelectedId] = useState<string>();
  const placement =
    placements.find(({ enrollment }) => enrollment.id === selectedId) ?? placements[0];
  const requirements = catalog?.requirements ?? [];
  const header = isGraduation
    ? {
        subtitle: department.name,
        hero: requirements.some((item) => item.is_mandatory) && (
          <GraduationHero requirements={requirements} />
        ),
      }
    : placement && {
        subtitle: joinDetails(placement.internship.site_name, placement.internship.unit),
        hero: placement.goals.length > 0 && <GoalsHero placement={placement} />,
      };
  return (
    <Screen title={t('goals.title')} {...header}>
      <ScrollBody onRefresh={() => syncEngine.synchronize()}>
        <SegmentedControl
          label={t('goals.title')}
          options={[
            { value: false, label: t('goals.internship') },
            { value: true, label: t('graduation.title') },
          ]}
          value={isGraduation}
          onChange={(value) => tabNavigation.setParams({ view: value ? 'graduation' : undefined })}
        />
        {!catalog && <FirstSyncPlaceholder />}
        {catalog && isGraduation && <OwnGraduation requirements={requirements} />}
        {catalog && !isGraduation && (
          <InternshipGoals placements={placements} placement={placement} onSelect={setSelectedId} />
        )}
      </ScrollBody>
    </Screen>
  );
}
