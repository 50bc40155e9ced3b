import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useFormatter } from '@/hooks/useFormatter';

import { OVERDUE_DAY_COUNT } from '../queue';

export function WaitingTimePill({ submittedAt }: { submittedAt: string }): ReactElement {
  const { t } = useTranslation();
  const count = useFormatter().countDaysSince(submittedAt);
  const label = count === 0 ? t('common.today') : t('common.days', { count });
  return count > OVERDUE_DAY_COUNT ? (
    <Pill label={label} tone="danger" icon="alert-circle" />
  ) : (
    <Pill label={label} />
  );
}
