import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { getSpaceKeyProps } from '@/platform/spaceKey';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      {...getSpaceKeyProps(props)}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
    />
  );
}
