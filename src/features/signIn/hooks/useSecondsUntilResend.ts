import { useEffect, useState } from 'react';

import { useServices } from '@/providers/servicesContext';

const RESEND_DELAY_SECONDS = 45;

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
