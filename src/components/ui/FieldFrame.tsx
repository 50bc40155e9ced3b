import type { PropsWithChildren, ReactElement } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  isRequired?: boolean;
  hint?: string | null;
  error?: string | null;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" role="alert" aria-live="polite">
        {message}
      </Text>
    </Row>
  );
}

/** The label above an input, and its error or hint below. */
export function FieldFrame(props: PropsWithChildren<FieldFrameProps>): ReactElement {
  const { label, isRequired, hint, error, children } = props;
  return (
    <Column gap="xs">
      <Text variant="label">{isRequired ? `${label} *` : label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
