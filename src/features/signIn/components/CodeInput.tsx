import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputStyles } from '@/components/ui/inputStyles';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** Six boxes under one transparent input, so that paste and autofill work. */
export function CodeInput(props: CodeInputProps): ReactElement {
  const { label, value, isInvalid, onChange, onSubmit } = props;
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              inputStyles.outlined,
              styles.digit,
              isInvalid && inputStyles.invalid,
              isFocused && index === cursorIndex && inputStyles.focused,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {value[index] ?? ''}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  digit: { flex: 1, minHeight: 58, paddingHorizontal: 0, justifyContent: 'center' },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
