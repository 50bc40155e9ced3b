import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { ProgressHero } from '@/features/goals/components/ProgressHero';
import { useSession } from '@/providers/sessionContext';

import { LogbookCard } from './LogbookCard';
import { RequirementTotals } from './RequirementTotals';
import type { RequirementProgress } from '../types';

interface OwnGraduationProps {
  requirements: RequirementProgress[];
}

/** The ring is the mean progress of the mandatory requirements, each capped at 100%. */
export function GraduationHero({ requirements }: OwnGraduationProps): ReactElement {
  const { t } = useTranslation();
  const mandatory = requirements.filter((item) => item.is_mandatory);
  const count = mandatory.length;
  const metCount = mandatory.filter((item) => item.is_met).length;
  const percentSum = mandatory.reduce(
    (sum, item) => sum + (item.is_met ? 100 : (100 * item.total_count) / item.target_count),
    0,
  );
  return (
    <ProgressHero
      percent={Math.floor(percentSum / count)}
      title={t('graduation.metCount', { metCount, count })}
      lines={[t('graduation.scope')]}
    />
  );
}

/** The totals of the signed-in student, from the device's copy. */
export function OwnGraduation({ requirements }: OwnGraduationProps): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  return (
    <>
      {requirements.length > 0 ? (
        <RequirementTotals requirements={requirements} />
      ) : (
        <EmptyPlaceholder
          icon="school-outline"
          title={t('requirements.empty.title')}
          message={t('requirements.empty.readerMessage')}
        />
      )}
      <LogbookCard studentId={profile.id} studentName={profile.full_name} />
    </>
  );
}
