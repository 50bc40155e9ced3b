import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryEntry, SubmissionDetail } from '@/api/types';
import { Banner } from '@/components/feedback/Banner';
import { hasAnswerChanged } from '@/features/fields/components/AnswerList';
import { useFormatter } from '@/hooks/useFormatter';
import { useSession } from '@/providers/sessionContext';

/** What a reviewer should know before she reads the answers. */
export function SubmissionNotices({ submission }: { submission: SubmissionDetail }): ReactElement {
  const { status, history, fields, values, previous_values: previousValues } = submission;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { profile } = useSession();
  const latest = history.at(-1);
  const rejection = history.filter(({ action }) => action === 'rejected').at(-1);

  function quoteComment(entry: HistoryEntry | undefined): string | null {
    if (!entry?.comment) return null;
    const key = entry.actor_id === profile.id ? 'review.youWrote' : 'review.otherWrote';
    return t(key, { name: entry.actor_name, comment: entry.comment });
  }

  return (
    <>
      {status !== 'pending' && latest && latest.actor_id !== profile.id && (
        <Banner
          tone="info"
          icon="information-circle"
          title={t(`review.decidedBy.${status}`, { name: latest.actor_name })}
          message={formatter.formatTimestamp(latest.at)}
        />
      )}
      {latest?.action === 'reverted' && (
        <Banner tone="warning" title={t('forms.history.reverted')} message={quoteComment(latest)} />
      )}
      {status === 'pending' && previousValues && (
        <Banner
          tone="warning"
          title={t('review.resubmitted', {
            count: fields.filter(({ key }) => hasAnswerChanged(key, values, previousValues)).length,
          })}
          message={quoteComment(rejection)}
        />
      )}
      {submission.is_late && (
        <Banner tone="neutral" icon="hourglass-outline" title={t('forms.late')} />
      )}
    </>
  );
}
