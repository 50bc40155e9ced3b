import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ButtonRow } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { useLogbookExport } from '../hooks/useExports';

interface LogbookProps {
  studentId: string;
  studentName: string;
}

function LogbookButton(props: LogbookProps & { language: Language }): ReactElement {
  const { studentId, studentName, language } = props;
  const { t } = useTranslation();
  const { exportLogbook, isExporting } = useLogbookExport(studentId, studentName);
  return (
    <Button
      shouldGrow
      variant="outline"
      icon="download-outline"
      label={t(`graduation.logbook.download.${language}`)}
      isLoading={isExporting}
      onPress={() => exportLogbook(language)}
    />
  );
}

export function LogbookCard(props: LogbookProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('graduation.logbook.title')}>
      <Text variant="caption" color="textSecondary">
        {t('graduation.logbook.description')}
      </Text>
      <ButtonRow>
        <LogbookButton {...props} language="tr" />
        <LogbookButton {...props} language="en" />
      </ButtonRow>
    </Card>
  );
}
