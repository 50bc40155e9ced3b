import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTile, CountTileRow } from '@/components/composite/CountTile';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { OverviewSkeleton } from '@/components/feedback/skeletons';
import { ColumnPair } from '@/components/layout/ColumnPair';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Column } from '@/components/ui/Stack';
import { WeeklyReviewsCard } from '@/features/reports/components/WeeklyReviewsCard';
import { FailedDecisions } from '@/features/review/components/FailedDecisions';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/providers/sessionContext';

import { AttentionList } from '../components/AttentionList';
import { isSetupComplete, SetupSteps } from '../components/SetupSteps';
import { useDepartmentOverview } from '../hooks/useDepartmentOverview';

export function DepartmentOverviewScreen({ navigation }: ScreenProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation();
  const { department } = useSession().profile;
  const query = useDepartmentOverview();
  return (
    <Screen title={t('dashboard.title')} subtitle={department.name} isFullWidth>
      <QueryBoundary query={query} skeleton={<OverviewSkeleton />}>
        {(dashboard) => (
          <ScrollBody onRefresh={query.refetch}>
            <FailedDecisions />
            <CountTileRow>
              <CountTile
                label={t('dashboard.students')}
                count={dashboard.student_count}
                icon="people"
                tone="info"
                onPress={() =>
                  navigation.navigate('Tabs', { screen: 'People', params: { filter: 'students' } })
                }
              />
              <CountTile
                label={t('dashboard.overdue')}
                count={dashboard.overdue_count}
                icon="time"
                tone="warning"
                onPress={() => navigation.navigate('ReviewQueue', { filter: 'overdue' })}
              />
              <CountTile
                label={t('dashboard.problems')}
                count={dashboard.open_problem_count}
                icon="help-buoy"
                tone="danger"
                onPress={() => navigation.navigate('ProblemInbox')}
              />
            </CountTileRow>
            {!isSetupComplete(dashboard) && <SetupSteps dashboard={dashboard} />}
            {dashboard.student_count > 0 && (
              <ColumnPair
                first={
                  <Column>
                    <WeeklyReviewsCard />
                  </Column>
                }
                second={<AttentionList dashboard={dashboard} />}
              />
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
