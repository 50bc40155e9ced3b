import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getFirstName } from '@/domain/text';

import type { DecisionTarget } from '../DecisionLog';
import { useDecisionLog } from '../hooks/useDecisionLog';
import { getDraftKey } from '../ReasonDrafts';
import { ReasonSheet } from './ReasonSheet';

const REASON_NAMES = ['missing', 'value', 'date', 'duplicate', 'unconfirmed'] as const;

interface RejectionSheetProps {
  submission: DecisionTarget;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

/** Open while it is mounted. The typed reason is stored, so it survives Back and a restart. */
export function RejectionSheet({ submission, ...handlers }: RejectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { reasonDrafts } = useDecisionLog();
  const reason = useStore(reasonDrafts.reasonByKey).get(getDraftKey(submission)) ?? '';
  return (
    <ReasonSheet
      {...handlers}
      title={t('review.reject.title')}
      subtitle={t('review.reject.subtitle', { name: getFirstName(submission.student_name) })}
      confirmLabel={t('review.reject.confirm')}
      suggestions={REASON_NAMES.map((name) => ({
        label: t(`review.reasons.${name}.label`),
        sentence: t(`review.reasons.${name}.sentence`),
      }))}
      reason={reason}
      onChangeReason={(text) => reasonDrafts.saveReason(submission, text)}
    />
  );
}
