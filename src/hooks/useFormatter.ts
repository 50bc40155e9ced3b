import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/types';
import { Formatter } from '@/locales/Formatter';
import { useServices } from '@/providers/servicesContext';
import { useSession } from '@/providers/sessionContext';

/** Formats in the user's language and the department's time zone. */
export function useFormatter(): Formatter {
  const language = useTranslation().i18n.language as Language;
  const { clock } = useServices();
  const { timezone } = useSession().profile.department;
  return useMemo(() => new Formatter(language, timezone, clock), [language, timezone, clock]);
}
