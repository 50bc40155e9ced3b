import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { ScreenProps } from '@/navigation/types';

import { StaffSections } from '../components/StaffSections';
import { StudentSections } from '../components/StudentSections';
import { usePerson } from '../hooks/useDirectory';

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = usePerson(userId);
  const openEditor = (): void => navigation.navigate('PersonForm', { userId });
  return (
    <Screen
      title={query.data?.full_name ?? t('people.title')}
      subtitle={query.data && t(`common.roles.${query.data.role}`)}
      actions={
        query.data && [{ icon: 'create-outline', label: t('common.edit'), onPress: openEditor }]
      }
    >
      <QueryBoundary query={query}>
        {(person) => (
          <ScrollBody onRefresh={query.refetch}>
            {!person.active && (
              <Banner tone="neutral" icon="pause" title={t('people.deactivate.notice')} />
            )}
            {person.role === 'student' ? (
              <StudentSections student={person} />
            ) : (
              <StaffSections consultant={person} />
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
