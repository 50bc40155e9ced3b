import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { GraduationReportBody } from '@/features/graduation/components/GraduationReportBody';
import { useOpenProblemCount } from '@/features/help/hooks/useOpenProblemCount';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/providers/sessionContext';

import { ConsultantsReport } from '../components/ConsultantsReport';
import { InternshipsReport } from '../components/InternshipsReport';
import { PeriodFilter } from '../components/PeriodFilter';
import type { PeriodQuery } from '../hooks/useReports';

const SECTIONS = ['internships', 'consultants', 'graduation'] as const;

export function DepartmentReportsScreen(props: ScreenProps<'DepartmentReports'>): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation();
  const { department } = useSession().profile;
  const problemCount = useOpenProblemCount();
  const [period, setPeriod] = useState<PeriodQuery>({});
  const section = SECTIONS.find((name) => name === route.params?.section) ?? 'internships';

  const problemLabel = t('reports.problemReports') + (problemCount ? ` (${problemCount})` : '');
  const links = [
    { icon: 'help-buoy-outline', label: problemLabel, name: 'ProblemInbox' },
    { icon: 'people-outline', label: t('students.title'), name: 'StudentList' },
    { icon: 'documents-outline', label: t('review.allForms'), name: 'SubmissionList' },
    { icon: 'receipt-outline', label: t('reports.auditLog'), name: 'AuditLog' },
  ] as const;
  const header = (
    <Column gap="xs">
      <ChipBar>
        {links.map(({ name, ...chipProps }) => (
          <Chip key={name} role="button" {...chipProps} onPress={() => navigation.navigate(name)} />
        ))}
      </ChipBar>
      <SegmentedControl
        label={t('reports.title')}
        options={SECTIONS.map((value) => ({ value, label: t(`reports.sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      {section !== 'graduation' && <PeriodFilter value={period} onChange={setPeriod} />}
    </Column>
  );
  return (
    <Screen isFullWidth title={t('reports.title')} subtitle={department.name}>
      {section === 'internships' && <InternshipsReport period={period} header={header} />}
      {section === 'consultants' && <ConsultantsReport period={period} header={header} />}
      {section === 'graduation' && <GraduationReportBody header={header} />}
    </Screen>
  );
}
