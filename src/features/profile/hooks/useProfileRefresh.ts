import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getProfile, updateProfile } from '@/api/auth';
import type { Language } from '@/api/types';
import { useOnResume } from '@/hooks/useOnResume';
import { useServices } from '@/providers/servicesContext';
import type { Session } from '@/providers/sessionContext';
import { updateSession } from '@/store/sessionStore';

/** Keeps the stored profile current, and tells the server which language to write mail in. */
export function useProfileRefresh({ api, token }: Session): void {
  const { sessionStore } = useServices();
  const language = useTranslation().i18n.language as Language;

  const refreshProfile = useCallback(() => {
    getProfile(api)
      .then((stored) => (stored.language === language ? stored : updateProfile(api, { language })))
      .then((profile) =>
        updateSession(sessionStore, token, () => ({ session: { token, profile } })),
      )
      // Offline, the stored profile stays in use until the next resume.
      .catch(() => undefined);
  }, [api, token, language, sessionStore]);

  useEffect(refreshProfile, [refreshProfile]);
  useOnResume(refreshProfile);
}
