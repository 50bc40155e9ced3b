import type { ReactElement } from 'react';

import type { ProgressArcProps } from './ProgressArc';

/** `CircularProgress` sets `originX`, which react-native-svg turns into an invalid DOM property. */
export function ProgressArc(props: ProgressArcProps): ReactElement {
  const { percent, size, strokeWidth, color, trackColor } = props;
  const circle = { cx: '50%', cy: '50%', r: (size - strokeWidth) / 2, fill: 'none', strokeWidth };
  return (
    <svg width={size} height={size} style={{ rotate: '-90deg' }} aria-hidden>
      <circle {...circle} stroke={trackColor} />
      {percent > 0 && (
        <circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          pathLength={100}
          strokeDasharray={`${percent} 100`}
        />
      )}
    </svg>
  );
}
