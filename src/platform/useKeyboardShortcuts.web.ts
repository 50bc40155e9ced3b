import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { KeyboardShortcuts } from './useKeyboardShortcuts';

/** Active on the focused screen, except in a text input, below a dialog and on key repeat. */
export function useKeyboardShortcuts(shortcuts: KeyboardShortcuts): void {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector('[aria-modal="true"], :is(input, textarea, select):focus')) return;
    const handler = shortcuts[event.key.toLowerCase()];
    if (!handler) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [isFocused]);
}
