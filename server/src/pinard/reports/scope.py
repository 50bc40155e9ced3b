"""The term, internship and period of a `PeriodQuery`, as SQL."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, text

from pinard.database import Transaction
from pinard.reports.schemas import PeriodQuery

# Relations that a report's statement can read. A decision is an approval or a rejection.
SCOPE = """
    WITH scoped_internships AS NOT MATERIALIZED (
        SELECT i.*, c.term FROM internships AS i JOIN courses AS c ON c.id = i.course_id
        WHERE (CAST(:term AS text) IS NULL OR c.term = :term)
            AND (CAST(:internship_id AS uuid) IS NULL OR i.id = :internship_id)
    ), scoped_enrollments AS NOT MATERIALIZED (
        SELECT * FROM enrollments WHERE internship_id IN (SELECT id FROM scoped_internships)
    ), decisions AS NOT MATERIALIZED (
        SELECT r.action, r.reviewer_id, r.submitted_at, r.reviewed_at, e.internship_id
        FROM reviews AS r JOIN scoped_enrollments AS e ON e.id = r.enrollment_id
        WHERE r.action <> 'reverted' AND r.reviewed_at >= :start_time AND r.reviewed_at < :end_time
    )
"""

# Aggregates over `decisions`.
DECISION_FIGURES = """
    count(*) AS reviewed_count,
    round(100.0 * count(*) FILTER (WHERE action = 'rejected') / count(*), 1) AS rejection_percent
"""

EARLIEST_DATE = date(1990, 1, 1)
LATEST_DATE = date(2200, 1, 1)


def execute_in_scope(
    transaction: Transaction, statement: str, query: PeriodQuery
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Execute `statement`, which can use the relations of `SCOPE` and `:timezone`."""
    timezone = ZoneInfo(transaction.user.department_timezone)
    day_after_end = (query.end_date or LATEST_DATE) + timedelta(days=1)
    parameters = {
        "term": query.term,
        "internship_id": query.internship_id,
        "start_time": datetime.combine(query.start_date or EARLIEST_DATE, time.min, timezone),
        "end_time": datetime.combine(day_after_end, time.min, timezone),
        "timezone": timezone.key,
    }
    return transaction.session.execute(text(SCOPE + statement), parameters).all()
