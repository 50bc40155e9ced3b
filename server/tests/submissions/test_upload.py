from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.department import BIRTH_VALUES
from tests.support.locks import wait_until_blocking


def list_audit_actions(sql, upload):
    query = "SELECT action FROM audit_events WHERE entity_id = %s ORDER BY at, action"
    return [action for (action,) in sql.execute(query, [upload["id"]])]


def build_resubmission(upload, weight):
    return upload | {"revision": 2, "values": BIRTH_VALUES | {"weight": weight}}


def test_upload_is_pending_and_readable(department):
    stored = department.student.get(f"/submissions/{department.submit()['id']}")
    assert (stored["status"], stored["values"]) == ("pending", BIRTH_VALUES)


def test_replay_after_rejection_changes_nothing(department, sql, clock):
    upload = department.submit()
    clock.advance(minutes=1)
    department.reject(upload)
    response = department.put_upload(upload)
    assert (response.status_code, response.json()["status"]) == (200, "rejected")
    assert list_audit_actions(sql, upload) == ["submitted", "rejected"]


def test_replay_of_superseded_revision_returns_current_copy(department):
    upload = department.submit()
    department.reject(upload)
    department.put_upload(build_resubmission(upload, 3300))
    assert department.put_upload(upload).json()["revision"] == 2


def test_replay_is_accepted_after_the_upload_period(department, clock):
    upload = department.submit()
    department.head.patch(f"/enrollments/{upload['enrollment_id']}", {"status": "withdrawn"})
    assert department.put_upload(upload).status_code == 200


def test_concurrent_identical_uploads_store_one_submission(department, sql):
    upload = department.build_upload()
    with ThreadPoolExecutor(3) as executor:
        responses = list(executor.map(department.put_upload, [upload] * 3))
    assert [response.status_code for response in responses] == [200, 200, 200]
    assert list_audit_actions(sql, upload) == ["submitted"]


def test_same_revision_with_other_values_returns_409_with_server_copy(department):
    upload = department.submit()
    response = department.put_upload(upload | {"values": BIRTH_VALUES | {"weight": 4000}})
    assert response.status_code == 409
    assert response.json()["details"]["submission"]["values"] == BIRTH_VALUES


def test_approved_submission_cannot_be_resubmitted(department):
    upload = department.submit()
    department.approve(upload)
    assert department.put_upload(build_resubmission(upload, 3300)).status_code == 409


def test_resubmission_is_pending_with_history(department):
    upload = department.submit()
    department.reject(upload)
    stored = department.put_upload(build_resubmission(upload, 3300)).json()
    assert (stored["status"], stored["review_comment"]) == ("pending", None)
    assert [entry["action"] for entry in stored["history"]] == [
        "submitted",
        "rejected",
        "resubmitted",
    ]


def test_resubmission_keeps_previous_values(department):
    upload = department.submit()
    department.reject(upload)
    department.put_upload(build_resubmission(upload, 3300))
    detail = department.consultant.get(f"/submissions/{upload['id']}")
    assert detail["previous_values"] == BIRTH_VALUES


def test_one_of_two_different_resubmissions_wins(department):
    upload = department.submit()
    department.reject(upload)
    resubmissions = [build_resubmission(upload, weight) for weight in (3300, 3400)]
    with ThreadPoolExecutor(2) as executor:
        responses = list(executor.map(department.put_upload, resubmissions))
    assert sorted(response.status_code for response in responses) == [200, 409]


def test_resubmission_returns_409_if_the_approval_is_reverted_during_the_upload(department, sql):
    pending, approved = department.submit(), department.submit()
    department.approve(approved)
    body = {"items": [pending, build_resubmission(approved, 3300)]}
    with ThreadPoolExecutor(1) as executor, sql.transaction():
        sql.execute("SELECT FROM submissions WHERE id = %s FOR UPDATE", [pending["id"]])
        batch = executor.submit(department.student.post, "/submissions/batch", body)
        wait_until_blocking(sql)
        department.head.post(f"/submissions/{approved['id']}/revert", {"reason": "Wrong form."})
    assert batch.result()["items"][1]["status_code"] == 409


def test_id_of_another_student_returns_403(department):
    upload = department.build_upload(department.other_student, id=department.submit()["id"])
    assert department.put_upload(upload, department.other_student).status_code == 403


def test_enrollment_of_another_student_returns_403(department):
    upload = department.build_upload(department.other_student)
    assert department.put_upload(upload, department.student).status_code == 403


def test_invalid_answer_returns_422_with_the_field(department):
    response = department.put_upload(department.build_upload(values={"weight": 9000}))
    assert response.status_code == 422
    assert response.json()["details"]["fields"] == {"date": "required", "weight": "above_max"}


def test_refusal_does_not_fail_the_rest_of_a_batch(department):
    items = [department.build_upload(values={}), department.build_upload()]
    results = department.student.post("/submissions/batch", {"items": items})["items"]
    assert [result["status_code"] for result in results] == [422, 200]


@pytest.fixture
def failing_commit(sql):
    sql.execute(
        """
        CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE disk_full; END $$;
        CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON submissions
        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
        """
    )
    yield
    sql.execute("DROP FUNCTION fail_commit CASCADE")


def test_failed_commit_returns_5xx_and_stores_nothing(department, failing_commit):
    assert department.put_upload(department.build_upload()).status_code == 503
    assert department.student.list_items("/submissions") == []
