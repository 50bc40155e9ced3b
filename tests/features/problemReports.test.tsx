import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';

import type { Page, Schemas } from '@/api/types';
import '@tests/support/preloadHeadScreens';
import { expectText, launchApp, launchAppAs, openTab, press, typeInto } from '@tests/support/app';
import { createDepartment, type Department } from '@tests/support/department';
import { bytesByUri, enableNativeUploads } from '@tests/support/nativeUploads';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('@tests/support/nativeUploads').fileSystemModule,
);
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///photo.heic' }] }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

let department: Department;

beforeEach(async () => {
  department = await createDepartment();
});

/** Makes the native encoder read a portrait photo and return `base64`. */
function mockEncoder(base64: string) {
  const image = { width: 3000, height: 4000, saveAsync: jest.fn(async () => ({ base64 })) };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { ...image, ...context };
}

async function describeProblem() {
  const device = await launchAppAs(department.student);
  enableNativeUploads(device.network);
  await openTab('Help');
  await press('Report a problem');
  await press('App error', 'radio');
  await typeInto('What happened?', 'The form froze.');
  return device;
}

async function attachFromGallery() {
  await press('Gallery');
  await expectText('Remove image');
}

async function listReports() {
  type Reports = Page<Schemas['ProblemReportResponse']>;
  return (await department.head.api.get<Reports>('/problem-reports')).items;
}

async function openInbox() {
  screen.unmount();
  await launchAppAs(department.head);
  await press('Problems: 1');
}

test('with the camera denied the report is saved without an image, and is open', async () => {
  await describeProblem();
  await press('Camera');
  await expectText('Pinard may not use the camera');
  await press('Send');
  await expectText('Open');
  expect(await listReports()).toMatchObject([{ status: 'open', image_path: null }]);
  await openInbox();
  await expectText('The form froze.');
  await expectText('Open');
});

test('three presses of Send make one report', async () => {
  await describeProblem();
  const button = screen.getByRole('button', { name: 'Send' });
  act(() => [1, 2, 3].forEach(() => fireEvent.press(button)));
  await expectText('Open');
  expect(await listReports()).toHaveLength(1);
});

test('a blank description blocks Send', async () => {
  await describeProblem();
  await typeInto('What happened?', ' ');
  await press('Send');
  await expectText('Describe the problem.');
});

test('a HEIC photo is downscaled and encoded as JPEG', async () => {
  const { resize, saveAsync } = mockEncoder(ONE_PIXEL_PNG);
  await describeProblem();
  await attachFromGallery();
  expect(resize).toHaveBeenCalledWith({ width: 1500 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a failed conversion leaves the report submittable', async () => {
  mockEncoder(ONE_PIXEL_PNG).saveAsync.mockRejectedValue(new Error('decoding failed'));
  await describeProblem();
  await press('Gallery');
  await expectText('This image could not be added');
  await press('Send');
  await expectText('Open');
});

test('a report queued offline keeps its screenshot across a restart', async () => {
  mockEncoder(ONE_PIXEL_PNG);
  const device = await describeProblem();
  await attachFromGallery();
  act(() => device.network.disconnect());
  await press('Send');
  await expectText('1 problem report waiting to upload');
  screen.unmount();

  device.network.reconnect();
  launchApp(device);
  await openTab('Help');
  await expectText('Open');
  expect(bytesByUri.size).toBe(0);
  await openInbox();
  await press(/Elif Kaya/);
  const { source } = (await screen.findByLabelText('Screenshot')).props;
  expect(source.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test('signing out warns about a queued report', async () => {
  const { network } = await describeProblem();
  act(() => network.disconnect());
  await press('Send');
  await expectText('Queued');
  await press(/Profile/);
  await press('Sign out');
  await expectText(/^Not sent yet: 1 problem report\./);
});

test('a refused report keeps its text, and can be sent without its image', async () => {
  mockEncoder(btoa('not an image'));
  await describeProblem();
  await attachFromGallery();
  await press('Send');
  await expectText(/The image could not be read/);
  await press('Edit');
  await press('Remove image');
  await press('Send');
  await expectText('Open');
  expect(await listReports()).toMatchObject([{ text: 'The form froze.', image_path: null }]);
});

test('a refused report is deleted after confirmation', async () => {
  mockEncoder(btoa('not an image'));
  await describeProblem();
  await attachFromGallery();
  await press('Send');
  await press('Delete report');
  await press('Delete');
  await expectText('No problems reported');
});

test('the head replies and changes the status', async () => {
  await describeProblem();
  await press('Send');
  await expectText('Open');
  await openInbox();
  await press(/Elif Kaya/);
  await press('In progress', 'radio');
  await typeInto('Reply', 'We are on it.');
  await press('Save');
  await waitFor(async () =>
    expect(await listReports()).toMatchObject([{ status: 'in_progress', reply: 'We are on it.' }]),
  );
});
