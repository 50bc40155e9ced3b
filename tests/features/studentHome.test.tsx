import { screen } from '@testing-library/react-native';

import { expectText, launchAppAs, openTab, press } from '@tests/support/app';
import {
  createDepartment,
  createEmptyDepartment,
  createInternship,
  enrolStudent,
  getDate,
} from '@tests/support/department';

test('Home invites a first form when there is no form and no goal', async () => {
  const head = await createEmptyDepartment();
  await createInternship(head);
  await launchAppAs(await enrolStudent(head, 'Elif Kaya'));
  await expectText('No forms yet — start your first form');
});

test('a rejected form opens from Home in the editor, with the reason', async () => {
  const department = await createDepartment();
  await department.reject(await department.submit({ weight: 325 }));
  await launchAppAs(department.student);
  await press(/Birth record/);
  await expectText('Please check the birth weight.');
  expect(screen.getByLabelText('Birth weight')).toHaveDisplayValue('325');
});

test('Goals lists an unmet goal above a met one', async () => {
  const { head, student, internship, goal, submit, approve } = await createDepartment();
  await head.api.patch(`/goals/${goal.id}`, { target_count: 1 });
  await head.api.post('/goals', { internship_id: internship.id, title: 'Visits', target_count: 5 });
  await approve(await submit());
  await launchAppAs(student);
  await openTab('Goals');
  await expectText('1 of 2 goals met');
  const titles = screen.getAllByText(/^(Births|Visits)$/).map(({ props }) => props.children);
  expect(titles).toEqual(['Visits', 'Births']);
});

test('Home reports a withdrawn enrollment, and has no next goal', async () => {
  const { head, student } = await createDepartment();
  await head.api.patch(`/enrollments/${student.enrollmentId}`, { status: 'withdrawn' });
  await launchAppAs(student);
  await expectText('Your enrolment in this internship was withdrawn');
  expect(screen.queryByText(/ended|Next goal/)).toBeNull();
});

test('Home reports an enrollment that was completed before the end date', async () => {
  const { head, student } = await createDepartment();
  await head.api.patch(`/enrollments/${student.enrollmentId}`, { status: 'completed' });
  await launchAppAs(student);
  await expectText(/· completed$/);
});

test('Home reports a deactivated internship, and has no next goal', async () => {
  const { head, student, internship } = await createDepartment();
  await head.api.patch(`/internships/${internship.id}`, { active: false });
  await launchAppAs(student);
  await expectText(/closed early/);
  expect(screen.queryByText('Next goal')).toBeNull();
});

test.each([
  { targetCount: 1, startOffset: 0, expected: '1 more to send' },
  { targetCount: 1, startOffset: -140, expected: 'Behind · 1 more to send' },
  { targetCount: 40, startOffset: 0, expected: '2 a week to finish' },
])(
  'the pace of $targetCount forms in 20 weeks is $expected',
  async ({ targetCount, startOffset, expected }) => {
    const { head, student, internship, goal } = await createDepartment();
    await head.api.patch(`/internships/${internship.id}`, {
      start_date: getDate(startOffset),
      end_date: getDate(139),
    });
    await head.api.patch(`/goals/${goal.id}`, { target_count: targetCount });
    await launchAppAs(student);
    await expectText(expected);
  },
);
