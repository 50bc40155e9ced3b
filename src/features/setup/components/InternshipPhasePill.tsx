import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';

import type { InternshipPhase } from '../phases';

const APPEARANCE_BY_PHASE = {
  running: { tone: 'success', icon: 'play' },
  upcoming: { tone: 'info', icon: 'calendar' },
  ended: { tone: 'neutral', icon: 'flag' },
  deactivated: { tone: 'neutral', icon: 'pause' },
} as const;

export function InternshipPhasePill({ phase }: { phase: InternshipPhase }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`setup.phases.${phase}`)} {...APPEARANCE_BY_PHASE[phase]} />;
}

export function DeactivatedPill(): ReactElement {
  return <InternshipPhasePill phase="deactivated" />;
}
