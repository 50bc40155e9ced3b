import asyncio

import pytest

from pinard.digests.service import send_digests
from pinard.errors import UnavailableError
from tests.support.network import find_free_port
from tests.support.production import build_environment, run_pinard
from tests.support.smtp import run_smtp_server
from tests.support.stand_ins import RecordingMailer


class FailingMailer:
    async def send(self, mail):
        raise UnavailableError("mail_unavailable", "SMTP delivery failed")


@pytest.fixture
def run_digests(client, clock):
    """Return a function that sends the digests and returns each body by the mailbox name."""

    def run():
        mailer = RecordingMailer()
        asyncio.run(send_digests(client.app.state.resources.settings, mailer, clock()))
        return {mail.recipient.partition("@")[0]: mail.body for mail in mailer.messages}

    return run


def test_nothing_is_sent_when_nothing_waits(department, run_digests):
    department.approve(department.submit())
    assert run_digests() == {}


def test_digest_holds_counts_and_no_record_data(department, run_digests):
    department.submit()
    department.submit()
    assert run_digests() == {
        "ayse": "Hello Ayse,\n\n- Forms to review: 2\n\n"
        "You can turn this daily summary off in your profile.\n"
    }


def test_at_most_one_digest_is_sent_per_department_date(department, clock, run_digests):
    department.submit()
    run_digests()
    clock.advance(hours=11)
    assert run_digests() == {}
    clock.advance(hours=1)
    assert set(run_digests()) == {"ayse"}


def test_digest_is_in_the_language_of_the_reader(department, run_digests):
    department.reject(department.submit())
    department.student.patch("/me", {"language": "tr"})
    assert "Düzeltilip yeniden gönderilecek formlar: 1" in run_digests()["elif"]


def test_head_is_told_of_overdue_and_unassigned_forms(department, clock, run_digests):
    department.submit()
    clock.advance(days=8)
    department.submit(department.enrol_student("Ece"))
    expected = "- Forms waiting over 7 days: 1\n- Forms from students without a consultant: 1"
    assert expected in run_digests()["nur"]


def test_head_is_told_of_the_forms_of_a_deactivated_consultant(department, run_digests):
    department.submit()
    department.head.patch(f"/users/{department.consultant.id}", {"active": False})
    assert "- Forms from students without a consultant: 1" in run_digests()["nur"]


def test_rejected_form_is_omitted_after_the_upload_period(department, clock, run_digests):
    department.reject(department.submit())
    clock.advance(days=90)
    assert run_digests() == {}


def test_opt_out_is_respected(department, run_digests):
    department.submit()
    department.consultant.patch("/me", {"is_digest_enabled": False})
    assert run_digests() == {}


def test_failed_delivery_is_retried_by_the_next_run(client, department, clock, run_digests):
    department.submit()
    settings = client.app.state.resources.settings
    assert asyncio.run(send_digests(settings, FailingMailer(), clock())).failed_count == 1
    assert set(run_digests()) == {"ayse"}


def test_command_delivers_by_smtp(department, database_url):
    department.submit()
    port = find_free_port()
    with run_smtp_server(port) as inbox:
        result = run_pinard(build_environment(database_url, port), "send-digests")
    assert result.returncode == 0, result.stderr
    assert "ayse@example.edu" in [message["To"] for message in inbox.messages]
