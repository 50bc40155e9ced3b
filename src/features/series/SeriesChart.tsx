import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answers } from '@/api/types';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { CHART_PADDING, useAxisStyles } from '@/components/charts/useAxisStyles';
import { victoryQueryOptions, type Victory } from '@/components/charts/victoryQuery';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toMinutes, toRowTime, type SeriesColumn } from '@/domain/series';
import { useFormatter } from '@/hooks/useFormatter';
import { usePalette } from '@/theme';

import { getValueDomain, listTimeTicks } from './chartScales';

const CHART_HEIGHT = 180;
const PADDING = { ...CHART_PADDING, left: 36, right: 20 };
const MIN_TICK_WIDTH = 60;

interface SeriesChartProps {
  column: SeriesColumn;
  /** In time order. Every chart of a series spans all of them, so that the time axes align. */
  rows: Answers[];
}

interface LinePlotProps extends SeriesChartProps {
  victory: Victory;
  size: { width: number; height: number };
}

function LinePlot({ column, rows, victory, size }: LinePlotProps): ReactElement {
  const { VictoryAxis, VictoryChart, VictoryLine, VictoryScatter } = victory;
  const { primary: color } = usePalette();
  const axisStyles = useAxisStyles();
  const formatter = useFormatter();
  const points = rows.flatMap((row) => {
    const y = row[column.key];
    return typeof y === 'number' ? [{ x: toMinutes(row), y }] : [];
  });
  const values = points.map(({ y }) => y);

  function formatTimeTick(minutes: number, index: number, allTicks: number[]): string {
    const { date, time } = toRowTime(minutes);
    const isNewDate = index === 0 || toRowTime(allTicks[index - 1] ?? minutes).date !== date;
    return isNewDate ? `${time}\n${formatter.formatShortDate(date)}` : time;
  }

  const ticks = listTimeTicks(rows.map(toMinutes), Math.max(3, size.width / MIN_TICK_WIDTH - 1));
  return (
    <VictoryChart
      {...size}
      padding={PADDING}
      domain={{ x: [ticks[0] ?? 0, ticks.at(-1) ?? 1], y: getValueDomain(column, values) }}
    >
      <VictoryAxis tickValues={ticks} tickFormat={formatTimeTick} style={axisStyles.horizontal} />
      <VictoryAxis
        dependentAxis
        crossAxis={false}
        tickFormat={(value: number) => formatter.formatNumber(value)}
        style={axisStyles.vertical}
      />
      <VictoryLine data={points} style={{ data: { stroke: color, strokeWidth: 2 } }} />
      <VictoryScatter data={points} size={3} style={{ data: { fill: color } }} />
    </VictoryChart>
  );
}

export function SeriesChart({ column, rows }: SeriesChartProps): ReactElement {
  const { t } = useTranslation();
  const { data: victory, error, refetch } = useQuery(victoryQueryOptions);
  const retry = { label: t('common.retry'), onPress: () => void refetch() };
  return (
    <Column gap="xs">
      <Text variant="label">{column.unit ? `${column.label} (${column.unit})` : column.label}</Text>
      {error ? (
        <Banner tone="neutral" title={t('common.loadFailed')} action={retry} />
      ) : (
        <ChartFrame label={t('series.chartLabel', { label: column.label })} height={CHART_HEIGHT}>
          {(size) => (victory ? <LinePlot {...{ column, rows, victory, size }} /> : <></>)}
        </ChartFrame>
      )}
    </Column>
  );
}
