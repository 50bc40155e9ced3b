import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import type { Person } from '../directory';
import { useEnrollmentTransfer } from '../hooks/usePeopleMutations';
import { ConsultantSelect } from './ConsultantSelect';

interface TransferSheetProps {
  consultant: Person;
  onClose: () => void;
}

export function TransferSheet({ consultant, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const transfer = useEnrollmentTransfer(consultant.id);
  const [successorId, setSuccessorId] = useState<string | null>(null);

  function finishTransfer(result: { changed_count: number }): void {
    showSnackbar(t('people.transfer.done', { count: result.changed_count }));
    onClose();
  }

  return (
    <Sheet title={t('people.transfer.action')} isOpen onClose={onClose}>
      <Text color="textSecondary">
        {t('people.transfer.message', { name: consultant.full_name })}
      </Text>
      <ConsultantSelect
        label={t('people.transfer.successor')}
        excludedId={consultant.id}
        value={successorId}
        onChange={setSuccessorId}
      />
      {transfer.error && <Banner tone="danger" title={describeError(transfer.error)} />}
      <Button
        label={t('people.transfer.confirm')}
        isLoading={transfer.isPending}
        isDisabled={!successorId}
        onPress={() => successorId && transfer.mutate(successorId, { onSuccess: finishTransfer })}
      />
    </Sheet>
  );
}
