/** The view of the stored state that the student's screens show. */
import type { Answers, FormStatus, Submission, Template } from '@/api/types';
import { isCalendarDate } from '@/domain/dates';

import { acceptsNewRevision, findTemplate } from './reconciliation';
import type { LocalSubmission, LogbookState } from './types';

/** One form. Unsent work takes precedence over the server's copy. */
export interface StudentForm {
  id: string;
  status: FormStatus;
  enrollmentId: string;
  template: Template;
  values: Answers;
  /** The date of the care: the answer to the first date field, or the day the form was started. */
  careDate: string;
  updatedAt: string;
  /** Whether this is a draft of a form whose other version is pending or approved. */
  hasConflict: boolean;
  localCopy: LocalSubmission | undefined;
  serverCopy: Submission | undefined;
}

export function findCareDateKey(template: Template): string | undefined {
  return template.fields.find((field) => field.type === 'date' && !field.allow_future_date)?.key;
}

function getCareDate(template: Template, values: Answers, startedOn: string): string {
  const answer = values[findCareDateKey(template) ?? ''];
  return typeof answer === 'string' && isCalendarDate(answer) ? answer : startedOn;
}

export function findForm(state: LogbookState, id: string): StudentForm | undefined {
  const localCopy = state.localCopies.get(id);
  const serverCopy = state.serverCopies.get(id);
  if (localCopy) {
    const careDate = getCareDate(localCopy.template, localCopy.values, localCopy.startedOn);
    const hasConflict = localCopy.status === 'draft' && !acceptsNewRevision(serverCopy);
    return { ...localCopy, careDate, hasConflict, localCopy, serverCopy };
  }
  const template = serverCopy && state.catalog && findTemplate(state.catalog.body, serverCopy);
  if (!template) return undefined;
  return {
    id,
    status: serverCopy.status,
    enrollmentId: serverCopy.enrollment_id,
    template,
    values: serverCopy.values,
    careDate: getCareDate(template, serverCopy.values, serverCopy.started_on),
    updatedAt: serverCopy.submitted_at,
    hasConflict: false,
    localCopy,
    serverCopy,
  };
}

/** Lists all forms, newest first. */
export function listForms(state: LogbookState): StudentForm[] {
  const ids = new Set([...state.localCopies.keys(), ...state.serverCopies.keys()]);
  return [...ids]
    .flatMap((id) => findForm(state, id) ?? [])
    .sort((a, b) => (a.careDate + a.updatedAt < b.careDate + b.updatedAt ? 1 : -1));
}
