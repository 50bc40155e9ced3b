import type { GestureResponderEvent, PressableProps } from 'react-native';

/** React Native for Web presses only a button on Space; radios, checkboxes and tabs need it too. */
export function getSpaceKeyProps({ role, onPress }: PressableProps): object {
  if (role === undefined || role === 'button') return {};
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}
