import { useFormatter } from '@/hooks/useFormatter';
import type { StackParams } from '@/navigation/types';
import { findCareDateKey, findForm } from '@/offline/forms';
import { copyToDraft } from '@/offline/reconciliation';
import type { LocalSubmission } from '@/offline/types';
import { useServices } from '@/providers/servicesContext';
import { useStudentData } from '@/providers/studentDataContext';

import { usePlacement } from './useLogbook';

/** Returns what the editor starts from: a draft, a rejected form or a new form. */
export function useInitialDraft(params: StackParams['FormEditor']): LocalSubmission | null {
  const { formId, enrollmentId, templateId } = params;
  const { logbook } = useStudentData();
  const { clock } = useServices();
  const formatter = useFormatter();
  const placement = usePlacement(enrollmentId);
  const form = findForm(logbook.state.getState(), formId);
  if (form?.status === 'draft') return form.localCopy ?? null;
  if (form?.status === 'rejected' && form.serverCopy) {
    return copyToDraft(form.serverCopy, form.template);
  }
  const template = placement?.templates.find(({ id }) => id === templateId);
  if (form || !template || placement?.phase !== 'running') return null;
  const today = formatter.getToday();
  const dateField = template.fields.find(({ key }) => key === findCareDateKey(template));
  return {
    id: formId,
    status: 'draft',
    enrollmentId: placement.enrollment.id,
    template,
    revision: 1,
    startedOn: today,
    values: dateField?.required ? { [dateField.key]: today } : {},
    notice: null,
    updatedAt: clock.getTime().toISOString(),
  };
}
