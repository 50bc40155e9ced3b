import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/useFormatter';

import { listActiveEnrollments, type Person } from '../directory';
import { useDirectory } from '../hooks/useDirectory';
import { TransferSheet } from './ConsultantSheets';
import { EnrollmentCard } from './EnrollmentCard';

export function EnrollmentSection({ student }: { student: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enrolAction = {
    label: t('people.enrol'),
    onPress: () => navigation.navigate('StudentForm', { userId: student.id }),
  };
  return (
    <>
      <SectionHeading
        title={t('setup.lists.internships.title')}
        action={student.active ? enrolAction : undefined}
      />
      {student.enrollments.map((enrollment) => (
        <EnrollmentCard key={enrollment.id} enrollment={enrollment} />
      ))}
    </>
  );
}

export function AssignedStudentSection({ consultant }: { consultant: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isTransferring, setIsTransferring] = useState(false);
  const people = useDirectory().data?.people ?? [];
  const nameById = new Map(people.map(({ id, full_name }) => [id, full_name]));
  const getName = (studentId: string): string => nameById.get(studentId) ?? '';
  const enrollments = useFormatter().sortByText(listActiveEnrollments(consultant), (enrollment) =>
    getName(enrollment.student_id),
  );
  return (
    <>
      <SectionHeading title={t('people.filters.students')} />
      {consultant.enrollments.length > 0 && (
        <Button
          variant="outline"
          icon="swap-horizontal"
          label={t('people.transfer.action')}
          onPress={() => setIsTransferring(true)}
        />
      )}
      <RowCard>
        {enrollments.map(({ id, student_id, internship }) => (
          <ListRow
            key={id}
            title={getName(student_id)}
            subtitle={internship?.code}
            onPress={() => navigation.dispatch(StackActions.push('Person', { userId: student_id }))}
          />
        ))}
        {enrollments.length === 0 && <ListRow title={t('people.noStudentsAssigned')} />}
      </RowCard>
      {isTransferring && (
        <TransferSheet consultant={consultant} onClose={() => setIsTransferring(false)} />
      )}
    </>
  );
}
