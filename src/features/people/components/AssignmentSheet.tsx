import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { countStudents } from '@/domain/enrollments';
import { joinDetails } from '@/domain/text';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import type { PersonEnrollment } from '../directory';
import { useConsultantAssignment } from '../hooks/usePeopleMutations';
import { ConsultantSelect } from './ConsultantSelect';

interface AssignmentSheetProps {
  enrollments: PersonEnrollment[];
  onAssigned: () => void;
  onClose: () => void;
}

export function AssignmentSheet(props: AssignmentSheetProps): ReactElement {
  const { enrollments, onAssigned, onClose } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const assignment = useConsultantAssignment();
  const onlyEnrollment = enrollments.length === 1 ? enrollments[0] : undefined;
  const currentId = onlyEnrollment?.hasActiveConsultant ? onlyEnrollment.consultant_id : null;
  const [selectedId, setSelectedId] = useState(currentId);
  const codes = new Set(enrollments.map(({ internship }) => internship?.code));

  function finishAssignment(): void {
    showSnackbar(t('people.assign.done'));
    onAssigned();
  }

  return (
    <Sheet
      title={t('people.assign.action')}
      subtitle={joinDetails(
        t('people.studentCount', { count: countStudents(enrollments) }),
        [...codes].join(', '),
      )}
      isOpen
      onClose={onClose}
    >
      <ConsultantSelect
        label={t('common.roles.consultant')}
        emptyLabel={currentId ? t('people.noConsultant') : undefined}
        value={selectedId}
        onChange={setSelectedId}
      />
      {assignment.error && <Banner tone="danger" title={describeError(assignment.error)} />}
      <Button
        label={t('people.assign.confirm')}
        isLoading={assignment.isPending}
        isDisabled={selectedId === currentId}
        onPress={() =>
          assignment.mutate(
            { consultant_id: selectedId, enrollment_ids: enrollments.map(({ id }) => id) },
            { onSuccess: finishAssignment },
          )
        }
      />
    </Sheet>
  );
}
