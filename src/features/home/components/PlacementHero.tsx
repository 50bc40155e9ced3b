import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/dates';
import { summarizeGoals } from '@/domain/goals';
import { joinDetails } from '@/domain/text';
import { ProgressHero } from '@/features/goals/components/ProgressHero';
import { useFormatter } from '@/hooks/useFormatter';
import type { Placement } from '@/offline/placements';

export function PlacementHero({ placement }: { placement: Placement }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { internship, enrollment, goals, phase } = placement;
  const today = formatter.getToday();
  const earlyEndKey = enrollment.status === 'completed' ? 'home.completed' : 'home.closed';
  const timing = {
    running: t('home.daysLeft', { count: countDaysBetween(today, internship.end_date) + 1 }),
    upcoming: t('home.startsIn', { count: countDaysBetween(today, internship.start_date) }),
    ended: t(today > internship.end_date ? 'home.ended' : earlyEndKey),
  }[phase];
  const dates = formatter.formatDateRange(internship.start_date, internship.end_date);
  const consultant = enrollment.consultant_name
    ? t('home.consultant', { name: enrollment.consultant_name })
    : t('home.noConsultant');
  return (
    <ProgressHero
      percent={summarizeGoals(goals).progressPercent}
      title={joinDetails(internship.site_name, internship.unit)}
      lines={
        enrollment.status === 'withdrawn'
          ? [t('home.withdrawn')]
          : [joinDetails(dates, timing), consultant]
      }
    />
  );
}
