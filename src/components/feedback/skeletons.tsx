import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

import { Card, RowCard } from '@/components/ui/Card';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import { Column, Row } from '@/components/ui/Stack';
import { defineStyles, radii, spacing } from '@/theme';

const PULSE_DURATION_MS = 1_600;
const ROW_COUNT = 5;
const TILE_COUNT = 3;
const BAR_HEIGHTS = ['45%', '65%', '55%', '80%', '70%', '95%'] as const;

interface ChartSize {
  width?: number;
  height?: number;
}

function SkeletonFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (isMotionReduced) return undefined;
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonFrame>
      <RowCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} style={styles.row}>
            <View style={[styles.block, styles.icon]} />
            <Column gap="sm" shouldFill>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        ))}
      </RowCard>
    </SkeletonFrame>
  );
}

function PlaceholderBars({ width, height = 190 }: ChartSize): ReactElement {
  const styles = useStyles();
  return (
    <Row style={[styles.chart, { width, height }]}>
      {BAR_HEIGHTS.map((barHeight) => (
        <View key={barHeight} style={[styles.block, styles.bar, { height: barHeight }]} />
      ))}
    </Row>
  );
}

export function ChartSkeleton(size: ChartSize): ReactElement {
  return (
    <SkeletonFrame>
      <PlaceholderBars {...size} />
    </SkeletonFrame>
  );
}

/** Three count tiles above a chart. */
export function OverviewSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonFrame>
      <Column>
        <Row gap="sm">
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <Card key={index} style={styles.tile}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Card>
          ))}
        </Row>
        <Card>
          <View style={[styles.block, styles.title]} />
          <PlaceholderBars />
        </Card>
      </Column>
    </SkeletonFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  block: { borderRadius: radii.icon, backgroundColor: palette.track },
  icon: { width: 40, height: 40 },
  title: { width: '55%', height: 14 },
  subtitle: { width: '35%', height: 10 },
  chart: { alignItems: 'flex-end' },
  bar: { flex: 1 },
  tile: { flex: 1 },
}));
