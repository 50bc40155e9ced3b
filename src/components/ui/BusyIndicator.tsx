import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme';

import { Icon } from './Icon';
import { useIsMotionReduced } from './reducedMotion';
import type { TextColor } from './Text';

/** A spinner, or a static hourglass under reduced motion. Its parent announces the busy state. */
export function BusyIndicator({ color = 'primary' }: { color?: TextColor }): ReactElement {
  const palette = usePalette();
  if (useIsMotionReduced()) return <Icon name="hourglass-outline" color={color} />;
  return <ActivityIndicator aria-hidden color={palette[color]} />;
}
