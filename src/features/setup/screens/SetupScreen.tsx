import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Internship } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import type { HeaderAction } from '@/components/layout/ScreenHeader';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { DeactivatedPill } from '../components/InternshipPhasePill';
import { useSetupOverview, type SetupOverview } from '../hooks/useSetup';
import { getInternshipPhase, INTERNSHIP_PHASES } from '../phases';

const LIST_NAMES = ['internships', 'courses'] as const;

interface SetupListProps {
  overview: SetupOverview;
  header: ReactNode;
  placeholder: ReactElement;
  onRefresh: () => Promise<unknown>;
}

function InternshipList({ overview, ...listProps }: SetupListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = formatter.getToday();
  const openInternship = ({ id }: Internship): void =>
    navigation.navigate('Internship', { internshipId: id });
  const formatDates = (row: Internship): string =>
    formatter.formatDateRange(row.start_date, row.end_date);
  const getCourseTitle = (row: Internship): string | undefined =>
    overview.courses.find(({ id }) => id === row.course_id)?.title;
  return (
    <RecordList
      {...listProps}
      sections={INTERNSHIP_PHASES.map((phase) => ({
        title: t(`setup.phases.${phase}`),
        items: overview.internships.filter((row) => getInternshipPhase(row, today) === phase),
      }))}
      getKey={({ id }) => id}
      renderRow={(row) => (
        <ListRow
          leading={<IconTile name="business" />}
          title={joinDetails(row.code, row.site_name)}
          subtitle={joinDetails(row.unit, formatDates(row))}
          onPress={() => openInternship(row)}
        />
      )}
      table={{
        onPressRow: openInternship,
        columns: [
          {
            title: t('setup.internship.code'),
            renderCell: ({ code }) => <Text variant="strong">{code}</Text>,
          },
          {
            title: t('setup.internship.site'),
            weight: 2,
            renderCell: (row) => joinDetails(row.site_name, row.unit),
          },
          { title: t('setup.course.name'), weight: 2, renderCell: getCourseTitle },
          { title: t('setup.internship.dates'), weight: 1.5, renderCell: formatDates },
        ],
      }}
    />
  );
}

function CourseList({ overview, ...listProps }: SetupListProps): ReactElement {
  const navigation = useNavigation();
  return (
    <RecordList
      {...listProps}
      sections={[{ items: overview.courses }]}
      getKey={({ id }) => id}
      renderRow={({ id, code, title, term, active }) => (
        <ListRow
          leading={<IconTile name="book" tone={active ? 'info' : 'neutral'} />}
          title={title}
          subtitle={joinDetails(code, term)}
          trailing={active ? undefined : <DeactivatedPill />}
          onPress={() => navigation.navigate('CourseForm', { courseId: id })}
        />
      )}
    />
  );
}

export function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation();
  const query = useSetupOverview();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('internships');
  const List = listName === 'courses' ? CourseList : InternshipList;
  const addAction: HeaderAction = {
    icon: 'add',
    label: t(`setup.lists.${listName}.add`),
    onPress: () => navigation.navigate(listName === 'courses' ? 'CourseForm' : 'InternshipForm'),
  };
  return (
    <Screen
      title={t('setup.title')}
      subtitle={t('setup.subtitle')}
      primaryAction={query.data?.[listName].length ? addAction : undefined}
      isFullWidth
    >
      <QueryBoundary query={query}>
        {(overview) => (
          <List
            overview={overview}
            onRefresh={query.refetch}
            header={
              <ChipBar>
                {LIST_NAMES.map((name) => (
                  <Chip
                    key={name}
                    label={t(`setup.lists.${name}.title`)}
                    isSelected={name === listName}
                    onPress={() => setListName(name)}
                  />
                ))}
                <Chip
                  role="button"
                  icon="school-outline"
                  label={t('setup.requirements')}
                  onPress={() => navigation.navigate('Requirements')}
                />
              </ChipBar>
            }
            placeholder={
              <EmptyPlaceholder
                icon={listName === 'courses' ? 'book-outline' : 'business-outline'}
                title={t(`setup.lists.${listName}.empty`)}
                message={t(`setup.lists.${listName}.emptyMessage`)}
                action={addAction}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
