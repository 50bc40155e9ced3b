import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { getSpaceKeyProps } from '@/platform/spaceKey';
import { defineStyles } from '@/theme';

import type { TouchableProps } from './Touchable';

/** A row of a card, whose background shows hover and press. */
export function PressableRow({ style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      {...props}
      {...getSpaceKeyProps(props)}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [styles.row, (isHovered || pressed) && styles.active, style]}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  // The card clips a focus ring that lies outside the row.
  row: { outlineOffset: -2 },
  active: { backgroundColor: palette.pressed },
}));
