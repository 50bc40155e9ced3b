import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press } from './app';

/** Picks `value` in the native picker named `label`, which iOS shows in a sheet of its own. */
export async function pickOption(label: string, value: string) {
  if (Platform.OS === 'ios') await press(label);
  fireEvent(screen.UNSAFE_getAllByProps({ prompt: label })[0]!, 'valueChange', value);
  if (Platform.OS === 'ios') await press('Done');
}
