"""Who is notified, observed on the PostgreSQL channel."""

from uuid import uuid4

import pytest

from pinard.events.hub import CHANNEL


@pytest.fixture
def collect_recipients(sql, department):
    """Return a function that runs an action and returns its recipients, by name."""
    department_id = department.head.get("/me")["department"]["id"]
    name_by_payload = {f"heads:{department_id}": "heads"} | {
        f"user:{getattr(department, name).id}": name
        for name in ("student", "consultant", "other_student", "other_consultant")
    }

    def collect(action):
        sql.execute(f"LISTEN {CHANNEL}")
        action()
        # Notifications arrive in commit order, so this one is the last.
        sql.execute(f"NOTIFY {CHANNEL}, 'end'")
        recipients = set()
        for notification in sql.notifies(timeout=10):
            if notification.payload == "end":
                return recipients
            recipients.add(name_by_payload.get(notification.payload, notification.payload))
        raise TimeoutError(f"channel={CHANNEL} did not deliver the last notification")

    return collect


def test_upload_notifies_only_its_readers(department, collect_recipients):
    assert collect_recipients(department.submit) == {"student", "consultant", "heads"}


def test_replayed_upload_notifies_nobody(department, collect_recipients):
    upload = department.submit()
    assert collect_recipients(lambda: department.put_upload(upload)) == set()


def test_reassignment_notifies_both_consultants(department, collect_recipients):
    path = f"/enrollments/{department.student.enrollment_id}"
    body = {"consultant_id": department.other_consultant.id}
    recipients = collect_recipients(lambda: department.head.patch(path, body))
    assert recipients == {"student", "consultant", "other_consultant", "heads"}


def test_template_edit_notifies_the_members_of_the_internship(department, collect_recipients):
    recipients = collect_recipients(lambda: department.update_template(title="Birth"))
    assert recipients == {"student", "consultant", "other_student", "other_consultant", "heads"}


def test_goal_of_another_internship_notifies_only_heads(department, collect_recipients):
    internship_id = department.create_internship("OTHER")["id"]
    recipients = collect_recipients(
        lambda: department.create_goal("Visits", 5, internship_id=internship_id)
    )
    assert recipients == {"heads"}


def test_problem_report_does_not_notify_the_consultant(department, collect_recipients):
    form = {"id": str(uuid4()), "category": "other", "text": "The ward has no Wi-Fi."}
    recipients = collect_recipients(
        lambda: department.student.call("POST", "/problem-reports", data=form)
    )
    assert recipients == {"student", "heads"}


def test_preference_change_notifies_nobody(department, collect_recipients):
    assert collect_recipients(lambda: department.student.patch("/me", {"language": "tr"})) == set()
