import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '@/components/feedback/MissingRecord';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { OverviewSkeleton } from '@/components/feedback/skeletons';
import { Screen } from '@/components/layout/Screen';
import { joinDetails } from '@/domain/text';
import type { ScreenProps } from '@/navigation/types';

import { InternshipReport } from '../components/InternshipReport';
import { useFilterOptions } from '../hooks/useReports';
import { useStudentExportAction } from '../hooks/useStudentExportAction';

export function InternshipReportScreen({ route }: ScreenProps<'InternshipReport'>): ReactElement {
  const { t } = useTranslation();
  const query = useFilterOptions();
  const internship = query.data?.internships.find(({ id }) => id === route.params.internshipId);
  const exportAction = useStudentExportAction(internship);
  return (
    <Screen
      isFullWidth
      title={internship?.code ?? t('reports.title')}
      subtitle={joinDetails(internship?.site_name, internship?.unit)}
      actions={internship ? [exportAction] : []}
    >
      <QueryBoundary query={query} skeleton={<OverviewSkeleton />}>
        {() => (internship ? <InternshipReport internship={internship} /> : <MissingRecord />)}
      </QueryBoundary>
    </Screen>
  );
}
