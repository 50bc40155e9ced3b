import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';

import type { Dashboard } from '../hooks/useDepartmentOverview';

export function isSetupComplete(dashboard: Dashboard): boolean {
  return dashboard.template_count > 0 && dashboard.student_count > 0;
}

export function SetupSteps({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const internshipId = dashboard.newest_internship_id;
  const steps = [
    {
      name: 'internship',
      icon: 'business',
      isDone: internshipId !== null,
      open: () => navigation.navigate('InternshipForm'),
    },
    {
      name: 'forms',
      icon: 'document-text',
      isDone: dashboard.template_count > 0,
      open: internshipId ? () => navigation.navigate('Internship', { internshipId }) : undefined,
    },
    {
      name: 'consultants',
      icon: 'person-add',
      isDone: dashboard.consultant_count > 0,
      open: () => navigation.navigate('StaffForm'),
    },
    {
      name: 'students',
      icon: 'people',
      isDone: dashboard.student_count > 0,
      open: internshipId ? () => navigation.navigate('RosterImport') : undefined,
    },
  ] as const;
  const nextStep = steps.find(({ isDone }) => !isDone);
  return (
    <>
      <SectionHeading title={t('dashboard.steps.title')} />
      <RowCard>
        {steps.map(({ name, icon, isDone, open }, index) => (
          <ListRow
            key={name}
            leading={
              isDone ? (
                <IconTile name="checkmark" tone="success" />
              ) : (
                <IconTile name={icon} tone={open ? 'info' : 'neutral'} />
              )
            }
            title={`${index + 1}. ${t(`dashboard.steps.${name}.title`)}`}
            subtitle={isDone ? null : t(`dashboard.steps.${name}.message`)}
            trailing={isDone ? <Pill tone="success" label={t('common.done')} /> : undefined}
            isHighlighted={name === nextStep?.name}
            onPress={open}
          />
        ))}
      </RowCard>
    </>
  );
}
