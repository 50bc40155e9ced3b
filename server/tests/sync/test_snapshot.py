import pytest

from pinard.sync.schemas import Snapshot


def get_etag(department):
    return department.student.request("GET", "/sync").headers["ETag"]


def test_snapshot_holds_only_own_submissions(department):
    upload = department.submit()
    department.submit(department.other_student)
    assert [item["id"] for item in department.student.get("/sync")["submissions"]] == [upload["id"]]


def test_snapshot_has_exactly_the_properties_of_its_schema(department):
    department.reject(department.submit())
    content = department.student.request("GET", "/sync").content
    (submission,) = Snapshot.model_validate_json(content, extra="forbid").submissions
    assert submission.history[-1].actor_name == "Ayse"


def test_snapshot_holds_every_template_version(department):
    department.update_template(title="Birth")
    templates = department.student.get("/sync")["templates"]
    assert {item["version"]: item["is_current"] for item in templates} == {1: False, 2: True}


def test_snapshot_names_the_consultant(department):
    assert department.student.get("/sync")["enrollments"][0]["consultant_name"] == "Ayse"


def test_unchanged_snapshot_returns_304(department):
    headers = {"If-None-Match": get_etag(department)}
    department.submit(department.other_student)
    assert department.student.request("GET", "/sync", headers=headers).status_code == 304


CHANGES = {
    "review": lambda department, upload: department.approve(upload),
    "template": lambda department, _: department.update_template(title="Birth"),
    "goal": lambda department, _: department.create_goal("Episiotomy", 4),
    "internship": lambda department, _: department.head.patch(
        f"/internships/{department.internship['id']}", {"unit": "Theatre"}
    ),
    "consultant name": lambda department, _: department.head.patch(
        f"/users/{department.consultant.id}", {"full_name": "Ayşe Arslan"}
    ),
}


@pytest.mark.parametrize("change", CHANGES)
def test_etag_changes_with_the_content(department, change):
    upload = department.submit()
    etag = get_etag(department)
    CHANGES[change](department, upload)
    assert get_etag(department) != etag


def test_etag_changes_with_the_date(department, clock):
    etag = get_etag(department)
    clock.advance(days=1)
    assert get_etag(department) != etag
