import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/types';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGE_OPTIONS } from '@/locales';
import { useServices } from '@/providers/servicesContext';

export function LanguageSelector(): ReactElement {
  const { t, i18n } = useTranslation();
  const { sessionStore } = useServices();
  return (
    <SegmentedControl
      label={t('profile.language')}
      options={LANGUAGE_OPTIONS}
      value={i18n.language as Language}
      onChange={(language) => sessionStore.setState({ language })}
    />
  );
}
