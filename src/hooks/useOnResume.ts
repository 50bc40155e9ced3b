import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/servicesContext';

/** Calls `callback` when the app returns to the foreground or the network returns. */
export function useOnResume(callback: () => void): void {
  const { connectivity } = useServices();
  const onResume = useEffectEvent(callback);
  useEffect(() => {
    let wasConnected = true;
    const unsubscribe = connectivity.subscribe((isConnected) => {
      if (isConnected && !wasConnected) onResume();
      wasConnected = isConnected;
    });
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onResume();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [connectivity]);
}
