import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useRequirements } from '../hooks/useRequirements';

interface RequirementSelectProps extends Partial<Omit<SelectFieldProps<string>, 'options'>> {
  value: string | null;
  onChange: (requirementId: string | null) => void;
  excludedId?: string;
}

/** Chooses an active requirement. By default it is worded as the link of a goal. */
export function RequirementSelect({ excludedId, ...props }: RequirementSelectProps): ReactElement {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const { data = [], error } = useRequirements();
  const options = data
    .filter(({ id, active }) => id !== excludedId && (active || id === props.value))
    .map(({ id, title }) => ({ value: id, label: title }));
  return (
    <SelectField
      label={t('requirements.link')}
      emptyLabel={props.isRequired ? undefined : t('requirements.none')}
      options={options}
      {...props}
      error={error && data.length === 0 ? describeError(error) : props.error}
    />
  );
}
