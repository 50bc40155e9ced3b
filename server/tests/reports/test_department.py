from datetime import UTC, datetime

import pytest

from tests.reports.csv_reading import read_csv


def get_consultant_row(department, name="Ayse", **params):
    rows = department.head.list_items("/reports/consultants", **params)
    return next(row for row in rows if row["full_name"] == name)


def test_consultant_figures(department, clock):
    uploads = [department.submit() for _ in range(4)]
    for upload, hours in zip(uploads, (1, 1), strict=False):
        clock.advance(hours=hours)
        department.approve(upload)
    clock.advance(hours=30)
    department.reject(uploads[2])
    assert get_consultant_row(department) == {
        "id": department.consultant.id,
        "full_name": "Ayse",
        "student_count": 1,
        "pending_count": 1,
        "oldest_submitted_at": "2027-03-12T09:00:00Z",
        "reviewed_count": 3,
        "rejection_percent": 33.3,
        "median_review_hours": 2.0,
    }


def test_rejection_still_counts_after_the_correction_is_approved(department):
    upload = department.submit()
    department.reject(upload)
    department.approve(department.submit(id=upload["id"], revision=2))
    assert get_consultant_row(department)["rejection_percent"] == 50


def test_decision_belongs_to_the_reviewer(department):
    department.approve(department.submit(), department.head)
    assert get_consultant_row(department)["rejection_percent"] is None
    assert get_consultant_row(department, "Nur Aydın")["reviewed_count"] == 1


def test_backlog_without_a_consultant_has_its_own_row(department):
    department.submit(department.enrol_student("Ece"))
    (row,) = read_csv(department.head, "/reports/consultants")
    assert (row["Name"], row["Oldest pending form"]) == ("No consultant", "2027-03-12 12:00")


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [
        ({"start_date": "2027-03-13", "end_date": "2027-03-13"}, 1),
        ({"end_date": "2027-03-12"}, 0),
        ({"start_date": "2027-03-14"}, 0),
        ({"term": "Spring 2027"}, 1),
        ({"term": "Autumn 2026"}, 0),
    ],
)
def test_filters_use_the_term_and_the_department_date(department, clock, params, expected_count):
    upload = department.submit()
    clock.now = datetime(2027, 3, 12, 22, 30, tzinfo=UTC)
    department.approve(upload)
    assert get_consultant_row(department, **params)["reviewed_count"] == expected_count


def test_reversed_period_returns_422(department):
    path = "/reports/internships?start_date=2027-03-02&end_date=2027-03-01"
    assert department.head.request("GET", path).status_code == 422


def test_consultant_cannot_report_on_consultants(department):
    assert department.consultant.request("GET", "/reports/consultants").status_code == 403


def test_weekly_reviews_default_to_eight_weeks_that_start_on_the_local_monday(department, clock):
    department.approve(department.submit())
    clock.now = datetime(2027, 3, 14, 21, 30, tzinfo=UTC)
    department.reject(department.submit())
    weeks = department.head.list_items("/reports/weekly-reviews")
    assert len(weeks) == 8
    assert weeks[-3:] == [
        {"week_start": "2027-03-01", "approved_count": 0, "rejected_count": 0},
        {"week_start": "2027-03-08", "approved_count": 1, "rejected_count": 0},
        {"week_start": "2027-03-15", "approved_count": 0, "rejected_count": 1},
    ]


def test_weekly_submissions_span_the_internship_until_today(department):
    department.submit()
    internship_id = department.internship["id"]
    rows = read_csv(
        department.consultant, "/reports/weekly-submissions", internship_id=internship_id
    )
    assert [row["Pending forms"] for row in rows] == ["0", "0", "0", "0", "1"]


@pytest.mark.parametrize("name", ["students", "goals", "internships", "weekly-reviews"])
def test_csv_has_the_rows_of_the_json_report(department, name):
    department.approve(department.submit())
    path, params = f"/reports/{name}", {"internship_id": department.internship["id"]}
    assert len(read_csv(department.head, path, "tr", **params)) == 1
    assert len(department.head.list_items(path, **params)) == 1


def test_filter_options_follow_row_policies(department):
    department.create_internship("OTHER")
    department.submit()
    options = department.consultant.get("/reports/filters")
    assert [internship["code"] for internship in options["internships"]] == ["EBE-402"]
