import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { OverviewSkeleton } from '@/components/feedback/skeletons';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

import { InternshipReport } from '../components/InternshipReport';
import { useFilterOptions } from '../hooks/useReports';
import { useStudentExportAction } from '../hooks/useStudentExportAction';

export function ConsultantReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const query = useFilterOptions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const internships = query.data?.internships ?? [];
  const internship =
    internships.find(({ id }) => id === selectedId) ??
    internships.find(({ start_date, end_date }) => start_date <= today && today <= end_date) ??
    internships[0];
  const exportAction = useStudentExportAction(internship);

  const selector = internships.length > 1 && (
    <ChipBar>
      {internships.map(({ id, code, unit }) => (
        <Chip
          key={id}
          label={joinDetails(code, unit)}
          isSelected={id === internship?.id}
          onPress={() => setSelectedId(id)}
        />
      ))}
    </ChipBar>
  );
  return (
    <Screen
      isFullWidth
      title={t('reports.title')}
      subtitle={joinDetails(internship?.site_name, internship?.unit)}
      actions={internship ? [exportAction] : []}
    >
      <QueryBoundary query={query} skeleton={<OverviewSkeleton />}>
        {() =>
          internship ? (
            <InternshipReport internship={internship} header={selector} />
          ) : (
            <ScrollBody onRefresh={query.refetch}>
              <EmptyPlaceholder
                icon="bar-chart-outline"
                title={t('students.empty.consultant.title')}
                message={t('students.empty.consultant.message')}
              />
            </ScrollBody>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
