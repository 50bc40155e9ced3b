import type { AxiosInstance } from 'axios';

import type { OpenEventSocket } from '@/api/eventSocket';
import type { Clock } from '@/domain/clock';
import type { SqliteConnection } from '@/offline/Database';

export interface ConnectivityMonitor {
  /** Reports the current state and every change. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** What the entry point passes to the app. */
export interface AppDependencies {
  /** Calls `onBlocked` if another browser tab holds the database, then waits for it. */
  openDatabase(onBlocked: () => void): Promise<SqliteConnection>;
  httpClient: AxiosInstance;
  openEventSocket: OpenEventSocket;
  connectivity: ConnectivityMonitor;
  clock: Clock;
}
