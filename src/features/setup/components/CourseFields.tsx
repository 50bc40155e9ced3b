import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/composite/controlledFields';
import { FieldRow } from '@/components/composite/FieldRow';

import type { CourseValues } from '../schemas';

export function CourseFields<Values extends { course: CourseValues }>({
  control,
}: {
  control: Control<Values, unknown, FieldValues>;
}): ReactElement {
  const { t } = useTranslation();
  const renderField = (name: keyof CourseValues): ReactElement => (
    <ControlledTextField
      control={control}
      name={`course.${name}` as Path<Values>}
      label={t(`setup.course.${name}`)}
      placeholder={t(`setup.course.examples.${name}`)}
      autoCapitalize={name === 'code' ? 'characters' : 'sentences'}
    />
  );
  return (
    <>
      {renderField('title')}
      <FieldRow minFieldWidth={130}>
        {renderField('code')}
        {renderField('term')}
      </FieldRow>
    </>
  );
}
