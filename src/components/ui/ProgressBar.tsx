import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radii } from '@/theme';

interface ProgressBarProps {
  count: number;
  targetCount: number;
  pendingCount?: number;
  isMet?: boolean;
}

/** Decorative: the counts must also appear as text. */
export function ProgressBar(props: ProgressBarProps): ReactElement {
  const { count, targetCount, pendingCount = 0, isMet = count >= targetCount } = props;
  const styles = useStyles();
  const toPercent = (value: number): number =>
    Math.min(100, (100 * value) / Math.max(1, targetCount));
  const pendingPercent = toPercent(count + pendingCount) - toPercent(count);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[isMet ? styles.met : styles.approved, { width: `${toPercent(count)}%` }]} />
      <View style={[styles.pending, { width: `${pendingPercent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: palette.track,
  },
  approved: { backgroundColor: palette.progressApproved },
  met: { backgroundColor: palette.progressMet },
  pending: { backgroundColor: palette.progressPending },
}));
