import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { StackedBarChart } from '@/components/charts/StackedBarChart';
import { victoryQueryOptions } from '@/components/charts/victoryQuery';
import { ChartSkeleton } from '@/components/feedback/skeletons';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing, useIsWideLayout, usePalette } from '@/theme';

const PHONE_CHART_HEIGHT = 190;
const WIDE_CHART_HEIGHT = 230;
const YEAR_SUFFIX_PATTERN = / \d{4}$/;

type Status = 'approved' | 'pending' | 'rejected';

interface WeeklyChartProps<Shown extends Status> {
  weeks: ({ week_start: string } & Record<`${Shown}_count`, number>)[];
  statuses: Shown[];
}

function FigureTable({ rows }: { rows: string[][] }): ReactElement {
  return (
    <Column role="table" gap="sm">
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} role="row" gap="xs">
          {cells.map((cell, index) => (
            <View key={index} role={rowIndex === 0 ? 'columnheader' : 'cell'} style={styles.cell}>
              <Text
                variant={rowIndex === 0 ? 'badge' : 'caption'}
                align={index > 0 ? 'right' : undefined}
              >
                {cell}
              </Text>
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** Counts per week as stacked bars, or as a table of the same figures. */
export function WeeklyChart<Shown extends Status>({
  weeks,
  statuses,
}: WeeklyChartProps<Shown>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const palette = usePalette();
  const isWide = useIsWideLayout();
  const { data: victory, isError } = useQuery(victoryQueryOptions);
  const [isTableChosen, setIsTableChosen] = useState(false);
  const isTable = isTableChosen || isError;
  const colors = {
    approved: palette.progressApproved,
    pending: palette.progressPending,
    rejected: palette.accent,
  };
  const categories = weeks.map((week) => formatter.formatShortDate(week.week_start));
  const series = statuses.map((status) => ({
    label: t(`common.status.${status as Status}`),
    color: colors[status],
    values: weeks.map((week): number => week[`${status}_count`]),
  }));
  const totals = series.map(
    ({ label, values }) => `${label}: ${values.reduce((sum, value) => sum + value, 0)}`,
  );

  return (
    <>
      {isTable ? (
        <FigureTable
          rows={[
            [t('reports.weekBeginning'), ...series.map(({ label }) => label)],
            ...weeks.map(({ week_start }, index) => [
              formatter.formatDate(week_start),
              ...series.map(({ values }) => formatter.formatNumber(values[index] ?? 0)),
            ]),
          ]}
        />
      ) : (
        <ChartFrame
          height={isWide ? WIDE_CHART_HEIGHT : PHONE_CHART_HEIGHT}
          label={t('reports.chartSummary', { week: categories[0], totals: totals.join(', ') })}
        >
          {(size) =>
            victory ? (
              <StackedBarChart
                victory={victory}
                {...size}
                categories={categories.map((date) => date.replace(YEAR_SUFFIX_PATTERN, ''))}
                series={series}
                horizontalLabel={t('reports.weekBeginning')}
                verticalLabel={t('reports.forms')}
              />
            ) : (
              <ChartSkeleton {...size} />
            )
          }
        </ChartFrame>
      )}
      <Row shouldWrap justify={isTable ? 'flex-end' : 'space-between'} gap="sm">
        {!isTable && (
          <View style={styles.legend}>
            <ChartLegend entries={series} />
          </View>
        )}
        <Button
          variant="link"
          isDisabled={isError}
          label={t(isTable ? 'reports.showChart' : 'reports.showTable')}
          style={styles.toggle}
          onPress={() => setIsTableChosen(!isTable)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  legend: { flexShrink: 1 },
  toggle: { marginVertical: -spacing.sm },
});
