import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { containsContactDetails } from '@/domain/privacy';
import { useFormatter } from '@/hooks/useFormatter';

import type { AnswerInputProps } from './types';

export function TextAnswerInput(props: AnswerInputProps): ReactElement {
  const { field, frame, value, onChange, inputRef } = props;
  const { t } = useTranslation();
  const text = typeof value === 'string' ? value : '';
  const hasWarning = !frame.error && containsContactDetails(text);
  return (
    <Column gap="sm">
      <TextField
        {...frame}
        hint={hasWarning ? null : frame.hint}
        ref={inputRef}
        multiline={field.type === 'note'}
        autoComplete="off"
        value={text}
        onChangeText={onChange}
      />
      {hasWarning && (
        <Banner tone="warning" icon="shield-half" title={t('privacy.contactDetails')} />
      )}
    </Column>
  );
}

/** Stores the typed text. It is parsed on submit, so that a draft never loses a keystroke. */
export function NumberAnswerInput(props: AnswerInputProps): ReactElement {
  const { field, frame, value, onChange, inputRef } = props;
  const formatter = useFormatter();
  // The number pads of iOS have no minus sign.
  const needsMinusKey = Platform.OS === 'ios' && (field.min ?? 0) < 0;
  const numberPad = field.is_integer ? 'numeric' : 'decimal';
  return (
    <TextField
      {...frame}
      ref={inputRef}
      unit={field.unit}
      autoComplete="off"
      inputMode={needsMinusKey ? undefined : numberPad}
      keyboardType={needsMinusKey ? 'numbers-and-punctuation' : undefined}
      value={typeof value === 'number' ? formatter.formatPlainNumber(value) : String(value ?? '')}
      onChangeText={onChange}
    />
  );
}
