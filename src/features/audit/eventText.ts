import type { TFunction } from 'i18next';

import { joinDetails } from '@/domain/text';

import type { AuditEvent } from './hooks/useAuditEvents';

export function describeAction(t: TFunction, { entity, action }: AuditEvent): string {
  const actionText = t(`audit.actions.${action}` as 'audit.actions.created', {
    defaultValue: action,
  });
  return `${t(`audit.entities.${entity}`)}: ${actionText}`;
}

/** Names the record, and the changed columns, the new consultant or the new version. */
export function describeSubject(t: TFunction, event: AuditEvent): string {
  const { columns = [], version } = event.details as { columns?: string[]; version?: number };
  const columnNames = columns
    .map((column) => t(`audit.columns.${column}` as 'audit.columns.title', { defaultValue: '' }))
    .filter(Boolean);
  return joinDetails(
    event.student_id !== event.actor_id && event.student_name,
    event.entity_name,
    event.consultant_name && t('audit.newConsultant', { name: event.consultant_name }),
    columnNames.join(', '),
    version !== undefined && t('setup.version', { version }),
  );
}
