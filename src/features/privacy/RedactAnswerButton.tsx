import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldDefinition, SubmissionDetail } from '@/api/types';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAnswerText } from '@/features/fields/hooks/useAnswerText';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSession } from '@/providers/sessionContext';

import { useRedaction } from './useRedaction';

/** Free text first. A goal rule can name a choice or a checkbox, so those are never removed. */
const REDACTABLE_TYPES: FieldDefinition['type'][] = [
  'note',
  'text',
  'series',
  'number',
  'date',
  'time',
];

interface RedactionProps {
  submission: SubmissionDetail;
}

function RedactionSheet(props: RedactionProps & { onClose: () => void }): ReactElement {
  const { submission, onClose } = props;
  const { t } = useTranslation();
  const { formatAnswer } = useAnswerText();
  const describeError = useErrorMessage();
  const redaction = useRedaction(submission.id);
  const [fieldKey, setFieldKey] = useState<string | null>(null);
  const [shouldClearComments, setShouldClearComments] = useState(false);
  // An empty field is offered too, because an earlier revision may have answered it.
  const fields = REDACTABLE_TYPES.flatMap((type) =>
    submission.fields.filter((field) => field.type === type),
  );
  const field = fields.find(({ key }) => key === fieldKey);

  function describeAnswer(selected: FieldDefinition): string {
    const { key } = selected;
    const text = formatAnswer(
      selected,
      submission.values[key] ?? submission.previous_values?.[key],
    );
    return (
      text ?? t(submission.redacted_keys.includes(key) ? 'fields.redacted' : 'fields.noAnswer')
    );
  }

  return (
    <Sheet
      isOpen
      title={t('privacy.redact.open')}
      subtitle={t('privacy.redact.subtitle')}
      onClose={onClose}
    >
      <SelectField
        label={t('privacy.redact.answer')}
        options={fields.map(({ key, label }) => ({ value: key, label }))}
        value={fieldKey}
        onChange={setFieldKey}
      />
      {field && <Text numberOfLines={4}>{describeAnswer(field)}</Text>}
      {submission.history.some(({ comment }) => comment) && (
        <SwitchRow
          label={t('privacy.redact.comments')}
          hint={t('privacy.redact.commentsHint')}
          value={shouldClearComments}
          onChange={setShouldClearComments}
        />
      )}
      <Banner
        tone="warning"
        icon="warning"
        title={t('privacy.redact.warningTitle')}
        message={t('privacy.redact.warningMessage')}
      />
      {redaction.error && <Banner tone="danger" title={describeError(redaction.error)} />}
      <Button
        variant="danger"
        label={t('privacy.redact.action')}
        isDisabled={!field}
        isLoading={redaction.isPending}
        onPress={() =>
          redaction.mutate(
            { field_key: String(fieldKey), should_clear_comments: shouldClearComments },
            { onSuccess: onClose },
          )
        }
      />
    </Sheet>
  );
}

export function RedactAnswerButton({ submission }: RedactionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (useSession().profile.role !== 'head') return null;
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="eye-off-outline"
        label={t('privacy.redact.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RedactionSheet submission={submission} onClose={() => setIsOpen(false)} />}
    </>
  );
}
