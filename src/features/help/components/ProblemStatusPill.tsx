import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCE_BY_STATUS } from '@/components/composite/StatusPill';
import type { IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/theme';

import type { OwnReport } from '../hooks/useOwnReports';

const APPEARANCE_BY_PROBLEM_STATUS: Record<OwnReport['status'], { tone: Tone; icon: IconName }> = {
  draft: { tone: 'danger', icon: 'alert-circle' },
  queued: APPEARANCE_BY_STATUS.queued,
  open: APPEARANCE_BY_STATUS.pending,
  in_progress: { tone: 'info', icon: 'construct' },
  closed: APPEARANCE_BY_STATUS.approved,
};

export function ProblemStatusPill({ status }: Pick<OwnReport, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`help.status.${status}`)} {...APPEARANCE_BY_PROBLEM_STATUS[status]} />;
}
