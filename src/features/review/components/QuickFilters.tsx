import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';

import type { Selection } from '../hooks/useSelection';
import type { QuickFilter } from '../queue';

const FILTER_NAMES: QuickFilter[] = ['overdue', 'resubmitted', 'late', 'unassigned'];

interface QuickFiltersProps {
  summary: Schemas['QueueSummary'];
  value: QuickFilter | undefined;
  onChange: (filter: QuickFilter | undefined) => void;
  selection: Selection;
}

/** A chip for each filter that selects something, and the switch to selection mode. */
export function QuickFilters({
  summary,
  value,
  onChange,
  selection,
}: QuickFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <View style={styles.chips}>
        <ChipBar>
          <Chip
            label={`${t('common.all')} (${summary.pending_count})`}
            isSelected={!value}
            onPress={() => onChange(undefined)}
          />
          {FILTER_NAMES.filter((name) => name === value || summary[`${name}_count`] > 0).map(
            (name) => (
              <Chip
                key={name}
                label={`${t(`review.filters.${name}`)} (${summary[`${name}_count`]})`}
                isSelected={name === value}
                onPress={() => onChange(name)}
              />
            ),
          )}
        </ChipBar>
      </View>
      <Button
        variant="link"
        label={t(selection.isActive ? 'common.cancel' : 'review.selection.start')}
        onPress={selection.isActive ? selection.stop : selection.start}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { flex: 1, overflow: 'hidden' } });
