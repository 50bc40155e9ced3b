import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { EnrollmentCopySheet } from '@/features/people/components/EnrollmentCopySheet';

import type { InternshipSetup } from '../hooks/useSetup';
import { acceptsStudents } from '../phases';

export function StudentSection({ setup }: { setup: InternshipSetup }): ReactElement {
  const { internship, activeEnrollmentCount, completedEnrollmentCount } = setup;
  const internshipId = internship.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCopying, setIsCopying] = useState(false);
  const canEnrol = acceptsStudents(internship);
  const activeText = t('setup.activeStudents', { count: activeEnrollmentCount });
  const completedText = t('setup.completedStudents', { count: completedEnrollmentCount });
  const hasCompleted = completedEnrollmentCount > 0;
  const hasOnlyCompleted = hasCompleted && activeEnrollmentCount === 0;
  const addAction = {
    label: t('people.add.student'),
    onPress: () => navigation.navigate('StudentForm', { internshipId }),
  };
  const peopleRoute = { screen: 'People', params: { filter: 'students', internshipId } };
  return (
    <>
      <SectionHeading
        title={t('people.filters.students')}
        action={canEnrol ? addAction : undefined}
      />
      <RowCard>
        <ListRow
          leading={<IconTile name="people" />}
          title={hasOnlyCompleted ? completedText : activeText}
          subtitle={hasCompleted && !hasOnlyCompleted ? completedText : null}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', peopleRoute))}
        />
        {canEnrol && (
          <ListRow
            leading={<IconTile name="document-attach" />}
            title={t('people.add.file')}
            onPress={() => navigation.navigate('RosterImport', { internshipCode: internship.code })}
          />
        )}
        {canEnrol && setup.hasOtherInternships && (
          <ListRow
            leading={<IconTile name="arrow-redo" />}
            title={t('people.copy.title')}
            onPress={() => setIsCopying(true)}
          />
        )}
      </RowCard>
      {isCopying && <EnrollmentCopySheet target={internship} onClose={() => setIsCopying(false)} />}
    </>
  );
}
