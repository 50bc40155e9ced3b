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
  /** The answer to the first time field, as `HH:mm`. */
  careTime: string | null;
  updatedAt: string;
  /** Whether this is a draft of a form whose other version is pending or approved. */
  hasConflict: boolean;
  localCopy: LocalSubmission | undefined;
  serverCopy: Submission | undefined;
}

export function findCareDateKey(template: Template): string | undefined {
  return template.fields.find((field) => field.type === 'date' && !field.allow_future_date)?.key;
}

export function findCareTimeKey(template: Template): string | undefined {
  return template.fields.find(({ type }) => type === 'time')?.key;
}

function getCareDateAndTime(
  template: Template,
  values: Answers,
  startedOn: string,
): Pick<StudentForm, 'careDate' | 'careTime'> {
  const date = values[findCareDateKey(template) ?? ''];
  const time = values[findCareTimeKey(template) ?? ''];
  return {
    careDate: typeof date === 'string' && isCalendarDate(date) ? date : startedOn,
    careTime: typeof time === 'string' ? time : null,
  };
}

export function findForm(state: LogbookState, id: string): StudentForm | undefined {
  const localCopy = state.localCopies.get(id);
  const serverCopy = state.serverCopies.get(id);
  if (localCopy) {
    const care = getCareDateAndTime(localCopy.template, localCopy.values, localCopy.startedOn);
    const hasConflict = localCopy.status === 'draft' && !acceptsNewRevision(serverCopy);
    return { ...localCopy, ...care, hasConflict, localCopy, serverCopy };
  }
  const template = serverCopy && state.catalog && findTemplate(state.catalog.body, serverCopy);
  if (!template) return undefined;
  return {
    id,
    status: serverCopy.status,
    enrollmentId: serverCopy.enrollment_id,
    template,
    values: serverCopy.values,
    ...getCareDateAndTime(template, serverCopy.values, serverCopy.started_on),
    updatedAt: serverCopy.submitted_at,
    hasConflict: false,
    localCopy,
    serverCopy,
  };
}

/** Whether the last attempt to send this form ended in a refusal, a server error or a conflict. */
export function isUndelivered({ localCopy, hasConflict }: StudentForm): boolean {
  return Boolean(localCopy?.notice) || hasConflict;
}

export function filterByStatus(forms: StudentForm[], status: FormStatus): StudentForm[] {
  return forms.filter((form) => form.status === status);
}

function getSortKey({ careDate, careTime, updatedAt }: StudentForm): string {
  return `${careDate} ${careTime ?? '00:00'} ${updatedAt}`;
}

/** Lists all forms, latest care first. Within a day, forms without a time come last. */
export function listForms(state: LogbookState): StudentForm[] {
  const ids = new Set([...state.localCopies.keys(), ...state.serverCopies.keys()]);
  return [...ids]
    .flatMap((id) => findForm(state, id) ?? [])
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1));
}
