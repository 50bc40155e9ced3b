import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ButtonRow } from '@/components/ui/Stack';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { CloseInternshipSheet } from '../components/CloseInternshipSheet';
import { GoalSection, TemplateSection } from '../components/InternshipContents';
import { InternshipPhasePill } from '../components/InternshipPhasePill';
import { StudentSection } from '../components/StudentSection';
import { useInternshipSetup } from '../hooks/useSetup';
import { getInternshipPhase } from '../phases';

export function InternshipScreen({ route, navigation }: ScreenProps<'Internship'>): ReactElement {
  const { internshipId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useInternshipSetup(internshipId);
  const [isClosing, setIsClosing] = useState(false);
  const loaded = query.data?.internship;
  const openForm = (mode: 'edit' | 'copy'): void =>
    navigation.navigate('InternshipForm', { mode, internshipId });

  return (
    <Screen
      title={loaded?.code ?? t('setup.internship.title')}
      subtitle={joinDetails(loaded?.site_name, loaded?.unit)}
      actions={
        loaded && [{ icon: 'pencil', label: t('common.edit'), onPress: () => openForm('edit') }]
      }
    >
      <QueryBoundary query={query}>
        {(setup) => {
          const { internship, activeEnrollmentCount } = setup;
          const today = formatter.getToday();
          return (
            <ScrollBody onRefresh={query.refetch}>
              <RowCard>
                <ListRow
                  title={formatter.formatDateRange(internship.start_date, internship.end_date)}
                  subtitle={t('setup.internship.lateUploads', {
                    date: formatter.formatShortDate(internship.late_upload_until),
                  })}
                  trailing={<InternshipPhasePill phase={getInternshipPhase(internship, today)} />}
                />
              </RowCard>
              <TemplateSection setup={setup} />
              <GoalSection setup={setup} />
              <StudentSection setup={setup} />
              <ButtonRow>
                <Button
                  variant="outline"
                  icon="copy-outline"
                  label={t('setup.internship.titles.copy')}
                  shouldGrow
                  onPress={() => openForm('copy')}
                />
                {today >= internship.start_date && activeEnrollmentCount > 0 && (
                  <Button
                    variant="dangerOutline"
                    label={t('setup.close.action')}
                    shouldGrow
                    onPress={() => setIsClosing(true)}
                  />
                )}
              </ButtonRow>
              {isClosing && (
                <CloseInternshipSheet setup={setup} onClose={() => setIsClosing(false)} />
              )}
            </ScrollBody>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
