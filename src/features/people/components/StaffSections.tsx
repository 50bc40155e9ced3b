import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { Banner } from '@/components/feedback/Banner';
import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { useFormatter } from '@/hooks/useFormatter';
import { useSession } from '@/providers/sessionContext';

import { describeAssignmentCounts } from '../consultantText';
import { listActiveEnrollments, type Person } from '../directory';
import { useDirectory } from '../hooks/useDirectory';
import { useAssignmentCounts } from '../hooks/useAssignmentCounts';
import { ActivationButton } from './ActivationButton';
import { ConsultantDeactivationSheet } from './ConsultantDeactivationSheet';
import { PersonCard } from './PersonCard';
import { TransferSheet } from './TransferSheet';

function AssignedStudentList({ consultant }: { consultant: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const people = useDirectory().data?.people ?? [];
  const nameById = new Map(people.map(({ id, full_name }) => [id, full_name]));
  const getName = (studentId: string): string => nameById.get(studentId) ?? '';
  const enrollments = useFormatter().sortByText(listActiveEnrollments(consultant), (enrollment) =>
    getName(enrollment.student_id),
  );
  return (
    <RowCard>
      {enrollments.map(({ id, student_id, internship }) => (
        <ListRow
          key={id}
          leading={<Avatar name={getName(student_id)} />}
          title={getName(student_id)}
          subtitle={internship?.code}
          onPress={() => navigation.dispatch(StackActions.push('Person', { userId: student_id }))}
        />
      ))}
      {enrollments.length === 0 && (
        <ListRow
          leading={<IconTile name="people" tone="neutral" />}
          title={t('people.noStudentsAssigned')}
        />
      )}
    </RowCard>
  );
}

export function StaffSections({ consultant }: { consultant: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedInUser = useSession().profile.id === consultant.id;
  const counts = useAssignmentCounts(consultant);
  const [openSheet, setOpenSheet] = useState<'transfer' | 'deactivation' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const transferAction = {
    label: t('people.transfer.action'),
    onPress: () => setOpenSheet('transfer'),
  };
  return (
    <>
      {!consultant.active && counts.studentCount + counts.pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          title={t('people.deactivate.remaining')}
          message={describeAssignmentCounts(t, counts)}
          action={transferAction}
        />
      )}
      <PersonCard person={consultant}>
        <ListRow
          leading={<IconTile name="file-tray-full" />}
          title={t('dashboard.reviewQueue')}
          subtitle={
            counts.pendingCount > 0
              ? t('people.pendingCount', { count: counts.pendingCount })
              : null
          }
          onPress={() => navigation.navigate('ReviewQueue', { consultantId: consultant.id })}
        />
      </PersonCard>
      <SectionHeading
        title={t('people.filters.students')}
        action={consultant.active && !counts.isEmpty ? transferAction : undefined}
      />
      <AssignedStudentList consultant={consultant} />
      {!isSignedInUser && (
        <ActivationButton
          person={consultant}
          onDeactivate={counts.isEmpty ? undefined : () => setOpenSheet('deactivation')}
        />
      )}
      {openSheet === 'transfer' && <TransferSheet consultant={consultant} onClose={closeSheet} />}
      {openSheet === 'deactivation' && (
        <ConsultantDeactivationSheet consultant={consultant} onClose={closeSheet} />
      )}
    </>
  );
}
