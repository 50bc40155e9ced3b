import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { joinDetails } from '@/domain/text';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { countActiveStudents, type Person, type PersonEnrollment } from '../directory';
import { useActiveStaff } from '../hooks/useDirectory';
import { useConsultantAssignment, useEnrollmentTransfer } from '../hooks/usePeopleMutations';

interface ConsultantSheetProps {
  title: string;
  subtitle: string;
  confirmLabel: string;
  /** Offers "No consultant", and starts with this id selected. */
  currentId?: string;
  excludedId?: string;
  mutation: { error: unknown; isPending: boolean };
  onConfirm: (consultantId: string | null) => void;
  onClose: () => void;
}

function ConsultantSheet(props: ConsultantSheetProps): ReactElement {
  const { title, subtitle, confirmLabel, currentId, excludedId, mutation } = props;
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const staff = useActiveStaff().filter(({ id }) => id !== excludedId);
  const [selectedId, setSelectedId] = useState(currentId ?? null);
  return (
    <Sheet title={title} subtitle={subtitle} isOpen onClose={props.onClose}>
      <SelectField
        label={t('common.roles.consultant')}
        emptyLabel={currentId && t('people.noConsultant')}
        options={staff.map((person) => ({
          value: person.id,
          label: joinDetails(
            person.full_name,
            t('people.studentCount', { count: countActiveStudents(person) }),
          ),
        }))}
        value={selectedId}
        onChange={setSelectedId}
      />
      {mutation.error ? <Banner tone="danger" title={describeError(mutation.error)} /> : null}
      <Button
        label={confirmLabel}
        isLoading={mutation.isPending}
        isDisabled={selectedId === (currentId ?? null)}
        onPress={() => props.onConfirm(selectedId)}
      />
    </Sheet>
  );
}

interface AssignmentSheetProps {
  enrollments: PersonEnrollment[];
  onAssigned: () => void;
  onClose: () => void;
}

export function AssignmentSheet(props: AssignmentSheetProps): ReactElement {
  const { enrollments, onAssigned, onClose } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const assignment = useConsultantAssignment();
  const onlyEnrollment = enrollments.length === 1 ? enrollments[0] : undefined;
  const codes = new Set(enrollments.map(({ internship }) => internship?.code));
  const count = new Set(enrollments.map(({ student_id }) => student_id)).size;

  function finishAssignment(): void {
    showSnackbar(t('people.assign.done'));
    onAssigned();
  }

  return (
    <ConsultantSheet
      title={t('people.assign.action')}
      subtitle={joinDetails(t('people.studentCount', { count }), [...codes].join(', '))}
      confirmLabel={t('people.assign.confirm')}
      currentId={(onlyEnrollment?.hasActiveConsultant && onlyEnrollment.consultant_id) || undefined}
      mutation={assignment}
      onConfirm={(consultant_id) =>
        assignment.mutate(
          { consultant_id, enrollment_ids: enrollments.map(({ id }) => id) },
          { onSuccess: finishAssignment },
        )
      }
      onClose={onClose}
    />
  );
}

interface TransferSheetProps {
  consultant: Person;
  onClose: () => void;
}

export function TransferSheet({ consultant, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const transfer = useEnrollmentTransfer();

  function finishTransfer(result: { changed_count: number }): void {
    showSnackbar(t('people.transfer.done', { count: result.changed_count }));
    onClose();
  }

  return (
    <ConsultantSheet
      title={t('people.transfer.action')}
      subtitle={t('people.transfer.message', { name: consultant.full_name })}
      confirmLabel={t('people.transfer.confirm')}
      excludedId={consultant.id}
      mutation={transfer}
      onConfirm={(to_consultant_id) =>
        to_consultant_id &&
        transfer.mutate(
          { from_consultant_id: consultant.id, to_consultant_id },
          { onSuccess: finishTransfer },
        )
      }
      onClose={onClose}
    />
  );
}
