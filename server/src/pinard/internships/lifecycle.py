"""Copying an internship to new dates, and closing one."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert, select

from pinard.audit.recording import record_events
from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.enrollments.service import replace_enrollment_status
from pinard.errors import ConflictError
from pinard.goals.models import Goal
from pinard.internships.models import Internship
from pinard.internships.schemas import InternshipClose, InternshipCreate, InternshipResponse
from pinard.internships.service import create_internship, validate_dates
from pinard.models import DepartmentRow
from pinard.templates.models import GoalRule, Template, TemplateVersion
from pinard.templates.service import list_templates


def insert_rows(
    transaction: Transaction, model: type[DepartmentRow], rows: list[dict[str, Any]]
) -> None:
    if rows:
        statement = insert(model).execution_options(render_nulls=True)
        department = {"department_id": transaction.user.department_id}
        transaction.session.execute(statement, [row | department for row in rows])


def copy_goals(transaction: Transaction, source_id: UUID, target_id: UUID) -> dict[UUID, UUID]:
    """Copy the active goals, and return the id of each copy by the id of its source."""
    goals = transaction.session.scalars(
        select(Goal).where(Goal.internship_id == source_id, Goal.active).order_by(Goal.sort_index)
    ).all()
    copy_id_by_goal_id = {goal.id: uuid4() for goal in goals}
    rows = [
        {
            "id": copy_id_by_goal_id[goal.id],
            "internship_id": target_id,
            "requirement_id": goal.requirement_id,
            "title": goal.title,
            "target_count": goal.target_count,
            "sort_index": sort_index,
        }
        for sort_index, goal in enumerate(goals)
    ]
    insert_rows(transaction, Goal, rows)
    return copy_id_by_goal_id


def copy_templates(
    transaction: Transaction, source_id: UUID, target_id: UUID, copy_id_by_goal_id: dict[UUID, UUID]
) -> None:
    """Copy the current version of each active template as version 1, with its rules."""
    templates, versions = [], []
    rules: list[dict[str, Any]] = []
    for source in list_templates(transaction, source_id):
        if not source.active:
            continue
        template_id = uuid4()
        templates.append(
            source.model_dump(include={"icon", "preset_key"})
            | {"id": template_id, "internship_id": target_id, "current_version": 1}
        )
        versions.append(
            source.model_dump(include={"title", "fields"}, exclude_defaults=True)
            | {"template_id": template_id, "version": 1, "created_at": transaction.now}
        )
        rules += [
            {
                "template_id": template_id,
                "goal_id": copy_id_by_goal_id[rule.goal_id],
                "conditions": rule.conditions,
            }
            for rule in source.goal_rules
            if rule.goal_id in copy_id_by_goal_id
        ]
    insert_rows(transaction, Template, templates)
    insert_rows(transaction, TemplateVersion, versions)
    insert_rows(transaction, GoalRule, rules)


def copy_internship(
    transaction: Transaction, source_id: UUID, request: InternshipCreate
) -> InternshipResponse:
    transaction.get_row(Internship, source_id)
    copy = create_internship(transaction, request)
    copy_templates(transaction, source_id, copy.id, copy_goals(transaction, source_id, copy.id))
    record_events(transaction, "internship", [source_id], "copied", {"copy_id": str(copy.id)})
    return copy


def close_internship(
    transaction: Transaction, internship_id: UUID, request: InternshipClose
) -> InternshipResponse:
    """Complete the active enrollments, and end the internship today unless it has ended.

    A form that was started up to today is accepted until `late_upload_until`.
    """
    internship = transaction.get_row(Internship, internship_id, lock=True)
    if transaction.today < internship.start_date:
        raise ConflictError(
            "internship_not_started",
            f"today={transaction.today} is before start_date={internship.start_date}",
        )
    end_date = min(internship.end_date, transaction.today)
    late_upload_until = request.late_upload_until or internship.late_upload_until
    validate_dates(internship.start_date, end_date, late_upload_until)
    is_member = Enrollment.internship_id == internship_id
    completed_ids = replace_enrollment_status(transaction, is_member, "active", "completed")
    transaction.update_row(
        internship,
        {
            "end_date": end_date,
            "late_upload_until": late_upload_until,
            "is_closed": True,
            "closed_enrollment_ids": [*internship.closed_enrollment_ids, *completed_ids],
        },
    )
    record_events(transaction, "internship", [internship_id], "closed")
    return InternshipResponse.model_validate(internship)
