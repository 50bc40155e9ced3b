"""Counts per week. A week starts on Monday, in the department's time zone."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Row

from pinard.database import Transaction
from pinard.internships.models import Internship
from pinard.reports.schemas import PeriodQuery, WeeklyReviewRow, WeeklySubmissionRow
from pinard.reports.scope import execute_in_scope

DEFAULT_WEEK_COUNT = 8

WeekRow = TypeVar("WeekRow", bound=WeeklyReviewRow)

SELECT_WEEKLY_REVIEWS = """
    SELECT date_trunc('week', reviewed_at AT TIME ZONE :timezone)::date AS week_start,
        count(*) FILTER (WHERE action = 'approved') AS approved_count,
        count(*) FILTER (WHERE action = 'rejected') AS rejected_count
    FROM decisions GROUP BY 1
"""
SELECT_WEEKLY_SUBMISSIONS = """
    SELECT date_trunc('week', s.submitted_at AT TIME ZONE :timezone)::date AS week_start,
        count(*) FILTER (WHERE s.status = 'approved') AS approved_count,
        count(*) FILTER (WHERE s.status = 'pending') AS pending_count,
        count(*) FILTER (WHERE s.status = 'rejected') AS rejected_count
    FROM submissions AS s JOIN scoped_enrollments AS e ON e.id = s.enrollment_id
    WHERE e.status <> 'withdrawn'
    GROUP BY 1
"""


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def fill_weeks(
    row_type: type[WeekRow], rows: Sequence[Row[*tuple[Any, ...]]], *included_days: date
) -> list[WeekRow]:
    """Return consecutive weeks that span `rows` and `included_days`, or none without `rows`."""
    row_by_week = {row.week_start: row_type.model_validate(row) for row in rows}
    if not row_by_week:
        return []
    bounds = [*row_by_week, *map(get_week_start, included_days)]
    week_count = (max(bounds) - min(bounds)).days // 7 + 1
    weeks = (min(bounds) + timedelta(weeks=index) for index in range(week_count))
    return [row_by_week.get(week) or row_type(week_start=week) for week in weeks]


def list_weekly_reviews(transaction: Transaction, query: PeriodQuery) -> list[WeeklyReviewRow]:
    """Without any filter, list the last `DEFAULT_WEEK_COUNT` weeks."""
    included_days = []
    if not (query.term or query.internship_id or query.start_date or query.end_date):
        start_date = get_week_start(transaction.today) - timedelta(weeks=DEFAULT_WEEK_COUNT - 1)
        query = PeriodQuery(start_date=start_date)
        included_days = [start_date, transaction.today]
    rows = execute_in_scope(transaction, SELECT_WEEKLY_REVIEWS, query)
    return fill_weeks(WeeklyReviewRow, rows, *included_days)


def list_weekly_submissions(
    transaction: Transaction, internship_id: UUID
) -> list[WeeklySubmissionRow]:
    internship = transaction.get_row(Internship, internship_id)
    query = PeriodQuery(internship_id=internship_id)
    rows = execute_in_scope(transaction, SELECT_WEEKLY_SUBMISSIONS, query)
    last_day = min(transaction.today, internship.end_date)
    return fill_weeks(WeeklySubmissionRow, rows, internship.start_date, last_day)
