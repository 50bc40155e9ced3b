import pytest

from tests.support.department import BIRTH_FIELDS

REQUIRED_APGAR = {"key": "apgar", "label": "Apgar", "type": "number", "required": True}


def put_template(department, **overrides):
    path = f"/templates/{department.template['id']}"
    return department.head.request("PUT", path, department.build_template(**overrides))


def test_student_lists_the_current_version(department):
    department.update_template(title="Birth")
    (template,) = department.student.list_items("/templates")
    assert (template["version"], template["title"]) == (2, "Birth")


def test_submission_keeps_the_fields_of_its_version(department):
    upload = department.submit()
    department.update_template(fields=[REQUIRED_APGAR])
    fields = department.head.get(f"/submissions/{upload['id']}")["fields"]
    assert [field["key"] for field in fields] == [field["key"] for field in BIRTH_FIELDS]


def test_upload_is_validated_by_its_own_version(department):
    department.update_template(fields=[*BIRTH_FIELDS, REQUIRED_APGAR])
    uploads = [department.build_upload(template_version=version) for version in (1, 2)]
    assert [department.put_upload(upload).status_code for upload in uploads] == [200, 422]


def test_field_named_by_a_rule_becomes_required(department):
    rules = [{"goal_id": department.goal["id"], "conditions": {"episiotomy": True}}]
    fields = department.update_template(goal_rules=rules)["fields"]
    assert next(field for field in fields if field["key"] == "episiotomy")["required"] is True


def test_omitted_rules_are_kept(department):
    assert department.update_template(goal_rules=None)["goal_rules"] != []


@pytest.mark.parametrize("conditions", [{"missing": True}, {"part": "observed"}, {"note": "x"}])
def test_rule_that_cannot_match_returns_422(department, conditions):
    rules = [{"goal_id": department.goal["id"], "conditions": conditions}]
    assert put_template(department, goal_rules=rules).status_code == 422


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ([REQUIRED_APGAR, REQUIRED_APGAR], "duplicate_key"),
        ([REQUIRED_APGAR | {"key": "note"}], "type_changed"),
        ([REQUIRED_APGAR | {"min": 2, "max": 1}], "min_above_max"),
        ([REQUIRED_APGAR | {"type": "choice"}], "options_missing"),
    ],
)
def test_invalid_fields_return_422(department, fields, expected_error):
    errors = put_template(department, fields=fields).json()["details"]["fields"]
    assert list(errors.values()) == [expected_error]


def test_stale_base_version_returns_409(department):
    department.update_template()
    assert put_template(department, base_version=1).status_code == 409
