import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Returns the state of `store`. A change renders the caller only while its screen has focus, or
 * when it regains focus, so that a save or a decision renders none of the screens below.
 */
export function useStoreWhileFocused<State>(store: StoreApi<State>): State {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', notify);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) notify();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
