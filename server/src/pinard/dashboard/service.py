from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select

from pinard.dashboard.schemas import ConsultantBacklog, DashboardResponse
from pinard.database import Transaction
from pinard.enrollments.conditions import IS_UNASSIGNED
from pinard.enrollments.models import Enrollment
from pinard.internships.models import Internship
from pinard.problem_reports.models import ProblemReport
from pinard.submissions.filters import build_filter_conditions
from pinard.submissions.models import Submission
from pinard.templates.models import Template
from pinard.users.models import User
from pinard.users.roles import require_role

LONGEST_QUEUE_COUNT = 3


def build_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


def build_totals_query() -> Select[*tuple[Any, ...]]:
    unassigned_student_ids = select(Enrollment.student_id).where(
        Enrollment.status == "active", IS_UNASSIGNED
    )
    is_student = User.active & (User.role == "student")
    newest_internship_id = (
        select(Internship.id).where(Internship.active).order_by(Internship.start_date.desc())
    )
    return select(
        build_count(is_student).label("student_count"),
        build_count(User.active & (User.role == "consultant")).label("consultant_count"),
        build_count(Template.active.is_(True)).label("template_count"),
        build_count(ProblemReport.status != "closed").label("open_problem_count"),
        build_count(is_student, User.id.in_(unassigned_student_ids)).label(
            "unassigned_student_count"
        ),
        newest_internship_id.limit(1).scalar_subquery().label("newest_internship_id"),
    )


def build_queues_query(transaction: Transaction) -> Select[*tuple[Any, ...]]:
    """Select one row per active consultant with pending submissions, and one for the rest."""
    is_overdue = build_filter_conditions(transaction)["overdue"]
    return (
        select(
            User.id.label("consultant_id"),
            User.full_name.label("consultant_name"),
            func.count().label("pending_count"),
            func.count().filter(is_overdue).label("overdue_count"),
            func.min(Submission.submitted_at).label("oldest_submitted_at"),
        )
        .select_from(Submission)
        .join(Enrollment, Enrollment.id == Submission.enrollment_id)
        .outerjoin(User, (User.id == Enrollment.consultant_id) & User.active)
        .where(Submission.status == "pending")
        .group_by(User.id, User.full_name)
        .order_by(func.count().desc(), User.id)
    )


def build_dashboard(transaction: Transaction) -> DashboardResponse:
    require_role(transaction, "head")
    totals = transaction.session.execute(build_totals_query()).one()
    queues = transaction.session.execute(build_queues_query(transaction)).all()
    assigned_queues = [queue for queue in queues if queue.consultant_id]
    return DashboardResponse(
        **totals._asdict(),
        overdue_count=sum(queue.overdue_count for queue in queues),
        unassigned_pending_count=sum(
            queue.pending_count for queue in queues if not queue.consultant_id
        ),
        longest_queues=[
            ConsultantBacklog.model_validate(queue)
            for queue in assigned_queues[:LONGEST_QUEUE_COUNT]
        ],
    )
