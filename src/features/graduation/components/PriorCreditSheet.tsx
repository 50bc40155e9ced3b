import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/composite/controlledFields';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { usePriorCreditCreation } from '../hooks/useStudentGraduation';
import { buildCountRule, buildRequiredRule } from '../inputRules';
import { RequirementSelect } from './RequirementSelect';

const EMPTY_VALUES = { requirementId: null as string | null, creditCount: '', note: '' };

interface PriorCreditSheetProps {
  studentId: string;
  studentName: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Stays mounted while it is closed, so that one note serves every count of a paper logbook. */
export function PriorCreditSheet(props: PriorCreditSheetProps): ReactElement {
  const { studentId, studentName, isOpen, onClose } = props;
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const creation = usePriorCreditCreation(studentId);
  const { control, handleSubmit, reset } = useForm({ defaultValues: EMPTY_VALUES });
  const { field, fieldState } = useController({
    control,
    name: 'requirementId',
    rules: { required: t('validation.choose') },
  });

  const save = handleSubmit(({ requirementId, creditCount, note }) =>
    creation.mutate(
      { requirement_id: String(requirementId), credit_count: Number(creditCount), note },
      {
        onSuccess() {
          reset({ ...EMPTY_VALUES, note });
          onClose();
        },
      },
    ),
  );

  return (
    <Sheet title={t('priorCredit.title')} subtitle={studentName} isOpen={isOpen} onClose={onClose}>
      <RequirementSelect
        label={t('priorCredit.requirement')}
        isRequired
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <ControlledTextField
        control={control}
        name="creditCount"
        rules={buildCountRule(t)}
        label={t('priorCredit.count')}
        isRequired
        inputMode="numeric"
      />
      <ControlledTextField
        control={control}
        name="note"
        rules={buildRequiredRule(t)}
        label={t('priorCredit.note')}
        hint={t('priorCredit.noteHint')}
        isRequired
        maxLength={500}
      />
      {creation.error && <Banner tone="danger" title={describeError(creation.error)} />}
      <Button label={t('common.save')} isLoading={creation.isPending} onPress={() => void save()} />
    </Sheet>
  );
}
