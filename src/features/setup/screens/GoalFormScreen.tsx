import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Internship } from '@/api/types';
import { ControlledSwitch, ControlledTextField } from '@/components/composite/controlledFields';
import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Card } from '@/components/ui/Card';
import { RequirementSelect } from '@/features/graduation/components/RequirementSelect';
import type { ScreenProps } from '@/navigation/types';

import { useGoalSave, useInternshipSetup } from '../hooks/useSetup';
import { describeInternship } from '../internshipText';
import { buildGoalSchema } from '../schemas';
import type { Goal } from '../types';

function GoalForm({ internship, goal }: { internship: Internship; goal?: Goal }): ReactElement {
  const { t } = useTranslation();
  const saving = useGoalSave(internship.id, goal?.id);
  const form = useForm({
    resolver: zodResolver(buildGoalSchema(t)),
    defaultValues: {
      title: goal?.title ?? '',
      target_count: String(goal?.target_count ?? ''),
      requirement_id: goal?.requirement_id ?? null,
      active: goal?.active ?? true,
    },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(goal ? 'setup.goal.edit' : 'setup.goal.add')}
      subtitle={describeInternship(internship)}
      form={form}
      save={saving.mutateAsync}
    >
      <Card>
        <ControlledTextField
          control={control}
          name="title"
          label={t('setup.goal.title')}
          placeholder={t('setup.goal.example')}
        />
        <ControlledTextField
          control={control}
          name="target_count"
          label={t('setup.goal.target')}
          hint={t('setup.goal.targetHint')}
          inputMode="numeric"
        />
        <Controller
          control={control}
          name="requirement_id"
          render={({ field }) => (
            <RequirementSelect value={field.value} onChange={field.onChange} />
          )}
        />
        {goal && (
          <ControlledSwitch
            control={control}
            name="active"
            label={t('setup.active')}
            hint={t('setup.goal.activeHint')}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export function GoalFormScreen({ route }: ScreenProps<'GoalForm'>): ReactElement {
  const { internshipId, goalId } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('setup.goals')} query={useInternshipSetup(internshipId)}>
      {({ internship, goals }) => (
        <GoalForm internship={internship} goal={goals.find(({ id }) => id === goalId)} />
      )}
    </QueryScreen>
  );
}
