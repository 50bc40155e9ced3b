from datetime import UTC, datetime

import pytest

from tests.support.department import BIRTH_VALUES

# 01:30 in Istanbul on the first day of the internship.
FIRST_NIGHT = datetime(2027, 2, 7, 22, 30, tzinfo=UTC)


def put_on(department, clock, time, **overrides):
    clock.now = time
    enrollment_id = department.student.enrollment_id
    student = department.sign_in(department.student.email)
    student.enrollment_id = enrollment_id
    return department.put_upload(department.build_upload(student, **overrides), student)


@pytest.fixture(autouse=True)
def enrolled_student(department):
    return department.student


@pytest.mark.parametrize(("date", "expected_status"), [("2027-02-08", 200), ("2027-02-09", 422)])
def test_today_is_the_date_in_the_department(department, clock, date, expected_status):
    values = BIRTH_VALUES | {"date": date}
    response = put_on(department, clock, FIRST_NIGHT, started_on="2027-02-08", values=values)
    assert response.status_code == expected_status


@pytest.mark.parametrize("started_on", ["2027-02-07", "2027-03-13", "2028-03-12"])
def test_started_on_outside_the_internship_or_in_the_future_is_refused(department, started_on):
    response = department.put_upload(department.build_upload(started_on=started_on))
    assert response.json()["code"] == "started_on_out_of_range"


def test_upload_within_the_grace_period_is_marked_late(department, clock):
    assert put_on(department, clock, datetime(2027, 5, 16, tzinfo=UTC)).json()["is_late"] is True


def test_upload_after_the_grace_period_is_refused(department, clock):
    response = put_on(department, clock, datetime(2027, 5, 17, tzinfo=UTC))
    assert (response.status_code, response.json()["code"]) == (403, "upload_period_ended")


def test_withdrawn_enrollment_is_refused(department):
    upload = department.build_upload()
    department.head.patch(f"/enrollments/{upload['enrollment_id']}", {"status": "withdrawn"})
    assert department.put_upload(upload).json()["code"] == "enrollment_withdrawn"
