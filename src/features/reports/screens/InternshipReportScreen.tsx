import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { joinDetails } from '@/domain/text';
import type { ScreenProps } from '@/navigation/types';

import { InternshipReport } from '../components/InternshipReport';
import { MissingRecord } from '../components/MissingRecord';
import { useFilterOptions } from '../hooks/useReports';

export function InternshipReportScreen({ route }: ScreenProps<'InternshipReport'>): ReactElement {
  const { t } = useTranslation();
  const query = useFilterOptions();
  const internship = query.data?.internships.find(({ id }) => id === route.params.internshipId);
  return (
    <Screen
      isFullWidth
      title={internship?.code ?? t('reports.title')}
      subtitle={joinDetails(internship?.site_name, internship?.unit)}
    >
      <QueryBoundary query={query}>
        {() => (internship ? <InternshipReport internship={internship} /> : <MissingRecord />)}
      </QueryBoundary>
    </Screen>
  );
}
