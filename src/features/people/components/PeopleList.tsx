import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { Avatar } from '@/components/ui/Avatar';
import { CheckboxIcon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';

import { describeConsultant } from '../consultantText';
import {
  countActiveStudents,
  listActiveEnrollments,
  type PeopleFilter,
  type Person,
} from '../directory';

const DETAIL_TITLE_BY_FILTER = {
  students: 'people.studentNumber',
  unassigned: 'people.studentNumber',
  staff: 'people.role',
  deactivated: 'people.numberOrRole',
} as const;

function AssignmentText({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const enrollments = listActiveEnrollments(person);
  const isStudent = person.role === 'student';
  const isUnassigned = enrollments.some((entry) => !entry.hasActiveConsultant);
  const lines = enrollments.map((enrollment) =>
    joinDetails(enrollment.internship?.code, describeConsultant(t, enrollment)),
  );
  const [latest] = person.enrollments;
  const inactiveText = latest
    ? joinDetails(latest.internship?.code, t(`people.enrollmentStatus.${latest.status}`))
    : t('people.noActiveEnrollment');
  return (
    <Text variant="caption" color="textSecondary" tone={isUnassigned ? 'warning' : undefined}>
      {isStudent
        ? lines.join('\n') || inactiveText
        : t('people.studentCount', { count: countActiveStudents(person) })}
    </Text>
  );
}

interface PeopleListProps {
  people: Person[];
  filter: PeopleFilter;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  header: ReactNode;
  placeholder: ReactElement;
  onPress: (person: Person) => void;
  onRefresh: () => Promise<unknown>;
}

export function PeopleList(props: PeopleListProps): ReactElement {
  const { people, filter, selectedIds, onPress, ...listProps } = props;
  const { t } = useTranslation();
  const getDetail = (person: Person): string =>
    person.student_number ?? t(`common.roles.${person.role}`);
  const table = {
    onPressRow: onPress,
    columns: [
      {
        title: t('people.fullName'),
        weight: 2,
        renderCell: ({ full_name }: Person) => (
          <>
            <Avatar name={full_name} />
            <Text variant="strong">{full_name}</Text>
          </>
        ),
      },
      { title: t(DETAIL_TITLE_BY_FILTER[filter]), weight: 1.2, renderCell: getDetail },
      { title: t('common.email'), weight: 2, renderCell: ({ email }: Person) => email },
      {
        title: t('people.assignment'),
        weight: 2,
        renderCell: (person: Person) => <AssignmentText person={person} />,
      },
    ],
  };
  return (
    <RecordList
      {...listProps}
      sections={[{ items: people }]}
      getKey={({ id }) => id}
      table={selectedIds ? undefined : table}
      renderRow={(person) => (
        <ListRow
          leading={
            selectedIds ? (
              <CheckboxIcon isChecked={selectedIds.has(person.id)} />
            ) : (
              <Avatar name={person.full_name} />
            )
          }
          title={person.full_name}
          subtitle={getDetail(person)}
          footnote={<AssignmentText person={person} />}
          isChecked={selectedIds?.has(person.id)}
          trailing={selectedIds ? null : undefined}
          onPress={() => onPress(person)}
        />
      )}
    />
  );
}
