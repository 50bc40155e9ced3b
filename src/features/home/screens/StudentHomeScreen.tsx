import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTile, CountTileRow } from '@/components/composite/CountTile';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { APPEARANCE_BY_STATUS } from '@/components/composite/StatusPill';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowCard } from '@/components/ui/Card';
import { getFirstName } from '@/domain/text';
import { useNewFormAction } from '@/features/forms/hooks/useFormNavigation';
import { useCatalog, useForms, usePlacements } from '@/features/forms/hooks/useLogbook';
import { GoalProgressRow } from '@/features/goals/components/GoalProgressRow';
import { FirstSyncPlaceholder } from '@/features/sync/components/FirstSyncPlaceholder';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { filterByStatus } from '@/offline/forms';
import { useSession } from '@/providers/sessionContext';
import { useStudentData } from '@/providers/studentDataContext';

import { OpenWork } from '../components/OpenWork';
import { PlacementHero } from '../components/PlacementHero';

const COUNTED_STATUSES = ['draft', 'pending', 'rejected'] as const;

export function StudentHomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { profile } = useSession();
  const { syncEngine } = useStudentData();
  const catalog = useCatalog();
  const placements = usePlacements();
  const forms = useForms();
  const [placement] = placements;
  const correctableForms = filterByStatus(forms, 'rejected').filter(({ enrollmentId }) =>
    placements.some(
      ({ enrollment, acceptsUploads }) => enrollment.id === enrollmentId && acceptsUploads,
    ),
  );
  const [nextGoal] = (placement && placement.phase !== 'ended' ? placement.goals : [])
    .filter((goal) => !goal.is_met)
    .sort((a, b) => a.progress_percent - b.progress_percent);

  return (
    <Screen
      title={t('home.greeting', { name: getFirstName(profile.full_name) })}
      subtitle={formatter.formatWeekday(formatter.getToday())}
      hero={placement && <PlacementHero placement={placement} />}
      primaryAction={useNewFormAction()}
    >
      <ScrollBody onRefresh={() => syncEngine.synchronize()}>
        <SyncBanner />
        {!catalog && <FirstSyncPlaceholder />}
        {catalog && !placement && (
          <EmptyPlaceholder
            icon="business-outline"
            title={t('home.empty.title')}
            message={t('home.empty.message')}
          />
        )}
        {placement && (
          <CountTileRow>
            {COUNTED_STATUSES.map((status) => (
              <CountTile
                key={status}
                {...APPEARANCE_BY_STATUS[status]}
                label={t(`forms.filters.${status}`)}
                count={filterByStatus(forms, status).length}
                onPress={() => navigation.navigate('Tabs', { screen: 'Forms', params: { status } })}
              />
            ))}
          </CountTileRow>
        )}
        {placement?.phase === 'running' && forms.length === 0 && !nextGoal && (
          <EmptyPlaceholder
            icon="document-text-outline"
            title={t('forms.empty.title')}
            message={t('forms.empty.message')}
          />
        )}
        <OpenWork forms={[...correctableForms, ...filterByStatus(forms, 'draft')]} />
        {nextGoal && (
          <>
            <SectionHeading
              title={t('home.nextGoal')}
              action={{
                label: t('home.allGoals'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Goals' }),
              }}
            />
            <RowCard>
              <GoalProgressRow goal={nextGoal} />
            </RowCard>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
