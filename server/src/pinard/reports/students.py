"""Progress by student and by goal."""

from uuid import UUID

from sqlalchemy import text

from pinard.database import Transaction
from pinard.internships.models import Internship
from pinard.reports.schemas import GoalReportRow, StudentReportQuery, StudentReportRow
from pinard.schemas import Language

INACTIVE_DAY_COUNT = 14

INTERNSHIP_ENROLLMENTS = (
    "SELECT * FROM enrollments WHERE internship_id = :internship_id AND status <> 'withdrawn' "
    "AND student_id = coalesce(:student_id, student_id)"
)
STUDENT_ENROLLMENTS = "SELECT * FROM enrollments WHERE student_id = :student_id"
# A student's running enrollments; without one, the enrollment that is nearest to today.
CURRENT_ENROLLMENTS = """
    SELECT * FROM (
        SELECT e.*, rank() OVER (
            PARTITION BY e.student_id
            ORDER BY day_distance, e.status <> 'active'
        ) AS recency_rank
        FROM enrollments AS e
        JOIN (
            SELECT id, greatest(0, start_date - get_today(), get_today() - end_date) AS day_distance
            FROM internships
            -- Keeps the subquery whole, so that it runs per internship and not per enrollment.
            OFFSET 0
        ) AS i ON i.id = e.internship_id
        JOIN users AS u ON u.id = e.student_id
        WHERE e.status <> 'withdrawn' AND u.active
    ) AS ranked
    WHERE recency_rank = 1
"""

# Integer division rounds down, as `summarizeGoals` in the app does.
SELECT_STUDENTS = """
    WITH all_forms AS MATERIALIZED (
        SELECT student_id, count(*) AS pending_count
        FROM submissions WHERE status = 'pending' GROUP BY student_id
    )
    SELECT e.id AS enrollment_id, e.status, e.student_id, u.full_name, u.student_number, u.email,
        e.internship_id, i.code AS internship_code, i.site_name, i.unit, i.start_date, i.end_date,
        (SELECT full_name FROM users WHERE id = e.consultant_id) AS consultant_name,
        goals.*, forms.*, last_submitted_on,
        coalesce(all_forms.pending_count - forms.pending_count, 0) AS other_pending_count,
        CASE WHEN e.status = 'active' AND get_today() <= i.end_date
                AND get_today() - last_active_on >= :inactive_day_count
            THEN get_today() - last_active_on
        END AS inactive_day_count
    FROM ({enrollments}) AS e
    JOIN users AS u ON u.id = e.student_id
    JOIN internships AS i ON i.id = e.internship_id
    LEFT JOIN all_forms ON all_forms.student_id = e.student_id,
    LATERAL (
        SELECT count(*) AS goal_count,
            count(*) FILTER (WHERE is_met) AS met_goal_count,
            count(*) FILTER (WHERE is_behind_schedule) AS behind_goal_count,
            100 * count(*) FILTER (WHERE is_met) / greatest(1, count(*)) AS goals_met_percent,
            coalesce(sum(progress_percent) / count(*), 0) AS progress_percent,
            coalesce(
                json_object_agg(id, approved_count) FILTER (WHERE internship_id = :internship_id),
                json_build_object()
            ) AS approved_count_by_goal_id
        FROM goal_progress WHERE enrollment_id = e.id
    ) AS goals,
    LATERAL (
        SELECT coalesce(sum(approved_count), 0)::integer AS approved_count,
            coalesce(sum(pending_count), 0)::integer AS pending_count,
            coalesce(sum(rejected_count), 0)::integer AS rejected_count
        FROM submission_counts WHERE enrollment_id = e.id
    ) AS forms,
    LATERAL (
        SELECT (max(submitted_at) AT TIME ZONE :timezone)::date AS last_submitted_on
        FROM submissions WHERE enrollment_id = e.id
    ) AS latest,
    LATERAL (
        SELECT greatest(
            last_submitted_on, i.start_date, (e.created_at AT TIME ZONE :timezone)::date
        )
    ) AS activity (last_active_on)
    ORDER BY u.full_name COLLATE "{language}-x-icu", u.id, i.start_date DESC, i.code
"""

SELECT_GOALS = text(
    """
    WITH progress AS MATERIALIZED (
        SELECT p.id, p.is_met, p.approved_count, p.pending_count
        FROM goal_progress AS p
        JOIN enrollments AS e ON e.id = p.enrollment_id
        WHERE p.internship_id = :internship_id AND e.status <> 'withdrawn'
    )
    SELECT g.id, g.title, g.target_count, count(p.id) AS student_count,
        count(*) FILTER (WHERE p.is_met) AS met_student_count,
        coalesce(sum(p.approved_count), 0) AS approved_count,
        coalesce(sum(p.pending_count), 0) AS pending_count
    FROM goals AS g
    LEFT JOIN progress AS p ON p.id = g.id
    WHERE g.internship_id = :internship_id AND g.active
    GROUP BY g.id
    ORDER BY g.sort_index, g.id
    """
)


def list_student_rows(
    transaction: Transaction, query: StudentReportQuery, language: Language
) -> list[StudentReportRow]:
    if query.internship_id:
        transaction.get_row(Internship, query.internship_id)
        enrollments = INTERNSHIP_ENROLLMENTS
    else:
        enrollments = STUDENT_ENROLLMENTS if query.student_id else CURRENT_ENROLLMENTS
    result = transaction.session.execute(
        text(SELECT_STUDENTS.format(enrollments=enrollments, language=language)),
        {
            **dict(query),
            "timezone": transaction.user.department_timezone,
            "inactive_day_count": INACTIVE_DAY_COUNT,
        },
    )
    names = list(result.keys())
    return [
        StudentReportRow.model_validate(dict(zip(names, row, strict=True))) for row in result.all()
    ]


def list_goal_rows(transaction: Transaction, internship_id: UUID) -> list[GoalReportRow]:
    transaction.get_row(Internship, internship_id)
    rows = transaction.session.execute(SELECT_GOALS, {"internship_id": internship_id})
    return [GoalReportRow.model_validate(row) for row in rows]
