import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Api } from '@/api/Api';
import { toApiError, type ApiError } from '@/api/ApiError';
import { getProfile, requestCode, verifyCode } from '@/api/auth';
import type { UnsentCounts } from '@/offline/StudentData';
import { useServices } from '@/providers/servicesContext';
import type { SessionState } from '@/store/sessionStore';

import { useUnsentCounts } from './useUnsentCounts';

export interface SignIn {
  codeRequest: SessionState['codeRequest'];
  expiredUser: SessionState['expiredUser'];
  /** What `expiredUser` still has on this device. */
  unsentCounts: UnsentCounts | null;
  isBusy: boolean;
  error: ApiError | null;
  /** Both requests resolve to their error, or to null. */
  sendCode: (email: string) => Promise<ApiError | null>;
  submitCode: (email: string, code: string) => Promise<ApiError | null>;
  changeEmail: () => void;
}

export function useSignIn(): SignIn {
  const { httpClient, sessionStore, clock } = useServices();
  const { language } = useTranslation().i18n;
  const { codeRequest, expiredUser } = useStore(sessionStore);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const isRunning = useRef(false);
  // A code is single-use, so its token is kept for a retry of the profile request.
  const verifiedToken = useRef<string | null>(null);
  const options = useMemo(() => ({ getLanguage: () => language }), [language]);
  const api = useMemo(() => new Api(httpClient, options), [httpClient, options]);
  const unsentCounts = useUnsentCounts(expiredUser, api);

  async function runRequest(request: () => Promise<void>): Promise<ApiError | null> {
    if (isRunning.current) return null;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    const requestError = await request().then(() => null, toApiError);
    setError(requestError);
    isRunning.current = false;
    setIsBusy(false);
    return requestError;
  }

  return {
    codeRequest,
    expiredUser,
    unsentCounts,
    isBusy,
    error,
    sendCode: (email) =>
      runRequest(async () => {
        await requestCode(api, email);
        verifiedToken.current = null;
        sessionStore.setState({ codeRequest: { email, sentAt: clock.getTime().getTime() } });
      }),
    submitCode: (email, code) =>
      runRequest(async () => {
        verifiedToken.current ??= await verifyCode(api, { email, code });
        const token = verifiedToken.current;
        const profile = await getProfile(new Api(httpClient, { ...options, token }));
        sessionStore.setState({
          session: { token, profile },
          codeRequest: null,
          expiredUser: null,
        });
      }),
    changeEmail() {
      setError(null);
      sessionStore.setState({ codeRequest: null });
    },
  };
}
