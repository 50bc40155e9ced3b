import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';

import { filterPeople, PEOPLE_FILTERS, type Directory, type PeopleQuery } from '../directory';

interface PeopleFiltersProps {
  directory: Directory;
  query: PeopleQuery;
  onSearch: (search: string) => void;
  onChange: (changes: Partial<Omit<PeopleQuery, 'search'>>) => void;
}

export function PeopleFilters(props: PeopleFiltersProps): ReactElement {
  const { directory, query, onSearch, onChange } = props;
  const { t } = useTranslation();
  const internships = directory.internships.filter(
    ({ id, active }) => active || id === query.internshipId,
  );
  return (
    <Column gap="xs">
      <SearchField label={t('people.search')} value={query.search ?? ''} onChange={onSearch} />
      <ChipBar>
        {PEOPLE_FILTERS.map((filter) => {
          const count = filterPeople(directory.people, { ...query, filter }).length;
          return (
            <Chip
              key={filter}
              label={t(`people.filters.${filter}`)}
              count={count}
              isSelected={filter === query.filter}
              onPress={() => onChange({ filter })}
            />
          );
        })}
      </ChipBar>
      {(internships.length > 1 || query.internshipId) && (
        <ChipBar>
          {[{ id: undefined, code: t('people.allInternships') }, ...internships].map(
            ({ id, code }) => (
              <Chip
                key={id ?? 'all'}
                label={code}
                isSelected={id === query.internshipId}
                onPress={() => onChange({ internshipId: id })}
              />
            ),
          )}
        </ChipBar>
      )}
    </Column>
  );
}
