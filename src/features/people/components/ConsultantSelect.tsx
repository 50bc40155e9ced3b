import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { joinDetails } from '@/domain/text';

import { countActiveStudents } from '../directory';
import { useActiveStaff } from '../hooks/useDirectory';

interface ConsultantSelectProps extends Omit<SelectFieldProps<string>, 'options'> {
  excludedId?: string;
}

/** Chooses an active member of staff. Each option shows how many students she has. */
export function ConsultantSelect({ excludedId, ...props }: ConsultantSelectProps): ReactElement {
  const { t } = useTranslation();
  const options = useActiveStaff()
    .filter(({ id }) => id !== excludedId)
    .map((person) => ({
      value: person.id,
      label: joinDetails(
        person.full_name,
        t('people.studentCount', { count: countActiveStudents(person) }),
      ),
    }));
  return <SelectField options={options} {...props} />;
}
