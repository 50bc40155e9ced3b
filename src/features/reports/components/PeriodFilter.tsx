import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/composite/DateField';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { ButtonRow } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isCalendarDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

import { useFilterOptions, type PeriodQuery } from '../hooks/useReports';

const EARLIEST_DATE = '1990-01-01';
const LATEST_DATE = '2200-01-01';

function isInvalidDate(date: string | null | undefined): boolean {
  return !!date && (!isCalendarDate(date) || date < EARLIEST_DATE || date > LATEST_DATE);
}

interface PeriodFilterProps {
  value: PeriodQuery;
  onChange: (value: PeriodQuery) => void;
}

export function PeriodFilter({ value, onChange }: PeriodFilterProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const terms = new Set(useFilterOptions().data?.internships.map(({ term }) => term));
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(value);
  const { term = null, start_date: startDate = null, end_date: endDate = null } = draft;
  const startError = isInvalidDate(startDate) ? t('reports.period.invalid') : null;
  const orderError =
    startDate && endDate && endDate < startDate ? t('reports.period.reversed') : null;
  const endError = isInvalidDate(endDate) ? t('reports.period.invalid') : orderError;

  function applyPeriod(period: PeriodQuery): void {
    setDraft(period);
    setIsOpen(false);
    onChange(period);
  }

  const label = joinDetails(
    value.term ?? t('reports.period.allTerms'),
    value.start_date &&
      t('reports.period.since', { date: formatter.formatShortDate(value.start_date) }),
    value.end_date &&
      t('reports.period.until', { date: formatter.formatShortDate(value.end_date) }),
  );
  return (
    <ChipGroup>
      <Chip role="button" icon="calendar-outline" label={label} onPress={() => setIsOpen(true)} />
      <Sheet title={t('reports.period.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SelectField
          label={t('reports.period.term')}
          emptyLabel={t('reports.period.allTerms')}
          options={[...terms].map((name) => ({ value: name, label: name }))}
          value={term}
          onChange={(selected) => setDraft({ ...draft, term: selected })}
        />
        <DateField
          label={t('reports.period.start')}
          value={startDate}
          error={startError}
          onChange={(date) => setDraft({ ...draft, start_date: date })}
        />
        <DateField
          label={t('reports.period.end')}
          value={endDate}
          error={endError}
          onChange={(date) => setDraft({ ...draft, end_date: date })}
        />
        <Text variant="caption" color="textSecondary">
          {t('reports.period.hint')}
        </Text>
        <ButtonRow>
          <Button
            variant="outline"
            label={t('review.filters.clear')}
            onPress={() => applyPeriod({})}
          />
          <Button
            shouldGrow
            label={t('reports.period.apply')}
            isDisabled={Boolean(startError ?? endError)}
            onPress={() => applyPeriod(draft)}
          />
        </ButtonRow>
      </Sheet>
    </ChipGroup>
  );
}
