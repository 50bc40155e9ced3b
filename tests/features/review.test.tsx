import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Submission } from '@/api/types';
import { SubmissionReviewScreen } from '@/features/review/screens/SubmissionReviewScreen';
import { expectText, launchAppAs, openTab, press, typeInto } from '@tests/support/app';
import { createDepartment, enrolStudent, type Department } from '@tests/support/department';
import { TestDevice } from '@tests/support/TestDevice';
import { failWithNetworkError } from '@tests/support/TestNetwork';

const DAY_MS = 86_400_000;
const READING_TIME_MS = 1_000;

let department: Department;

beforeEach(async () => {
  department = await createDepartment();
});

/** Form `index` has a birth weight of `500 + index` g. */
async function submitForms(count: number) {
  const submissions = [];
  for (let index = 0; index < count; index++) {
    submissions.push(await department.submit({ weight: 500 + index }));
  }
  return submissions as [Submission, ...Submission[]];
}

function resubmit(submission: Submission, weight: number) {
  const { id, enrollment_id, template_id, template_version, started_on, values } = submission;
  return department.student.api.put(`/submissions/${id}`, {
    ...{ enrollment_id, template_id, template_version, started_on },
    revision: 2,
    values: { ...values, weight },
  });
}

async function openOldestForm() {
  const [row] = await screen.findAllByRole('button', { name: /Elif Kaya/ });
  fireEvent.press(row!);
}

async function expectStatuses(expected: string[]) {
  await waitFor(async () => {
    const newestFirst = await department.listSubmissions();
    expect(newestFirst.map(({ status }) => status).reverse()).toEqual(expected);
  });
}

test('50 forms are approved one by one in 51 taps', async () => {
  await submitForms(50);
  const { clock } = await launchAppAs(department.consultant);
  await openOldestForm();
  for (let index = 0; index < 50; index++) {
    await expectText(`${500 + index} g`);
    clock.offsetMs += READING_TIME_MS;
    await press(index < 49 ? 'Approve and next' : 'Approve');
  }
  await expectText('Nothing to review');
  await expectStatuses(Array(50).fill('approved'));
}, 300_000);

test('50 forms are approved in bulk in 4 taps and one request', async () => {
  await submitForms(50);
  const { network } = await launchAppAs(department.consultant);
  await expectText('50 waiting');
  await press('Select');
  await press('Select all');
  await press('Approve (50)');
  await press('Approve');
  await expectText('50 forms approved');
  await expectStatuses(Array(50).fill('approved'));
  expect(network.requests.filter(({ method }) => method === 'post')).toHaveLength(1);
});

test('a bulk approval reports the form that could not be approved', async () => {
  const [first] = await submitForms(2);
  await launchAppAs(department.consultant);
  await expectText('2 waiting');
  await press('Select');
  await press('Select all');
  await department.reject(first);
  await press('Approve (2)');
  await press('Approve');
  await press('Details');
  await expectText('This form has already been reviewed.');
  await expectStatuses(['rejected', 'approved']);
});

test('the next form opens while every request is pending', async () => {
  const [, second] = await submitForms(2);
  const { network } = await launchAppAs(department.consultant);
  const prefetch = new Promise((resolve) => {
    network.interceptor = (request, forward) =>
      forward().finally(() => request.url === `/submissions/${second?.id}` && resolve(null));
  });
  await openOldestForm();
  await prefetch;
  network.interceptor = () => new Promise(() => undefined);
  await press('Approve and next');
  await expectText('501 g');
});

test('an approval is announced, but not shown over the next form', async () => {
  await submitForms(2);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await launchAppAs(department.consultant);
  await openOldestForm();
  await press('Approve and next');
  await waitFor(() => expect(announce).toHaveBeenCalledWith('Form approved'));
  await expectText('1 of 1');
  expect(screen.queryByText('Form approved')).toBeNull();
});

test('the second tap of a double tap approves nothing', async () => {
  await submitForms(3);
  const { clock, network } = await launchAppAs(department.consultant);
  jest.spyOn(clock, 'getTime').mockReturnValue(new Date());
  await openOldestForm();
  await press('Approve and next');
  await expectText('501 g');
  await press('Approve and next');
  await expectStatuses(['approved', 'pending', 'pending']);
  expect(network.requests.filter(({ method }) => method === 'post')).toHaveLength(1);
});

test('a failed rejection is reported, and a retry keeps its reason', async () => {
  const [{ id }] = await submitForms(1);
  const { network } = await launchAppAs(department.consultant);
  await openOldestForm();
  await press('Reject');
  await press('Wrong date', 'checkbox');
  network.interceptor = failWithNetworkError;
  await press('Reject form');
  await expectText('1 decision was not saved');
  network.interceptor = null;
  await press('Details');
  await press('Retry');
  await expectText('Form rejected');
  expect(await department.getSubmission(id)).toMatchObject({
    review_comment: 'Please check the date.',
  });
});

