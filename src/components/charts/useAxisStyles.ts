import { fonts, usePalette } from '@/theme';

type AxisStyle = Record<
  'axis' | 'grid' | 'tickLabels' | 'axisLabel',
  Record<string, string | number>
>;

/** Leaves room for the tick labels and the label of both axes. */
export const CHART_PADDING = { top: 10, right: 14, bottom: 44, left: 54 };

/** The `style` of each `VictoryAxis`. Only the vertical axis draws grid lines. */
export function useAxisStyles(): { horizontal: AxisStyle; vertical: AxisStyle } {
  const palette = usePalette();
  const text = { fill: palette.textSecondary, fontFamily: fonts.regular, fontSize: 11 };
  return {
    horizontal: {
      axis: { stroke: palette.border },
      grid: { stroke: 'none' },
      tickLabels: { ...text, padding: 6 },
      axisLabel: { ...text, padding: 28 },
    },
    vertical: {
      axis: { stroke: 'none' },
      grid: { stroke: palette.divider },
      tickLabels: { ...text, padding: 6 },
      axisLabel: { ...text, padding: 40 },
    },
  };
}
