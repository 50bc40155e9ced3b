import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Chip, ChipBar } from '@/components/ui/Chip';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/providers/sessionContext';

import { ConsultantsReport } from '../components/ConsultantsReport';
import { InternshipsReport } from '../components/InternshipsReport';
import { PeriodFilter } from '../components/PeriodFilter';
import type { PeriodQuery } from '../hooks/useReports';

const SECTIONS = ['internships', 'consultants'] as const;

export function DepartmentReportsScreen(props: ScreenProps<'DepartmentReports'>): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation();
  const { department } = useSession().profile;
  const [period, setPeriod] = useState<PeriodQuery>({});
  const section = SECTIONS.find((name) => name === route.params?.section) ?? 'internships';

  const links = [
    { icon: 'people-outline', label: t('students.title'), name: 'StudentList' },
    { icon: 'documents-outline', label: t('review.allForms'), name: 'SubmissionList' },
    { icon: 'help-buoy-outline', label: t('reports.problemReports'), name: 'ProblemInbox' },
    { icon: 'receipt-outline', label: t('reports.auditLog'), name: 'AuditLog' },
  ] as const;
  const sectionBar = (
    <ChipBar>
      {SECTIONS.map((name) => (
        <Chip
          key={name}
          label={t(`reports.sections.${name}`)}
          isSelected={name === section}
          onPress={() => navigation.setParams({ section: name })}
        />
      ))}
      {links.map(({ name, ...chipProps }) => (
        <Chip key={name} role="button" {...chipProps} onPress={() => navigation.navigate(name)} />
      ))}
    </ChipBar>
  );
  const header = (
    <>
      {sectionBar}
      <PeriodFilter value={period} onChange={setPeriod} />
    </>
  );
  return (
    <Screen isFullWidth title={t('reports.title')} subtitle={department.name}>
      {section === 'internships' && <InternshipsReport period={period} header={header} />}
      {section === 'consultants' && <ConsultantsReport period={period} header={header} />}
    </Screen>
  );
}
