import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';

export interface ProgressArcProps {
  percent: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
}

/** A circle that fills clockwise from the top. */
export function ProgressArc(props: ProgressArcProps): ReactElement {
  const { percent, size, strokeWidth, color, trackColor } = props;
  return (
    <CircularProgress
      size={size}
      width={strokeWidth}
      fill={percent}
      rotation={0}
      lineCap="round"
      tintColor={color}
      backgroundColor={trackColor}
    />
  );
}
