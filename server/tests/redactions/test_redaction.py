from concurrent.futures import ThreadPoolExecutor

import pytest

from pinard.models import Base
from tests.support.department import BIRTH_VALUES

NAMED_VALUES = BIRTH_VALUES | {"note": "Fatma Yılmaz"}


def redact_answer(actor, upload, field_key="note", **overrides):
    body = {"field_key": field_key} | overrides
    return actor.request("POST", f"/submissions/{upload['id']}/redactions", body)


def list_tables_containing(sql, text):
    return [
        name
        for name in Base.metadata.tables
        if sql.execute(f"SELECT FROM {name} AS t WHERE t::text ILIKE %s", [f"%{text}%"]).rowcount
    ]


@pytest.fixture
def upload(department):
    return department.submit(values=NAMED_VALUES)


def test_name_leaves_every_revision_and_comment_of_an_approved_form(department, upload, sql):
    department.reject(upload, reason="Remove the name Fatma.")
    department.approve(department.submit(**upload | {"revision": 2}))
    assert len(list_tables_containing(sql, "Fatma")) == 3
    submission = redact_answer(department.head, upload).json()
    assert (submission["status"], submission["values"]) == ("approved", BIRTH_VALUES)
    assert list_tables_containing(sql, "Fatma") == []


def test_comment_keeps_its_other_words(department, upload):
    department.reject(upload, reason="FATMA YILMAZ’ın adını silin,\nfatmanın da.")
    submission = redact_answer(department.head, upload).json()
    assert submission["review_comment"] == "••• •••’ın adını silin,\n••• da."


def test_name_from_an_earlier_revision_leaves_the_comment(department, upload, sql):
    department.reject(upload, reason="Remove the name Fatma.")
    department.submit(**upload | {"revision": 2, "values": BIRTH_VALUES})
    redact_answer(department.head, upload).raise_for_status()
    assert list_tables_containing(sql, "Fatma") == []


def test_comments_can_be_cleared_whole(department, upload, sql):
    department.reject(upload, reason="Remove the name Fadime.")
    redact_answer(department.head, upload, should_clear_comments=True).raise_for_status()
    assert list_tables_containing(sql, "Fadime") == []


def test_retried_upload_does_not_restore_the_name(department, upload, sql):
    redact_answer(department.head, upload).raise_for_status()
    response = department.put_upload(upload)
    assert (response.status_code, response.json()["values"]) == (200, BIRTH_VALUES)
    assert list_tables_containing(sql, "Fatma") == []


def test_resubmission_does_not_restore_the_name(department, upload, sql):
    department.reject(upload)
    redact_answer(department.head, upload).raise_for_status()
    department.submit(**upload | {"revision": 2})
    assert list_tables_containing(sql, "Fatma") == []


def test_concurrent_resubmissions_do_not_restore_the_name(department, sql):
    uploads = [department.submit(values=NAMED_VALUES) for _ in range(8)]
    with ThreadPoolExecutor(4) as executor:
        futures = []
        for upload in uploads:
            futures.append(executor.submit(department.put_upload, upload | {"revision": 2}))
            futures.append(executor.submit(redact_answer, department.head, upload))
    assert {future.result().status_code for future in futures} == {200}
    assert list_tables_containing(sql, "Fatma") == []


def test_count_is_unchanged(department, upload):
    department.approve(upload)
    redact_answer(department.head, upload).raise_for_status()
    assert department.student.list_items("/goals")[0]["approved_count"] == 1


@pytest.mark.parametrize(("key", "error"), [("part", "not_redactable"), ("x", "unknown_field")])
def test_choice_or_unknown_field_is_refused(department, upload, key, error):
    response = redact_answer(department.head, upload, key)
    assert response.json()["details"]["fields"] == {"field_key": error}


def test_repeated_redaction_is_audited_once(department, upload, sql):
    for _ in range(2):
        redact_answer(department.head, upload).raise_for_status()
    query = "SELECT actor_id::text, details ->> 'field_key' FROM audit_events WHERE action = %s"
    assert sql.execute(query, ["redacted"]).fetchall() == [(department.head.id, "note")]


def test_only_the_head_of_the_department_redacts(department, other_department, upload):
    actors = [department.student, department.consultant, other_department.head]
    assert [redact_answer(actor, upload).status_code for actor in actors] == [403] * 3
