import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useRevertMutation } from '../hooks/useSubmissions';
import { ReasonSheet } from './ReasonSheet';

export function RevertButton({ submissionId }: { submissionId: string }): ReactElement {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState('');
  const { mutate, isPending, error } = useRevertMutation(submissionId);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="arrow-undo-outline"
        label={t('review.revert.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet
          title={t('review.revert.title')}
          subtitle={t('review.revert.subtitle')}
          confirmLabel={t('review.revert.confirm')}
          error={error && describeError(error)}
          reason={reason}
          onChangeReason={setReason}
          isSending={isPending}
          onClose={close}
          onConfirm={(text) => mutate(text, { onSuccess: close })}
        />
      )}
    </>
  );
}
