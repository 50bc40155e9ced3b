import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { ColumnPair } from '@/components/layout/ColumnPair';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { joinDetails } from '@/domain/text';
import type { ScreenProps } from '@/navigation/types';

import { GoalSection } from '../components/GoalSection';
import { InternshipSummary } from '../components/InternshipSummary';
import { StudentSection } from '../components/StudentSection';
import { TemplateSection } from '../components/TemplateSection';
import { useInternshipSetup, type InternshipSetup } from '../hooks/useSetup';

function InternshipSections({ setup }: { setup: InternshipSetup }): ReactElement {
  return (
    <ColumnPair
      first={
        <>
          <StudentSection setup={setup} />
          <TemplateSection setup={setup} />
        </>
      }
      second={<GoalSection setup={setup} />}
    />
  );
}

export function InternshipScreen({ route, navigation }: ScreenProps<'Internship'>): ReactElement {
  const { internshipId } = route.params;
  const { t } = useTranslation();
  const query = useInternshipSetup(internshipId);
  const internship = query.data?.internship;
  const openEditor = (): void =>
    navigation.navigate('InternshipForm', { mode: 'edit', internshipId });
  return (
    <Screen
      title={internship?.code ?? t('setup.internship.title')}
      subtitle={joinDetails(internship?.site_name, internship?.unit)}
      actions={
        internship && [{ icon: 'create-outline', label: t('common.edit'), onPress: openEditor }]
      }
      isFullWidth
    >
      <QueryBoundary query={query}>
        {(setup) => (
          <ScrollBody onRefresh={query.refetch}>
            <InternshipSummary setup={setup} />
            <InternshipSections setup={setup} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
