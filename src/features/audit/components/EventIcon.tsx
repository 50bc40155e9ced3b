import type { ReactElement } from 'react';

import { IconTile, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

import type { AuditEvent } from '../hooks/useAuditEvents';

const ICON_BY_ENTITY: Record<AuditEvent['entity'], IconName> = {
  user: 'person',
  course: 'book',
  internship: 'business',
  enrollment: 'people',
  goal: 'flag',
  template: 'construct',
  submission: 'document-text',
  problem_report: 'help-buoy',
  requirement: 'school',
  prior_credit: 'archive',
};

const TONE_BY_ACTION: Partial<Record<string, Tone>> = {
  approved: 'success',
  rejected: 'danger',
  deleted: 'danger',
  redacted: 'danger',
  reverted: 'warning',
  withdrawn: 'warning',
  unassigned: 'warning',
  deactivated: 'neutral',
  closed: 'neutral',
};

export function EventIcon({ event }: { event: AuditEvent }): ReactElement {
  return <IconTile name={ICON_BY_ENTITY[event.entity]} tone={TONE_BY_ACTION[event.action]} />;
}
