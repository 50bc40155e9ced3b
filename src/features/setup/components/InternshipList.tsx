import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Internship } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

import { describeInternship } from '../internshipText';
import { getInternshipPhase, INTERNSHIP_PHASES, isInternshipOpen } from '../phases';
import type { SetupListProps } from './setupListProps';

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
