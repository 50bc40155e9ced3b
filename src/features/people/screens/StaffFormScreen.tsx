import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledChipField } from '@/components/composite/controlledFields';
import { FormScreen } from '@/components/layout/FormScreen';
import { Card } from '@/components/ui/Card';

import { PersonFields } from '../components/PersonFields';
import { useStaffCreation } from '../hooks/usePeopleMutations';
import { buildStaffSchema } from '../schemas';

const STAFF_ROLES = ['consultant', 'head'] as const;

export function StaffFormScreen(): ReactElement {
  const { t } = useTranslation();
  const creation = useStaffCreation();
  const form = useForm({
    resolver: zodResolver(buildStaffSchema(t)),
    defaultValues: { full_name: '', email: '', role: 'consultant' as const },
  });
  return (
    <FormScreen
      title={t('people.add.staff')}
      form={form}
      save={creation.mutateAsync}
      fieldByErrorCode={{ email_unavailable: 'email' }}
    >
      <Card>
        <PersonFields control={form.control} isStudent={false} />
        <ControlledChipField
          control={form.control}
          name="role"
          label={t('people.role')}
          hint={t('people.roleHint')}
          options={STAFF_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        />
      </Card>
    </FormScreen>
  );
}
