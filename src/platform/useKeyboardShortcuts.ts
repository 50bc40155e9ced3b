/** Handlers by lower-case key. */
export type KeyboardShortcuts = Record<string, (() => void) | undefined>;

/** React Native reports no hardware key presses outside a text input. */
export function useKeyboardShortcuts(_shortcuts: KeyboardShortcuts): void {}
