import pytest

from tests.support.graduation import (
    add_prior_credit,
    approve_forms,
    create_linked_requirement,
    create_requirement,
)

PATH = "/reports/graduation"


@pytest.fixture(autouse=True)
def two_classes(department):
    """Elif, of 2027, has met the only mandatory requirement; Zeynep, of 2028, has not."""
    requirement = create_linked_requirement(department, target_count=3)
    create_requirement(department, "=Assisted", 20, is_mandatory=False)
    approve_forms(department, 1)
    add_prior_credit(department, requirement, 2)
    department.head.patch(f"/users/{department.student.id}", {"graduation_year": 2027})
    department.head.patch(f"/users/{department.other_student.id}", {"graduation_year": 2028})


def get_short_counts(department, **query):
    students = department.head.get(PATH, **query)["students"]
    return {student["full_name"]: student["short_count"] for student in students}


def test_short_count_ignores_optional_requirements(department):
    assert get_short_counts(department) == {"Elif": 0, "Zeynep": 1}


def test_report_is_filtered_by_graduation_year(department):
    assert get_short_counts(department, graduation_year=2028) == {"Zeynep": 1}


def test_next_class_skips_past_years(department):
    department.head.patch(f"/users/{department.student.id}", {"graduation_year": 2026})
    assert get_short_counts(department, is_next_class=True) == {"Zeynep": 1}


def test_deactivated_student_is_omitted(department):
    department.head.patch(f"/users/{department.other_student.id}", {"active": False})
    assert get_short_counts(department) == {"Elif": 0}


def test_summary_counts_the_next_class_only(department):
    create_requirement(department, "Breech births", 1)
    expected = {"graduation_year": 2027, "student_count": 1, "short_student_count": 1}
    assert department.head.get(f"{PATH}/summary") == expected


def test_csv_has_totals_and_prior_credit(department):
    response = department.head.request("GET", PATH, params={"format": "csv"})
    header, *rows = response.content.decode("utf-8-sig").splitlines()
    assert ",Births (3),'=Assisted (20),Births: of which prior credit," in header
    assert rows == ["no-Elif,Elif,2027,0,3,0,2,0", "no-Zeynep,Zeynep,2028,1,0,0,0,0"]


@pytest.mark.parametrize("path", [PATH, f"{PATH}/summary"])
def test_report_is_for_the_head_only(department, path):
    for actor in (department.student, department.consultant):
        assert actor.request("GET", path).status_code == 403
