import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { joinDetails } from '@/domain/text';
import { ShortStudentsRow } from '@/features/graduation/components/ShortStudentsRow';
import { useShortStudentCount } from '@/features/graduation/hooks/useShortStudentCount';
import { useFormatter } from '@/hooks/useFormatter';

import type { Dashboard } from '../hooks/useDepartmentOverview';

export function AttentionList({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const hasShortStudents = Boolean(useShortStudentCount());
  const { unassigned_student_count: studentCount, unassigned_pending_count: formCount } = dashboard;
  const queues = dashboard.longest_queues;
  const problemCount = dashboard.open_problem_count;
  const isEmpty =
    studentCount + formCount + problemCount + queues.length === 0 && !hasShortStudents;
  return (
    <>
      <SectionHeading
        title={t('common.needsYou')}
        action={{
          label: t('dashboard.reviewQueue'),
          onPress: () => navigation.navigate('ReviewQueue'),
        }}
      />
      <RowCard>
        {studentCount > 0 && (
          <ListRow
            leading={<IconTile name="person-add" tone="warning" />}
            title={t('dashboard.unassignedStudents', { count: studentCount })}
            subtitle={t('people.assign.action')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'People', params: { filter: 'unassigned' } })
            }
          />
        )}
        {formCount > 0 && (
          <ListRow
            leading={<IconTile name="file-tray-full" tone="warning" />}
            title={t('dashboard.unassignedForms', { count: formCount })}
            subtitle={t('dashboard.onlyHeadCanReview')}
            onPress={() => navigation.navigate('ReviewQueue', { filter: 'unassigned' })}
          />
        )}
        {problemCount > 0 && (
          <ListRow
            leading={<IconTile name="help-buoy" tone="danger" />}
            title={t('dashboard.openProblems', { count: problemCount })}
            onPress={() => navigation.navigate('ProblemInbox')}
          />
        )}
        {queues.map((queue) => {
          const dayCount = formatter.countDaysSince(queue.oldest_submitted_at);
          return (
            <ListRow
              key={queue.consultant_id}
              leading={<IconTile name="hourglass" tone={queue.overdue_count ? 'danger' : 'info'} />}
              title={t('dashboard.queue', {
                name: queue.consultant_name,
                count: queue.pending_count,
              })}
              subtitle={joinDetails(
                dayCount > 0
                  ? t('dashboard.oldest', { count: dayCount })
                  : t('dashboard.sentToday'),
                queue.overdue_count > 0 &&
                  t('dashboard.overdueCount', { number: queue.overdue_count }),
              )}
              onPress={() =>
                navigation.navigate('ReviewQueue', { consultantId: queue.consultant_id })
              }
            />
          );
        })}
        {hasShortStudents && <ShortStudentsRow />}
        {isEmpty && (
          <ListRow
            leading={<IconTile name="checkmark-done" tone="success" />}
            title={t('dashboard.allClear.title')}
            subtitle={t('dashboard.allClear.message')}
          />
        )}
      </RowCard>
    </>
  );
}
