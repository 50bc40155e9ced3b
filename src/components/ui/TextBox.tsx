import {
  createContext,
  use,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { sizes, spacing, usePalette } from '@/theme';

import { useInputStyles } from './inputStyles';

type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A bottom sheet supplies its own input component, which moves the sheet with the keyboard. */
export const InputComponentContext = createContext<{ Input: InputComponent }>({ Input: TextInput });

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** For a box that lies on the page instead of on a card. */
  isOutlined?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input without a visible label. Forms use `TextField`. */
export function TextBox(props: TextBoxProps): ReactElement {
  const { label, isInvalid, isOutlined, leading, trailing, onFocus, onBlur, ...inputProps } = props;
  const { Input } = use(InputComponentContext);
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        isOutlined && inputStyles.outlined,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {leading}
      <Input
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={palette.textSecondary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputStyles.value, styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
