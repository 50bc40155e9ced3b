from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from pinard.models import DepartmentRow, build_department_reference


class AuditEvent(DepartmentRow):
    """Append-only. `details` holds names of columns, ids and counts, never an answer."""

    __tablename__ = "audit_events"
    __table_args__ = (
        build_department_reference("actor_id", "users"),
        Index(None, "department_id", "at", "id"),
        Index(None, "actor_id", "at", "id"),
        Index(None, "entity_id"),
    )

    actor_id: Mapped[UUID]
    entity: Mapped[str]
    entity_id: Mapped[UUID]
    action: Mapped[str]
    details: Mapped[dict[str, Any]]
    at: Mapped[datetime]
