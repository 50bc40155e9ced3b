"""A head can neither see nor change the setup, people and reports of another department."""

import pytest

from tests.internships.test_lifecycle import build_copy_request
from tests.problem_reports.test_problem_reports import encode_image, send_report

LIST_PATHS = [
    "/users",
    "/courses",
    "/internships",
    "/goals",
    "/templates",
    "/enrollments",
    "/problem-reports",
    "/audit-events",
]


@pytest.fixture
def requests(department, other_department):
    """Requests that name the rows of `department`, and that only its head may make."""
    internship_path = f"/internships/{department.internship['id']}"
    template_path = f"/templates/{department.template['id']}"
    report = send_report(department.student, encode_image()).json()
    enrollment_id = department.student.enrollment_id
    goal = {"internship_id": department.internship["id"], "title": "Goal", "target_count": 1}
    transfer = {
        "from_consultant_id": department.consultant.id,
        "to_consultant_id": other_department.head.id,
    }
    return [
        ("PATCH", f"/users/{department.student.id}", {"full_name": "Changed"}),
        ("PATCH", f"/courses/{department.course['id']}", {"active": False}),
        ("PATCH", internship_path, {"active": False}),
        ("POST", f"{internship_path}/copy", build_copy_request(other_department)),
        ("POST", f"{internship_path}/close", {}),
        ("POST", "/internships", build_copy_request(department)),
        ("POST", "/goals", goal),
        ("PATCH", f"/goals/{department.goal['id']}", {"target_count": 1}),
        ("PUT", template_path, department.build_template()),
        ("PATCH", template_path, {"active": False}),
        ("POST", f"{template_path}/rule-preview", {"goal_rules": []}),
        ("PATCH", f"/enrollments/{enrollment_id}", {"status": "withdrawn"}),
        ("POST", "/enrollments/assign", {"enrollment_ids": [enrollment_id], "consultant_id": None}),
        ("POST", "/enrollments/transfer", transfer),
        ("GET", f"/problem-reports/{report['id']}", None),
        ("GET", report["image_path"], None),
        ("PATCH", f"/problem-reports/{report['id']}", {"status": "closed"}),
    ]


def list_permitted(actor, requests):
    return [request for request in requests if actor.request(*request).status_code != 403]


def test_head_of_another_department_gets_403(other_department, requests):
    assert list_permitted(other_department.head, requests) == []


def test_consultant_gets_403(department, requests):
    head_pages = [("GET", "/dashboard"), ("GET", "/audit-events")]
    assert list_permitted(department.consultant, requests + head_pages) == []


def test_lists_of_two_heads_share_no_row(department, other_department, requests):
    for path in LIST_PATHS:
        own_ids, other_ids = (
            {row["id"] for row in head.list_items(path)}
            for head in (department.head, other_department.head)
        )
        assert own_ids
        assert own_ids.isdisjoint(other_ids), path


def test_dashboard_counts_nothing_of_another_department(department, other_department, requests):
    department.submit()
    dashboard = other_department.head.get("/dashboard")
    assert (dashboard["student_count"], dashboard["open_problem_count"]) == (0, 0)
    assert dashboard["longest_queues"] == []
