import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useIsWideLayout } from '@/theme';

const MIN_REASON_LENGTH = 5;
const MAX_REASON_LENGTH = 500;

interface ReasonSheetProps {
  title: string;
  subtitle: string;
  confirmLabel: string;
  /** Each chip appends its sentence to the reason. */
  suggestions?: { label: string; sentence: string }[];
  reason: string;
  error?: string | null;
  isSending?: boolean;
  onChangeReason: (reason: string) => void;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function ReasonSheet(props: ReasonSheetProps): ReactElement {
  const { title, subtitle, suggestions, reason, onChangeReason, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isTooShort = [...reason.trim()].length < MIN_REASON_LENGTH;

  function toggleSentence(sentence: string): void {
    const text = reason.includes(sentence) ? reason.replace(sentence, '') : `${reason} ${sentence}`;
    onChangeReason(text.replace(/ +/g, ' ').trim().slice(0, MAX_REASON_LENGTH));
  }

  return (
    <Sheet isOpen {...{ title, subtitle, onClose }}>
      {suggestions && (
        <ChipGroup>
          {suggestions.map(({ label, sentence }) => (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={reason.includes(sentence)}
              onPress={() => toggleSentence(sentence)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        label={t('review.reject.reason')}
        multiline
        autoFocus={isWide}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={onChangeReason}
        hint={`${reason.length} / ${MAX_REASON_LENGTH}`}
        error={wasSubmitted && isTooShort ? t('review.reject.tooShort') : props.error}
      />
      <Button
        variant="danger"
        label={props.confirmLabel}
        isLoading={props.isSending}
        onPress={() => {
          setWasSubmitted(true);
          if (!isTooShort) onConfirm(reason.trim());
        }}
      />
    </Sheet>
  );
}
