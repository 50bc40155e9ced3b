import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { spacing, useIsWideLayout } from '@/theme';

import { useGraduationExport } from '../hooks/useExports';
import type { GraduationQuery, GraduationReport } from '../types';

interface GraduationFiltersProps {
  report: GraduationReport;
  onChange: (query: GraduationQuery) => void;
}

/** The graduation year of the report, and the export of that year. */
export function GraduationFilters({ report, onChange }: GraduationFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { exportReport, isExporting } = useGraduationExport();
  const isWide = useIsWideLayout();
  const Container = isWide ? Row : Column;
  const selectedYear = report.graduation_year;
  return (
    <Container gap="none">
      <Column shouldFill={isWide}>
        {report.graduation_years.length > 0 && (
          <ChipBar>
            {[...report.graduation_years, null].map((year) => (
              <Chip
                key={year}
                label={year ? t('graduation.classOf', { year }) : t('common.all')}
                isSelected={year === selectedYear}
                onPress={() => onChange({ graduation_year: year })}
              />
            ))}
          </ChipBar>
        )}
      </Column>
      <Button
        variant="link"
        style={!isWide && styles.phoneExport}
        icon="download-outline"
        label={t('graduation.export')}
        isLoading={isExporting}
        onPress={() => exportReport(selectedYear)}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  phoneExport: { alignSelf: 'flex-end', marginBottom: -spacing.sm },
});
