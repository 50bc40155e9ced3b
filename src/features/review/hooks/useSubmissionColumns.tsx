import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/types';
import { StatusPill } from '@/components/composite/StatusPill';
import type { TableColumn } from '@/components/composite/TableRow';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { useSentTimeText } from './useSentTimeText';

export function useSubmissionColumns(): TableColumn<SubmissionSummary>[] {
  const { t } = useTranslation();
  const describeSentTime = useSentTimeText();
  return [
    {
      title: t('review.filters.templateId'),
      weight: 2.4,
      renderCell: ({ icon, title }) => (
        <>
          <IconTile name={icon} />
          <Text variant="strong">{title}</Text>
        </>
      ),
    },
    { title: t('common.roles.student'), weight: 2, renderCell: (row) => row.student_name },
    { title: t('review.columns.sent'), weight: 1.6, renderCell: describeSentTime },
    {
      title: t('review.columns.status'),
      renderCell: ({ status }) => <StatusPill status={status} />,
    },
  ];
}
