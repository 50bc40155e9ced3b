import type { ReactElement } from 'react';

import { usePalette } from '@/theme';

import { CHART_PADDING, useAxisStyles } from './useAxisStyles';
import type { Victory } from './victoryQuery';

const MIN_TICK_SPACING = 56;
const MAX_BAR_WIDTH = 56;
const BAR_CORNER_RADIUS = 5;

interface StackedBarChartProps {
  victory: Victory;
  width: number;
  height: number;
  /** One label per bar. */
  categories: string[];
  /** From the bottom of a bar to its top. `values` are counts, one per category. */
  series: { label: string; color: string; values: number[] }[];
  horizontalLabel: string;
  verticalLabel: string;
}

export function StackedBarChart(props: StackedBarChartProps): ReactElement {
  const { width, height, categories, series, horizontalLabel, verticalLabel } = props;
  const { VictoryAxis, VictoryBar, VictoryChart, VictoryStack } = props.victory;
  const axisStyles = useAxisStyles();
  const palette = usePalette();
  const stepWidth = (width - CHART_PADDING.left - CHART_PADDING.right) / categories.length;
  const tickInterval = Math.ceil(MIN_TICK_SPACING / stepWidth);
  const positions = categories.map((_, index) => index + 1);
  const isTopSegment = (seriesIndex: number, barIndex: number): boolean =>
    series.slice(seriesIndex + 1).every(({ values }) => values[barIndex] === 0);
  return (
    <VictoryChart
      width={width}
      height={height}
      padding={CHART_PADDING}
      domain={{ x: [0.5, categories.length + 0.5] }}
    >
      <VictoryAxis
        label={horizontalLabel}
        style={axisStyles.horizontal}
        tickValues={positions.filter(
          (position) => (categories.length - position) % tickInterval === 0,
        )}
        tickFormat={(position: number) => categories[position - 1] ?? ''}
      />
      <VictoryAxis
        dependentAxis
        label={verticalLabel}
        style={axisStyles.vertical}
        tickFormat={(count: number) => (Number.isInteger(count) ? String(count) : '')}
      />
      <VictoryStack>
        {series.map(({ label, color, values }, seriesIndex) => (
          <VictoryBar
            key={label}
            barWidth={Math.min(MAX_BAR_WIDTH, stepWidth * 0.72)}
            data={values.map((y, index) => ({ x: index + 1, y }))}
            cornerRadius={{
              top: ({ index }) =>
                isTopSegment(seriesIndex, Number(index)) ? BAR_CORNER_RADIUS : 0,
            }}
            // The outline separates the segments for a reader who cannot tell their colours apart.
            style={{
              data: {
                fill: color,
                stroke: palette.card,
                strokeWidth: ({ datum }) => (datum.y > 0 ? 1 : 0),
              },
            }}
          />
        ))}
      </VictoryStack>
    </VictoryChart>
  );
}
