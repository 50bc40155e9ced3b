import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

const MISSING_FIGURE = '–';
const MAX_HOURS_SHOWN = 48;

type FormatFigure = (value: number | null) => string;

export function useFigureText(): { formatPercent: FormatFigure; formatHours: FormatFigure } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    formatPercent: (value) =>
      value === null
        ? MISSING_FIGURE
        : t('common.percent', { percent: formatter.formatNumber(value) }),
    formatHours(hours) {
      if (hours === null) return MISSING_FIGURE;
      if (hours < 1) return t('reports.underOneHour');
      return hours < MAX_HOURS_SHOWN
        ? t('reports.hours', { hours: formatter.formatNumber(hours) })
        : t('common.days', { count: Math.round(hours / 24) });
    },
  };
}
