import pytest

from tests.reports.csv_reading import read_csv

PATH = "/reports/students"


def test_every_view_gives_the_same_counts(department):
    internship_id = department.internship["id"]
    for _ in range(3):
        department.approve(department.submit())
    department.reject(department.submit())
    department.submit()

    (goal,) = department.student.get("/sync")["goals"]
    (listed,) = department.consultant.list_items(PATH)
    (by_goal,) = department.head.list_items("/reports/goals", internship_id=internship_id)
    (by_internship,) = department.head.list_items("/reports/internships")
    (exported,) = read_csv(department.consultant, PATH, internship_id=internship_id)

    for row in (goal, listed, by_goal, by_internship):
        assert (row["approved_count"], row["pending_count"]) == (3, 1)
    assert {row["progress_percent"] for row in (goal, listed, by_internship)} == {15}
    assert (exported["Births"], exported["Pending forms"], exported["Progress (%)"]) == (
        "3",
        "1",
        "15",
    )


def test_progress_is_the_mean_of_capped_percentages_rounded_down(department):
    goals = [department.goal, department.create_goal("One", 1), department.create_goal("Three", 3)]
    department.update_template(goal_rules=[{"goal_id": goal["id"]} for goal in goals])
    for _ in range(2):
        department.approve(department.submit())
    (row,) = department.consultant.list_items(PATH)
    assert (row["progress_percent"], row["goals_met_percent"]) == ((10 + 100 + 66) // 3, 33)


@pytest.mark.parametrize(("day_count", "expected"), [(13, None), (14, 14)])
def test_student_is_inactive_after_14_days_without_a_form(department, clock, day_count, expected):
    department.submit()
    clock.advance(days=day_count)
    assert department.consultant.list_items(PATH)[0]["inactive_day_count"] == expected


def test_student_enrolled_today_in_a_running_internship_is_not_inactive(department):
    department.enrol_student("Ece")
    assert department.head.list_items(PATH)[0]["inactive_day_count"] is None


def test_pending_submissions_of_another_enrollment_are_counted_separately(department):
    department.submit()
    internship = department.create_internship("EBE-403")
    department.enrol_student("Elif", department.consultant, internship)
    (row,) = department.consultant.list_items(PATH, internship_id=internship["id"])
    assert (row["pending_count"], row["other_pending_count"]) == (0, 1)


def test_list_prefers_the_running_enrollment(department):
    past = department.create_internship("PAST", "2026-10-01", "2026-12-01")
    department.enrol_student("Elif", department.consultant, past)
    assert [row["internship_code"] for row in department.head.list_items(PATH)] == ["PAST"]
    student_id = department.student.id
    assert [row["internship_code"] for row in department.head.list_items(PATH)] == ["EBE-402"]
    assert len(department.head.list_items(PATH, student_id=student_id)) == 2


def test_ended_internship_marks_nobody(department):
    past = department.create_internship("PAST", "2026-10-01", "2026-12-01")
    department.enrol_student("Elif", department.consultant, past)
    (row,) = department.head.list_items(PATH)
    assert (row["inactive_day_count"], row["behind_goal_count"]) == (None, 0)


def test_withdrawn_enrollment_is_omitted(department):
    department.head.patch(
        f"/enrollments/{department.student.enrollment_id}", {"status": "withdrawn"}
    )
    assert department.head.list_items(PATH, internship_id=department.internship["id"]) == []


def test_consultant_reports_only_on_assigned_students(department):
    department.submit()
    department.submit(department.other_student)
    assert [row["full_name"] for row in department.consultant.list_items(PATH)] == ["Elif"]
    assert department.consultant.list_items(PATH, student_id=department.other_student.id) == []


def test_rows_are_in_the_alphabetical_order_of_the_language(department):
    for student, name in ((department.student, "Zehra"), (department.other_student, "Çağla")):
        department.head.patch(f"/users/{student.id}", {"full_name": name})
    assert [row["Ad soyad"] for row in read_csv(department.head, PATH, "tr")] == ["Çağla", "Zehra"]


def test_other_department_receives_403(department, other_department):
    path = f"{PATH}?internship_id={department.internship['id']}"
    assert other_department.head.request("GET", path).status_code == 403


@pytest.mark.parametrize("name", ["students", "filters", "internships", "weekly-reviews"])
def test_student_receives_403(department, name):
    assert department.student.request("GET", f"/reports/{name}").status_code == 403
