import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { ButtonRow, Column, Row } from '@/components/ui/Stack';
import { joinDetails } from '@/domain/text';
import { useFilterOptions } from '@/features/reports/hooks/useReports';
import { useFormatter } from '@/hooks/useFormatter';
import { useSession } from '@/providers/sessionContext';

import type { QueueFilters } from '../queue';

interface SearchAndFilterProps {
  text: string;
  onChangeText: (text: string) => void;
  filters: QueueFilters;
  onChange: (filters: QueueFilters) => void;
}

export function SearchAndFilter(props: SearchAndFilterProps): ReactElement {
  const { text, onChangeText, filters, onChange } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isHead = useSession().profile.role === 'head';
  const [isOpen, setIsOpen] = useState(false);
  const isFiltered = Boolean(filters.internshipId ?? filters.templateId ?? filters.consultantId);
  const query = useFilterOptions(isOpen || isFiltered);
  const { internships = [], templates = [], consultants = [] } = query.data ?? {};
  const codeById = new Map(internships.map(({ id, code }) => [id, code]));
  const close = (): void => setIsOpen(false);

  const fields = [
    {
      name: 'internshipId',
      options: internships.map(({ id, code, unit }) => ({
        value: id,
        label: joinDetails(code, unit),
      })),
    },
    {
      name: 'templateId',
      options: formatter
        .sortByText(templates, ({ title }) => title)
        .filter(({ internship_id: id }) => id === (filters.internshipId ?? id))
        .map(({ id, title, internship_id }) => ({
          value: id,
          label: joinDetails(title, codeById.get(internship_id)),
        })),
    },
    {
      name: 'consultantId',
      options: formatter
        .sortByText(consultants, ({ full_name }) => full_name)
        .map(({ id, full_name }) => ({ value: id, label: full_name })),
    },
  ] as const;
  const activeFilters = fields.flatMap(({ name, options }) =>
    options.filter(({ value }) => value === filters[name]).map(({ label }) => ({ name, label })),
  );

  function changeFilter(name: keyof QueueFilters, value: string | null): void {
    const templateId = name === 'internshipId' ? undefined : filters.templateId;
    onChange({ ...filters, templateId, [name]: value ?? undefined });
  }

  return (
    <Column gap="xs">
      <Row gap="xs">
        <Column shouldFill>
          <SearchField label={t('review.search')} value={text} onChange={onChangeText} />
        </Column>
        <IconButton
          icon={isFiltered ? 'funnel' : 'funnel-outline'}
          color="primary"
          label={t('review.filters.title')}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {isFiltered && (
        <ChipGroup>
          {activeFilters.map(({ name, label }) => (
            <Chip
              key={name}
              role="button"
              icon="close"
              label={label}
              accessibilityLabel={t('review.filters.remove', { label })}
              onPress={() => changeFilter(name, null)}
            />
          ))}
        </ChipGroup>
      )}
      <Sheet title={t('review.filters.title')} isOpen={isOpen} onClose={close}>
        {query.data ? (
          fields
            .filter(({ name }) => isHead || name !== 'consultantId')
            .map(({ name, options }) => (
              <SelectField
                key={name}
                label={t(`review.filters.${name}`)}
                emptyLabel={t('common.all')}
                options={options}
                value={filters[name] ?? null}
                onChange={(value) => changeFilter(name, value)}
              />
            ))
        ) : (
          <QueryPlaceholder query={query} />
        )}
        <ButtonRow>
          <Button
            variant="outline"
            label={t('review.filters.clear')}
            onPress={() => onChange({})}
          />
          <Button shouldGrow label={t('common.done')} onPress={close} />
        </ButtonRow>
      </Sheet>
    </Column>
  );
}
