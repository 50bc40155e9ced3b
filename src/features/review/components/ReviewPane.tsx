import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useKeyboardShortcuts } from '@/platform/useKeyboardShortcuts';
import { spacing } from '@/theme';

import { useQueueCursor, type ReviewQueue } from '../hooks/useReviewQueue';
import { useSubmissionDetail } from '../hooks/useSubmissions';
import { QueueActions } from './QueueActions';
import { SubmissionBody } from './SubmissionBody';
import { SubmissionBoundary } from './SubmissionBoundary';

interface ReviewPaneProps {
  submissionId: string;
  queue: ReviewQueue;
  isReadOnly: boolean;
  onOpen: (submissionId: string | null) => void;
}

/** The open submission beside the queue, on a wide screen. */
export function ReviewPane({
  submissionId,
  queue,
  isReadOnly,
  onOpen,
}: ReviewPaneProps): ReactElement {
  const { t } = useTranslation();
  const query = useSubmissionDetail(submissionId);
  const current = queue.items.find(({ id }) => id === submissionId) ?? query.data;
  const cursor = useQueueCursor(queue, current, onOpen);
  useKeyboardShortcuts({ j: cursor.openNext, k: cursor.openPrevious });
  return (
    <SubmissionBoundary query={query} cursor={cursor}>
      {(submission) => (
        <>
          <SubmissionBody hasTitle submission={submission} onRefresh={query.refetch} />
          {!isReadOnly && (
            <Card style={styles.footer}>
              {Platform.OS === 'web' && (
                <Text variant="caption" color="textSecondary">
                  {t('review.shortcuts')}
                </Text>
              )}
              <Column style={styles.actions}>
                <QueueActions submission={submission} cursor={cursor} />
              </Column>
            </Card>
          )}
        </>
      )}
    </SubmissionBoundary>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    margin: spacing.lg,
    marginTop: spacing.xs,
  },
  actions: { flexGrow: 1, flexBasis: 320 },
});
