import { createContext, use, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

/** Whether the user has asked the system for less motion. Every animation must check it. */
export function useIsMotionReduced(): boolean {
  return use(ReducedMotionContext);
}

export function ReducedMotionProvider({ children }: PropsWithChildren): ReactElement {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
}
