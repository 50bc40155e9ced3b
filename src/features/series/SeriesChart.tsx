import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import type { Answers } from '@/api/types';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toMinutes, toRowTime, type SeriesColumn } from '@/domain/series';
import { useFormatter } from '@/hooks/useFormatter';
import { fonts, usePalette } from '@/theme';

import { getValueDomain, listTimeTicks } from './chartScales';

const CHART_HEIGHT = 170;
const CHART_PADDING = { top: 10, right: 20, bottom: 40, left: 36 };
const MIN_TICK_WIDTH = 60;

interface SeriesChartProps {
  column: SeriesColumn;
  /** In time order. Every chart of a series spans all of them, so that the time axes align. */
  rows: Answers[];
}

export function SeriesChart({ column, rows }: SeriesChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const points = rows.flatMap((row) => {
    const y = row[column.key];
    return typeof y === 'number' ? [{ x: toMinutes(row), y }] : [];
  });
  const ticks = listTimeTicks(rows.map(toMinutes), Math.max(3, width / MIN_TICK_WIDTH - 1));
  const values = points.map(({ y }) => y);
  const tickLabels = { fill: palette.textSecondary, fontFamily: fonts.regular, fontSize: 11 };
  const axisStyle = {
    axis: { stroke: palette.border },
    grid: { stroke: palette.divider },
    tickLabels: { ...tickLabels, padding: 6 },
  };

  function formatTimeTick(minutes: number, index: number): string {
    const { date, time } = toRowTime(minutes);
    const isNewDate = index === 0 || toRowTime(ticks[index - 1] ?? minutes).date !== date;
    return isNewDate ? `${time}\n${formatter.formatShortDate(date)}` : time;
  }

  return (
    <Column gap="xs">
      <Text variant="label">{column.unit ? `${column.label} (${column.unit})` : column.label}</Text>
      <View
        accessible
        role="img"
        aria-label={t('series.chartLabel', { label: column.label })}
        style={{ height: CHART_HEIGHT, pointerEvents: 'box-only' }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <VictoryChart
            width={width}
            height={CHART_HEIGHT}
            padding={CHART_PADDING}
            domain={{ x: [ticks[0] ?? 0, ticks.at(-1) ?? 1], y: getValueDomain(column, values) }}
          >
            <VictoryAxis tickValues={ticks} tickFormat={formatTimeTick} style={axisStyle} />
            <VictoryAxis
              dependentAxis
              crossAxis={false}
              tickFormat={(value: number) => formatter.formatNumber(value)}
              style={axisStyle}
            />
            <VictoryLine
              data={points}
              style={{ data: { stroke: palette.primary, strokeWidth: 2 } }}
            />
            <VictoryScatter data={points} size={3} style={{ data: { fill: palette.primary } }} />
          </VictoryChart>
        )}
      </View>
    </Column>
  );
}
