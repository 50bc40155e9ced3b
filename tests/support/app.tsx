/** Drives the whole app, as a user does, against the real server and real SQLite. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import type { Account } from './department';
import { TestDevice } from './TestDevice';

/** Starts the app with what AsyncStorage and the device hold, as after a restart. */
export function launchApp(device: TestDevice) {
  const dependencies = {
    openDatabase: async () => device.sqlite,
    httpClient: device.network.httpClient,
    openEventSocket: device.network.openEventSocket,
    connectivity: device.network,
    clock: device.clock,
  };
  render(<App dependencies={dependencies} />);
}

export async function launchAppAs({ token, profile }: Account, device?: TestDevice) {
  await AsyncStorage.setItem('pinard.session', JSON.stringify({ session: { token, profile } }));
  const usedDevice = device ?? (await TestDevice.create());
  launchApp(usedDevice);
  return usedDevice;
}

/** Presses the topmost element with this role and name. */
export async function press(name: string | RegExp, role = 'button') {
  const elements = await screen.findAllByRole(role, { name });
  fireEvent.press(elements[elements.length - 1]!);
}

export function openTab(name: string) {
  return press(new RegExp(name), 'tab');
}

export async function typeInto(label: string, text: string) {
  const elements = await screen.findAllByLabelText(label);
  fireEvent.changeText(elements[elements.length - 1]!, text);
}

export async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export async function startForm(title = 'Birth record') {
  await press('New form');
  await expectText('What would you like to record?');
  await press(new RegExp(title));
  await screen.findByRole('button', { name: 'Submit' });
}
