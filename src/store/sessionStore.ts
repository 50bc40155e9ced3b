import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language, Profile } from '@/api/types';

const STORAGE_KEY = 'pinard.session';

export interface SessionState {
  session: { token: string; profile: Profile } | null;
  /** Stored so that the app reopens at code entry after the user has read her mail. */
  codeRequest: { email: string; sentAt: number } | null;
  /** The user whose session the server ended; her unsent work is still on this device. */
  expiredUser: Pick<Profile, 'id' | 'email' | 'role'> | null;
  /** Null follows the language of the device. */
  language: Language | null;
}

export type SessionStore = StoreApi<SessionState>;

const EMPTY_STATE: SessionState = {
  session: null,
  codeRequest: null,
  expiredUser: null,
  language: null,
};

export async function openSessionStore(): Promise<SessionStore> {
  const stored = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') as SessionState;
  const store = createStore<SessionState>(() => ({ ...EMPTY_STATE, ...stored }));
  store.subscribe((state) => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  return store;
}

/** Applies `buildState` only while `token` is still the signed-in session. */
export function updateSession(
  store: SessionStore,
  token: string,
  buildState: (profile: Profile) => Partial<SessionState>,
): void {
  const { session } = store.getState();
  if (session?.token === token) store.setState(buildState(session.profile));
}
