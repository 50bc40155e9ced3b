/** Operates the native pickers of staff forms on either platform. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Picker } from '@react-native-picker/picker';
import { Platform } from 'react-native';

import { parseCalendarDate } from '@/domain/dates';

import { press } from './app';

export async function pickDate(label: string, date: string) {
  await press(label);
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, parseCalendarDate(date));
  if (Platform.OS === 'ios') await press('Done');
}

export async function pickTime(label: string, time: string) {
  await press(label);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'valueChange',
    {},
    new Date(`2026-03-15T${time}`),
  );
  if (Platform.OS === 'ios') await press('Done');
}

export async function pickOption(label: string, value: string) {
  if (Platform.OS === 'ios') await press(label);
  const pickers = screen.UNSAFE_getAllByType(Picker);
  const picker = pickers.findLast(({ props }) => props.prompt === label)!;
  fireEvent(picker, 'valueChange', value);
  fireEvent(picker, 'blur');
}
