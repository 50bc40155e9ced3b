import '@tests/support/preloadHeadScreens';

import { screen } from '@testing-library/react-native';

import { launchAppAs, openTab } from '@tests/support/app';
import { buildEmail, createDepartment } from '@tests/support/department';

async function createDepartmentOf400() {
  const department = await createDepartment();
  const rows = Array.from({ length: 400 }, (_, index) => ({
    email: buildEmail('student'),
    full_name: `Ada Number ${index}`,
    student_number: String(index),
    internship_code: department.internship.code,
    consultant_email: department.consultant.profile.email,
  }));
  await department.head.api.post('/enrol', { rows });
  return department;
}

test.each([
  ['Students', 'consultant'],
  ['People', 'head'],
] as const)('%s mounts only the visible rows of 400 students', async (tab, role) => {
  await launchAppAs((await createDepartmentOf400())[role]);
  await openTab(tab);
  expect((await screen.findAllByText(/^Ada Number/)).length).toBeLessThan(40);
});
