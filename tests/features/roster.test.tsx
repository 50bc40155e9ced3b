import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import type { Page } from '@/api/types';
import '@tests/support/preloadHeadScreens';
import { expectText, launchAppAs, openTab, press } from '@tests/support/app';
import {
  buildEmail,
  createDepartment,
  createInternship,
  type Department,
} from '@tests/support/department';
import { pickOption } from '@tests/support/formInputs';
import { bytesByUri, enableNativeUploads } from '@tests/support/nativeUploads';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const HEADER = 'email,full_name,student_number,internship_code';

let department: Department;

beforeEach(async () => {
  department = await createDepartment();
});

async function launchAppWithFile(lines: string[], mimeType = 'text/csv') {
  const uri = 'file:///cache/roster';
  const bytes = Buffer.from(lines.join('\r\n'));
  bytesByUri.set(uri, bytes);
  const asset = { uri, name: 'öğrenciler.csv', mimeType, size: bytes.length, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const { network } = await launchAppAs(department.head);
  enableNativeUploads(network);
  return network;
}

async function chooseRoster(lines: string[], mimeType?: string) {
  await launchAppWithFile(lines, mimeType);
  await openTab('People');
  await press('Add people');
  await press(/Enrol from a file/);
  await press('Choose a file');
}

async function countStudents() {
  return (await department.head.api.get<Page<unknown>>('/users', { role: 'student' })).items.length;
}

test('three valid rows create three users, and row 4 shows its error', async () => {
  const emails = [buildEmail('sule'), buildEmail('ipek'), buildEmail('ece'), 'selin.example.edu'];
  await chooseRoster([HEADER, ...emails.map((email, index) => `${email},Işık,0${index},EBE-402`)]);
  await expectText('Row 4');
  await expectText('“selin.example.edu” is not an e-mail address.');
  expect(await countStudents()).toBe(1);
  await press('Enrol 3 students');
  await expectText('3 students enrolled');
  expect(await countStudents()).toBe(4);
});

test('a CSV that Android reports with another media type can be picked', async () => {
  await chooseRoster([HEADER, `${buildEmail('ece')},Ece,1,EBE-402`], 'application/vnd.ms-excel');
  await expectText('Ready to enrol');
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('a list without internship codes is enrolled in the internship that is open', async () => {
  await launchAppWithFile(['email,full_name,student_number', `${buildEmail('ece')},Ece Tan,1`]);
  await openTab('Setup');
  await press(/EBE-402/);
  await press(/Enrol from a file/);
  await press('Choose a file');
  await press('Enrol 1 student');
  await press('Done');
  await expectText('2 students enrolled');
});

test('an internship chosen while the preview loads is not used for the import', async () => {
  await createInternship(department.head, 'EBE-403');
  const lines = ['email,full_name,student_number', `${buildEmail('ece')},Ece Tan,1`];
  const network = await launchAppWithFile(lines);
  await openTab('Setup');
  await press(/EBE-402/);
  await press(/Enrol from a file/);
  let releasePreview: (() => void) | undefined;
  network.httpClient.interceptors.response.use(async (response) => {
    if (response.config.params?.dry_run) {
      await new Promise<void>((resolve) => (releasePreview = resolve));
    }
    return response;
  });
  await press('Choose a file');
  await waitFor(() => expect(releasePreview).toBeDefined());
  await pickOption('Internship', 'EBE-403');
  releasePreview?.();
  await press('Enrol 1 student');
  await press('Done');
  await expectText('2 students enrolled');
});

test('a file without internship codes is accepted once an internship is chosen', async () => {
  await chooseRoster(['email,full_name,student_number', `${buildEmail('ece')},Ece Tan,1`]);
  await expectText(/These columns are missing: Internship code/);
  await pickOption('Internship', 'EBE-402');
  await press('Check again');
  await expectText('Ready to enrol');
});

test('an unknown header is named', async () => {
  await chooseRoster([HEADER.replace('email', 'Contact'), 'ece@example.edu,Ece,1,EBE-402']);
  await expectText(/These columns are missing: E-mail\. Line 1 has: Contact/);
});

test('a file over the limit is refused with the limit', async () => {
  await chooseRoster(['a'.repeat(3 * 2 ** 20)]);
  await expectText('This is larger than the limit of 2 MB.');
});
