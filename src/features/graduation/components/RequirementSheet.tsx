import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Requirement } from '@/api/graduation';
import { ControlledTextField } from '@/components/composite/controlledFields';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useSaveRequirement } from '../hooks/useRequirements';
import { buildRequirementSchema, toRequirementBody, toRequirementValues } from '../schemas';
import { RequirementSelect } from './RequirementSelect';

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
  const saving = useSaveRequirement(requirement?.id, t('requirements.saved'));
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: toRequirementValues(requirement),
    resolver: zodResolver(buildRequirementSchema(t)),
  });
  const [isMandatory, isActive, otherRequirementId] = useWatch({
    control,
    name: ['isMandatory', 'isActive', 'otherRequirementId'],
  });
  const save = handleSubmit((values) =>
    saving.mutate({ ...toRequirementBody(values), active: isActive }, { onSuccess: onSaved }),
  );
  const renderCountField = (
    name: 'targetCount' | 'alternativeCount' | 'otherCount',
  ): ReactElement => (
    <ControlledTextField
      control={control}
      name={name}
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
        label={t('requirements.fields.title')}
        isRequired
        maxLength={200}
      />
      {renderCountField('targetCount')}
      <RequirementSelect
        label={t('requirements.alternative.label')}
        emptyLabel={t('requirements.alternative.none')}
        excludedId={requirement?.id}
        value={otherRequirementId}
        onChange={(id) => setValue('otherRequirementId', id)}
      />
      {otherRequirementId && (
        <Row align="flex-start">
          <Column shouldFill>{renderCountField('alternativeCount')}</Column>
          <Column shouldFill>{renderCountField('otherCount')}</Column>
        </Row>
      )}
      <SwitchRow
        label={t('requirements.fields.isMandatory')}
        value={isMandatory}
        onChange={(value) => setValue('isMandatory', value)}
      />
      {requirement && (
        <SwitchRow
          label={t('requirements.fields.isActive')}
          hint={t('requirements.activeHint')}
          value={isActive}
          onChange={(value) => setValue('isActive', value)}
        />
      )}
      {saving.error && <Banner tone="danger" title={describeError(saving.error)} />}
      <Button label={t('common.save')} isLoading={saving.isPending} onPress={() => void save()} />
    </Sheet>
  );
}
