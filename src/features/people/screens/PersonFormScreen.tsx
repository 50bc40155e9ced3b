import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Card } from '@/components/ui/Card';
import type { ScreenProps } from '@/navigation/types';

import { PersonFields } from '../components/PersonFields';
import type { Person } from '../directory';
import { usePerson } from '../hooks/useDirectory';
import { useUserUpdate } from '../hooks/usePeopleMutations';
import { buildPersonSchema, toPersonValues } from '../schemas';

function PersonForm({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const update = useUserUpdate(person.id);
  const isStudent = person.role === 'student';
  const form = useForm({
    resolver: zodResolver(buildPersonSchema(t, isStudent)),
    defaultValues: toPersonValues(person),
  });
  return (
    <FormScreen
      title={t('people.edit')}
      subtitle={person.full_name}
      form={form}
      save={(values) =>
        update.mutateAsync({ ...values, student_number: values.student_number || null })
      }
      fieldByErrorCode={{ email_unavailable: 'email', student_number_taken: 'student_number' }}
    >
      <Card>
        <PersonFields
          control={form.control}
          isStudent={isStudent}
          emailHint={t('people.emailChangeHint')}
        />
      </Card>
    </FormScreen>
  );
}

export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('people.edit')} query={usePerson(route.params.userId)}>
      {(person) => <PersonForm person={person} />}
    </QueryScreen>
  );
}
