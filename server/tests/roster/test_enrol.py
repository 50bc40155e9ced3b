import pytest

ROW = {
    "email": "ece.tan@example.edu",
    "full_name": "Ece Tan",
    "student_number": "00417",
    "internship_code": "ebe-402",
}


def enrol_rows(department, *rows, path="/enrol"):
    results = department.head.post(path, {"rows": list(rows)})["rows"]
    return [result["error_code"] or result["status"] for result in results]


def test_valid_row_is_imported_and_invalid_row_skipped(department):
    assert enrol_rows(department, ROW | {"email": "ece"}, ROW) == ["invalid_email", "created"]
    (student,) = department.head.list_items("/users", role="student")
    assert student["student_number"] == "00417"


def test_dry_run_writes_nothing(department):
    assert enrol_rows(department, ROW, path="/enrol?dry_run=true") == ["created"]
    assert department.head.list_items("/users", role="student") == []


def test_second_import_changes_nothing(department):
    enrol_rows(department, ROW)
    assert enrol_rows(department, ROW | {"email": "Ece.Tan@Example.edu "}) == ["unchanged"]


def test_known_student_gains_an_enrollment(department):
    department.create_internship("EBE-403")
    assert enrol_rows(department, ROW, ROW | {"internship_code": "EBE-403"}) == [
        "created",
        "enrolled",
    ]


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({}, "duplicate_row"),
        ({"internship_code": "EBE-42"}, "unknown_internship"),
        ({"consultant_email": "nobody@example.edu"}, "unknown_consultant"),
        ({"email": "nur@example.edu"}, "email_belongs_to_staff"),
        ({"email": "other@example.edu"}, "student_number_taken"),
        ({"student_number": "417"}, "student_number_mismatch"),
        ({"full_name": " "}, "invalid_full_name"),
    ],
)
def test_row_error(department, changes, expected_error):
    assert enrol_rows(department, ROW, ROW | changes)[1] == expected_error


def test_closed_internship_accepts_no_new_student(department):
    department.head.post(f"/internships/{department.internship['id']}/close", {})
    assert enrol_rows(department, ROW) == ["internship_closed"]


def test_preview_reports_an_address_of_another_department(department, other_department):
    row = ROW | {"email": other_department.head.email}
    assert enrol_rows(department, row, path="/enrol?dry_run=true") == ["email_unavailable"]
