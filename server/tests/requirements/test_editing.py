import pytest

from tests.support.graduation import add_prior_credit, create_requirement, list_totals


def build_alternative(other, target_count=30):
    return {"target_count": target_count, "other_requirement_id": other["id"], "other_count": 20}


def patch_requirement(actor, requirement, body):
    return actor.request("PATCH", f"/requirements/{requirement['id']}", body)


@pytest.fixture
def requirement(department):
    alternative = build_alternative(create_requirement(department, "Assisted", 20))
    return create_requirement(department, alternative=alternative)


def test_patch_keeps_an_omitted_alternative(department, requirement):
    response = patch_requirement(department.head, requirement, {"title": "Conducted"})
    assert response.json() == requirement | {"title": "Conducted"}


def test_null_removes_the_alternative(department, requirement):
    response = patch_requirement(department.head, requirement, {"alternative": None})
    assert response.json()["alternative"] is None


def test_target_must_stay_above_the_alternative(department, requirement):
    response = patch_requirement(department.head, requirement, {"target_count": 30})
    assert response.json()["details"]["fields"] == {"alternative.target_count": "not_below_target"}
    assert department.head.list_items("/requirements")[1] == requirement


def test_alternative_cannot_name_its_own_requirement(department, requirement):
    body = {"alternative": build_alternative(requirement)}
    assert patch_requirement(department.head, requirement, body).status_code == 422


def test_alternative_cannot_name_another_department(department, other_department, requirement):
    body = {"alternative": build_alternative(create_requirement(other_department))}
    assert patch_requirement(department.head, requirement, body).status_code == 403


def test_consultant_cannot_edit_a_requirement(department, requirement):
    response = patch_requirement(department.consultant, requirement, {"target_count": 99})
    assert response.status_code == 403


def test_only_the_head_records_prior_credit(department, requirement):
    body = {"requirement_id": requirement["id"], "credit_count": 5, "note": "Transfer"}
    path = f"/students/{department.student.id}/prior-credits"
    for actor in (department.student, department.consultant):
        assert actor.request("POST", path, body).status_code == 403


def test_deleted_prior_credit_leaves_the_total(department, requirement):
    credit = add_prior_credit(department, requirement, 5)
    department.head.call("DELETE", f"/prior-credits/{credit['id']}")
    assert list_totals(department)[1]["prior_count"] == 0


def test_prior_credit_is_audited_with_its_count(department, requirement, sql):
    credit = add_prior_credit(department, requirement, 5)
    department.head.call("DELETE", f"/prior-credits/{credit['id']}")
    query = "SELECT action, details -> 'credit_count' FROM audit_events WHERE entity_id = %s"
    assert set(sql.execute(query, [credit["id"]])) == {("created", 5), ("deleted", 5)}
