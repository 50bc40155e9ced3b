"""The daily summaries. They are sent by a command, so the query applies no row policy."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import text, update

from pinard.database import create_owner_engine
from pinard.digests.messages import DIGEST_TEXTS, build_digest_body
from pinard.errors import UnavailableError
from pinard.mail import Mail, Mailer
from pinard.settings import Settings
from pinard.submissions.filters import OVERDUE_DAY_COUNT
from pinard.users.models import User

SELECT_DIGESTS = text(
    """
    WITH local_dates AS (
        SELECT id AS department_id, timezone, (:now AT TIME ZONE timezone)::date AS today
        FROM departments
    ), backlog AS (
        SELECT s.department_id, consultant.id AS consultant_id, count(*) AS pending_count,
            count(*) FILTER (
                WHERE d.today - (s.submitted_at AT TIME ZONE d.timezone)::date > :overdue_day_count
            ) AS overdue_count
        FROM submissions AS s
        JOIN enrollments AS e ON e.id = s.enrollment_id
        LEFT JOIN users AS consultant ON consultant.id = e.consultant_id AND consultant.active
        JOIN local_dates AS d ON d.department_id = s.department_id
        WHERE s.status = 'pending'
        GROUP BY 1, 2
    )
    SELECT u.id, u.email, u.full_name, u.language, u.digest_sent_on, d.today, counts.*
    FROM users AS u
    JOIN local_dates AS d USING (department_id),
    LATERAL (
        SELECT sum(pending_count) FILTER (WHERE consultant_id = u.id) AS assigned_count,
            sum(pending_count) FILTER (WHERE consultant_id IS NULL) AS unassigned_count,
            sum(overdue_count) AS overdue_count,
            (
                SELECT count(*) FROM problem_reports
                WHERE u.role = 'head' AND department_id = u.department_id AND status = 'open'
            ) AS problem_count,
            (
                SELECT sum(c.rejected_count)
                FROM submission_counts AS c
                JOIN enrollments AS e ON e.id = c.enrollment_id
                JOIN internships AS i ON i.id = e.internship_id
                WHERE c.student_id = u.id AND e.status <> 'withdrawn'
                    AND i.late_upload_until >= d.today
            ) AS rejected_count
        FROM backlog
        WHERE consultant_id = u.id OR u.role = 'head' AND department_id = u.department_id
    ) AS counts
    WHERE u.active AND u.is_digest_enabled AND coalesce(u.digest_sent_on < d.today, true)
        AND greatest(assigned_count, unassigned_count, overdue_count, problem_count,
            rejected_count) > 0
    ORDER BY u.email
    """
)


@dataclass
class DigestOutcome:
    sent_count: int = 0
    failed_count: int = 0


async def send_digests(settings: Settings, mailer: Mailer, now: datetime) -> DigestOutcome:
    """Mail each user for whom something waits, at most once on her department's date."""
    outcome = DigestOutcome()
    engine = create_owner_engine(settings.database_url)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        parameters = {"now": now, "overdue_day_count": OVERDUE_DAY_COUNT}
        for row in connection.execute(SELECT_DIGESTS, parameters).all():
            update_user = update(User).where(User.id == row.id)
            # Recorded before delivery, so that a concurrent or killed run cannot repeat a mail.
            claim = update_user.where(User.digest_sent_on.is_distinct_from(row.today))
            if not connection.execute(claim.values(digest_sent_on=row.today)).rowcount:
                continue
            digest_text = DIGEST_TEXTS[row.language]
            body = build_digest_body(digest_text, row.full_name, row._asdict(), settings.public_url)
            try:
                await mailer.send(Mail(row.email, digest_text.subject, body))
            except UnavailableError:
                connection.execute(update_user.values(digest_sent_on=row.digest_sent_on))
                outcome.failed_count += 1
            else:
                outcome.sent_count += 1
    return outcome
