import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import type { OwnReport } from '../hooks/useOwnReports';
import { ProblemStatusPill } from './ProblemStatusPill';

interface ReportHeadingProps extends Pick<OwnReport, 'status'> {
  title: string;
  details: string;
}

export function ReportHeading({ title, details, status }: ReportHeadingProps): ReactElement {
  return (
    <Column gap="none">
      <Row justify="space-between" gap="xs" shouldWrap>
        <Text variant="strong">{title}</Text>
        <ProblemStatusPill status={status} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {details}
      </Text>
    </Column>
  );
}
