import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Internship } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

import type { SetupOverview } from '../hooks/useSetup';
import { describeInternship } from '../internshipText';
import { getInternshipPhase, INTERNSHIP_PHASES, isInternshipOpen } from '../phases';
import type { Course } from '../types';

interface SetupListProps {
  overview: SetupOverview;
  header: ReactNode;
  placeholder: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function InternshipList({ overview, ...listProps }: SetupListProps): ReactElement {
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
          leading={
            <IconTile name="business" tone={isInternshipOpen(row, today) ? 'info' : 'neutral'} />
          }
          title={describeInternship(row)}
          subtitle={`${row.unit}\n${formatDates(row)}`}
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
            renderCell: (row) => row.site_name,
          },
          { title: t('setup.internship.unit'), weight: 1.3, renderCell: (row) => row.unit },
          { title: t('setup.course.name'), weight: 1.6, renderCell: getCourseTitle },
          { title: t('setup.internship.dates'), weight: 1.8, renderCell: formatDates },
        ],
      }}
    />
  );
}

export function CourseList({ overview, ...listProps }: SetupListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCourse = ({ id }: Course): void => navigation.navigate('CourseForm', { courseId: id });
  const listInternshipCodes = (course: Course): string[] =>
    overview.internships.filter((row) => row.course_id === course.id).map(({ code }) => code);
  return (
    <RecordList
      {...listProps}
      sections={[
        { items: overview.courses.filter(({ active }) => active) },
        {
          title: t('setup.phases.deactivated'),
          items: overview.courses.filter(({ active }) => !active),
        },
      ]}
      getKey={({ id }) => id}
      renderRow={(course) => (
        <ListRow
          leading={<IconTile name="book" tone={course.active ? 'info' : 'neutral'} />}
          title={course.title}
          subtitle={joinDetails(course.code, course.term)}
          onPress={() => openCourse(course)}
        />
      )}
      table={{
        onPressRow: openCourse,
        columns: [
          {
            title: t('setup.course.code'),
            renderCell: ({ code }) => <Text variant="strong">{code}</Text>,
          },
          { title: t('setup.course.title'), weight: 2.5, renderCell: ({ title }) => title },
          { title: t('setup.course.term'), weight: 1.5, renderCell: ({ term }) => term },
          {
            title: t('setup.lists.internships.title'),
            weight: 2.5,
            renderCell: (course) => listInternshipCodes(course).join(', '),
          },
        ],
      }}
    />
  );
}
