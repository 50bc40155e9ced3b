import pytest

from tests.support.graduation import (
    add_prior_credit,
    approve_forms,
    create_linked_requirement,
    create_requirement,
    list_totals,
)


@pytest.fixture
def requirement(department):
    return create_linked_requirement(department)


@pytest.fixture
def two_placements(department, requirement):
    """Return 30 approved births under the consultant, and 10 under the other consultant."""
    internship_id = department.create_internship("EBE-403")["id"]
    goal = department.create_goal(
        "Births", 10, internship_id=internship_id, requirement_id=requirement["id"]
    )
    body = department.build_template(
        internship_id=internship_id, goal_rules=[{"goal_id": goal["id"]}]
    )
    template = department.head.post("/templates", body)
    first_uploads = approve_forms(department, 30)
    second = department.enrol_student(
        "Elif", department.other_consultant, {"id": internship_id, "code": "EBE-403"}
    )
    return first_uploads, approve_forms(
        department, 10, enrollment_id=second.enrollment_id, template_id=template["id"]
    )


def test_both_consultants_see_the_total_of_all_enrollments(department, two_placements):
    for consultant in (department.consultant, department.other_consultant):
        (total,) = list_totals(department, consultant)
        assert (total["approved_count"], total["is_met"]) == (40, True)


def test_consultant_opens_only_the_forms_of_her_enrollment(department, two_placements):
    paths = [f"/submissions/{uploads[0]['id']}" for uploads in two_placements]
    assert [department.consultant.request("GET", p).status_code for p in paths] == [200, 403]
    assert [department.other_consultant.request("GET", p).status_code for p in paths] == [403, 200]


def test_only_approved_forms_count(department, requirement):
    department.approve(department.submit())
    department.reject(department.submit())
    department.submit()
    (total,) = list_totals(department)
    assert (total["total_count"], total["pending_count"], total["remaining_count"]) == (1, 1, 39)


def test_form_counts_once_when_two_of_its_goals_share_a_requirement(department, requirement):
    second_goal = department.create_goal("Night births", 5, requirement_id=requirement["id"])
    department.update_template(
        goal_rules=[{"goal_id": goal["id"]} for goal in (department.goal, second_goal)]
    )
    approve_forms(department, 2)
    assert list_totals(department)[0]["approved_count"] == 2


def test_total_is_not_capped_and_separates_prior_credit(department, requirement):
    approve_forms(department, 2)
    add_prior_credit(department, requirement, 40)
    add_prior_credit(department, requirement, 5)
    expected = {"approved_count": 2, "prior_count": 45, "total_count": 47, "remaining_count": 0}
    assert list_totals(department)[0].items() >= expected.items()


@pytest.mark.parametrize(
    ("conducted_count", "assisted_count", "is_met"),
    [(40, 1, True), (30, 20, True), (29, 50, False), (39, 19, False)],
)
def test_alternative_needs_both_counts(department, conducted_count, assisted_count, is_met):
    assisted = create_requirement(department, "Assisted", 20, is_mandatory=False)
    alternative = {"target_count": 30, "other_requirement_id": assisted["id"], "other_count": 20}
    conducted = create_requirement(department, "Conducted", 40, alternative=alternative)
    add_prior_credit(department, conducted, conducted_count)
    add_prior_credit(department, assisted, assisted_count)
    assert list_totals(department)[1]["is_met"] is is_met


def test_deactivated_goal_still_counts(department, requirement):
    approve_forms(department, 1)
    department.head.patch(f"/goals/{department.goal['id']}", {"active": False})
    assert list_totals(department)[0]["total_count"] == 1


def test_withdrawn_enrollment_still_counts(department, requirement):
    approve_forms(department, 1)
    path = f"/enrollments/{department.student.enrollment_id}"
    department.head.patch(path, {"status": "withdrawn"})
    assert list_totals(department)[0]["total_count"] == 1


def test_deactivated_requirement_is_omitted(department, requirement):
    department.head.patch(f"/requirements/{requirement['id']}", {"active": False})
    assert list_totals(department) == []


def test_snapshot_changes_with_prior_credit(department, requirement):
    etag = department.student.request("GET", "/sync").headers["ETag"]
    add_prior_credit(department, requirement, 7)
    response = department.student.request("GET", "/sync", headers={"If-None-Match": etag})
    assert response.json()["requirements"] == list_totals(department, department.head)


@pytest.mark.parametrize("resource", ["requirements", "prior-credits", "logbook"])
def test_unrelated_users_get_403(department, other_department, resource):
    path = f"/students/{department.student.id}/{resource}"
    readers = [department.other_student, department.other_consultant, other_department.head]
    assert [reader.request("GET", path).status_code for reader in readers] == [403] * 3


def test_function_returns_rows_to_related_users_only(
    department, other_department, requirement, sql
):
    add_prior_credit(department, requirement, 7)

    def count_rows(reader):
        sql.execute("SELECT set_config('pinard.user_id', %s, false)", [reader.id])
        query = "SELECT * FROM count_requirement_totals(%s::uuid[])"
        return sql.execute(query, [[department.student.id]]).rowcount

    readers = [department.other_student, department.other_consultant, other_department.head]
    assert [count_rows(reader) for reader in [department.consultant, *readers]] == [1, 0, 0, 0]
