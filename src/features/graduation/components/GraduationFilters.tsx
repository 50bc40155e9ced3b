import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  GRADUATION_REPORT_PATH,
  type GraduationQuery,
  type GraduationReport,
} from '@/api/graduation';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { useFileExport } from '@/hooks/useFileExport';

interface GraduationFiltersProps {
  report: GraduationReport;
  onChange: (query: GraduationQuery) => void;
}

/** The graduation year of the report, and the export of that year. */
export function GraduationFilters({ report, onChange }: GraduationFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useFileExport();
  const selectedYear = report.graduation_year;
  return (
    <Row shouldWrap justify="space-between" gap="xs">
      <Column style={{ flexShrink: 1 }}>
        <ChipGroup>
          {[...report.graduation_years, null].map((year) => (
            <Chip
              key={year}
              label={year ? t('graduation.classOf', { year }) : t('common.all')}
              isSelected={year === selectedYear}
              onPress={() => onChange({ graduation_year: year })}
            />
          ))}
        </ChipGroup>
      </Column>
      <Button
        variant="link"
        icon="download-outline"
        label={t('graduation.export')}
        isLoading={isExporting}
        onPress={() =>
          exportFile({
            path: GRADUATION_REPORT_PATH,
            query: { graduation_year: selectedYear, format: 'csv' },
            title: `${t('graduation.title')} ${selectedYear ?? t('common.all')}`,
            extension: 'csv',
          })
        }
      />
    </Row>
  );
}
