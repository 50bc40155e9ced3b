import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Internship } from '@/api/types';
import { ControlledSelectField } from '@/components/composite/controlledFields';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Card } from '@/components/ui/Card';
import { describeInternship } from '@/features/setup/internshipText';
import { acceptsStudents, isInternshipOpen } from '@/features/setup/phases';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { PersonFields } from '../components/PersonFields';
import type { Person } from '../directory';
import { useActiveStaff, useDirectory } from '../hooks/useDirectory';
import { useRowEnrollment } from '../hooks/usePeopleMutations';
import { buildEnrollmentSchema, toPersonValues } from '../schemas';

const FIELD_BY_ERROR_CODE = {
  invalid_email: 'email',
  email_unavailable: 'email',
  email_belongs_to_staff: 'email',
  student_number_taken: 'student_number',
  student_number_mismatch: 'student_number',
  already_enrolled: 'internship_code',
} as const;

interface StudentFormProps {
  /** A known student, who gains an enrollment. */
  student?: Person;
  internships: Internship[];
  internshipId?: string;
}

function StudentForm({ student, internships, internshipId }: StudentFormProps): ReactElement {
  const { t } = useTranslation();
  const staff = useActiveStaff();
  const enrollment = useRowEnrollment();
  const today = useFormatter().getToday();
  const candidates = internships.filter((candidate) =>
    internshipId ? candidate.id === internshipId : isInternshipOpen(candidate, today),
  );
  const internship = candidates.length === 1 ? candidates[0] : undefined;
  const form = useForm({
    resolver: zodResolver(buildEnrollmentSchema(t)),
    defaultValues: {
      ...toPersonValues(student),
      internship_code: internship?.code ?? '',
      consultant_email: '',
    },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(student ? 'people.enrolTitle' : 'people.add.student')}
      subtitle={student?.full_name}
      submitLabel={t('people.enrol')}
      successMessage={t('roster.done', { count: 1 })}
      form={form}
      save={(row) => enrollment.mutateAsync([row])}
      fieldByErrorCode={student ? undefined : FIELD_BY_ERROR_CODE}
    >
      {!student && (
        <Card>
          <PersonFields control={control} isStudent />
        </Card>
      )}
      <Card>
        <ControlledSelectField
          control={control}
          name="internship_code"
          label={t('setup.internship.title')}
          options={internships.map((row) => ({ value: row.code, label: describeInternship(row) }))}
        />
        <ControlledSelectField
          control={control}
          name="consultant_email"
          label={t('common.roles.consultant')}
          emptyLabel={t('people.noConsultant')}
          options={staff.map(({ email, full_name }) => ({ value: email, label: full_name }))}
        />
      </Card>
    </FormScreen>
  );
}

export function StudentFormScreen({ route, navigation }: ScreenProps<'StudentForm'>): ReactElement {
  const { userId, internshipId } = route.params ?? {};
  const { t } = useTranslation();
  const title = t('people.add.student');
  return (
    <QueryScreen title={title} query={useDirectory()}>
      {({ people, internships }) =>
        internships.some(acceptsStudents) ? (
          <StudentForm
            student={people.find(({ id }) => id === userId)}
            internships={internships.filter(acceptsStudents)}
            internshipId={internshipId}
          />
        ) : (
          <Screen title={title}>
            <ScrollBody>
              <EmptyPlaceholder
                icon="business-outline"
                title={t('setup.lists.internships.empty')}
                message={t('people.needsInternship')}
                action={{
                  label: t('setup.lists.internships.add'),
                  onPress: () => navigation.replace('InternshipForm'),
                }}
              />
            </ScrollBody>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
