import type { Api } from './Api';
import type { Page, QueryParameters, Schemas } from './types';

export function listAuditEvents(
  api: Api,
  query: QueryParameters<'list_audit_events'>,
): Promise<Page<Schemas['AuditEventResponse']>> {
  return api.get('/audit-events', query);
}
