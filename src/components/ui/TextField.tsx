import type { ReactElement } from 'react';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';
import { TextBox, type TextBoxProps } from './TextBox';

export interface TextFieldProps extends FieldFrameProps, TextBoxProps {
  unit?: string | null;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { isRequired, hint, error, unit, ...boxProps } = props;
  return (
    <FieldFrame label={props.label} isRequired={isRequired} hint={hint} error={error}>
      <TextBox
        aria-required={isRequired}
        isInvalid={Boolean(error)}
        trailing={unit ? <Text color="textSecondary">{unit}</Text> : null}
        {...boxProps}
      />
    </FieldFrame>
  );
}
