from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Case, Select, Uuid, case, select

from pinard.audit.models import AuditEvent
from pinard.audit.schemas import AuditEventResponse, AuditQuery
from pinard.courses.models import Course
from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.goals.models import Goal
from pinard.internships.models import Internship
from pinard.pagination import fetch_page
from pinard.problem_reports.models import ProblemReport
from pinard.requirements.models import Requirement
from pinard.schemas import Page
from pinard.submissions.models import Submission
from pinard.templates.models import Template, TemplateVersion
from pinard.users.models import User
from pinard.users.roles import require_role

ENTITY_ID = AuditEvent.entity_id


def build_entity_lookup(**query_by_entity: Select[Any]) -> Case[Any]:
    """Run the query of the event's entity. PostgreSQL runs it only for the rows of the page."""
    subqueries = {
        entity: query.correlate(AuditEvent).scalar_subquery()
        for entity, query in query_by_entity.items()
    }
    return case(subqueries, value=AuditEvent.entity)


ENTITY_NAME = build_entity_lookup(
    user=select(User.full_name).where(User.id == ENTITY_ID),
    course=select(Course.title).where(Course.id == ENTITY_ID),
    internship=select(Internship.code).where(Internship.id == ENTITY_ID),
    goal=select(Goal.title).where(Goal.id == ENTITY_ID),
    requirement=select(Requirement.title).where(Requirement.id == ENTITY_ID),
    enrollment=select(Internship.code).where(
        Enrollment.id == ENTITY_ID, Internship.id == Enrollment.internship_id
    ),
    template=select(TemplateVersion.title).where(
        Template.id == ENTITY_ID,
        TemplateVersion.template_id == Template.id,
        TemplateVersion.version == Template.current_version,
    ),
    submission=select(TemplateVersion.title).where(
        Submission.id == ENTITY_ID,
        TemplateVersion.template_id == Submission.template_id,
        TemplateVersion.version == Submission.template_version,
    ),
)
STUDENT_ID = build_entity_lookup(
    submission=select(Submission.student_id).where(Submission.id == ENTITY_ID),
    enrollment=select(Enrollment.student_id).where(Enrollment.id == ENTITY_ID),
    # The event names the student, because a prior credit can be deleted.
    prior_credit=select(AuditEvent.details["student_id"].as_string().cast(Uuid)),
    problem_report=select(ProblemReport.reporter_id).where(ProblemReport.id == ENTITY_ID),
)
CONSULTANT_ID = AuditEvent.details["consultant_id"].as_string().cast(Uuid)


def list_audit_events(transaction: Transaction, query: AuditQuery) -> Page[AuditEventResponse]:
    require_role(transaction, "head")
    user_name = select(User.full_name).correlate(AuditEvent)
    filters = query.model_dump(
        include={"entity", "entity_id", "action", "actor_id"}, exclude_none=True
    )
    statement = select(
        AuditEvent.__table__,
        user_name.where(User.id == AuditEvent.actor_id).scalar_subquery().label("actor_name"),
        ENTITY_NAME.label("entity_name"),
        STUDENT_ID.label("student_id"),
        user_name.where(User.id == STUDENT_ID).scalar_subquery().label("student_name"),
        user_name.where(User.id == CONSULTANT_ID).scalar_subquery().label("consultant_name"),
    ).filter_by(**filters)
    timezone = ZoneInfo(transaction.user.department_timezone)
    if query.from_date:
        start_time = datetime.combine(query.from_date, time.min, timezone)
        statement = statement.where(AuditEvent.at >= start_time)
    if query.to_date:
        end_time = datetime.combine(query.to_date + timedelta(days=1), time.min, timezone)
        statement = statement.where(AuditEvent.at < end_time)
    rows, next_cursor = fetch_page(
        transaction.session, statement, query, (AuditEvent.at, AuditEvent.id), is_ascending=False
    )
    items = [AuditEventResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
