import type { PressableProps } from 'react-native';

/** A phone needs no key handler. */
export function getSpaceKeyProps(_props: Pick<PressableProps, 'role' | 'onPress'>): object {
  return {};
}
