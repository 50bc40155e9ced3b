import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';

import type { Course } from '../types';
import type { SetupListProps } from './setupListProps';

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
