import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PickerBox } from '@/components/ui/PickerBox';
import { fonts, radii, spacing, usePalette } from '@/theme';

import type { DateTimeInputProps } from './DateTimeInput';

// A click anywhere opens the picker, and `03:10 PM` needs the icon's width in a half-width field.
const HIDE_PICKER_ICON_CSS = 'input::-webkit-calendar-picker-indicator { display: none }';

/** The browser's input lies over the formatted value, and becomes visible while it has focus. */
export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, displayText, maxDate, isInvalid, onChange } = props;
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <PickerBox
        label={label}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        text={displayText}
        isInvalid={isInvalid}
      />
      <style href="date-time-input" precedence="default">
        {HIDE_PICKER_ICON_CSS}
      </style>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isInvalid}
        value={value ?? ''}
        max={mode === 'date' ? (maxDate ?? '2200-01-01') : undefined}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          position: 'absolute',
          boxSizing: 'border-box',
          width: '100%',
          height: '100%',
          padding: `0 ${spacing.md}px`,
          border: `1px solid ${palette.primary}`,
          borderRadius: radii.input,
          outline: 'none',
          background: palette.input,
          color: palette.text,
          font: `16px ${fonts.regular}`,
          cursor: 'pointer',
          opacity: isFocused ? 1 : 0,
        }}
      />
    </View>
  );
}
