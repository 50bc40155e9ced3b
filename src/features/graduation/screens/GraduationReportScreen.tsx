import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { useSession } from '@/providers/sessionContext';

import { GraduationReportBody } from '../components/GraduationReportBody';

export function GraduationReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { department } = useSession().profile;
  return (
    <Screen isFullWidth title={t('graduation.title')} subtitle={department.name}>
      <GraduationReportBody />
    </Screen>
  );
}
