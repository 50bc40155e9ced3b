/** One student of the graduation report: a list row on a phone, table cells on a wide screen. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '@/components/composite/ListRow';
import type { TableColumn } from '@/components/composite/TableRow';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CountOfTarget } from '@/features/goals/components/CountProgressRow';

import type { GraduationRow, Requirement } from '../types';

const MAX_WARNING_COUNT = 2;
const MIN_WIDTH_FOR_SIX_COLUMNS = 1320;

function ShortCountPill({ student }: { student: GraduationRow }): ReactElement {
  const { t } = useTranslation();
  const count = student.short_count;
  if (count === 0) return <Pill tone="success" icon="checkmark" label={t('graduation.allMet')} />;
  const tone = count > MAX_WARNING_COUNT ? 'danger' : 'warning';
  return <Pill tone={tone} label={t('graduation.shortCount', { count })} />;
}

interface GraduationListRowProps {
  student: GraduationRow;
  requirements: Requirement[];
  onPress: () => void;
}

export function GraduationListRow(props: GraduationListRowProps): ReactElement {
  const { student, requirements, onPress } = props;
  const [largestShortfall] = requirements
    .flatMap(({ title, target_count, is_mandatory }, index) => {
      const cell = student.cells[index];
      if (!cell || cell.is_met || !is_mandatory) return [];
      const text = `${title} ${cell.total_count}/${target_count}`;
      return { text, remainingCount: target_count - cell.total_count };
    })
    .sort((a, b) => b.remainingCount - a.remainingCount);
  return (
    <ListRow
      leading={<Avatar name={student.full_name} />}
      title={student.full_name}
      subtitle={largestShortfall?.text ?? student.student_number}
      trailing={<ShortCountPill student={student} />}
      onPress={onPress}
    />
  );
}

function buildRequirementColumn(item: Requirement, index: number): TableColumn<GraduationRow> {
  return {
    title: item.title,
    renderCell({ cells }) {
      const counts = { count: cells[index]?.total_count ?? 0, targetCount: item.target_count };
      return (
        <Column gap="xs" shouldFill>
          <CountOfTarget {...counts} />
          <ProgressBar {...counts} isMet={cells[index]?.is_met} />
        </Column>
      );
    },
  };
}

/** Returns the columns that fit the screen, and the control that shows the other requirements. */
export function useGraduationTable(requirements: Requirement[]): {
  columns: TableColumn<GraduationRow>[];
  pager: ReactElement | null;
} {
  const { t } = useTranslation();
  const pageSize = useWindowDimensions().width >= MIN_WIDTH_FOR_SIX_COLUMNS ? 6 : 4;
  const [requestedStart, setRequestedStart] = useState(0);
  const total = requirements.length;
  const start = Math.max(0, Math.min(requestedStart, total - pageSize));
  const end = Math.min(total, start + pageSize);
  const columns: TableColumn<GraduationRow>[] = [
    {
      title: t('common.roles.student'),
      weight: 1.9,
      renderCell: ({ full_name }) => (
        <>
          <Avatar name={full_name} />
          <Text variant="strong">{full_name}</Text>
        </>
      ),
    },
    ...requirements.map(buildRequirementColumn).slice(start, end),
    {
      title: t('graduation.status'),
      weight: 1.2,
      renderCell: (student) => <ShortCountPill student={student} />,
    },
  ];
  const pager = (
    <Row gap="none">
      <Text variant="caption" color="textSecondary">
        {t('graduation.columns.range', { first: start + 1, last: end, total })}
      </Text>
      <IconButton
        icon="chevron-back"
        label={t('graduation.columns.previous')}
        isDisabled={start === 0}
        onPress={() => setRequestedStart(start - pageSize)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('graduation.columns.next')}
        isDisabled={end === total}
        onPress={() => setRequestedStart(end)}
      />
    </Row>
  );
  return { columns, pager: total > pageSize ? pager : null };
}
