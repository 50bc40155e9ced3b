import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/composite/controlledFields';
import { FieldRow } from '@/components/composite/FieldRow';

interface PersonFieldsProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  isStudent: boolean;
  emailHint?: string;
}

export function PersonFields<Values extends { full_name: string; email: string }>(
  props: PersonFieldsProps<Values>,
): ReactElement {
  const { control, isStudent, emailHint } = props;
  const { t } = useTranslation();
  return (
    <>
      <ControlledTextField
        control={control}
        name={'full_name' as Path<Values>}
        label={t('people.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ControlledTextField
        control={control}
        name={'email' as Path<Values>}
        label={t('common.email')}
        hint={emailHint ?? t('people.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isStudent && (
        <FieldRow minFieldWidth={130}>
          <ControlledTextField
            control={control}
            name={'student_number' as Path<Values>}
            label={t('people.studentNumber')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <ControlledTextField
            control={control}
            name={'graduation_year' as Path<Values>}
            label={t('people.graduationYear')}
            hint={t('validation.optional')}
            inputMode="numeric"
            maxLength={4}
          />
        </FieldRow>
      )}
    </>
  );
}
