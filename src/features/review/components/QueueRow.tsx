import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { Avatar } from '@/components/ui/Avatar';
import { CheckboxIcon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';

import { WaitingTimePill } from './WaitingTimePill';

interface QueueRowProps {
  submission: SubmissionSummary;
  isHighlighted: boolean;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onPress: () => void;
}

export function QueueRow({ submission, ...rowProps }: QueueRowProps): ReactElement {
  const { isChecked } = rowProps;
  const { t } = useTranslation();
  const marks = joinDetails(
    submission.revision > 1 && t('review.resubmittedMark'),
    submission.is_late && t('review.filters.late'),
  );
  return (
    <ListRow
      {...rowProps}
      leading={
        isChecked === undefined ? (
          <Avatar name={submission.student_name} />
        ) : (
          <CheckboxIcon isChecked={isChecked} />
        )
      }
      title={submission.student_name}
      subtitle={submission.title}
      footnote={
        marks ? (
          <Text variant="caption" tone="warning">
            {marks}
          </Text>
        ) : null
      }
      trailing={<WaitingTimePill submittedAt={submission.submitted_at} />}
    />
  );
}
