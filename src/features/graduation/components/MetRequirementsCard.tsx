import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CountOfTarget } from '@/features/goals/components/CountProgressRow';
import { spacing, useIsWideLayout } from '@/theme';

import type { GraduationReport } from '../types';

const COLLAPSED_ROW_COUNT = 3;

/** How many students have met each mandatory requirement, the least met first. */
export function MetRequirementsCard({ report }: { report: GraduationReport }): ReactElement | null {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const targetCount = report.students.length;
  const rows = report.requirements
    .map((requirement, index) => ({
      ...requirement,
      count: report.students.filter(({ cells }) => cells[index]?.is_met).length,
    }))
    .filter((row) => row.is_mandatory)
    .sort((a, b) => a.count - b.count);
  const shownRows = isWide || isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <Card title={t('graduation.metByRequirement')}>
      <View style={styles.grid}>
        {shownRows.map(({ id, title, count }) => (
          <Column key={id} gap="xs" style={isWide ? styles.wideCell : styles.cell}>
            <Row justify="space-between" align="flex-end">
              <Text>{title}</Text>
              <CountOfTarget count={count} targetCount={targetCount} />
            </Row>
            <ProgressBar count={count} targetCount={targetCount} />
          </Column>
        ))}
      </View>
      {shownRows.length < rows.length && (
        <Button
          variant="link"
          label={t('graduation.showAll')}
          onPress={() => setIsExpanded(true)}
          style={styles.expander}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '3.5%', rowGap: spacing.md },
  cell: { width: '100%' },
  wideCell: { width: '30.9%', justifyContent: 'flex-end' },
  expander: { marginVertical: -spacing.sm },
});
