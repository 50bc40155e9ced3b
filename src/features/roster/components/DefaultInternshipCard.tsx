import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { useSetupOverview } from '@/features/setup/hooks/useSetup';
import { describeInternship } from '@/features/setup/internshipText';
import { acceptsStudents } from '@/features/setup/phases';

interface DefaultInternshipCardProps {
  code: string | null;
  onChange: (code: string | null) => void;
}

export function DefaultInternshipCard({
  code,
  onChange,
}: DefaultInternshipCardProps): ReactElement {
  const { t } = useTranslation();
  const internships = useSetupOverview().data?.internships.filter(acceptsStudents) ?? [];
  return (
    <Card>
      <SelectField
        label={t('setup.internship.title')}
        emptyLabel={t('roster.defaultInternship.none')}
        hint={t('roster.defaultInternship.hint')}
        options={internships.map((row) => ({ value: row.code, label: describeInternship(row) }))}
        value={code}
        onChange={onChange}
      />
    </Card>
  );
}
