"""Figures by internship and by consultant."""

from pinard.database import Transaction
from pinard.reports.schemas import ConsultantReportRow, InternshipReportRow, PeriodQuery
from pinard.reports.scope import DECISION_FIGURES, execute_in_scope
from pinard.schemas import Language
from pinard.users.roles import require_role

SELECT_INTERNSHIPS = f"""
    SELECT i.id, i.code, i.site_name, i.unit, i.term, i.start_date, i.end_date,
        coalesce(student_count, 0) AS student_count,
        coalesce(behind_student_count, 0) AS behind_student_count,
        coalesce(progress_percent, 0) AS progress_percent,
        coalesce(approved_count, 0) AS approved_count,
        coalesce(pending_count, 0) AS pending_count,
        coalesce(reviewed_count, 0) AS reviewed_count, rejection_percent
    FROM scoped_internships AS i
    LEFT JOIN (
        SELECT internship_id, count(*) AS student_count,
            count(*) FILTER (WHERE is_behind) AS behind_student_count,
            floor(avg(progress_percent)) AS progress_percent,
            sum(approved_count) AS approved_count, sum(pending_count) AS pending_count
        FROM scoped_enrollments AS e,
        LATERAL (
            SELECT sum(progress_percent) / count(*) AS progress_percent,
                bool_or(is_behind_schedule) AS is_behind
            FROM goal_progress WHERE enrollment_id = e.id
        ) AS goals,
        LATERAL (
            SELECT sum(approved_count) AS approved_count, sum(pending_count) AS pending_count
            FROM submission_counts WHERE enrollment_id = e.id
        ) AS forms
        WHERE e.status <> 'withdrawn'
        GROUP BY internship_id
    ) AS progress ON progress.internship_id = i.id
    LEFT JOIN (
        SELECT internship_id, {DECISION_FIGURES} FROM decisions GROUP BY internship_id
    ) AS decided ON decided.internship_id = i.id
    ORDER BY i.start_date DESC, i.code
"""

SELECT_CONSULTANTS = f"""
    , assigned AS (
        SELECT e.consultant_id,
            count(DISTINCT e.student_id) FILTER (WHERE e.status <> 'withdrawn') AS student_count,
            sum(pending_count) AS pending_count, min(oldest_submitted_at) AS oldest_submitted_at
        FROM scoped_enrollments AS e
        LEFT JOIN (
            SELECT enrollment_id, count(*) AS pending_count,
                min(submitted_at) AS oldest_submitted_at
            FROM submissions WHERE status = 'pending' GROUP BY enrollment_id
        ) AS backlog ON backlog.enrollment_id = e.id
        GROUP BY e.consultant_id
    ), decided AS (
        SELECT reviewer_id, {DECISION_FIGURES},
            percentile_cont(0.5) WITHIN GROUP (
                ORDER BY date_part('epoch', reviewed_at - submitted_at)
            ) AS median_review_seconds
        FROM decisions GROUP BY reviewer_id
    )
    SELECT people.id, u.full_name, coalesce(student_count, 0) AS student_count,
        coalesce(pending_count, 0) AS pending_count, oldest_submitted_at,
        coalesce(reviewed_count, 0) AS reviewed_count, rejection_percent,
        round(median_review_seconds::numeric / 3600, 1) AS median_review_hours
    FROM (
        SELECT id FROM users WHERE role = 'consultant' AND active
        UNION SELECT consultant_id FROM assigned WHERE student_count > 0 OR pending_count > 0
        UNION SELECT reviewer_id FROM decided
    ) AS people
    LEFT JOIN users AS u ON u.id = people.id
    LEFT JOIN assigned ON assigned.consultant_id IS NOT DISTINCT FROM people.id
    LEFT JOIN decided ON decided.reviewer_id = people.id
    ORDER BY oldest_submitted_at, u.full_name COLLATE "{{language}}-x-icu"
"""


def list_internship_rows(transaction: Transaction, query: PeriodQuery) -> list[InternshipReportRow]:
    rows = execute_in_scope(transaction, SELECT_INTERNSHIPS, query)
    return [InternshipReportRow.model_validate(row) for row in rows]


def list_consultant_rows(
    transaction: Transaction, query: PeriodQuery, language: Language
) -> list[ConsultantReportRow]:
    """List the consultant with the oldest pending submission first."""
    require_role(transaction, "head")
    rows = execute_in_scope(transaction, SELECT_CONSULTANTS.format(language=language), query)
    return [ConsultantReportRow.model_validate(row) for row in rows]
