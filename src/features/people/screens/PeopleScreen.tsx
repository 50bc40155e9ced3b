import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import type { HeaderAction } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps, TabParamList } from '@/navigation/types';
import { useIsWideLayout } from '@/theme';

import { AddPeopleSheet } from '../components/AddPeopleSheet';
import { AssignmentSheet } from '../components/AssignmentSheet';
import { PeopleFilters } from '../components/PeopleFilters';
import { PeopleList } from '../components/PeopleList';
import { filterPeople, listActiveEnrollments, type PeopleQuery, type Person } from '../directory';
import { useDirectory } from '../hooks/useDirectory';

function getEmptyReason(
  people: Person[],
  { filter, search, internshipId }: PeopleQuery,
): 'noStudents' | 'allAssigned' | 'noMatch' {
  if (search) return 'noMatch';
  if (filterPeople(people, { filter: 'students', internshipId }).length === 0) {
    return filter === 'students' ? 'noStudents' : 'noMatch';
  }
  return filter === 'unassigned' ? 'allAssigned' : 'noMatch';
}

export function PeopleScreen({ route, navigation }: ScreenProps<'People'>): ReactElement {
  const { filter = 'students', internshipId } = route.params ?? {};
  const { t } = useTranslation();
  const tabNavigation = useNavigation<NavigationProp<TabParamList, 'People'>>();
  const isWide = useIsWideLayout();
  const formatter = useFormatter();
  const directory = useDirectory();
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [openSheet, setOpenSheet] = useState<'add' | 'assign' | null>(null);
  const people = useMemo(
    () => formatter.sortByText(directory.data?.people ?? [], (person) => person.full_name),
    [directory.data, formatter],
  );
  const isAssignable = (person: Person): boolean =>
    person.active && person.role === 'student' && listActiveEnrollments(person).length > 0;
  const matches = filterPeople(people, { filter, internshipId, search });
  const assignable = matches.filter(isAssignable);
  // The selection outlasts a change of the search text.
  const selected = filterPeople(people, { filter, internshipId }).filter(
    (person) => isAssignable(person) && selectedIds?.has(person.id),
  );
  const emptyReason = getEmptyReason(people, { filter, internshipId, search });
  const closeSheet = (): void => setOpenSheet(null);
  const addAction: HeaderAction = {
    icon: 'add',
    label: t('people.add.title'),
    onPress: () => setOpenSheet('add'),
  };
  const selectAll = (): void =>
    setSelectedIds(new Set([...(selectedIds ?? []), ...assignable.map(({ id }) => id)]));
  const assignAction: HeaderAction = {
    icon: 'person-add',
    label: t('people.assign.action'),
    onPress: selectAll,
  };
  const primaryAction = filter === 'unassigned' && assignable.length > 0 ? assignAction : addAction;
  const selectAction: HeaderAction = {
    icon: selectedIds ? 'close' : 'checkbox-outline',
    label: t(selectedIds ? 'common.cancel' : 'people.assign.select'),
    onPress: () => setSelectedIds(selectedIds ? null : new Set()),
  };

  function handlePress({ id }: Person): void {
    if (!selectedIds) return navigation.navigate('Person', { userId: id });
    const nextIds = new Set(selectedIds);
    setSelectedIds(nextIds.delete(id) ? nextIds : nextIds.add(id));
  }

  const selectionFooter = selectedIds && (
    <ButtonRow>
      <Button variant="outline" label={t('people.assign.selectAll')} onPress={selectAll} />
      <Button
        label={t('people.assign.selected', { count: selected.length })}
        shouldGrow={!isWide}
        isDisabled={selected.length === 0}
        onPress={() => setOpenSheet('assign')}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('people.title')}
      subtitle={t(selectedIds ? 'people.assign.selectHint' : 'people.subtitle')}
      actions={selectedIds || assignable.length > 0 ? [selectAction] : []}
      primaryAction={selectedIds ? undefined : primaryAction}
      footer={selectionFooter}
      isFullWidth
    >
      <QueryBoundary query={directory}>
        {(data) => (
          <PeopleList
            people={selectedIds ? assignable : matches}
            selectedIds={selectedIds}
            filter={filter}
            onPress={handlePress}
            onRefresh={directory.refetch}
            header={
              <PeopleFilters
                directory={data}
                query={{ filter, internshipId, search }}
                onSearch={setSearch}
                onChange={tabNavigation.setParams}
              />
            }
            placeholder={
              <EmptyPlaceholder
                icon="people-outline"
                title={t(`people.empty.${emptyReason}.title`)}
                message={t(`people.empty.${emptyReason}.message`)}
              />
            }
          />
        )}
      </QueryBoundary>
      {openSheet === 'add' && <AddPeopleSheet onClose={closeSheet} />}
      {openSheet === 'assign' && (
        <AssignmentSheet
          enrollments={selected.flatMap(listActiveEnrollments)}
          onAssigned={() => {
            setSelectedIds(null);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
