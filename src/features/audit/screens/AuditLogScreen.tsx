import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { AuditFilterSheet } from '../components/AuditFilterSheet';
import { EventIcon } from '../components/EventIcon';
import { describeAction, describeSubject } from '../eventText';
import { useAuditEvents, type AuditEvent, type AuditFilter } from '../hooks/useAuditEvents';

export function AuditLogScreen({ route, navigation }: ScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [filter, setFilter] = useState<AuditFilter>({ actor_id: route.params?.actorId });
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const events = useAuditEvents(filter);
  const filterCount = Object.values(filter).filter(Boolean).length;
  const emptyReason = filterCount > 0 ? 'noMatch' : 'empty';

  /** Opens the event's record, or else the person who acted. */
  function openEvent({ entity, entity_id: id, student_id, actor_id }: AuditEvent): void {
    if (entity === 'submission') navigation.push('SubmissionReview', { submissionId: id });
    else if (entity === 'problem_report') navigation.push('ProblemDetail', { reportId: id });
    else if (entity === 'internship') navigation.push('Internship', { internshipId: id });
    else if (entity === 'course') navigation.push('CourseForm', { courseId: id });
    else if (entity === 'requirement') navigation.push('Requirements');
    else navigation.push('Person', { userId: entity === 'user' ? id : (student_id ?? actor_id) });
  }

  return (
    <Screen title={t('audit.title')} subtitle={t('audit.subtitle')} isFullWidth>
      <RecordList
        header={
          <ChipBar>
            <Chip
              role="button"
              icon="funnel-outline"
              label={joinDetails(t('audit.filter.title'), filterCount > 0 && String(filterCount))}
              isSelected={filterCount > 0}
              onPress={() => setIsFilterOpen(true)}
            />
            {filterCount > 0 && (
              <Chip role="button" label={t('audit.filter.clear')} onPress={() => setFilter({})} />
            )}
          </ChipBar>
        }
        sections={[{ items: events.data ?? [] }]}
        getKey={({ id }) => id}
        onRefresh={events.refetch}
        onEndReached={events.loadMore}
        renderRow={(event) => (
          <ListRow
            leading={<EventIcon event={event} />}
            title={describeAction(t, event)}
            subtitle={describeSubject(t, event)}
            footnote={
              <Text variant="caption" color="textSecondary">
                {joinDetails(event.actor_name, formatter.formatTimestamp(event.at))}
              </Text>
            }
            onPress={() => openEvent(event)}
          />
        )}
        table={{
          onPressRow: openEvent,
          columns: [
            {
              title: t('audit.action'),
              weight: 2.2,
              renderCell: (event) => (
                <>
                  <EventIcon event={event} />
                  <Text variant="strong">{describeAction(t, event)}</Text>
                </>
              ),
            },
            {
              title: t('audit.record'),
              weight: 2.8,
              renderCell: (event) => describeSubject(t, event),
            },
            { title: t('audit.who'), weight: 1.3, renderCell: (event) => event.actor_name },
            { title: t('audit.when'), renderCell: ({ at }) => formatter.formatTimestamp(at) },
          ],
        }}
        placeholder={
          events.data ? (
            <EmptyPlaceholder
              icon="time-outline"
              title={t(`audit.${emptyReason}.title`)}
              message={t(`audit.${emptyReason}.message`)}
            />
          ) : (
            <QueryPlaceholder query={events} />
          )
        }
      />
      {isFilterOpen && (
        <AuditFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
