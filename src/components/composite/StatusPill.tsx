import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormStatus } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/theme';

export const APPEARANCE_BY_STATUS: Record<FormStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'pencil' },
  queued: { tone: 'info', icon: 'cloud-upload' },
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};

export function StatusPill({ status }: { status: FormStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`common.status.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
