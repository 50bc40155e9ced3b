import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { GraduationReportBody } from '@/features/graduation/components/GraduationReportBody';
import { useOpenProblemCount } from '@/features/help/hooks/useOpenProblemCount';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/providers/sessionContext';
import { useIsWideLayout } from '@/theme';

import { ConsultantsReport } from '../components/ConsultantsReport';
import { InternshipsReport } from '../components/InternshipsReport';
import { PeriodFilter } from '../components/PeriodFilter';
import type { PeriodQuery } from '../hooks/useReports';

const SECTIONS = ['internships', 'consultants', 'graduation'] as const;

export function DepartmentReportsScreen(props: ScreenProps<'DepartmentReports'>): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation();
  const { department } = useSession().profile;
  const isWide = useIsWideLayout();
  const problemCount = useOpenProblemCount();
  const [period, setPeriod] = useState<PeriodQuery>({});
  const section = SECTIONS.find((name) => name === route.params?.section) ?? 'internships';

  const links = [
    {
      icon: 'help-buoy-outline',
      label: t('reports.problemReports'),
      count: problemCount || undefined,
      name: 'ProblemInbox',
    },
    { icon: 'people-outline', label: t('students.title'), name: 'StudentList' },
    { icon: 'documents-outline', label: t('review.allForms'), name: 'SubmissionList' },
    { icon: 'receipt-outline', label: t('reports.auditLog'), name: 'AuditLog' },
  ] as const;
  const linkBar = (
    <ChipBar>
      {links.map(({ name, ...chipProps }) => (
        <Chip key={name} role="button" {...chipProps} onPress={() => navigation.navigate(name)} />
      ))}
    </ChipBar>
  );
  const sectionControl = (
    <SegmentedControl
      label={t('reports.title')}
      options={SECTIONS.map((value) => ({ value, label: t(`reports.sections.${value}`) }))}
      value={section}
      onChange={(value) => navigation.setParams({ section: value })}
    />
  );
  const periodFilter = section !== 'graduation' && (
    <PeriodFilter value={period} onChange={setPeriod} />
  );
  const header = isWide ? (
    <Row shouldWrap justify="space-between" gap="sm">
      <Row gap="sm">
        <Column style={styles.wideSectionControl}>{sectionControl}</Column>
        {periodFilter}
      </Row>
      {linkBar}
    </Row>
  ) : (
    <Column gap="xs">
      {linkBar}
      {sectionControl}
      {periodFilter}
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

const styles = StyleSheet.create({ wideSectionControl: { minWidth: 360 } });
