import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { IconTile } from '@/components/ui/Icon';
import { LogbookCard } from '@/features/graduation/components/LogbookCard';

import type { Person } from '../directory';
import { ActivationButton } from './ActivationButton';
import { EnrollmentCard } from './EnrollmentCard';
import { PersonCard } from './PersonCard';

export function StudentSections({ student }: { student: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enrolAction = {
    label: t('people.enrol'),
    onPress: () => navigation.navigate('StudentForm', { userId: student.id }),
  };
  return (
    <>
      <PersonCard person={student}>
        <ListRow
          leading={<IconTile name="stats-chart" />}
          title={t('people.progress')}
          onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
        />
      </PersonCard>
      <SectionHeading
        title={t('setup.lists.internships.title')}
        action={student.active ? enrolAction : undefined}
      />
      {student.enrollments.map((enrollment) => (
        <EnrollmentCard key={enrollment.id} enrollment={enrollment} />
      ))}
      <LogbookCard studentId={student.id} studentName={student.full_name} />
      <ActivationButton person={student} />
    </>
  );
}
