import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Internship } from '@/api/types';
import {
  ControlledDateField,
  ControlledSelectField,
  ControlledSwitch,
  ControlledTextField,
} from '@/components/composite/controlledFields';
import { FieldRow } from '@/components/composite/FieldRow';
import { Banner } from '@/components/feedback/Banner';
import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Card } from '@/components/ui/Card';
import { foldText, joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { CourseFields } from '../components/CourseFields';
import {
  useCourseSave,
  useInternshipSave,
  useSetupOverview,
  type InternshipFormMode,
} from '../hooks/useSetup';
import { describeInternship } from '../internshipText';
import { isInternshipOpen } from '../phases';
import { buildInternshipSchema, EMPTY_COURSE, type InternshipValues } from '../schemas';
import type { Course } from '../types';

interface InternshipFormProps {
  mode: InternshipFormMode;
  /** The internship to edit or to copy. */
  internship?: Internship;
  courses: Course[];
  onSaved: (internship: Internship) => void;
}

function buildDefaultValues(props: InternshipFormProps, today: string): InternshipValues {
  const { mode, internship, courses } = props;
  // A course belongs to one term, so the copy of an ended internship starts a new course.
  const isNewTerm = mode === 'copy' && internship && !isInternshipOpen(internship, today);
  const edited = mode === 'edit' ? internship : undefined;
  const course = courses.find(({ id }) => id === internship?.course_id);
  const courseId = internship?.course_id ?? (courses.length === 1 ? courses[0]?.id : null);
  return {
    course_id: isNewTerm ? '' : (courseId ?? ''),
    // A new term usually repeats the course of the copied internship.
    course: course ? { code: course.code, title: course.title, term: '' } : EMPTY_COURSE,
    site_name: internship?.site_name ?? '',
    unit: internship?.unit ?? '',
    code: edited?.code ?? '',
    start_date: edited?.start_date ?? '',
    end_date: edited?.end_date ?? '',
    late_upload_until: edited?.late_upload_until ?? '',
    active: edited?.active ?? true,
  };
}

/** A course with several sites is typed once for each copy, and must be created only once. */
function findCourse(courses: Course[], typed: InternshipValues['course']): Course | undefined {
  const getKey = ({ code, term }: typeof typed): string =>
    foldText(`${code.trim()} ${term.trim()}`);
  return courses.find((course) => getKey(course) === getKey(typed));
}

function InternshipForm(props: InternshipFormProps): ReactElement {
  const { mode, internship, courses, onSaved } = props;
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const courseSaving = useCourseSave();
  const saving = useInternshipSave(mode, internship?.id);
  const form = useForm<InternshipValues>({
    resolver: (values, ...rest) =>
      zodResolver(buildInternshipSchema(t, !values.course_id))(values, ...rest),
    defaultValues: buildDefaultValues(props, today),
  });
  const { control } = form;
  const courseId = useWatch({ control, name: 'course_id' });

  async function saveInternship({ course, ...values }: InternshipValues): Promise<Internship> {
    const course_id =
      values.course_id ||
      findCourse(courses, course)?.id ||
      (await courseSaving.mutateAsync(course)).id;
    // If the internship is refused, the next attempt must not create the course again.
    form.setValue('course_id', course_id);
    return saving.mutateAsync({
      ...values,
      course_id,
      late_upload_until: values.late_upload_until || null,
    });
  }

  return (
    <FormScreen
      title={t(`setup.internship.titles.${mode}`)}
      subtitle={internship && describeInternship(internship)}
      form={form}
      save={saveInternship}
      onSaved={onSaved}
      fieldByErrorCode={{ internship_code_taken: 'code' }}
    >
      {mode === 'copy' && <Banner tone="info" icon="copy" title={t('setup.internship.copyHint')} />}
      <Card>
        {courses.length > 0 && (
          <ControlledSelectField
            control={control}
            name="course_id"
            label={t('setup.course.name')}
            emptyLabel={t('setup.course.new')}
            options={courses.map(({ id, code, title, term }) => ({
              value: id,
              label: joinDetails(code, title, term),
            }))}
          />
        )}
        {!courseId && <CourseFields control={control} />}
      </Card>
      <Card>
        <ControlledTextField
          control={control}
          name="code"
          label={t('setup.internship.code')}
          placeholder={t('setup.internship.examples.code')}
          hint={t('setup.internship.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FieldRow>
          <ControlledTextField
            control={control}
            name="site_name"
            label={t('setup.internship.site')}
            placeholder={t('setup.internship.examples.site')}
          />
          <ControlledTextField
            control={control}
            name="unit"
            label={t('setup.internship.unit')}
            placeholder={t('setup.internship.examples.unit')}
          />
        </FieldRow>
        <FieldRow>
          <ControlledDateField
            control={control}
            name="start_date"
            label={t('setup.internship.start')}
          />
          <ControlledDateField
            control={control}
            name="end_date"
            label={t('setup.internship.end')}
            hint={
              mode === 'edit' && internship?.is_closed ? t('setup.close.reopenHint') : undefined
            }
          />
        </FieldRow>
        <ControlledDateField
          control={control}
          name="late_upload_until"
          label={t('setup.internship.lateUploadUntil')}
          hint={t(mode === 'edit' ? 'setup.close.deadlineHint' : 'setup.internship.lateDefault')}
        />
        {mode === 'edit' && (
          <ControlledSwitch
            control={control}
            name="active"
            label={t('setup.active')}
            hint={t('setup.internship.activeHint')}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export function InternshipFormScreen(props: ScreenProps<'InternshipForm'>): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('setup.internship.title')} query={useSetupOverview()}>
      {({ courses, internships }) => {
        const internship = internships.find(({ id }) => id === route.params?.internshipId);
        const existingMode = route.params?.mode === 'copy' ? 'copy' : 'edit';
        const mode = internship ? existingMode : 'create';
        return (
          <InternshipForm
            key={mode}
            mode={mode}
            internship={internship}
            courses={courses.filter(({ id, active }) => active || id === internship?.course_id)}
            onSaved={({ id }) =>
              mode === 'edit'
                ? navigation.goBack()
                : navigation.replace('Internship', { internshipId: id })
            }
          />
        );
      }}
    </QueryScreen>
  );
}
