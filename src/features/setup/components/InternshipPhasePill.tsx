import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Internship } from '@/api/types';
import { Pill } from '@/components/ui/Pill';
import { useFormatter } from '@/hooks/useFormatter';

const APPEARANCE_BY_PHASE = {
  running: { tone: 'success', icon: 'play' },
  upcoming: { tone: 'info', icon: 'calendar' },
  ended: { tone: 'neutral', icon: 'flag' },
  deactivated: { tone: 'neutral', icon: 'pause' },
} as const;

export type InternshipPhase = keyof typeof APPEARANCE_BY_PHASE;

export const INTERNSHIP_PHASES = Object.keys(APPEARANCE_BY_PHASE) as InternshipPhase[];

export function getInternshipPhase(internship: Internship, today: string): InternshipPhase {
  if (!internship.active) return 'deactivated';
  if (today > internship.end_date) return 'ended';
  return today < internship.start_date ? 'upcoming' : 'running';
}

export function InternshipPhasePill({ internship }: { internship: Internship }): ReactElement {
  const { t } = useTranslation();
  const phase = getInternshipPhase(internship, useFormatter().getToday());
  return <Pill label={t(`setup.phases.${phase}`)} {...APPEARANCE_BY_PHASE[phase]} />;
}

export function DeactivatedPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t('setup.phases.deactivated')} {...APPEARANCE_BY_PHASE.deactivated} />;
}
