import { screen } from '@testing-library/react-native';

import type { Enrollment, Internship, Page } from '@/api/types';
import type { Course } from '@/features/setup/types';
import '@tests/support/preloadHeadScreens';
import { expectText, launchAppAs, openTab, press, typeInto } from '@tests/support/app';
import {
  createDepartment,
  createEmptyDepartment,
  getDate,
  type Department,
} from '@tests/support/department';
import { pickDate, pickOption } from '@tests/support/formInputs';

async function openInternship({ head }: Department) {
  await launchAppAs(head);
  await openTab('Setup');
  await press(/EBE-402/);
}

test('an empty department gets a course, an internship and a goal', async () => {
  await launchAppAs(await createEmptyDepartment());
  await openTab('Setup');
  await expectText('No internships set up');
  await press('Courses', 'radio');
  await press('Add a course');
  await typeInto('Course title', 'Labour and birth');
  await typeInto('Course code', 'EBE-4');
  await typeInto('Term', 'Spring');
  await press('Save');
  await expectText('EBE-4 · Spring');
  await press('Internships', 'radio');
  await press('Add an internship');
  await typeInto('Internship code', 'EBE-402');
  await typeInto('Site', 'City Hospital');
  await typeInto('Unit', 'Labour ward');
  await pickDate('First day', getDate());
  await pickDate('Last day', getDate(60));
  await press('Save');
  await press('Add a goal');
  await typeInto('Goal title', 'Births');
  await typeInto('Target', '20');
  await press('Save');
  await expectText('Target 20');
});

describe('in a department with an internship', () => {
  let department: Department;

  beforeEach(async () => {
    department = await createDepartment();
  });

  test('a last day before the first day blocks Save', async () => {
    await openInternship(department);
    await press('Edit');
    await pickDate('Last day', getDate(-40));
    await press('Save');
    await expectText('The last day cannot be before the first.');
  });

  test('closing completes the enrollments', async () => {
    await openInternship(department);
    await press('Close internship');
    await expectText('Today becomes the last day of this internship.');
    await press('Close internship');
    await expectText('1 student has completed it');
    const { items } = await department.head.api.get<Page<unknown>>('/enrollments');
    expect(items).toMatchObject([{ status: 'completed' }]);
  });

  test('an internship that is closed early is shown as ended on the same day', async () => {
    await department.head.api.post(`/internships/${department.internship.id}/close`, {});
    await openInternship(department);
    await expectText('Ended');
    expect(screen.queryByText('Running')).toBeNull();
  });

  test('a later last day reopens a closed internship', async () => {
    await department.head.api.post(`/internships/${department.internship.id}/close`, {});
    await openInternship(department);
    await press('Edit');
    await pickDate('Last day', getDate(7));
    await press('Save');
    await expectText('1 student enrolled');
  });

  test('a new course for a copy starts with the title of the old one', async () => {
    const { items } = await department.head.api.get<Page<Course>>('/courses');
    await openInternship(department);
    await press('Copy to new dates');
    await screen.findByLabelText('Internship code');
    await pickOption('Course', '');
    expect(await screen.findByLabelText('Course title')).toHaveDisplayValue(items[0]!.title);
  });

  test('the copy of a closed internship asks for its term', async () => {
    await department.head.api.post(`/internships/${department.internship.id}/close`, {});
    await openInternship(department);
    await press('Copy to new dates');
    expect(await screen.findByLabelText('Term')).toHaveDisplayValue('');
  });

  test('a closed internship counts its completed students', async () => {
    await department.head.api.post(`/internships/${department.internship.id}/close`, {});
    await openInternship(department);
    await expectText('1 student has completed it');
  });

  describe('with a copy of the internship', () => {
    let copy: Internship;

    beforeEach(async () => {
      const { head, internship } = department;
      copy = await head.api.post(`/internships/${internship.id}/copy`, {
        course_id: internship.course_id,
        code: 'EBE-502',
        site_name: internship.site_name,
        unit: internship.unit,
        start_date: getDate(90),
        end_date: getDate(150),
      });
    });

    async function openEnrollmentCopy() {
      await launchAppAs(department.head);
      await openTab('Setup');
      await press(/EBE-502/);
      await press(/Enrol from another internship/);
    }

    async function copyEnrollments() {
      await openEnrollmentCopy();
      await press('Enrol 1 student');
      await screen.findAllByText('1 student enrolled');
      const path = `/enrollments?internship_id=${copy.id}`;
      return (await department.head.api.get<Page<Enrollment>>(path)).items;
    }

    test('a class is enrolled in the copy with its consultants', async () => {
      expect(await copyEnrollments()).toMatchObject([{ consultant_name: 'Ayşe Arslan' }]);
    });

    test('a deactivated consultant is not assigned in the copy', async () => {
      const { head, consultant } = department;
      await head.api.patch(`/users/${consultant.profile.id}`, { active: false });
      expect(await copyEnrollments()).toMatchObject([{ consultant_id: null }]);
    });

    test('a withdrawn student is not enrolled in the copy', async () => {
      const { api } = department.head;
      const { items } = await api.get<Page<Enrollment>>('/enrollments');
      await api.patch(`/enrollments/${items[0]!.id}`, { status: 'withdrawn' });
      await openEnrollmentCopy();
      await expectText('That internship has no more students to enrol here.');
    });
  });
});
