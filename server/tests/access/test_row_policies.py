"""The access rules hold in SQL alone, without the routes."""

import psycopg
import pytest
from psycopg.errors import InsufficientPrivilege


@pytest.fixture
def connect_as(database_url, sql):
    def connect(actor):
        role, department_id = sql.execute(
            "SELECT role, department_id FROM users WHERE id = %s", [actor.id]
        ).fetchone()
        options = (
            f"-c role=pinard_{role} -c pinard.user_id={actor.id} "
            f"-c pinard.department_id={department_id}"
        )
        return psycopg.connect(database_url, options=options)

    return connect


@pytest.fixture
def resubmitted_upload(department):
    upload = department.submit()
    department.reject(upload)
    department.put_upload(upload | {"revision": 2})
    return upload


@pytest.mark.parametrize(
    "table", ["submissions", "submission_revisions", "submission_counts", "reviews"]
)
def test_only_owner_assigned_consultant_and_head_read_a_record(
    department, other_department, resubmitted_upload, connect_as, table
):
    expected_count_by_actor = {
        department.student: 1,
        department.consultant: 1,
        department.head: 1,
        department.other_student: 0,
        department.other_consultant: 0,
        other_department.head: 0,
    }
    for actor, expected_count in expected_count_by_actor.items():
        with connect_as(actor) as connection:
            row_count = connection.execute(f"SELECT count(*) FROM {table}").fetchone()[0]
        assert row_count == expected_count, actor.email


def test_student_cannot_approve_own_submission(department, connect_as):
    department.submit()
    with connect_as(department.student) as connection, pytest.raises(InsufficientPrivilege):
        connection.execute("UPDATE submissions SET status = 'approved'")


def test_student_cannot_insert_an_approved_submission(department, connect_as):
    with connect_as(department.student) as connection, pytest.raises(InsufficientPrivilege):
        connection.execute("INSERT INTO submissions (status) VALUES ('approved')")


def test_student_cannot_change_an_approved_submission(department, connect_as):
    department.approve(department.submit())
    with connect_as(department.student) as connection:
        assert connection.execute("""UPDATE submissions SET "values" = '{}'""").rowcount == 0


def test_consultant_cannot_change_answers(department, connect_as):
    department.submit()
    with connect_as(department.consultant) as connection, pytest.raises(InsufficientPrivilege):
        connection.execute("""UPDATE submissions SET "values" = '{}'""")


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM audit_events",
        "UPDATE audit_events SET action = 'x'",
        "DELETE FROM submissions",
        "UPDATE submission_counts SET approved_count = 40",
        "UPDATE template_versions SET title = 'x'",
    ],
)
def test_head_cannot_rewrite_history(department, connect_as, statement):
    with connect_as(department.head) as connection, pytest.raises(InsufficientPrivilege):
        connection.execute(statement)


def test_pooled_connection_without_identity_reads_nothing(client):
    with client.app.state.resources.engine.connect() as connection:
        driver_connection = connection.connection.driver_connection
        with pytest.raises(InsufficientPrivilege):
            driver_connection.execute("SELECT * FROM users")
