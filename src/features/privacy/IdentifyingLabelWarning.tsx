import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { isIdentifyingLabel } from '@/domain/privacy';

export function IdentifyingLabelWarning({ label }: { label: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!isIdentifyingLabel(label)) return null;
  return (
    <Banner
      tone="warning"
      icon="shield-half"
      title={t('privacy.label.title')}
      message={t('privacy.label.message')}
    />
  );
}
