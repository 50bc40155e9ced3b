import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import { CountTile, CountTileRow } from '@/components/composite/CountTile';
import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { Banner } from '@/components/feedback/Banner';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { countEnrolledStudents, listRows, type Roster, type RosterRow } from '../rosterRows';

const TONE_BY_STATUS = {
  created: 'success',
  enrolled: 'info',
  unchanged: 'neutral',
  error: 'danger',
} as const;
const TILES = [
  { status: 'created', icon: 'person-add' },
  { status: 'enrolled', icon: 'people' },
  { status: 'error', icon: 'alert' },
] as const;

function PreviewRow({ row }: { row: RosterRow }): ReactElement {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  if (row.error_code) {
    return (
      <ListRow
        leading={<Pill tone="danger" label={t('roster.row', { number: row.row_number })} />}
        title={row.full_name || row.email || t('roster.noName')}
        subtitle={
          row.email ? describeError(new ApiError(row.error_code, 422, row)) : t('roster.noEmail')
        }
        footnote={
          <Text variant="caption" color="textSecondary">
            {t('roster.line', { number: row.line_number })}
          </Text>
        }
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={row.full_name} />}
      title={row.full_name}
      subtitle={joinDetails(row.student_number, row.internship_code, row.consultant_email)}
      trailing={<Pill tone={TONE_BY_STATUS[row.status]} label={t(`roster.status.${row.status}`)} />}
    />
  );
}

interface RosterPreviewProps {
  roster: Roster;
  isImported: boolean;
}

export function RosterPreview({ roster, isImported }: RosterPreviewProps): ReactElement {
  const { t } = useTranslation();
  const stage = isImported ? 'result' : 'preview';
  return (
    <RecordList
      header={
        <>
          {isImported && (
            <Banner
              tone="success"
              icon="checkmark-circle"
              title={t('roster.done', { count: countEnrolledStudents(roster) })}
              message={t('roster.doneMessage')}
            />
          )}
          <CountTileRow>
            {TILES.map(({ status, icon }) => (
              <CountTile
                key={status}
                label={t(`roster.status.${status}`)}
                count={listRows(roster, status).length}
                icon={icon}
                tone={TONE_BY_STATUS[status]}
              />
            ))}
          </CountTileRow>
          {roster.ignored_columns.length > 0 && (
            <Banner
              tone="neutral"
              icon="information-circle"
              title={t('roster.ignoredColumns', { columns: roster.ignored_columns.join(', ') })}
            />
          )}
        </>
      }
      sections={[
        { title: t(`roster.${stage}.skipped`), items: listRows(roster, 'error') },
        { title: t(`roster.${stage}.valid`), items: listRows(roster, 'created', 'enrolled') },
        { title: t('roster.alreadyEnrolled'), items: listRows(roster, 'unchanged') },
      ]}
      getKey={(row) => String(row.row_number)}
      renderRow={(row) => <PreviewRow row={row} />}
    />
  );
}
