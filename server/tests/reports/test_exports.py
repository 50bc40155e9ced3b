import codecs

import pytest

from tests.reports.csv_reading import download_csv, read_csv
from tests.support.department import BIRTH_FIELDS, BIRTH_VALUES

PATH = "/reports/submissions"


def read_forms(department, language="en", actor=None):
    return read_csv(actor or department.head, PATH, language, template_id=department.template["id"])


def test_file_is_utf8_with_a_byte_order_mark(department):
    department.head.patch(f"/users/{department.student.id}", {"full_name": "Gülşah Öztürk"})
    content = download_csv(department.head, "/reports/students")
    assert content.startswith(codecs.BOM_UTF8 + b"Name,")
    assert "\r\nGülşah Öztürk,".encode() in content


@pytest.mark.parametrize(("language", "expected"), [("tr", ";312,5;"), ("en", ",312.5,")])
def test_separators_follow_the_language(department, language, expected):
    department.submit(values=BIRTH_VALUES | {"weight": 312.5})
    text = download_csv(
        department.head, PATH, language, template_id=department.template["id"]
    ).decode()
    assert expected in text
    assert "sep=" not in text


@pytest.mark.parametrize("answer", ["=2+3", "+2", "-2+3", "@SUM(A1)", "＝2+3"])
def test_formula_stays_text(department, answer):
    department.submit(values=BIRTH_VALUES | {"note": answer})
    assert read_forms(department)[0]["Note"] == f"'{answer}"


def test_formula_in_a_heading_stays_text(department):
    department.update_template(fields=[{"key": "sum", "label": "=2+3", "type": "number"}])
    department.submit(template_version=2, values={"sum": -5})
    assert read_forms(department)[0]["'=2+3"] == "-5"


@pytest.mark.parametrize("language", ["en", "tr"])
def test_delimiters_and_line_breaks_stay_in_one_cell(department, language):
    note = 'a, b; "c"\nd'
    department.submit(values=BIRTH_VALUES | {"note": note})
    assert read_forms(department, language)[0]["Note"] == note


def test_false_is_an_answer_and_a_missing_answer_is_empty(department):
    department.submit(values=BIRTH_VALUES | {"episiotomy": False})
    (row,) = read_forms(department, "tr")
    assert (row["Episiotomy"], row["Note"], row["Durum"]) == ("Hayır", "", "Bekliyor")


def test_each_submission_is_exported_by_its_own_version(department, clock):
    department.submit()
    clock.advance(minutes=1)
    part = BIRTH_FIELDS[1] | {"label": "Role", "option_labels": {"conducted": "Led"}}
    department.update_template(fields=[part, {"key": "apgar", "label": "Apgar", "type": "number"}])
    department.submit(template_version=2, values={"part": "conducted", "apgar": 0})
    assert [(row["Role"], row["Apgar"], row["Birth weight"]) for row in read_forms(department)] == [
        ("conducted", "", "3250"),
        ("Led", "0", ""),
    ]


def test_consultant_exports_only_assigned_students(department):
    department.submit()
    department.submit(department.other_student)
    assert [row["Name"] for row in read_forms(department, actor=department.consultant)] == ["Elif"]


def test_template_of_another_department_returns_403(department, other_department):
    path = f"{PATH}?template_id={department.template['id']}"
    assert other_department.head.request("GET", path).status_code == 403


def test_series_is_one_cell_with_a_line_per_row(department):
    column = {"key": "temperature", "label": "Temperature", "type": "number", "unit": "°C"}
    series = {"key": "rows", "label": "Observations", "type": "series", "columns": [column]}
    department.update_template(fields=[series])
    rows = [
        {"date": "2027-03-01", "time": "08:00", "temperature": 36.8},
        {"date": "2027-03-01", "time": "09:00"},
    ]
    department.submit(template_version=2, values={"rows": rows})
    expected = "2027-03-01 08:00 | Temperature (°C): 36,8\n2027-03-01 09:00"
    assert read_forms(department, "tr")[0]["Observations"] == expected


def test_export_continues_past_the_first_fetch(department, monkeypatch):
    monkeypatch.setattr("pinard.exports.submissions.FETCH_ROW_COUNT", 2)
    submission_ids = {department.submit()["id"] for _ in range(5)}
    assert {row["Form ID"] for row in read_forms(department)} == submission_ids
