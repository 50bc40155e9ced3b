import { screen } from '@testing-library/react-native';

import { expectText, launchAppAs, openTab, press } from '@tests/support/app';
import {
  createDepartment,
  createEmptyDepartment,
  createInternship,
  enrolStudent,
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
