import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { describeAssignmentCounts } from '../consultantText';
import type { Person } from '../directory';
import { useConsultantDeactivation } from '../hooks/usePeopleMutations';
import { useAssignmentCounts } from '../hooks/useAssignmentCounts';
import { ConsultantSelect } from './ConsultantSelect';

interface ConsultantDeactivationSheetProps {
  consultant: Person;
  onClose: () => void;
}

/** Confirms a deactivation, and offers to transfer the consultant's enrollments first. */
export function ConsultantDeactivationSheet(props: ConsultantDeactivationSheetProps): ReactElement {
  const { consultant, onClose } = props;
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const counts = useAssignmentCounts(consultant);
  const deactivation = useConsultantDeactivation(consultant.id);
  const [successorId, setSuccessorId] = useState<string | null>(null);
  return (
    <Sheet
      title={t('people.deactivate.title', { name: consultant.full_name })}
      subtitle={describeAssignmentCounts(t, counts)}
      isOpen
      onClose={onClose}
    >
      <Text color="textSecondary">{t('people.deactivate.message')}</Text>
      <ConsultantSelect
        label={t('people.transfer.successor')}
        emptyLabel={t('people.deactivate.noSuccessor')}
        excludedId={consultant.id}
        value={successorId}
        onChange={setSuccessorId}
      />
      <Banner
        tone={successorId ? 'info' : 'warning'}
        icon={successorId ? 'swap-horizontal' : 'warning'}
        title={t(`people.deactivate.${successorId ? 'withSuccessor' : 'withoutSuccessor'}`)}
      />
      {deactivation.error && <Banner tone="danger" title={describeError(deactivation.error)} />}
      <Button
        variant={successorId ? 'danger' : 'dangerOutline'}
        label={t(`people.deactivate.${successorId ? 'confirmTransfer' : 'confirmWithoutTransfer'}`)}
        isLoading={deactivation.isPending}
        onPress={() => deactivation.mutate(successorId, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
