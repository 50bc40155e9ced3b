import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledChipField, ControlledTextField } from '@/components/composite/controlledFields';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { FormScreen } from '@/components/layout/FormScreen';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { ScreenshotImage } from '../components/ScreenshotImage';
import { useProblemReport, useProblemReportUpdate, useScreenshot } from '../hooks/useProblemInbox';
import { MAX_PROBLEM_TEXT_LENGTH, type ProblemReport, type ProblemStatus } from '../types';

const STATUSES: ProblemStatus[] = ['open', 'in_progress', 'closed'];
const MAX_IMAGE_HEIGHT = 720;

function StoredScreenshot({ imagePath }: { imagePath: string }): ReactElement {
  const screenshot = useScreenshot(imagePath);
  if (!screenshot.data) return <QueryPlaceholder query={screenshot} />;
  return <ScreenshotImage uri={screenshot.data} maxHeight={MAX_IMAGE_HEIGHT} />;
}

function ReplyForm({ report }: { report: ProblemReport }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const update = useProblemReportUpdate(report.id);
  const form = useForm({ defaultValues: { status: report.status, reply: report.reply ?? '' } });
  return (
    <FormScreen
      title={t('help.inbox.detailTitle')}
      subtitle={t(`help.categories.${report.category}`)}
      form={form}
      save={update.mutateAsync}
    >
      <Card>
        <Row>
          <Avatar name={report.reporter_name} />
          <Column gap="none" shouldFill>
            <Text variant="strong">{report.reporter_name}</Text>
            <Text variant="caption" color="textSecondary">
              {formatter.formatTimestamp(report.created_at)}
            </Text>
          </Column>
        </Row>
        <Text selectable>{report.text}</Text>
      </Card>
      <Card>
        <ControlledChipField
          control={form.control}
          name="status"
          label={t('help.inbox.status')}
          options={STATUSES.map((value) => ({ value, label: t(`help.status.${value}`) }))}
        />
        <ControlledTextField
          control={form.control}
          name="reply"
          label={t('help.inbox.reply')}
          hint={t('help.inbox.replyHint')}
          multiline
          maxLength={MAX_PROBLEM_TEXT_LENGTH}
        />
      </Card>
      {report.image_path && (
        <Card title={t('help.screenshot.alt')}>
          <StoredScreenshot imagePath={report.image_path} />
        </Card>
      )}
    </FormScreen>
  );
}

export function ProblemDetailScreen({ route }: ScreenProps<'ProblemDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('help.inbox.detailTitle')}
      query={useProblemReport(route.params.reportId)}
    >
      {(report) => <ReplyForm key={report.id} report={report} />}
    </QueryScreen>
  );
}
