import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import type { Submission } from '@/api/types';
import { Banner } from '@/components/feedback/Banner';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { acceptsNewRevision } from '@/offline/reconciliation';
import type { LocalSubmission } from '@/offline/types';

interface FormNoticeProps {
  localCopy: LocalSubmission | undefined;
  serverCopy: Submission | undefined;
}

/** Explains what is between this form and its approval. */
export function FormNotice({ localCopy, serverCopy }: FormNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const reason = localCopy?.notice && describeError(new ApiError(localCopy.notice.code));

  if (localCopy?.status === 'queued') {
    return (
      <Banner
        tone={reason ? 'warning' : 'info'}
        icon="cloud-upload-outline"
        title={t('forms.notice.queued')}
        message={t(reason ? 'forms.notice.serverFailed' : 'forms.notice.queuedMessage')}
      />
    );
  }
  if (localCopy && !acceptsNewRevision(serverCopy)) {
    return (
      <Banner
        tone="warning"
        icon="git-compare-outline"
        title={t('forms.notice.conflict')}
        message={t('forms.notice.conflictMessage')}
      />
    );
  }
  return (
    <>
      {reason && (
        <Banner tone="warning" icon="warning" title={t('forms.notice.refused')} message={reason} />
      )}
      {serverCopy?.status === 'rejected' && (
        <Banner
          tone="danger"
          icon="chatbubble-ellipses"
          title={t('forms.notice.rejected')}
          message={serverCopy.review_comment}
        />
      )}
    </>
  );
}
