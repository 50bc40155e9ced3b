"""The conditions that the submission list and the queue summary share."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, or_, select, tuple_

from pinard.database import Transaction
from pinard.enrollments.conditions import IS_UNASSIGNED
from pinard.enrollments.models import Enrollment
from pinard.submissions.models import Submission
from pinard.submissions.schemas import SubmissionFilter, SubmissionScope
from pinard.templates.models import TemplateVersion
from pinard.users.models import User

OVERDUE_DAY_COUNT = 7

Condition = ColumnElement[bool]


def build_enrollment_condition(condition: Condition) -> Condition:
    return Submission.enrollment_id.in_(select(Enrollment.id).where(condition).correlate(None))


def build_filter_conditions(transaction: Transaction) -> dict[SubmissionFilter, Condition]:
    overdue_before = datetime.combine(
        transaction.today - timedelta(days=OVERDUE_DAY_COUNT),
        time.min,
        ZoneInfo(transaction.user.department_timezone),
    )
    return {
        "overdue": Submission.submitted_at < overdue_before,
        "resubmitted": Submission.revision > 1,
        "late": Submission.is_late.is_(True),
        "unassigned": build_enrollment_condition(IS_UNASSIGNED),
    }


def build_search_condition(word: str) -> Condition:
    """Match `word` in the student's name or the form's title."""
    folded_word = func.fold_search_text(word)
    students = select(User.id).where(
        func.strpos(func.fold_search_text(User.full_name), folded_word) > 0
    )
    versions = select(TemplateVersion.template_id, TemplateVersion.version).where(
        func.strpos(func.fold_search_text(TemplateVersion.title), folded_word) > 0
    )
    return or_(
        Submission.student_id.in_(students.correlate(None)),
        tuple_(Submission.template_id, Submission.template_version).in_(versions.correlate(None)),
    )


def build_scope_conditions(scope: SubmissionScope) -> list[Condition]:
    conditions = [build_search_condition(word) for word in scope.search.split()]
    for column in (Submission.student_id, Submission.enrollment_id, Submission.template_id):
        if value := getattr(scope, column.key):
            conditions.append(column == value)
    if scope.internship_id:
        conditions.append(
            build_enrollment_condition(Enrollment.internship_id == scope.internship_id)
        )
    if scope.consultant_id:
        conditions.append(
            build_enrollment_condition(Enrollment.consultant_id == scope.consultant_id)
        )
    return conditions
