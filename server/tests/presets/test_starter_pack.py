from concurrent.futures import ThreadPoolExecutor

import pytest

from pinard.presets.content import load_preset
from tests.support.graduation import approve_forms, create_requirement, list_totals

PATH = "/presets/midwifery"
BIRTH_VALUES = {
    "date": "2027-03-01",
    "part": "conducted",
    "simulated": False,
    "presentation": "cephalic",
    "episiotomy": False,
    "repair": False,
    "at_risk": False,
}
EVERY_CONDITION = {"presentation": "breech", "episiotomy": True, "repair": True, "at_risk": True}


def apply_preset(department, form_keys, **overrides):
    body = {"internship_id": department.internship["id"], "form_keys": form_keys}
    return department.head.post(PATH, body | overrides)


def count_rows(department):
    paths = ("/requirements", "/goals", "/templates")
    return [len(department.head.list_items(path)) for path in paths]


def find_template(department, preset_key):
    return next(
        t for t in department.head.list_items("/templates") if t["preset_key"] == preset_key
    )


@pytest.mark.parametrize("language", ["en", "tr"])
def test_every_requirement_has_a_goal_after_all_seven_forms(department, language):
    preset = apply_preset(department, list(load_preset(language).forms), language=language)
    assert [form["is_added"] for form in preset["forms"]] == [True] * 7
    assert [item["has_goal"] for item in preset["requirements"]] == [True] * 12


def test_second_application_in_another_language_adds_nothing(department):
    apply_preset(department, ["birth", "labour"])
    row_counts = count_rows(department)
    apply_preset(department, ["birth", "labour"], language="tr")
    assert count_rows(department) == row_counts


def test_concurrent_applications_add_each_row_once(department):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: apply_preset(department, ["birth"]), range(3)))
    assert count_rows(department) == [12, 1 + 5, 1 + 1]


def test_later_form_shares_an_existing_goal_and_keeps_its_target(department):
    apply_preset(department, ["birth"], goal_targets={"at_risk_care": 7})
    apply_preset(department, ["postnatal"], goal_targets={"at_risk_care": 9})
    goals = department.head.list_items("/goals")
    assert [goal["target_count"] for goal in goals if goal["title"] == "At-risk women"] == [7]


def test_requirement_with_the_same_title_is_reused(department):
    create_requirement(department, "births conducted", 35)
    preset = department.head.post(PATH, {})
    assert preset["requirements"][2]["target_count"] == 35
    assert count_rows(department)[0] == 12


def test_turkish_pack_has_turkish_labels(department):
    apply_preset(department, ["birth"], language="tr")
    template = find_template(department, "birth")
    assert template["title"] == "Doğum kaydı"
    assert template["fields"][2]["option_labels"]["assisted"] == "Yardım etti"


@pytest.mark.parametrize(
    ("answers", "expected_titles"),
    [
        ({}, ["Births conducted"]),
        ({"part": "assisted"}, ["Births assisted"]),
        ({"part": "observed"} | EVERY_CONDITION, []),
        (
            EVERY_CONDITION,
            ["Births conducted", "Breech births", "Episiotomy and repair", "At-risk women"],
        ),
        ({"simulated": True} | EVERY_CONDITION, ["Breech births", "Episiotomy and repair"]),
    ],
)
def test_birth_counts_toward_each_requirement_that_it_meets(department, answers, expected_titles):
    apply_preset(department, ["birth"])
    template_id = find_template(department, "birth")["id"]
    approve_forms(department, 1, template_id=template_id, values=BIRTH_VALUES | answers)
    titles = [item["title"] for item in list_totals(department) if item["total_count"]]
    assert titles == expected_titles


def test_unknown_form_is_refused(department):
    body = {"internship_id": department.internship["id"], "form_keys": ["dentistry"]}
    response = department.head.request("POST", PATH, body)
    assert response.json()["details"]["fields"] == {"form_keys": "unknown_form"}


def test_internship_of_another_department_adds_nothing(department, other_department):
    body = {"internship_id": other_department.internship["id"], "form_keys": ["birth"]}
    assert department.head.request("POST", PATH, body).status_code == 403
    assert count_rows(department)[0] == 0
