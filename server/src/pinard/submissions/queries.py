"""Reads submissions."""

from collections.abc import Collection
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Label, Select, and_, select, text
from sqlalchemy.orm import InstrumentedAttribute

from pinard.database import Transaction
from pinard.errors import InaccessibleRowError
from pinard.goals.schemas import GoalQuery
from pinard.goals.service import list_goal_progress
from pinard.internships.models import Internship
from pinard.pagination import fetch_page
from pinard.schemas import Page
from pinard.submissions.filters import build_filter_conditions, build_scope_conditions
from pinard.submissions.models import Submission, SubmissionRevision
from pinard.submissions.schemas import (
    SubmissionBase,
    SubmissionDetail,
    SubmissionQuery,
    SubmissionResponse,
    SubmissionSummary,
)
from pinard.templates.models import Template, TemplateVersion
from pinard.users.models import User

SUBMISSION_LIST_ADAPTER = TypeAdapter(list[SubmissionResponse])
AGGREGATE_SUBMISSIONS = (
    "SELECT coalesce(json_agg(s ORDER BY submitted_at, id), '[]')::text "
    "FROM submissions_with_history AS s"
)
SELECT_ALL = text(AGGREGATE_SUBMISSIONS)
SELECT_BY_IDS = text(f"{AGGREGATE_SUBMISSIONS} WHERE id = ANY(CAST(:ids AS uuid[]))")

IS_OWN_VERSION = and_(
    TemplateVersion.template_id == Submission.template_id,
    TemplateVersion.version == Submission.template_version,
)


def build_lookup(column: InstrumentedAttribute[str], condition: ColumnElement[bool]) -> Label[str]:
    """Unlike a join, a subquery runs after LIMIT, so the page is read in index order."""
    return select(column).where(condition).correlate(Submission).label(column.key)


SELECT_SUMMARIES: Select[*tuple[object, ...]] = select(
    *(Submission.__table__.c[name] for name in SubmissionBase.model_fields),
    build_lookup(TemplateVersion.title, IS_OWN_VERSION),
    build_lookup(Template.icon, Template.id == Submission.template_id),
    build_lookup(User.full_name, User.id == Submission.student_id).label("student_name"),
).select_from(Submission)


def load_visible_submissions_json(transaction: Transaction) -> str:
    """Return a JSON array of `SubmissionResponse`, as PostgreSQL has serialised it."""
    return str(transaction.session.scalar(SELECT_ALL))


def load_submissions(
    transaction: Transaction, submission_ids: Collection[UUID]
) -> dict[UUID, SubmissionResponse]:
    """Return the submissions by id, without those that are missing or forbidden."""
    document = transaction.session.scalar(SELECT_BY_IDS, {"ids": list(submission_ids)})
    return {item.id: item for item in SUBMISSION_LIST_ADAPTER.validate_json(document)}


def list_submissions(transaction: Transaction, query: SubmissionQuery) -> Page[SubmissionSummary]:
    statement = SELECT_SUMMARIES.where(*build_scope_conditions(query))
    if query.status:
        statement = statement.where(Submission.status == query.status)
    if query.filter:
        statement = statement.where(build_filter_conditions(transaction)[query.filter])
    rows, next_cursor = fetch_page(
        transaction.session,
        statement,
        query,
        (Submission.submitted_at, Submission.id),
        is_ascending=query.status == "pending",
    )
    items = [SubmissionSummary.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def get_submission_detail(transaction: Transaction, submission_id: UUID) -> SubmissionDetail:
    submission = load_submissions(transaction, [submission_id]).get(submission_id)
    if submission is None:
        raise InaccessibleRowError("submissions", submission_id)
    previous_values = (
        select(SubmissionRevision.values)
        .where(
            SubmissionRevision.submission_id == submission_id,
            SubmissionRevision.revision < submission.revision,
        )
        .order_by(SubmissionRevision.revision.desc())
        .limit(1)
        .scalar_subquery()
    )
    context = transaction.session.execute(
        SELECT_SUMMARIES.add_columns(
            TemplateVersion.fields,
            Internship.code.label("internship_code"),
            Internship.site_name,
            Internship.unit,
            previous_values.label("previous_values"),
        )
        .join(TemplateVersion, IS_OWN_VERSION)
        .join(Template, Template.id == Submission.template_id)
        .join(Internship, Internship.id == Template.internship_id)
        .where(Submission.id == submission_id)
    ).one_or_none()
    if context is None:
        raise InaccessibleRowError("submissions", submission_id)
    goals = list_goal_progress(transaction, GoalQuery(enrollment_id=submission.enrollment_id))
    matched_goals = [goal for goal in goals if goal.id in submission.goal_ids]
    return SubmissionDetail.model_validate(
        {**context._asdict(), **dict(submission), "goals": matched_goals}
    )
