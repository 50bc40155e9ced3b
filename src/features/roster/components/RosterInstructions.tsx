import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFileExport } from '@/hooks/useFileExport';

const COLUMN_GROUPS = [
  {
    name: 'required',
    tone: 'info',
    columns: ['email', 'full_name', 'student_number', 'internship_code'],
  },
  { name: 'optional', tone: 'neutral', columns: ['consultant_email', 'graduation_year'] },
] as const;

export function RosterInstructions(): ReactElement {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useFileExport();
  return (
    <Card title={t('roster.instructions.title')}>
      <Text color="textSecondary">{t('roster.instructions.message')}</Text>
      {COLUMN_GROUPS.map(({ name, tone, columns }) => [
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
