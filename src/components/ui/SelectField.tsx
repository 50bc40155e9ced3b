import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PickerBox } from './PickerBox';
import type { Option } from './SegmentedControl';
import { WheelSheet } from './WheelSheet';

export interface SelectFieldProps<Value extends string> extends FieldFrameProps {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** The name of the null value, such as "No consultant". */
  emptyLabel?: string;
}

/** The platform's picker. Its first item is empty, so choosing the first option is a change. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { options, value, onChange, emptyLabel, ...frameProps } = props;
  const { label, error } = frameProps;
  const { t } = useTranslation();
  const palette = usePalette();
  const [isActive, setIsActive] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const close = (): void => setIsActive(false);

  const picker = (
    <Picker<Value | ''>
      // The native pickers do not forward `aria-label`.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={(selected) => onChange(selected === '' ? null : selected)}
      onFocus={() => setIsActive(true)}
      onBlur={close}
      itemStyle={{ color: palette.text }}
      style={!isWheel && styles.overlay}
    >
      <Picker.Item value="" label={emptyLabel ?? t('common.choose')} />
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frameProps}>
      <View>
        <PickerBox
          label={label}
          text={options.find((option) => option.value === value)?.label ?? emptyLabel ?? null}
          isInvalid={Boolean(error)}
          isFocused={isActive}
          onPress={isWheel ? () => setIsActive(true) : undefined}
        />
        {!isWheel && picker}
      </View>
      {isWheel && isActive && (
        <WheelSheet title={label} onConfirm={close} onClose={close}>
          {picker}
        </WheelSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Android's screen reader skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