test('the banner and the snackbar count the same failures, and one tap retries them', async () => {
  await submitForms(2);
  const { clock, network } = await launchAppAs(department.consultant);
  network.interceptor = (request, forward) =>
    request.method === 'post' ? failWithNetworkError() : forward();
  await openOldestForm();
  await press('Approve and next');
  await expectText('1 decision was not saved');
  await expectText('501 g');
  clock.offsetMs += READING_TIME_MS;
  await press('Approve and next');
  await waitFor(() => expect(screen.getAllByText('2 decisions were not saved')).toHaveLength(2));
  network.interceptor = null;
  await press('Retry');
  await expectStatuses(['approved', 'approved']);
});

test('the route follows the open form, without closing its rejection sheet', async () => {
  const [, second] = await submitForms(2);
  const { clock } = await launchAppAs(department.consultant);
  await openOldestForm();
  await press('Approve and next');
  await expectText('501 g');
  await press('Reject');
  act(() => clock.advance(READING_TIME_MS));
  const { route } = screen.UNSAFE_getByType(SubmissionReviewScreen).props;
  expect(route.params.submissionId).toBe(second?.id);
  expect(screen.getByLabelText('Reason')).toBeOnTheScreen();
});

test('the open form of a reassigned student offers no decision', async () => {
  await submitForms(1);
  const { network } = await launchAppAs(department.consultant);
  await openOldestForm();
  await expectText('500 g');
  const { head, student } = department;
  await head.api.patch(`/enrollments/${student.enrollmentId}`, { consultant_id: null });
  act(() => network.sendHint());
  await expectText('The student may have been reassigned to another consultant.');
  expect(screen.queryByRole('button', { name: /^(Approve|Reject)/ })).toBeNull();
  await press('Done');
  await expectText('Nothing to review');
});

test("a form and its student's page name the internship's code", async () => {
  await submitForms(1);
  await launchAppAs(department.consultant);
  await openOldestForm();
  await press(/EBE-402 · City Hospital · Labour ward/);
  await expectText('Recent forms');
  await expectText('EBE-402 · City Hospital · Labour ward');
});

test('a revision that arrives while the form is open must be acknowledged', async () => {
  const [submission] = await submitForms(1);
  const { network } = await launchAppAs(department.consultant);
  await openOldestForm();
  await expectText('500 g');
  await resubmit(submission, 900);
  act(() => network.sendHint());
  await expectText('The student has just changed this form');
  expect(screen.queryByRole('button', { name: /^Approve/ })).toBeNull();
  await press('Continue');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

test('a form that someone else has just reviewed says so', async () => {
  const [{ id }] = await submitForms(1);
  const { network } = await launchAppAs(department.consultant);
  await openOldestForm();
  await expectText('500 g');
  await department.head.api.post(`/submissions/${id}/review`, { decision: 'approve', revision: 1 });
  act(() => network.sendHint());
  await expectText('Nur Aydın has approved this form');
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
});

test('a resubmitted form shows the change and the earlier reason', async () => {
  const [submission] = await submitForms(1);
  await department.reject(submission);
  await resubmit(submission, 900);
  await launchAppAs(department.consultant);
  await openOldestForm();
  await expectText('Resubmitted · 1 answer changed');
  await expectText('You wrote: “Please check the birth weight.”');
  await expectText('500 g');
});

test('an overdue form is marked by an icon, not only by colour', async () => {
  await submitForms(1);
  const device = await TestDevice.create();
  device.clock.offsetMs = 8 * DAY_MS;
  await launchAppAs(department.consultant, device);
  const row = await screen.findByRole('button', { name: /8 days/ });
  expect(within(row).UNSAFE_getAllByProps({ name: 'alert-circle' })).not.toEqual([]);
});

test('the queue is searched without diacritics', async () => {
  await department.submit();
  await department.submit(
    {},
    await enrolStudent(department.head, 'Şule Işık', department.consultant),
  );
  await launchAppAs(department.consultant);
  await expectText('2 waiting');
  await typeInto('Search by student or form', 'isik');
  await expectText('1 waiting');
  await expectText('Şule Işık');
});

test('the filter sheet offers the internship and the form', async () => {
  await department.submit();
  await launchAppAs(department.consultant);
  await press('Filter');
  await expectText('Internship');
  await expectText('Form');
});

test("a head removes the filter of one consultant's queue in one tap", async () => {
  await department.submit();
  await department.submit({}, await enrolStudent(department.head, 'Şule Işık'));
  await launchAppAs(department.head);
  await press(/1 form waiting/);
  await expectText('1 waiting');
  await press(/^Remove filter/);
  await expectText('2 waiting');
});

test('a head withdraws an approval with a reason', async () => {
  const [submission] = await submitForms(1);
  await department.approve(submission);
  await launchAppAs(department.head);
  await openTab('Reports');
  await press('All forms');
  await press('Approved', 'radio');
  await press(/Birth record/);
  await press('Withdraw approval');
  await typeInto('Reason', 'Approved by mistake.');
  await press('Return to review');
  await expectText('You wrote: “Approved by mistake.”');
  await expectStatuses(['pending']);
});
