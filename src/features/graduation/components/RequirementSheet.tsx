import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledSwitch, ControlledTextField } from '@/components/composite/controlledFields';
import { FieldRow } from '@/components/composite/FieldRow';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useRequirementSave } from '../hooks/useRequirements';
import { buildCountRule, buildRequiredRule, isCount } from '../inputRules';
import { toRequirementBody, toRequirementValues } from '../requirementValues';
import { RequirementSelect } from './RequirementSelect';
import type { Requirement } from '../types';

interface RequirementSheetProps {
  /** Null creates a requirement. */
  requirement: Requirement | null;
  isOpen: boolean;
  onClose: () => void;
  onSaved: () => void;
}

export function RequirementSheet(props: RequirementSheetProps): ReactElement {
  const { requirement, isOpen, onClose, onSaved } = props;
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const saving = useRequirementSave(requirement?.id, t('requirements.saved'));
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: toRequirementValues(requirement),
  });
  const { field: other } = useController({ control, name: 'otherRequirementId' });
  const save = handleSubmit((values) =>
    saving.mutate(toRequirementBody(values), { onSuccess: onSaved }),
  );
  const validateAlternativeCount = (text: unknown): true | string =>
    isCount(String(text), Number(getValues('targetCount')) - 1) ||
    t('requirements.alternative.invalidCount');
  const renderCountField = (
    name: 'targetCount' | 'alternativeCount' | 'otherCount',
    rules = buildCountRule(t),
  ): ReactElement => (
    <ControlledTextField
      {...{ control, name, rules }}
      label={t(`requirements.fields.${name}`)}
      isRequired
      inputMode="numeric"
    />
  );

  return (
    <Sheet
      title={t(requirement ? 'requirements.edit' : 'requirements.add')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="title"
        rules={buildRequiredRule(t)}
        label={t('requirements.fields.title')}
        isRequired
        maxLength={200}
      />
      {renderCountField('targetCount')}
      <RequirementSelect
        label={t('requirements.alternative.label')}
        emptyLabel={t('requirements.alternative.none')}
        excludedId={requirement?.id}
        value={other.value}
        onChange={other.onChange}
      />
      {other.value && (
        <FieldRow minFieldWidth={140}>
          {renderCountField('alternativeCount', { validate: validateAlternativeCount })}
          {renderCountField('otherCount')}
        </FieldRow>
      )}
      <ControlledSwitch
        control={control}
        name="isMandatory"
        label={t('requirements.fields.isMandatory')}
      />
      {requirement && (
        <ControlledSwitch
          control={control}
          name="isActive"
          label={t('requirements.fields.isActive')}
          hint={t('requirements.activeHint')}
        />
      )}
      {saving.error && <Banner tone="danger" title={describeError(saving.error)} />}
      <Button label={t('common.save')} isLoading={saving.isPending} onPress={() => void save()} />
    </Sheet>
  );
}
