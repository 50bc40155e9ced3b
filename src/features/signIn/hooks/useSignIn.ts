import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Api } from '@/api/Api';
import { toApiError, type ApiError } from '@/api/ApiError';
import { getProfile, requestCode, verifyCode } from '@/api/auth';
import { countUnsentForms } from '@/offline/StudentData';
import { useServices } from '@/providers/servicesContext';
import type { SessionState } from '@/store/sessionStore';

const RESEND_DELAY_SECONDS = 45;

export interface SignIn {
  codeRequest: SessionState['codeRequest'];
  expiredUser: SessionState['expiredUser'];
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
    isBusy,
    error,
    sendCode: (email) =>
      runRequest(async () => {
        await requestCode(new Api(httpClient, options), email);
        verifiedToken.current = null;
        sessionStore.setState({ codeRequest: { email, sentAt: clock.getTime().getTime() } });
      }),
    submitCode: (email, code) =>
      runRequest(async () => {
        verifiedToken.current ??= await verifyCode(new Api(httpClient, options), { email, code });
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

export function useSecondsUntilResend(sentAt: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime().getTime());
  const elapsedSeconds = Math.floor(Math.max(0, now - sentAt) / 1000);
  const remainingSeconds = Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
  useEffect(() => {
    if (remainingSeconds === 0) return undefined;
    return clock.schedule(() => setNow(clock.getTime().getTime()), 1000);
  }, [clock, now, remainingSeconds]);
  return remainingSeconds;
}

/** Counts the forms that a student whose session has ended still has on this device. */
export function useUndeliveredCount(user: SessionState['expiredUser']): number {
  const { getDatabase } = useServices();
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (user?.role !== 'student') return;
    getDatabase(() => undefined)
      .then((database) => countUnsentForms(database, user.id))
      .then(setCount, () => setCount(0));
  }, [getDatabase, user]);
  return count;
}
