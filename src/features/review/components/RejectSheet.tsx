import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { getFirstName } from '@/domain/text';

const MIN_REASON_LENGTH = 5;
const MAX_REASON_LENGTH = 500;

interface RejectSheetProps {
  studentName: string;
  isOpen: boolean;
  isSending: boolean;
  onReject: (reason: string) => void;
  onClose: () => void;
}

/** Stays mounted while it is closed, so that a typed reason survives Back. */
export function RejectSheet(props: RejectSheetProps): ReactElement {
  const { studentName, isOpen, isSending, onReject, onClose } = props;
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isTooShort = reason.trim().length < MIN_REASON_LENGTH;
  return (
    <Sheet
      title={t('review.reject.title')}
      subtitle={t('review.reject.subtitle', { name: getFirstName(studentName) })}
      isOpen={isOpen}
      onClose={onClose}
    >
      <TextField
        label={t('review.reject.reason')}
        multiline
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
        hint={`${reason.length} / ${MAX_REASON_LENGTH}`}
        error={wasSubmitted && isTooShort ? t('review.reject.tooShort') : null}
      />
      <Button
        variant="danger"
        label={t('review.reject.confirm')}
        isLoading={isSending}
        onPress={() => {
          setWasSubmitted(true);
          if (!isTooShort) onReject(reason.trim());
        }}
      />
    </Sheet>
  );
}
