import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { getProfile } from '@/api/auth';
import type { Page, Schemas } from '@/api/types';
import { expectText, launchAppAs, openTab, press, typeInto } from '@tests/support/app';
import {
  createConsultant,
  createDepartment,
  enrolStudent,
  getDate,
  type Department,
} from '@tests/support/department';

const mockBytesByUri = new Map<string, Uint8Array>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    readonly uri: string;
    constructor(directory: string, name: string) {
      this.uri = `${directory}/${name}`;
    }
    create() {
      mockBytesByUri.set(this.uri, new Uint8Array());
    }
    write(bytes: Uint8Array) {
      mockBytesByUri.set(this.uri, bytes);
    }
  },
}));

let department: Department;

// Elif has 3 approved forms, 1 pending and 1 rejected. Gülşah has none.
beforeEach(async () => {
  jest.mocked(shareAsync).mockClear();
  department = await createDepartment();
  await enrolStudent(department.head, 'Gülşah Öztürk', department.consultant);
  for (let index = 0; index < 3; index++) await department.approve(await department.submit());
  await department.reject(await department.submit());
  await department.submit({ note: '=2+3' });
});

async function readSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.calls[0]!;
  return Buffer.from(mockBytesByUri.get(uri)!).toString('utf8');
}

/** Returns the strings that `node` renders directly into its host parent. */
function listDirectStrings(node: typeof screen.root | string): string[] {
  if (typeof node === 'string') return [node];
  return typeof node.type === 'string' ? [] : node.children.flatMap(listDirectStrings);
}

test('the shared report has a byte-order mark and one row per student with approved counts', async () => {
  await launchAppAs(department.consultant);
  await openTab('Reports');
  await press('Export CSV');
  const rows = (await readSharedFile())
    .trimEnd()
    .split('\r\n')
    .map((line) => line.split(','));
  expect(rows.map((cells) => [cells[0], cells.at(-1)])).toEqual([
    ['\uFEFFName', 'Births'],
    ['Elif Kaya', '3'],
    ['Gülşah Öztürk', '0'],
  ]);
});

test('the shared forms keep a formula as text', async () => {
  await launchAppAs(department.consultant);
  await openTab('Reports');
  await press(/Every form with its answers/);
  expect(await readSharedFile()).toContain(",3250,'=2+3\r\n");
});

test('student, consultant and head see the same counts', async () => {
  await launchAppAs(department.student);
  await openTab('Goals');
  await expectText('3 / 20');
  await expectText('15% · 1 pending');

  screen.unmount();
  await launchAppAs(department.consultant);
  await openTab('Students');
  await press(/15%/);
  await expectText('3 / 20');
  await expectText('15% · 1 pending');

  screen.unmount();
  await launchAppAs(department.head);
  await openTab('Reports');
  await press(/2 students · 3 approved · 1 pending/);
  await expectText('3 / 40');
  await expectText('15%');
});

test("a student's row counts the pending forms of her previous internship", async () => {
  const { head, consultant, student, course } = department;
  await head.api.post('/internships', {
    course_id: course.id,
    code: 'EBE-403',
    site_name: 'City Hospital',
    unit: 'Labour ward',
    start_date: getDate(),
    end_date: getDate(60),
  });
  const { email, full_name, student_number } = student.profile;
  const row = { email, full_name, student_number, internship_code: 'EBE-403' };
  await head.api.post('/enrol', { rows: [{ ...row, consultant_email: consultant.profile.email }] });
  await head.api.patch(`/internships/${department.internship.id}`, { active: false });
  await launchAppAs(consultant);
  await openTab('Students');
  await expectText('1 pending in another internship');
});

test('an inactive student is listed before one who is behind schedule', async () => {
  const { network } = await launchAppAs(department.consultant);
  // Inactivity counts from the enrollment's creation, which the API cannot backdate.
  network.interceptor = async (request, forward) => {
    const response = await forward();
    if (request.url !== '/reports/students') return response;
    const data: Page<Schemas['StudentReportRow']> = JSON.parse(response.data);
    data.items.find(({ full_name }) => full_name === 'Gülşah Öztürk')!.inactive_day_count = 30;
    return { ...response, data };
  };
  await openTab('Students');
  const notes = await screen.findAllByText(/No form for|Behind on/);
  expect(notes).toHaveLength(2);
  expect(notes[0]).toHaveTextContent('No form for 30 days');
});

test('a head searches the students of the department', async () => {
  await launchAppAs(department.head);
  await openTab('Reports');
  await press('Students');
  await typeInto('Search by name or number', 'gulsah');
  await expectText('Gülşah Öztürk');
  expect(screen.queryByText('Elif Kaya')).toBeNull();
});

test('a search that matches no student is cleared in one tap', async () => {
  await launchAppAs(department.consultant);
  await openTab('Students');
  await typeInto('Search by name or number', 'zzz');
  await press('Clear search');
  await expectText('Elif Kaya');
});

test("a student's page leads to all her forms", async () => {
  await launchAppAs(department.consultant);
  await openTab('Students');
  await press(/15%/);
  await expectText('Recent forms');
  await press('All forms');
  await press('Rejected', 'radio');
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /Birth record/ })).toHaveLength(1),
  );
});

test('the period sheet offers a head the term and the dates', async () => {
  await launchAppAs(department.head);
  await openTab('Reports');
  await press('All terms');
  await expectText('Term');
  await expectText('Reviewed until');
});

test('a consultant without students sees the empty state', async () => {
  await launchAppAs(await createConsultant(department.head, 'Berna Ak'));
  await openTab('Students');
  await expectText('No students assigned');
});

test('a chart has labelled axes, a text equivalent and a table', async () => {
  await launchAppAs(department.head);
  await openTab('Reports');
  expect(await screen.findByRole('img', { name: /Approved: 3, Rejected: 1/ })).toBeOnTheScreen();
  await waitFor(() => expect(screen.UNSAFE_getAllByProps({ content: 'Forms' })).not.toEqual([]));
  await press('Table');
  await expectText('Week beginning');
});

// React Native reports such a string as an error on a device; the test renderer accepts it.
test('a bar chart has no string outside a Text component', async () => {
  await launchAppAs(department.consultant);
  await openTab('Reports');
  await expectText('3 / 40');
  const views = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'View');
  const strings = views.flatMap((view) => view.children.flatMap(listDirectStrings));
  expect(strings).toEqual([]);
});

test("a consultant's row gives her rejection rate and opens her queue", async () => {
  await launchAppAs(department.head);
  await openTab('Reports');
  await press('Consultants', 'radio');
  await press(/Rejection rate 25%/);
  await expectText('1 waiting');
});

test('the daily summary is turned off in Profile', async () => {
  await launchAppAs(department.consultant);
  await press('Profile');
  fireEvent(await screen.findByLabelText('Daily e-mail summary'), 'valueChange', false);
  await waitFor(async () =>
    expect(await getProfile(department.consultant.api)).toMatchObject({ is_digest_enabled: false }),
  );
});
