import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { Banner } from '@/components/feedback/Banner';
import { useConfirmation } from '@/components/feedback/Confirmation';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { joinDetails } from '@/domain/text';
import type { ScreenProps } from '@/navigation/types';

import { AssignedStudentSection, EnrollmentSection } from '../components/PersonSections';
import { countActiveStudents, type Person } from '../directory';
import { usePerson } from '../hooks/useDirectory';
import { useUserActivation } from '../hooks/usePeopleMutations';

function ActivationButton({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const activation = useUserActivation(person.id);

  async function deactivatePerson(): Promise<void> {
    const count = person.role === 'student' ? 0 : countActiveStudents(person);
    const warning = count > 0 ? ` ${t('people.deactivate.hasStudents', { count })}` : '';
    const isConfirmed = await requestConfirmation({
      title: t('people.deactivate.title', { name: person.full_name }),
      message: t('people.deactivate.message') + warning,
      confirmLabel: t('people.deactivate.action'),
      isDestructive: true,
    });
    if (isConfirmed) activation.mutate(false);
  }

  return (
    <Button
      variant={person.active ? 'dangerOutline' : 'primary'}
      label={t(person.active ? 'people.deactivate.action' : 'people.deactivate.undo')}
      isLoading={activation.isPending}
      onPress={person.active ? deactivatePerson : () => activation.mutate(true)}
    />
  );
}

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = usePerson(userId);
  const openEditor = (): void => navigation.navigate('PersonForm', { userId });
  return (
    <Screen
      title={query.data?.full_name ?? t('people.title')}
      subtitle={query.data && t(`common.roles.${query.data.role}`)}
      actions={query.data && [{ icon: 'pencil', label: t('common.edit'), onPress: openEditor }]}
    >
      <QueryBoundary query={query}>
        {(person) => (
          <ScrollBody onRefresh={query.refetch}>
            {!person.active && (
              <Banner tone="warning" icon="pause" title={t('people.deactivate.notice')} />
            )}
            <RowCard>
              <ListRow
                leading={<Avatar name={person.full_name} />}
                title={person.email}
                subtitle={joinDetails(
                  person.student_number,
                  person.graduation_year !== null &&
                    t('people.graduatesIn', { year: person.graduation_year }),
                )}
              />
              {person.role === 'student' ? (
                <ListRow
                  leading={<IconTile name="stats-chart" />}
                  title={t('people.progress')}
                  onPress={() => navigation.navigate('StudentDetail', { studentId: userId })}
                />
              ) : (
                <ListRow
                  leading={<IconTile name="file-tray-full" />}
                  title={t('dashboard.reviewQueue')}
                  onPress={() => navigation.navigate('ReviewQueue', { consultantId: userId })}
                />
              )}
              <ListRow
                leading={<IconTile name="time" />}
                title={t('audit.title')}
                onPress={() => navigation.push('AuditLog', { actorId: userId })}
              />
            </RowCard>
            {person.role === 'student' ? (
              <EnrollmentSection student={person} />
            ) : (
              <AssignedStudentSection consultant={person} />
            )}
            <ActivationButton person={person} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
