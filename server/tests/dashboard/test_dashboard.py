from datetime import timedelta

from tests.problem_reports.test_problem_reports import send_report


def test_pending_submission_is_overdue_after_seven_days(department, clock):
    department.submit()
    clock.now += timedelta(days=7)
    assert department.head.get("/dashboard")["overdue_count"] == 0
    clock.now += timedelta(days=1)
    assert department.head.get("/dashboard")["overdue_count"] == 1


def test_longest_queue_comes_first(department):
    department.submit()
    department.approve(department.submit())
    for _ in range(2):
        department.submit(department.other_student)
    queues = department.head.get("/dashboard")["longest_queues"]
    assert [(queue["consultant_name"], queue["pending_count"]) for queue in queues] == [
        ("Berna", 2),
        ("Ayse", 1),
    ]


def test_students_without_a_consultant_are_counted_with_their_submissions(department):
    department.submit()
    department.submit(department.enrol_student("Ece"))
    dashboard = department.head.get("/dashboard")
    assert (dashboard["unassigned_student_count"], dashboard["unassigned_pending_count"]) == (1, 1)


def test_student_of_a_deactivated_consultant_is_unassigned(department):
    department.enrol_student("Ece", department.consultant)
    department.head.patch(f"/users/{department.consultant.id}", {"active": False})
    assert department.head.get("/dashboard")["unassigned_student_count"] == 1


def test_deactivated_student_is_not_counted(department):
    department.enrol_student("Ece")
    department.head.patch(f"/users/{department.student.id}", {"active": False})
    assert department.head.get("/dashboard")["student_count"] == 1


def test_closed_problem_report_is_not_counted(department):
    send_report(department.student)
    report = send_report(department.student).json()
    department.head.patch(f"/problem-reports/{report['id']}", {"status": "closed"})
    assert department.head.get("/dashboard")["open_problem_count"] == 1


def test_submission_for_a_deactivated_consultant_has_no_reviewer(department):
    department.submit()
    department.head.patch(f"/users/{department.consultant.id}", {"active": False})
    dashboard = department.head.get("/dashboard")
    assert (dashboard["unassigned_pending_count"], dashboard["longest_queues"]) == (1, [])
