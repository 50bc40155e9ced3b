import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PickerBox } from '@/components/ui/PickerBox';
import { WheelSheet } from '@/components/ui/WheelSheet';
import { parseCalendarDate, toCalendarDate } from '@/domain/dates';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  /** Where the picker opens while `value` is null. */
  initialValue: string;
  displayText: string | null;
  maxDate?: string;
  isInvalid: boolean;
  onChange: (value: string | null) => void;
}

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, initialValue, displayText, maxDate, isInvalid, onChange } = props;
  const { language } = useTranslation().i18n;
  // The value that the open picker shows; null while it is closed.
  const [pickerValue, setPickerValue] = useState<string | null>(null);

  function confirm(confirmedValue: string | null): void {
    setPickerValue(null);
    onChange(confirmedValue);
  }

  // Android resets its open dialog whenever a callback changes, so these two are stable.
  const close = useCallback(() => setPickerValue(null), []);
  const onPick = useRef<(value: string) => void>(setPickerValue);
  useEffect(() => {
    if (Platform.OS === 'android') onPick.current = confirm;
  });
  const handleValueChange = useCallback(
    (_: unknown, date: Date) =>
      onPick.current(mode === 'date' ? toCalendarDate(date) : lightFormat(date, 'HH:mm')),
    [mode],
  );

  const picker = pickerValue !== null && (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      locale={language === 'tr' ? 'tr-TR' : 'en-GB'}
      is24Hour
      value={
        mode === 'date' ? parseCalendarDate(pickerValue) : parseISO(`2000-01-01T${pickerValue}`)
      }
      maximumDate={maxDate ? parseISO(`${maxDate}T23:59`) : undefined}
      onDismiss={close}
      onValueChange={handleValueChange}
    />
  );

  return (
    <>
      <PickerBox
        label={label}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        text={displayText}
        isInvalid={isInvalid}
        onPress={() => setPickerValue(value ?? initialValue)}
        onClear={value === null ? undefined : () => onChange(null)}
      />
      {Platform.OS === 'ios' && picker ? (
        <WheelSheet title={label} onClose={close} onConfirm={() => confirm(pickerValue)}>
          {picker}
        </WheelSheet>
      ) : (
        picker
      )}
    </>
  );
}
