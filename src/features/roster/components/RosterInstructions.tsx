import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFileExport } from '@/hooks/useFileExport';

// The required columns come first. `internship_code` is last of them, because it can be optional.
const COLUMNS = [
  'email',
  'full_name',
  'student_number',
  'internship_code',
  'consultant_email',
  'graduation_year',
] as const;

export function RosterInstructions(props: { hasDefaultInternship: boolean }): ReactElement {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useFileExport();
  const requiredCount = COLUMNS.indexOf('internship_code') + (props.hasDefaultInternship ? 0 : 1);
  const columnGroups = [
    { name: 'required', tone: 'info', columns: COLUMNS.slice(0, requiredCount) },
    { name: 'optional', tone: 'neutral', columns: COLUMNS.slice(requiredCount) },
  ] as const;
  return (
    <Card title={t('roster.instructions.title')}>
      <Text color="textSecondary">{t('roster.instructions.message')}</Text>
      {columnGroups.map(({ name, tone, columns }) => [
        <Text key="title" variant="label">
          {t(`roster.instructions.${name}`)}
        </Text>,
        <Row key="columns" gap="sm" shouldWrap>
          {columns.map((column) => (
            <Pill key={column} tone={tone} label={t(`roster.columns.${column}`)} />
          ))}
        </Row>,
      ])}
      <Button
        variant="outline"
        icon="download-outline"
        label={t('roster.sample')}
        isLoading={isExporting}
        onPress={() =>
          exportFile({ path: '/enrol/sample', title: t('roster.sampleName'), extension: 'csv' })
        }
      />
    </Card>
  );
}
