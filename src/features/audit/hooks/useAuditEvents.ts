import { listAuditEvents } from '@/api/audit';
import type { QueryParameters, Schemas } from '@/api/types';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useSession } from '@/providers/sessionContext';

export type AuditEvent = Schemas['AuditEventResponse'];
export type AuditFilter = Omit<QueryParameters<'list_audit_events'>, 'cursor' | 'limit'>;

export function useAuditEvents(filter: AuditFilter): PagedQuery<AuditEvent> {
  const { api } = useSession();
  return usePagedQuery(['auditEvents', filter], (cursor) =>
    listAuditEvents(api, { ...filter, cursor }),
  );
}
