import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledSwitch } from '@/components/composite/controlledFields';
import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Card } from '@/components/ui/Card';
import type { ScreenProps } from '@/navigation/types';

import { CourseFields } from '../components/CourseFields';
import { useCourseSave, useSetupOverview } from '../hooks/useSetup';
import { buildCourseFormSchema, EMPTY_COURSE } from '../schemas';
import type { Course } from '../types';

function CourseForm({ course }: { course?: Course }): ReactElement {
  const { t } = useTranslation();
  const saving = useCourseSave(course?.id);
  const form = useForm({
    resolver: zodResolver(buildCourseFormSchema(t)),
    defaultValues: { course: course ?? EMPTY_COURSE, active: course?.active ?? true },
  });
  return (
    <FormScreen
      title={t(course ? 'setup.course.edit' : 'setup.lists.courses.add')}
      form={form}
      save={(values) => saving.mutateAsync({ ...values.course, active: values.active })}
    >
      <Card>
        <CourseFields control={form.control} />
        {course && (
          <ControlledSwitch
            control={form.control}
            name="active"
            label={t('setup.active')}
            hint={t('setup.course.activeHint')}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export function CourseFormScreen({ route }: ScreenProps<'CourseForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('setup.course.name')} query={useSetupOverview()}>
      {({ courses }) => (
        <CourseForm course={courses.find(({ id }) => id === route.params?.courseId)} />
      )}
    </QueryScreen>
  );
}
