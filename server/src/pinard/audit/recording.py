"""Writes audit events in the transaction of the change that they describe."""

from collections.abc import Sequence
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.sql import bindparam

from pinard.database import RowType, Transaction
from pinard.models import DepartmentRow

AuditEntity = Literal[
    "user",
    "course",
    "internship",
    "enrollment",
    "goal",
    "template",
    "submission",
    "problem_report",
    "requirement",
    "prior_credit",
]

INSERT_EVENTS = text(
    """
    INSERT INTO audit_events (id, department_id, actor_id, entity, entity_id, action, details, at)
    SELECT gen_random_uuid(), get_department_id(), get_user_id(), :entity, entity_id, :action,
           :details, :now
    FROM unnest(CAST(:entity_ids AS uuid[])) AS entity_id
    """
).bindparams(bindparam("details", type_=JSONB))


def record_events(
    transaction: Transaction,
    entity: AuditEntity,
    entity_ids: Sequence[UUID],
    action: str,
    details: dict[str, Any] | None = None,
) -> None:
    if entity_ids:
        transaction.session.execute(
            INSERT_EVENTS,
            {
                "entity": entity,
                "entity_ids": list(entity_ids),
                "action": action,
                "details": details or {},
                "now": transaction.now,
            },
        )


def insert_audited_row(
    transaction: Transaction, entity: AuditEntity, model: type[RowType], **values: Any
) -> RowType:
    row = transaction.insert_row(model, **values)
    record_events(transaction, entity, [row.id], "created")
    return row


def update_audited_row(
    transaction: Transaction, entity: AuditEntity, row: DepartmentRow, changes: dict[str, Any]
) -> None:
    changed_names = transaction.update_row(row, changes)
    if "active" in changed_names:
        changed_names.remove("active")
        action = "reactivated" if changes["active"] else "deactivated"
        record_events(transaction, entity, [row.id], action)
    if changed_names:
        record_events(transaction, entity, [row.id], "updated", {"columns": changed_names})
