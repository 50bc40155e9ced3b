import { useEffect, useState } from 'react';

import { useServices } from '@/providers/servicesContext';

/** A hint for what to show. It must never decide whether a request is made. */
export function useIsConnected(): boolean {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
