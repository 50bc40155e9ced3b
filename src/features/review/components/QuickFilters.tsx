import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Chip, ChipBar } from '@/components/ui/Chip';

import type { QuickFilter } from '../queue';

const FILTER_NAMES: QuickFilter[] = ['overdue', 'resubmitted', 'late', 'unassigned'];

interface QuickFiltersProps {
  summary: Schemas['QueueSummary'];
  value: QuickFilter | undefined;
  onChange: (filter: QuickFilter | undefined) => void;
}

/** A chip for each filter that selects something. */
export function QuickFilters({ summary, value, onChange }: QuickFiltersProps): ReactElement {
  const { t } = useTranslation();
  const names = FILTER_NAMES.filter((name) => name === value || summary[`${name}_count`] > 0);
  return (
    <ChipBar>
      {[undefined, ...names].map((name) => (
        <Chip
          key={name ?? 'all'}
          label={t(name ? `review.filters.${name}` : 'common.all')}
          count={summary[`${name ?? 'pending'}_count`]}
          isSelected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipBar>
  );
}
